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

/** Initially selected exhibitions come first, and unavailable ones last; so do their regions. */
export function groupCandidates(
  candidates: readonly Candidate[],
  visitableIds: ReadonlySet<string>,
  initialIds: readonly string[],
  timeZone: string,
): RegionGroup<Candidate>[] {
  const getRank = ({ exhibition, isVisited }: Candidate) => {
    if (!visitableIds.has(exhibition.id)) {
      return 3;
    }
    if (initialIds.includes(exhibition.id)) {
      return 0;
    }
    return isVisited ? 2 : 1;
  };
  const getGroupRank = ({ items }: RegionGroup<Candidate>) => Math.min(...items.map(getRank));
  const sortedCandidates = [...candidates].sort((a, b) => getRank(a) - getRank(b));
  return groupByRegion(sortedCandidates, ({ exhibition }) => exhibition.hall, timeZone).sort(
    (a, b) => getGroupRank(a) - getGroupRank(b),
  );
}
