import { type DayOptions, getSuggestions, scheduleRoute } from '@hallway/core';
import { useMemo } from 'react';

import { useIsRouteOver } from '../../../hooks/useIsRouteOver';
import { useCachedExhibitions } from '../useCachedExhibitions';
import { formatImprovement } from './routeText';
import { buildTimeline, getVisits, moveId, sortByPlan } from './timelineEntries';
import { useBestPlan } from './useBestPlan';

export interface RouteDraft {
  options: DayOptions;
  exhibitionIds: string[];
  /** False leaves the order to the planner. */
  isOrderKept: boolean;
}

export type Itinerary = ReturnType<typeof useItinerary>;

/** The plan of `draft` on current data, and the edits that produce the next draft. */
export function useItinerary(draft: RouteDraft, onChange: (draft: RouteDraft) => void) {
  const { options, isOrderKept } = draft;
  const exhibitions = useCachedExhibitions(draft.exhibitionIds);
  const bestPlan = useBestPlan(options, exhibitions, !isOrderKept);
  const isOver = useIsRouteOver({ ...options, exhibitions });

  const result = useMemo(() => {
    const plan = isOrderKept ? scheduleRoute(options, exhibitions) : bestPlan;
    const order = isOrderKept ? exhibitions : sortByPlan(exhibitions, plan);
    const entries = buildTimeline(options, order, plan);
    const improvement = formatImprovement(plan, bestPlan);
    // A suggestion describes the best order, so it would mislead beside a worse one.
    const suggestions = improvement === null ? getSuggestions(options, exhibitions, bestPlan) : [];
    return { plan, entries, visits: getVisits(entries), improvement, suggestions };
  }, [options, exhibitions, isOrderKept, bestPlan]);

  const orderedIds = result.entries.map(({ exhibition }) => exhibition.id);
  const keepOrder = (exhibitionIds: string[]) =>
    onChange({ options, exhibitionIds, isOrderKept: true });
  return {
    ...result,
    draft,
    options,
    isOver,
    timeZone: exhibitions[0]?.hall.timeZone,
    setDraft: onChange,
    moveStop: (id: string, offset: 1 | -1) => keepOrder(moveId(orderedIds, id, offset)),
    removeStop: (id: string) => keepOrder(orderedIds.filter((otherId) => otherId !== id)),
    keepScheduledStops: () => keepOrder(result.visits.map(({ exhibition }) => exhibition.id)),
    changeOptions: (changes: Partial<DayOptions>) =>
      onChange({ ...draft, options: { ...options, ...changes } }),
    optimizeOrder: (changes?: Partial<DayOptions>) =>
      onChange({ ...draft, options: { ...options, ...changes }, isOrderKept: false }),
  };
}
