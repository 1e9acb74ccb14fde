import type { Problem } from './problem';
import {
  createInitialState,
  isBetterScore,
  type RouteState,
  takeBreak,
  visitStop,
} from './simulation';

export function findOptimalRoute(problem: Problem, initialRoute: RouteState): RouteState {
  let best = initialRoute;
  let states = [createInitialState(problem)];
  while (states.length > 0) {
    const frontiers = new Map<number, RouteState[]>();
    for (const origin of states.flatMap((state) =>
      state.pendingBreak ? [state, takeBreak(state)] : [state],
    )) {
      for (const stop of problem.stops) {
        if (origin.visitedMask & (1 << stop.index)) continue;
        const state = visitStop(origin, stop);
        if (!state) continue;
        if (isBetterScore(state, best)) best = state;
        const key =
          (state.visitedMask * problem.stops.length + stop.index) * 2 +
          (state.pendingBreak ? 1 : 0);
        const frontier = frontiers.get(key) ?? [];
        if (frontier.some((other) => other.time <= state.time && other.meters <= state.meters))
          continue;
        frontiers.set(key, [
          ...frontier.filter((other) => other.time < state.time || other.meters < state.meters),
          state,
        ]);
      }
    }
    states = [...frontiers.values()].flat();
  }
  return best;
}
