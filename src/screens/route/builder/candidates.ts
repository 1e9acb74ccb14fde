import type { Exhibition, Route, SavedExhibition } from '../../../api/types';
import { groupByRegion, type RegionGroup } from '../../../lib/regions';

/** An exhibition that the builder lists. */
export interface Candidate {
  exhibition: Exhibition;
  isVisited: boolean;
}

/** The saved exhibitions, and the stops of `sourceRoute` that are not saved. */
export function getCandidates(
  savedExhibitions: readonly SavedExhibition[],
  sourceRoute: Route | undefined,
): Candidate[] {
  const unsavedStops = (sourceRoute?.exhibitions ?? []).filter(
    ({ id }) => !savedExhibitions.some(({ exhibitionId }) => exhibitionId === id),
  );
  return [
    ...unsavedStops.map((exhibition) => ({ exhibition, isVisited: false })),
    ...savedExhibitions.map(({ exhibition, visitedAt }) => ({
      exhibition,
      isVisited: visitedAt !== null,
    })),
  ];
}

const RANKS = { initial: 0, available: 1, visited: 2, unavailable: 3 };

/** The region of the initial selection comes first, then those with the most on offer. */
export function groupCandidates(
  candidates: readonly Candidate[],
  visitableIds: ReadonlySet<string>,
  initialIds: readonly string[],
  timeZone: string,
): RegionGroup<Candidate>[] {
  const getRank = ({ exhibition, isVisited }: Candidate) => {
    if (!visitableIds.has(exhibition.id)) {
      return RANKS.unavailable;
    }
    if (initialIds.includes(exhibition.id)) {
      return RANKS.initial;
    }
    return isVisited ? RANKS.visited : RANKS.available;
  };
  const countCandidates = ({ items }: RegionGroup<Candidate>, rank: number) =>
    items.filter((candidate) => getRank(candidate) === rank).length;
  const sortedCandidates = [...candidates].sort((a, b) => getRank(a) - getRank(b));
  return groupByRegion(sortedCandidates, ({ exhibition }) => exhibition.hall, timeZone).sort(
    (a, b) =>
      countCandidates(b, RANKS.initial) - countCandidates(a, RANKS.initial) ||
      countCandidates(b, RANKS.available) - countCandidates(a, RANKS.available),
  );
}
