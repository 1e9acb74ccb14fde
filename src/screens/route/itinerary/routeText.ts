import { type DayOptions, MAX_ROUTE_NAME_LENGTH, type RoutePlan } from '@hallway/core';

import { formatDate } from '../../../lib/dates';
import { formatCount, formatDistance, formatDuration, formatHours } from '../../../lib/format';
import type { VisitEntry } from './timelineEntries';

/** "Sat 16 Jan, 10:00–14:00" */
export function formatRouteTitle({ date, startTime }: DayOptions, { stops }: RoutePlan): string {
  const endTime = stops.at(-1)?.departureTime;
  return endTime ? `${formatDate(date)}, ${formatHours([startTime, endTime])}` : formatDate(date);
}

export function getWalkingMinutes({ stops }: RoutePlan): number {
  return stops.reduce((sum, stop) => sum + stop.legMinutes, 0);
}

/** What a screen reader announces when the plan changes. */
export function formatAnnouncement(options: DayOptions, plan: RoutePlan): string {
  const lastStop = plan.stops.at(-1);
  if (!lastStop) {
    return 'No stop fits this day.';
  }
  const stopCount = formatCount(plan.stops.length, 'stop');
  const summary = `Route with ${stopCount}, from ${options.startTime} to ${lastStop.departureTime}.`;
  const unscheduledCount = plan.unscheduledStops.length;
  return unscheduledCount === 0
    ? summary
    : `${summary} ${formatCount(unscheduledCount, 'stop')} couldn’t fit.`;
}

/** What `bestPlan` gains over `plan`, or null when it gains nothing. */
export function formatImprovement(plan: RoutePlan, bestPlan: RoutePlan): string | null {
  const addedStopCount = bestPlan.stops.length - plan.stops.length;
  if (addedStopCount > 0) {
    return `Another order fits ${formatCount(addedStopCount, 'more stop')}.`;
  }
  const hasOtherStops = bestPlan.stops.some((bestStop) =>
    plan.unscheduledStops.some(({ exhibitionId }) => exhibitionId === bestStop.exhibitionId),
  );
  if (bestPlan.totalMinutes < plan.totalMinutes && addedStopCount === 0) {
    return `Another order saves ${formatDuration(plan.totalMinutes - bestPlan.totalMinutes)}.`;
  }
  if (hasOtherStops) {
    return 'Another order fits a stop that this one leaves out.';
  }
  return bestPlan.totalMeters < plan.totalMeters ? 'Another order is a shorter walk.' : null;
}

/** "Samcheong, Sat 16 Jan", or the date alone when that is too long for a name. */
export function getDefaultRouteName(date: string, visits: readonly VisitEntry[]): string {
  const name = [visits[0]?.exhibition.hall.region, formatDate(date)].filter(Boolean).join(', ');
  return name.length <= MAX_ROUTE_NAME_LENGTH ? name : formatDate(date);
}

function formatVisit({ exhibition, stop, stopNumber, precedingBreak }: VisitEntry): string {
  const leg = `${formatDuration(stop.legMinutes)} walk, ${formatDistance(stop.legMeters)}`;
  return [
    precedingBreak && `Break ${formatHours([precedingBreak.startTime, precedingBreak.endTime])}\n`,
    `${stopNumber}. ${formatHours([stop.arrive, stop.departureTime])} ${exhibition.title}`,
    `${exhibition.hall.name}, ${exhibition.hall.address}`,
    stop.legMeters > 0 && (stop.isTooFar ? `Too far to walk (${leg})` : leg),
  ]
    .filter(Boolean)
    .join('\n');
}

export function formatItinerary(
  name: string,
  options: DayOptions,
  plan: RoutePlan,
  visits: readonly VisitEntry[],
): string {
  return [
    `${name}\n${formatRouteTitle(options, plan)}`,
    ...visits.map(formatVisit),
    'Times are estimated. Planned with Hallway.',
  ].join('\n\n');
}
