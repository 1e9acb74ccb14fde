import { getAvailability } from '../availability';
import { addDays, formatTime, getWeekday, parseTime, WEEKDAY_NAMES } from '../dates';
import { DEFAULT_START_TIME, MIN_VISIT_MINUTES, VISIT_MINUTES_STEP } from '../limits';
import { planRoute, scheduleRoute } from './plan';
import type { DayOptions, PlannerExhibition, RoutePlan, Suggestion } from './types';

type Exhibitions = readonly PlannerExhibition[];

const MIN_START_DELAY_MINUTES = 10;
const START_TIME_STEP_MINUTES = 5;
const SEARCH_DAY_COUNT = 14;
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function canScheduleAllStops(options: DayOptions, exhibitions: Exhibitions): boolean {
  return planRoute(options, exhibitions).unscheduledStops.length === 0;
}

function formatAllStopsFit(stopCount: number): string {
  if (stopCount === 1) return 'It fits';
  return stopCount === 2 ? 'Both fit' : `All ${stopCount} fit`;
}

/** A weekday name alone is ambiguous from a week ahead. */
function formatDay(date: string, dayOffset: number): string {
  const weekdayName = WEEKDAY_NAMES[getWeekday(date)];
  if (dayOffset < WEEKDAY_NAMES.length) return weekdayName;
  const month = Number(date.slice(5, 7));
  const day = Number(date.slice(8));
  return `${weekdayName}, ${MONTH_NAMES[month - 1]} ${day}`;
}

function suggestLaterStart(
  options: DayOptions,
  exhibitions: Exhibitions,
  plan: RoutePlan,
): Suggestion | null {
  const [firstStop] = plan.stops;
  if (!firstStop) return null;
  const order = plan.stops.flatMap((stop) =>
    exhibitions.filter(({ id }) => id === stop.exhibitionId),
  );
  const startTime = parseTime(options.startTime);
  const totalWaitMinutes = plan.stops.reduce((sum, stop) => sum + stop.waitMinutes, 0);
  for (const waitMinutes of [totalWaitMinutes, firstStop.waitMinutes]) {
    const latestStart = startTime + waitMinutes;
    const laterStart = latestStart - (latestStart % START_TIME_STEP_MINUTES);
    const delayMinutes = laterStart - startTime;
    if (delayMinutes < MIN_START_DELAY_MINUTES) continue;
    const change = { startTime: formatTime(laterStart) };
    const laterPlan = scheduleRoute({ ...options, ...change }, order);
    const isScheduleEquivalent =
      laterPlan.stops.length === order.length &&
      laterPlan.totalMinutes === plan.totalMinutes - delayMinutes &&
      (laterPlan.scheduledBreak !== null || plan.scheduledBreak === null);
    if (isScheduleEquivalent) {
      return { kind: 'laterStart', label: `Start at ${change.startTime} to skip the wait`, change };
    }
  }
  return null;
}

function suggestShorterVisits(options: DayOptions, exhibitions: Exhibitions): Suggestion | null {
  if (exhibitions.some((exhibition) => !getAvailability(exhibition, options.date).hours))
    return null;
  // Longer visits never fit more stops, so the first length that fails ends the search.
  let suggestion: Suggestion | null = null;
  for (
    let visitMinutes = MIN_VISIT_MINUTES;
    visitMinutes < options.visitMinutes;
    visitMinutes += VISIT_MINUTES_STEP
  ) {
    if (!canScheduleAllStops({ ...options, visitMinutes }, exhibitions)) break;
    const label = `${formatAllStopsFit(exhibitions.length)} with ${visitMinutes}-minute visits`;
    suggestion = { kind: 'shorterVisits', label, change: { visitMinutes } };
  }
  return suggestion;
}

function hasBooking({ stopOptions }: DayOptions, exhibitions: Exhibitions): boolean {
  return (stopOptions ?? []).some(
    ({ exhibitionId, entryTime }) => entryTime && exhibitions.some(({ id }) => id === exhibitionId),
  );
}

function suggestOtherDate(options: DayOptions, exhibitions: Exhibitions): Suggestion | null {
  if (hasBooking(options, exhibitions)) return null;
  const getHoursOn = (date: string) =>
    exhibitions.map((exhibition) => getAvailability(exhibition, date).hours);
  // Dates with equal hours have equal plans.
  const triedHours = new Set([getHoursOn(options.date).join()]);
  for (let dayOffset = 1; dayOffset <= SEARCH_DAY_COUNT; dayOffset++) {
    const date = addDays(options.date, dayOffset);
    const hours = getHoursOn(date);
    if (hours.includes(null) || triedHours.has(hours.join())) continue;
    triedHours.add(hours.join());
    if (canScheduleAllStops({ ...options, date }, exhibitions)) {
      const label = `${formatAllStopsFit(exhibitions.length)} on ${formatDay(date, dayOffset)}`;
      return { kind: 'otherDate', label, change: { date } };
    }
  }
  return null;
}

/** Moves to a later date, because an earlier start on `options.date` may already have passed. */
function suggestMorningStart(options: DayOptions, exhibitions: Exhibitions): Suggestion | null {
  if (options.startTime <= DEFAULT_START_TIME || hasBooking(options, exhibitions)) return null;
  for (let dayOffset = 1; dayOffset <= SEARCH_DAY_COUNT; dayOffset++) {
    const change = { date: addDays(options.date, dayOffset), startTime: DEFAULT_START_TIME };
    if (scheduleRoute({ ...options, ...change }, exhibitions).stops.length > 0) {
      const label = `Plan for ${formatDay(change.date, dayOffset)} from ${change.startTime}`;
      return { kind: 'morningStart', label, change };
    }
  }
  return null;
}

/** Changes that would improve `plan`, which must be `planRoute(options, exhibitions)`. */
export function getSuggestions(
  options: DayOptions,
  exhibitions: Exhibitions,
  plan: RoutePlan,
): Suggestion[] {
  const suggestions = [suggestLaterStart(options, exhibitions, plan)];
  if (plan.unscheduledStops.length > 0) {
    suggestions.push(
      suggestShorterVisits(options, exhibitions),
      suggestOtherDate(options, exhibitions),
    );
  }
  if (plan.stops.length === 0) suggestions.push(suggestMorningStart(options, exhibitions));
  return suggestions.filter((suggestion) => suggestion !== null);
}
