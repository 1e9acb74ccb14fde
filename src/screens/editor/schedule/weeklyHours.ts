import type { Hours, Weekday, WeeklyHours } from '@hallway/core';

export const DEFAULT_HOURS: Hours = ['10:00', '18:00'];

export const WEEKDAYS_FROM_MONDAY: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 0];

export function createWeeklyHours(hours: Hours): WeeklyHours {
  return { 0: hours, 1: hours, 2: hours, 3: hours, 4: hours, 5: hours, 6: hours };
}

/** The hours of `preferredWeekday` if it is open, and otherwise of the week's first open day. */
export function getTemplateHours(weeklyHours: WeeklyHours, preferredWeekday: Weekday = 1): Hours {
  const candidates = [preferredWeekday, ...WEEKDAYS_FROM_MONDAY].map((day) => weeklyHours[day]);
  return candidates.find((hours) => hours !== null) ?? DEFAULT_HOURS;
}
