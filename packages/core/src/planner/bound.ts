// An optimistic score for every route that continues a partial route. See docs/planner.md.
import { MUST_SEE_WEIGHT, type Problem, type Stop } from './problem';
import type { RouteState, Score } from './simulation';
import { getSortedPairs, getSpanningLegs } from './spanning-forest';

interface Cost {
  minutes: number;
  meters: number;
}

/** What a set of stops costs at least, in any order and with no waiting. */
interface Relaxation {
  stopsByDeadline: Stop[];
  /** `costs[k]` is for walking from one of the stops to `k + 1` others and visiting those. */
  costs: Cost[];
  /** No route that visits all of the stops ends earlier. */
  earliestCompletion: number;
  totalWeight: number;
  /** From the start of the first visit to the end of the last, for all of the stops. */
  totalMinutes: number;
}

/** Returns a memoized function from a bit mask of stops to their relaxation. */
export function createRelaxationCache(problem: Problem): (stopMask: number) => Relaxation {
  const sortedPairs = getSortedPairs(problem.stops);
  const allStopsByDeadline = [...problem.stops].sort((a, b) => a.deadline - b.deadline);
  const allStopsByVisitLength = [...problem.stops].sort((a, b) => a.visitMinutes - b.visitMinutes);
  const relaxations = new Array<Relaxation | undefined>(1 << problem.stops.length);

  function createRelaxation(stopMask: number): Relaxation {
    const stopsByDeadline = allStopsByDeadline.filter((stop) => stopMask & stop.bit);
    const legs = getSpanningLegs(sortedPairs, stopMask, stopsByDeadline.length);
    const costs: Cost[] = [];
    let minutes = 0;
    let meters = 0;
    let earliestCompletion = 0;
    let totalWeight = 0;
    let totalMinutes = 0;
    for (const stop of allStopsByVisitLength) {
      if (!(stopMask & stop.bit)) continue;
      earliestCompletion = Math.max(earliestCompletion, stop.earliestStart + stop.visitMinutes);
      totalWeight += stop.weight;
      totalMinutes = minutes + stop.visitMinutes;
      // There is one leg fewer than stops, so the longest visit has none.
      const leg = legs[costs.length];
      if (!leg) break;
      minutes += leg.legMinutes + stop.visitMinutes;
      meters += leg.legMeters;
      costs.push({ minutes, meters });
    }
    return { stopsByDeadline, costs, earliestCompletion, totalWeight, totalMinutes };
  }

  return (stopMask) => (relaxations[stopMask] ??= createRelaxation(stopMask));
}

/** A route that leaves `state` by a longer leg, for a stop of `relaxation`, is worse than `best`. */
export function getMaxLegMinutes(state: RouteState, relaxation: Relaxation, best: Score): number {
  const canGainWeight = state.weight + relaxation.totalWeight > best.weight;
  return canGainWeight ? Infinity : best.time - state.time - relaxation.totalMinutes;
}

/**
 * No route that continues `state` scores better than the result. `relaxation` must cover
 * `state.stop` and every stop that can still follow it.
 */
export function getBestPossibleScore(state: RouteState, relaxation: Relaxation): Score {
  const { stopsByDeadline, costs, earliestCompletion } = relaxation;
  const { pendingBreak } = state;
  let { time, meters } = state;
  let visitCount = 0;
  let mustSeeCount = 0;
  // Matching the earliest possible visit ends to the deadlines, in order, fits the most visits.
  for (const stop of stopsByDeadline) {
    const cost = costs[visitCount];
    if (!cost || stop === state.stop) continue;
    if (stop.weight === MUST_SEE_WEIGHT) mustSeeCount++;
    let visitEnd = state.time + cost.minutes;
    if (pendingBreak && visitEnd > pendingBreak.latestStart) {
      visitEnd += pendingBreak.durationMinutes;
    }
    if (visitEnd > stop.deadline) continue;
    visitCount++;
    time = visitEnd;
    meters = state.meters + cost.meters;
  }
  mustSeeCount = Math.min(mustSeeCount, visitCount);
  return {
    weight: state.weight + mustSeeCount * MUST_SEE_WEIGHT + (visitCount - mustSeeCount),
    time: visitCount === costs.length ? Math.max(time, earliestCompletion) : time,
    meters,
  };
}
