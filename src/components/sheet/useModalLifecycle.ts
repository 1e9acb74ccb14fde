import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** iOS dismisses a modal after React unmounts it, and presents no other one until then. */
const DISMISSAL_DELAY_MS = 80;

/** For a component that is mounted only while its modal is on screen. */
export function useModalLifecycle(onClose: () => void, onHidden?: () => void): void {
  // A link or a push can open a screen, which would otherwise appear under the modal.
  const isFocused = useIsFocused();
  const closeModal = useEffectEvent(onClose);
  useEffect(() => {
    if (!isFocused) {
      closeModal();
    }
  }, [isFocused]);

  const scheduleHidden = useEffectEvent(() => {
    if (onHidden) {
      setTimeout(onHidden, DISMISSAL_DELAY_MS);
    }
  });
  useEffect(() => () => scheduleHidden(), []);
}
