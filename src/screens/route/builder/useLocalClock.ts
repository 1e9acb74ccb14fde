import { useMemo } from 'react';

import { useNow } from '../../../hooks/useNow';
import { getLocalDateTime, type LocalDateTime } from '../../../lib/dates';
import type { LocalClock } from './selection';

/** Converts once per time zone, because the builder asks for every saved exhibition. */
function createLocalClock(nowMs: number): LocalClock {
  const cache = new Map<string, LocalDateTime>();
  return (timeZone) => {
    const localNow = cache.get(timeZone) ?? getLocalDateTime(nowMs, timeZone);
    cache.set(timeZone, localNow);
    return localNow;
  };
}

export function useLocalClock(): LocalClock {
  const nowMs = useNow();
  return useMemo(() => createLocalClock(nowMs), [nowMs]);
}
