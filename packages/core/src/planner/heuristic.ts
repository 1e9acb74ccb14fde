import type { Problem, Stop } from './problem';
import { isBetterScore, type RouteState, simulateOrder } from './simulation';

function getNearestNeighborOrder(problem: Problem): Stop[] {
  const order: Stop[] = [];
  const remainingStops = [...problem.stops];
  let locationIndex = problem.startIndex;
  while (remainingStops.length > 0) {
    const legs = problem.legs[locationIndex];
    const nearest = remainingStops.reduce((best, stop) =>
      legs[stop.index].legMeters < legs[best.index].legMeters ? stop : best,
    );
    remainingStops.splice(remainingStops.indexOf(nearest), 1);
    order.push(nearest);
    locationIndex = nearest.index;
  }
  return order;
}

function reverseSegment(order: readonly Stop[], first: number, last: number): Stop[] {
  return order.map((stop, index) =>
    index >= first && index <= last ? order[first + last - index] : stop,
  );
}

/** Nearest-neighbor, then 2-opt until no reversal improves the simulated route. */
export function findHeuristicRoute(problem: Problem): RouteState {
  let order = getNearestNeighborOrder(problem);
  let best = simulateOrder(problem, order);
  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let first = 0; first < order.length; first++) {
      for (let last = first + 1; last < order.length; last++) {
        const candidateOrder = reverseSegment(order, first, last);
        const candidate = simulateOrder(problem, candidateOrder);
        if (isBetterScore(candidate, best)) {
          order = candidateOrder;
          best = candidate;
          hasImproved = true;
        }
      }
    }
  }
  return best;
}
