import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { getLocalDateTime, type LocalDateTime } from '../lib/dates';
import { type Clock, useServices } from '../services/services';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 2000;

const NowContext = createContext(0);

function getCurrentMinute(clock: Clock): number {
  return Math.floor(clock.getTime() / MINUTE_MS) * MINUTE_MS;
}

/** Re-renders its consumers when the minute changes, also after time spent in the background. */
export function NowProvider({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => getCurrentMinute(clock));

  useEffect(() => {
    const updateNow = () => {
      setNowMs(getCurrentMinute(clock));
    };
    const timer = setInterval(updateNow, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);

  return <NowContext value={nowMs}>{children}</NowContext>;
}

/** Milliseconds since the Unix epoch, rounded down to the minute. */
export function useNow(): number {
  return useContext(NowContext);
}

/** The current date and time in `timeZone`, which defaults to the device's. */
export function useLocalNow(timeZone?: string): LocalDateTime {
  const { clock } = useServices();
  const nowMs = useNow();
  const effectiveTimeZone = timeZone ?? clock.getTimeZone();
  return useMemo(() => getLocalDateTime(nowMs, effectiveTimeZone), [nowMs, effectiveTimeZone]);
}
