import { createRelaxationCache, getBestPossibleScore, getMaxLegMinutes } from './bound';
import type { Edge, Problem } from './problem';
import {
  createInitialState,
  isBetterScore,
  type RouteState,
  takeBreak,
  visitStop,
} from './simulation';

/** Expanded states, grouped by visited stops, location and whether the break is pending. */
type DominanceTable = Map<number, RouteState[]>;

/**
 * Adds `state` unless another state of its group is at least as early and at least as short.
 * Both are compared, because a wait can cancel a lead in time and leave meters to decide.
 */
function addUnlessDominated(table: DominanceTable, problem: Problem, state: RouteState): boolean {
  const locationCount = problem.stops.length + 1;
  const key =
    (state.visitedMask * locationCount + state.location.index) * 2 + (state.pendingBreak ? 1 : 0);
  const group = table.get(key);
  if (!group) {
    table.set(key, [state]);
    return true;
  }
  if (group.some((other) => other.time <= state.time && other.meters <= state.meters)) return false;
  group.push(state);
  return true;
}

/** The edges to the unvisited stops that the visitor can still reach in time, shortest first. */
function getCandidateEdges(state: RouteState): Edge[] {
  return state.location.edgesByDistance.filter(
    ({ stop, leg }) =>
      !(state.visitedMask & stop.bit) &&
      state.time + leg.legMinutes <= stop.latestStart &&
      stop.earliestStart <= stop.latestStart,
  );
}

/** Depth-first branch and bound. Returns `initialRoute` unless a strictly better route exists. */
export function findOptimalRoute(problem: Problem, initialRoute: RouteState): RouteState {
  const getRelaxation = createRelaxationCache(problem);
  const dominanceTable: DominanceTable = new Map();
  let best = initialRoute;

  function expandState(state: RouteState): void {
    if (!addUnlessDominated(dominanceTable, problem, state)) return;
    if (isBetterScore(state, best)) best = state;
    const edges = getCandidateEdges(state);
    const relaxation = getRelaxation(edges.reduce((mask, edge) => mask | edge.stop.bit, 0));
    for (const edge of edges) {
      if (edge.leg.legMinutes > getMaxLegMinutes(state, relaxation, best)) break;
      const nextState = visitStop(state, edge.stop);
      if (nextState && isBetterScore(getBestPossibleScore(nextState, relaxation), best)) {
        expandState(nextState);
      }
    }
    if (state.pendingBreak) expandState(takeBreak(state));
  }

  expandState(createInitialState(problem));
  return best;
}
