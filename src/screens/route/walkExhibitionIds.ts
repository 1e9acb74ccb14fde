import type { Walk } from '../../store/walk/walkSchema';

/** The IDs of every stop of the walk: the finished ones in order, then the remaining ones. */
export function getWalkExhibitionIds(walk: Walk): string[] {
  const finishedIds = walk.finishedStops.map(({ exhibitionId }) => exhibitionId);
  return [...finishedIds, ...walk.remainingExhibitionIds];
}
