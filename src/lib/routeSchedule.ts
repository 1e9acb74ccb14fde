import {
  type AvailabilityStatus,
  type DayOptions,
  getAvailability,
  type PlannerExhibition,
  type RoutePlan,
  scheduleRoute,
} from '@hallway/core';

import { formatCount } from './format';

interface SavedRoute extends DayOptions {
  /** Current data, in the saved order. */
  exhibitions: readonly PlannerExhibition[];
}

export interface RouteChanges {
  plan: RoutePlan;
  /** For example "1 stop is no longer listed". Null when every stop still fits. */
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
  return { plan, changeSummary: formatChangeSummary(statuses) };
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
