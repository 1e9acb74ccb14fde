import { useRef } from 'react';

import { useServices } from '../../../services/services';

const DOUBLE_TAP_INTERVAL_MS = 600;

export type DoubleTapGuard = (onPress: () => void) => () => void;

/** Returns a wrapper for press handlers. A press right after any wrapped press is ignored. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const { clock } = useServices();
  const lastPressMs = useRef(0);
  return (onPress) => () => {
    const nowMs = clock.getTime();
    // Absolute, because the device's clock can be set back.
    if (Math.abs(nowMs - lastPressMs.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressMs.current = nowMs;
      onPress();
    }
  };
}
