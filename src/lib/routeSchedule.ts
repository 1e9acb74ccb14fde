import {
  type AvailabilityStatus,
  type DayOptions,
  DEFAULT_VISIT_MINUTES,
  getAvailability,
  parseTime,
  type PlannerExhibition,
  type RoutePlan,
  scheduleRoute,
} from '@hallway/core';

import { getLocalDateTime, type LocalDateTime } from './dates';
import { formatCount } from './format';

export interface RouteDay extends DayOptions {
  /** Current data, in visiting order. */
  exhibitions: readonly (PlannerExhibition & { hall: { timeZone: string } })[];
}

interface SavedRoute extends RouteDay {
  /** The times when the route was saved. */
  stops: readonly { arrive: string }[];
}

export interface RouteChanges {
  plan: RoutePlan;
  /** For example "1 stop is no longer listed". Null when the saved times still hold. */
  changeSummary: string | null;
}

/** Keyed by the status of an unscheduled stop. */
const CHANGE_PREDICATES: Record<AvailabilityStatus, { singular: string; plural: string }> = {
  unlisted: { singular: 'is no longer listed', plural: 'are no longer listed' },
  closed: { singular: 'is closed that day', plural: 'are closed that day' },
  ended: { singular: 'ends before that day', plural: 'end before that day' },
  notYetOpened: { singular: 'opens after that day', plural: 'open after that day' },
  open: { singular: 'no longer fits', plural: 'no longer fit' },
};

/** Recomputes a saved route's times with current data, keeping its order. */
export function getRouteChanges(route: SavedRoute): RouteChanges {
  const plan = scheduleRoute(route, route.exhibitions);
  const statuses = route.exhibitions
    .filter(({ id }) => plan.unscheduledStops.some((stop) => stop.exhibitionId === id))
    .map((exhibition) => getAvailability(exhibition, route.date).status);
  const hasSavedTimes = plan.stops.every(
    ({ arrive }, index) => arrive === route.stops[index]?.arrive,
  );
  const timeSummary = hasSavedTimes ? null : 'Times have changed';
  return { plan, changeSummary: formatChangeSummary(statuses) ?? timeSummary };
}

function formatChangeSummary(statuses: AvailabilityStatus[]): string | null {
  const [firstStatus] = statuses;
  if (!firstStatus) {
    return null;
  }
  const subject = formatCount(statuses.length, 'stop');
  if (statuses.some((status) => status !== firstStatus)) {
    return `${subject} have changed`;
  }
  const { singular, plural } = CHANGE_PREDICATES[firstStatus];
  return `${subject} ${statuses.length === 1 ? singular : plural}`;
}

/** True when a visit of the default length can still take place on `date`. */
export function canFitVisit(
  exhibition: PlannerExhibition,
  date: string,
  hallNow: LocalDateTime,
): boolean {
  const { hours } = getAvailability(exhibition, date);
  if (!hours || date !== hallNow.date) {
    return hours !== null && date > hallNow.date;
  }
  const [, closingTime] = hours;
  const requiredMinutes = Math.max(DEFAULT_VISIT_MINUTES, exhibition.hall.lastAdmissionMinutes);
  return parseTime(hallNow.time) + requiredMinutes <= parseTime(closingTime);
}

/**
 * True after the route's date. On that date, true once every stop has been visited that day, or
 * the start time has passed and no unvisited stop fits from now.
 */
export function isRouteOver(
  route: RouteDay,
  savesById: Readonly<Record<string, { visitedAt: string | null }>>,
  nowMs: number,
): boolean {
  const timeZone = route.exhibitions[0]?.hall.timeZone;
  if (timeZone === undefined) {
    return true;
  }
  const hallNow = getLocalDateTime(nowMs, timeZone);
  if (route.date !== hallNow.date) {
    return route.date < hallNow.date;
  }
  const unvisited = route.exhibitions.filter(({ id }) => {
    const visitedAt = savesById[id]?.visitedAt;
    return !visitedAt || getLocalDateTime(Date.parse(visitedAt), timeZone).date !== route.date;
  });
  if (hallNow.time <= route.startTime) {
    return unvisited.length === 0;
  }
  const remainingDay = { ...route, startTime: hallNow.time, breakOptions: null };
  return scheduleRoute(remainingDay, unvisited).stops.length === 0;
}
