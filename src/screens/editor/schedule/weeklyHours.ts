import type { Hours, Weekday, WeeklyHours } from '@hallway/core';

import { MONDAY_FIRST_WEEKDAYS } from '../../../lib/openingHours';

export const DEFAULT_HOURS: Hours = ['10:00', '18:00'];

export function createWeeklyHours(hours: Hours): WeeklyHours {
  return { 0: hours, 1: hours, 2: hours, 3: hours, 4: hours, 5: hours, 6: hours };
}

/** The hours of `preferredWeekday` if it is open, and otherwise of the week's first open day. */
export function getTemplateHours(weeklyHours: WeeklyHours, preferredWeekday: Weekday = 1): Hours {
  const candidates = [preferredWeekday, ...MONDAY_FIRST_WEEKDAYS].map((day) => weeklyHours[day]);
  return candidates.find((hours) => hours !== null) ?? DEFAULT_HOURS;
}
