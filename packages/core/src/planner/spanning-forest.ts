import type { Leg } from '../geo';
import { MAX_ROUTE_STOPS } from '../limits';
import { getLeg, type Stop } from './problem';

interface StopPair {
  firstIndex: number;
  secondIndex: number;
  /** The bits of both stops. */
  mask: number;
  leg: Leg;
}

/** Every unordered pair of `stops`, shortest leg first. A leg is equally long in both directions. */
export function getSortedPairs(stops: readonly Stop[]): StopPair[] {
  const pairs: StopPair[] = [];
  for (const first of stops) {
    for (const second of stops) {
      if (first.index >= second.index) continue;
      pairs.push({
        firstIndex: first.index,
        secondIndex: second.index,
        mask: first.bit | second.bit,
        leg: getLeg(first, second),
      });
    }
  }
  return pairs.sort((a, b) => a.leg.legMeters - b.leg.legMeters);
}

function findRoot(parents: readonly (number | undefined)[], index: number): number {
  const parent = parents[index];
  return parent === undefined ? index : findRoot(parents, parent);
}

/**
 * Kruskal's algorithm on the `stopCount` stops in `stopMask`. The first k legs of the result are
 * the shortest k legs without a cycle, so no path of k legs between those stops is shorter.
 */
export function getSpanningLegs(
  sortedPairs: readonly StopPair[],
  stopMask: number,
  stopCount: number,
): Leg[] {
  const legs: Leg[] = [];
  const parents = new Array<number | undefined>(MAX_ROUTE_STOPS);
  for (const pair of sortedPairs) {
    if ((pair.mask & stopMask) !== pair.mask) continue;
    const firstRoot = findRoot(parents, pair.firstIndex);
    const secondRoot = findRoot(parents, pair.secondIndex);
    if (firstRoot === secondRoot) continue;
    parents[firstRoot] = secondRoot;
    legs.push(pair.leg);
    if (legs.length === stopCount - 1) break;
  }
  return legs;
}
