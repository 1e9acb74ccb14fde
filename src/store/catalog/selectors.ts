import { createSelector } from '@reduxjs/toolkit';

import type { Exhibition } from '../../api/types';
import type { RootState } from '../store';
import { selectUserRecords } from '../userData/selectors';
import { sortByLatestView } from './recentlyViewedSlice';

function getLastEditTime({ updatedAt, hall }: Exhibition): number {
  return Math.max(Date.parse(updatedAt), Date.parse(hall.updatedAt));
}

/** Every exhibition on the device. Of several copies, the most recently edited one is used. */
export const selectCachedExhibitionsById = createSelector(
  [
    selectUserRecords,
    (state: RootState) => state.recentlyViewed,
    (state: RootState) => state.walk?.exhibitions,
  ],
  ({ saves, routes, feed }, { exhibitions, halls, artists }, walkExhibitions) => {
    const copies = [
      ...Object.values(saves).map((saved) => saved.exhibition),
      ...Object.values(routes).flatMap((route) => route.exhibitions),
      ...Object.values(feed).map((item) => item.exhibition),
      ...Object.values(exhibitions).map((view) => view.record),
      ...Object.values(halls).flatMap((view) => view.record.exhibitions),
      ...Object.values(artists).flatMap((view) => view.record.exhibitions),
      ...(walkExhibitions ?? []),
    ];
    const exhibitionsById: Record<string, Exhibition> = {};
    for (const copy of copies) {
      const current = exhibitionsById[copy.id];
      if (!current || getLastEditTime(copy) > getLastEditTime(current)) {
        exhibitionsById[copy.id] = copy;
      }
    }
    return exhibitionsById;
  },
);

export function selectCachedExhibition(
  state: RootState,
  exhibitionId: string,
): Exhibition | undefined {
  return selectCachedExhibitionsById(state)[exhibitionId];
}

/** Latest first. */
export const selectRecentlyViewedExhibitions = createSelector(
  [(state: RootState) => state.recentlyViewed.exhibitions],
  (views) => sortByLatestView(views).map((view) => view.record),
);
