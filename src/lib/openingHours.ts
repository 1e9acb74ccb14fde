import {
  addDays,
  type HallSchedule,
  type Hours,
  type SpecialHours,
  type Weekday,
  WEEKDAY_NAMES,
  type WeeklyHours,
} from '@hallway/core';

import { formatDateRange } from './dates';
import { formatHours } from './format';

export const MONDAY_FIRST_WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 0];
const MAX_LISTED_CLOSURES = 6;
const MAX_LISTED_SPECIAL_HOURS = 5;

/** Both dates are inclusive. Without `endDate` the period has no end. */
export interface Period {
  startDate: string;
  endDate?: string;
}

interface Run<Item> {
  first: Item;
  last: Item;
}

function groupIntoRuns<Item>(
  items: readonly Item[],
  isContinuation: (previous: Item, item: Item) => boolean,
): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && isContinuation(run.last, item)) {
      run.last = item;
    } else {
      runs.push({ first: item, last: item });
    }
  }
  return runs;
}

/** Joins consecutive dates, and returns the ranges in date order. */
export function groupDateRanges(dates: readonly string[]): Required<Period>[] {
  const sortedDates = [...new Set(dates)].sort();
  const runs = groupIntoRuns(sortedDates, (previous, date) => addDays(previous, 1) === date);
  return runs.map(({ first, last }) => ({ startDate: first, endDate: last }));
}

function formatWeekdayRun({ first, last }: Run<Weekday>): string {
  if (first === last) {
    return WEEKDAY_NAMES[first];
  }
  if (first === MONDAY_FIRST_WEEKDAYS[0] && last === MONDAY_FIRST_WEEKDAYS.at(-1)) {
    return 'Every day';
  }
  return `${WEEKDAY_NAMES[first].slice(0, 3)} – ${WEEKDAY_NAMES[last].slice(0, 3)}`;
}

export function formatDayHours(hours: Hours | null): string {
  return hours ? formatHours(hours) : 'Closed';
}

/** One entry for each run of consecutive open days with equal hours, from Monday. */
export function groupWeeklyHours(weeklyHours: WeeklyHours): { days: string; hours: Hours }[] {
  const haveEqualHours = (a: Weekday, b: Weekday) =>
    formatDayHours(weeklyHours[a]) === formatDayHours(weeklyHours[b]);
  return groupIntoRuns(MONDAY_FIRST_WEEKDAYS, haveEqualHours).flatMap((run) => {
    const hours = weeklyHours[run.first];
    return hours ? { days: formatWeekdayRun(run), hours } : [];
  });
}

function isInPeriod(date: string, { startDate, endDate }: Period): boolean {
  return date >= startDate && (endDate === undefined || date <= endDate);
}

/** "Mondays, 6 Feb – 8 Feb, 1 Mar": the closed weekdays, then the closed dates in `period`. */
export function formatClosures(
  { weeklyHours, closedDates }: HallSchedule,
  period: Period,
  today: string,
): string | null {
  const weekdays = MONDAY_FIRST_WEEKDAYS.filter((weekday) => !weeklyHours[weekday]);
  const dateRanges = groupDateRanges(closedDates.filter((date) => isInPeriod(date, period)));
  const closures = [
    ...weekdays.map((weekday) => `${WEEKDAY_NAMES[weekday]}s`),
    ...dateRanges
      .slice(0, MAX_LISTED_CLOSURES)
      .map(({ startDate, endDate }) => formatDateRange(startDate, endDate, today)),
  ].join(', ');
  const omittedCount = dateRanges.length - MAX_LISTED_CLOSURES;
  return omittedCount > 0 ? `${closures} and ${omittedCount} more` : closures || null;
}

/** The first special hours in `period`. A closed date takes precedence over special hours. */
export function listSpecialHours(
  { specialHours, closedDates }: HallSchedule,
  period: Period,
): SpecialHours[] {
  return specialHours
    .filter(({ date }) => isInPeriod(date, period) && !closedDates.includes(date))
    .sort((a, b) => a.date.localeCompare(b.date))
    .slice(0, MAX_LISTED_SPECIAL_HOURS);
}
