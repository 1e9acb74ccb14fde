import type { Hours, WeeklyHours } from '@hallway/core';

type WeekdayName = 'sun' | 'mon' | 'tue' | 'wed' | 'thu' | 'fri' | 'sat';

type Exceptions = Partial<Record<WeekdayName, Hours | null>>;

/** Applies `open` and `close` to every weekday that is not in `exceptions`, where null is closed. */
export function buildHours(open: string, close: string, exceptions: Exceptions = {}): WeeklyHours {
  const hours: Hours = [open, close];
  const { sun = hours, mon = hours, tue = hours, wed = hours } = exceptions;
  const { thu = hours, fri = hours, sat = hours } = exceptions;
  return { 0: sun, 1: mon, 2: tue, 3: wed, 4: thu, 5: fri, 6: sat };
}
