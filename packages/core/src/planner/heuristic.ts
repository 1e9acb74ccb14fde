import type { Edge, Problem, Stop } from './problem';
import { isBetterScore, type RouteState, simulateOrder } from './simulation';

function getNearestNeighborOrder(problem: Problem): Stop[] {
  const order: Stop[] = [];
  let edge: Edge | undefined = problem.start.edgesByDistance[0];
  while (edge) {
    order.push(edge.stop);
    edge = edge.stop.edgesByDistance.find(({ stop }) => !order.includes(stop));
  }
  return order;
}

function reverseSegment(order: readonly Stop[], first: number, last: number): Stop[] {
  return order
    .slice(0, first)
    .concat(order.slice(first, last + 1).reverse(), order.slice(last + 1));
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
