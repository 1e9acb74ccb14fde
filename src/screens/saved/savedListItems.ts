import { addDays, getAvailability } from '@hallway/core';

import type { SavedExhibition } from '../../api/types';
import { groupByRegion } from '../../lib/regions';

/** An ended exhibition stays in its region for this long, so that its owner sees that it ended. */
const ENDED_VISIBLE_DAYS = 7;

export type SavedListItem = { key: string } & (
  | { type: 'regionHeader'; region: string; count: number }
  | { type: 'archiveHeader'; count: number }
  | { type: 'row'; saved: SavedExhibition; isMuted: boolean; isFirst: boolean; isLast: boolean }
);

interface SavedListOptions {
  today: string;
  timeZone: string;
  isArchiveExpanded: boolean;
}

function isInactive({ exhibition }: SavedExhibition, today: string): boolean {
  return !exhibition.published || exhibition.endDate < today;
}

function buildRows(savedExhibitions: SavedExhibition[], today: string): SavedListItem[] {
  return savedExhibitions.map((saved, index) => ({
    type: 'row',
    key: saved.exhibitionId,
    saved,
    isMuted: isInactive(saved, today),
    isFirst: index === 0,
    isLast: index === savedExhibitions.length - 1,
  }));
}

/** The list does not depend on the selected date, so a date change moves no row. */
export function buildSavedList(
  savedExhibitions: readonly SavedExhibition[],
  { today, timeZone, isArchiveExpanded }: SavedListOptions,
): SavedListItem[] {
  const earliestVisibleEndDate = addDays(today, -ENDED_VISIBLE_DAYS);
  const isArchived = ({ visitedAt, exhibition }: SavedExhibition) =>
    visitedAt !== null || exhibition.endDate < earliestVisibleEndDate;
  const archived = savedExhibitions.filter(isArchived);
  const current = savedExhibitions
    .filter((saved) => !isArchived(saved))
    .sort((a, b) => Number(isInactive(a, today)) - Number(isInactive(b, today)));

  const groups = groupByRegion(current, (saved) => saved.exhibition.hall, timeZone);
  const listItems = groups.flatMap<SavedListItem>(({ region, items }) => [
    { type: 'regionHeader', key: `region:${region}`, region, count: items.length },
    ...buildRows(items, today),
  ]);
  if (archived.length > 0) {
    listItems.push({ type: 'archiveHeader', key: 'archive', count: archived.length });
  }
  return isArchiveExpanded ? [...listItems, ...buildRows(archived, today)] : listItems;
}

export function countOpenExhibitions(
  savedExhibitions: readonly SavedExhibition[],
  date: string,
): number {
  return savedExhibitions.filter(
    ({ exhibition }) => getAvailability(exhibition, date).status === 'open',
  ).length;
}
