import { type BreakWindow, getLeg, type Location, type Problem, type Stop } from './problem';

export interface Score {
  /** The sum of the visited stops' weights. */
  weight: number;
  /** The earliest start of the next leg, in minutes after midnight. */
  time: number;
  meters: number;
}

/** A partial route, as a linked list from its last step back to the start. */
export interface RouteState extends Score {
  previous: RouteState | null;
  /** The stop that the last step visited; `null` for the start and for the break. */
  stop: Stop | null;
  location: Location;
  /** The bits of the visited stops. */
  visitedMask: number;
  /** The break that is still to be taken. Invariant: `time <= pendingBreak.latestStart`. */
  pendingBreak: BreakWindow | null;
}

export function isBetterScore(score: Score, other: Score): boolean {
  if (score.weight !== other.weight) return score.weight > other.weight;
  if (score.time !== other.time) return score.time < other.time;
  return score.meters < other.meters;
}

export function createInitialState(problem: Problem): RouteState {
  return {
    weight: 0,
    time: problem.startTime,
    meters: 0,
    previous: null,
    stop: null,
    location: problem.start,
    visitedMask: 0,
    pendingBreak: problem.breakWindow,
  };
}

/** Walks to `stop`, waits if early and visits it. Returns `null` when the visit does not fit. */
export function visitStop(state: RouteState, stop: Stop): RouteState | null {
  const leg = getLeg(state.location, stop);
  const visitStart = Math.max(state.time + leg.legMinutes, stop.earliestStart);
  if (visitStart > stop.latestStart) return null;
  const time = visitStart + stop.visitMinutes;
  if (state.pendingBreak && time > state.pendingBreak.latestStart) return null;
  return {
    weight: state.weight + stop.weight,
    time,
    meters: state.meters + leg.legMeters,
    previous: state,
    stop,
    location: stop,
    visitedMask: state.visitedMask | stop.bit,
    pendingBreak: state.pendingBreak,
  };
}

/** Takes the pending break, if any, where the visitor is. */
export function takeBreak(state: RouteState): RouteState {
  if (!state.pendingBreak) return state;
  const { earliestStart, durationMinutes } = state.pendingBreak;
  const time = Math.max(state.time, earliestStart) + durationMinutes;
  const { weight, meters, location, visitedMask } = state;
  return {
    weight,
    time,
    meters,
    previous: state,
    stop: null,
    location,
    visitedMask,
    pendingBreak: null,
  };
}

/** Visits `order` and skips what does not fit. The break precedes the first visit from `breakIndex` on. */
function simulateWithBreak(
  problem: Problem,
  order: readonly Stop[],
  breakIndex: number,
): RouteState {
  let state = createInitialState(problem);
  order.forEach((stop, index) => {
    state = visitStop(index >= breakIndex ? takeBreak(state) : state, stop) ?? state;
  });
  return state;
}

/** Visits `order`, skipping each stop that does not fit, with the break at its best position. */
export function simulateOrder(problem: Problem, order: readonly Stop[]): RouteState {
  let best = simulateWithBreak(problem, order, order.length);
  if (!problem.breakWindow) return best;
  for (let breakIndex = 0; breakIndex < order.length; breakIndex++) {
    const candidate = simulateWithBreak(problem, order, breakIndex);
    if (isBetterScore(candidate, best)) best = candidate;
  }
  return best;
}

/** Every state of the route, from the start to `state`. */
export function getStateSequence(state: RouteState): RouteState[] {
  return state.previous ? [...getStateSequence(state.previous), state] : [state];
}

export function getVisitedStops(state: RouteState): Stop[] {
  return getStateSequence(state).flatMap(({ stop }) => (stop ? [stop] : []));
}
