import { addDays, getDayDifference, MAX_CLOSED_DATES, validateEndDate } from '@hallway/core';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

function countDates({ startDate, endDate }: DateRange): number {
  return getDayDifference(startDate, endDate) + 1;
}

export function removeDateRange(dates: readonly string[], range: DateRange): string[] {
  return dates.filter((date) => date < range.startDate || date > range.endDate);
}

export function addDateRange(dates: readonly string[], range: DateRange): string[] {
  const addedDates = Array.from({ length: countDates(range) }, (_, index) =>
    addDays(range.startDate, index),
  );
  return [...removeDateRange(dates, range), ...addedDates].sort();
}

function validateClosedDateCount(count: number): string | null {
  return count > MAX_CLOSED_DATES ? `Use at most ${MAX_CLOSED_DATES} closed dates` : null;
}

export function validateClosedDates(dates: readonly string[]): string | null {
  return validateClosedDateCount(dates.length);
}

/** Checks `range` before it is expanded and added to `dates`. */
export function validateClosedRange(dates: readonly string[], range: DateRange): string | null {
  return (
    validateEndDate(range.startDate, range.endDate) ??
    validateClosedDateCount(removeDateRange(dates, range).length + countDates(range))
  );
}
