// An optimistic score for everything that can follow a partial route. See docs/planner.md.
import { MUST_SEE_WEIGHT, type Edge, type Problem, type Stop } from './problem';
import type { RouteState, Score } from './simulation';
import { getSortedPairs, getSpanningLegs } from './spanning-forest';

interface Cost {
  minutes: number;
  meters: number;
}

/** What a set of stops costs at least, in any order and with no waiting. */
export interface Relaxation {
  /** `costs[k]` is for `k + 1` of the stops, from the start of the first visit to the end of the last. */
  costs: Cost[];
  /** The time by which each visit must end, ascending. */
  deadlines: number[];
  /** No route that visits all of the stops ends earlier. */
  earliestCompletion: number;
  mustSeeCount: number;
}

function getDeadline(stop: Stop): number {
  return stop.latestStart + stop.visitMinutes;
}

/** Returns a memoized function from a bit mask of stops to their relaxation. */
export function createRelaxationCache(problem: Problem): (stopMask: number) => Relaxation {
  const sortedPairs = getSortedPairs(problem.stops);
  const stopsByDeadline = [...problem.stops].sort((a, b) => getDeadline(a) - getDeadline(b));
  const stopsByVisitLength = [...problem.stops].sort((a, b) => a.visitMinutes - b.visitMinutes);
  const relaxations = new Array<Relaxation | undefined>(1 << problem.stops.length);

  function createRelaxation(stopMask: number): Relaxation {
    const deadlines = stopsByDeadline.filter((stop) => stopMask & stop.bit).map(getDeadline);
    const legs = getSpanningLegs(sortedPairs, stopMask, deadlines.length);
    const costs: Cost[] = [];
    let minutes = 0;
    let meters = 0;
    let earliestCompletion = 0;
    let mustSeeCount = 0;
    for (const stop of stopsByVisitLength) {
      if (!(stopMask & stop.bit)) continue;
      const nextLeg = legs[costs.length];
      minutes += stop.visitMinutes;
      costs.push({ minutes, meters });
      minutes += nextLeg?.legMinutes ?? 0;
      meters += nextLeg?.legMeters ?? 0;
      earliestCompletion = Math.max(earliestCompletion, stop.earliestStart + stop.visitMinutes);
      if (stop.weight === MUST_SEE_WEIGHT) mustSeeCount++;
    }
    return { costs, deadlines, earliestCompletion, mustSeeCount };
  }

  return (stopMask) => (relaxations[stopMask] ??= createRelaxation(stopMask));
}

/**
 * No route that continues from `state` along `edge`, and visits only stops of `relaxation` from
 * there on, scores better than the result.
 */
export function getBestPossibleScore(state: RouteState, edge: Edge, relaxation: Relaxation): Score {
  const { costs, deadlines, earliestCompletion, mustSeeCount } = relaxation;
  const { pendingBreak } = state;
  const firstVisitStart = Math.max(state.time + edge.leg.legMinutes, edge.stop.earliestStart);
  let visitCount = 0;
  let time = state.time;
  let meters = 0;
  // Matching the earliest possible visit ends to the deadlines, in order, fits the most visits.
  for (const deadline of deadlines) {
    const cost = costs[visitCount];
    if (!cost) break;
    let visitEnd = firstVisitStart + cost.minutes;
    if (pendingBreak && visitEnd > pendingBreak.latestStart)
      visitEnd += pendingBreak.durationMinutes;
    if (visitEnd > deadline) continue;
    visitCount++;
    time = visitEnd;
    meters = cost.meters;
  }
  const mustSeeVisitCount = Math.min(visitCount, mustSeeCount);
  return {
    weight: state.weight + mustSeeVisitCount * MUST_SEE_WEIGHT + (visitCount - mustSeeVisitCount),
    time: visitCount === deadlines.length ? Math.max(time, earliestCompletion) : time,
    meters: state.meters + edge.leg.legMeters + meters,
  };
}
