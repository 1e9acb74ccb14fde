import type { DayOptions, PlannedStop, RoutePlan, ScheduledBreak, StartPoint } from '@hallway/core';

import type { Exhibition } from '../../../api/types';
import { getHallStartPoint } from '../startPoint';

export interface VisitEntry {
  type: 'visit';
  exhibition: Exhibition;
  stop: PlannedStop;
  stopNumber: number;
  /** Where the leg to this stop begins. */
  origin: StartPoint;
  precedingBreak: ScheduledBreak | null;
}

export interface UnscheduledEntry {
  type: 'unscheduled';
  exhibition: Exhibition;
  reason: string;
}

export type TimelineEntry = VisitEntry | UnscheduledEntry;

/** The visits in the plan's order, then the stops that do not fit. */
export function sortByPlan(exhibitions: readonly Exhibition[], plan: RoutePlan): Exhibition[] {
  return [...plan.stops, ...plan.unscheduledStops].flatMap(
    ({ exhibitionId }) => exhibitions.find(({ id }) => id === exhibitionId) ?? [],
  );
}

/** One entry for each of `exhibitions`, whose scheduled ones must be in the plan's order. */
export function buildTimeline(
  options: DayOptions,
  exhibitions: readonly Exhibition[],
  { stops, unscheduledStops, scheduledBreak }: RoutePlan,
): TimelineEntry[] {
  return exhibitions.map((exhibition) => {
    const stopIndex = stops.findIndex(({ exhibitionId }) => exhibitionId === exhibition.id);
    const stop = stops[stopIndex];
    if (!stop) {
      const unscheduled = unscheduledStops.find((entry) => entry.exhibitionId === exhibition.id);
      return { type: 'unscheduled', exhibition, reason: unscheduled?.reason ?? '' };
    }
    const previous = exhibitions.find(({ id }) => id === stops[stopIndex - 1]?.exhibitionId);
    return {
      type: 'visit',
      exhibition,
      stop,
      stopNumber: stopIndex + 1,
      origin: previous ? getHallStartPoint(previous.hall) : options.startPoint,
      precedingBreak: scheduledBreak?.afterStopCount === stopIndex ? scheduledBreak : null,
    };
  });
}

export function getVisits(entries: readonly TimelineEntry[]): VisitEntry[] {
  return entries.filter((entry) => entry.type === 'visit');
}

/** Swaps `id` with its neighbor at `offset`. At either end of `ids`, nothing moves. */
export function moveId(ids: readonly string[], id: string, offset: 1 | -1): string[] {
  const otherIds = ids.filter((otherId) => otherId !== id);
  const index = Math.max(0, ids.indexOf(id) + offset);
  return [...otherIds.slice(0, index), id, ...otherIds.slice(index)];
}
