import { createSlice } from '@reduxjs/toolkit';

import { catalogApi } from '../../api/catalogApi';
import type { ArtistDetail, Exhibition, HallDetail } from '../../api/types';
import { sessionEnded, storeHydrated } from '../session/sessionActions';

/** Per kind of record. */
export const MAX_RECENTLY_VIEWED = 50;

/** By record ID. A later view has a higher `sequenceNumber`. */
export type Views<Item> = Record<string, { sequenceNumber: number; record: Item }>;

export interface RecentlyViewed {
  exhibitions: Views<Exhibition>;
  halls: Views<HallDetail>;
  artists: Views<ArtistDetail>;
}

const initialState: RecentlyViewed = { exhibitions: {}, halls: {}, artists: {} };

export function sortByLatestView<Item>(views: Views<Item>) {
  return Object.values(views).sort((a, b) => b.sequenceNumber - a.sequenceNumber);
}

function recordView<Item extends { id: string }>(views: Views<Item>, record: Item): void {
  const [latestView] = sortByLatestView(views);
  views[record.id] = { sequenceNumber: (latestView?.sequenceNumber ?? 0) + 1, record };
  for (const view of sortByLatestView(views).slice(MAX_RECENTLY_VIEWED)) {
    delete views[view.record.id];
  }
}

const { getExhibition, getHall, getArtist } = catalogApi.endpoints;

export const recentlyViewedSlice = createSlice({
  name: 'recentlyViewed',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(storeHydrated, (_state, { payload }) => payload.recentlyViewed)
      .addCase(sessionEnded, () => initialState)
      .addMatcher(getExhibition.matchFulfilled, (state, { payload }) =>
        recordView(state.exhibitions, payload),
      )
      .addMatcher(getHall.matchFulfilled, (state, { payload }) => recordView(state.halls, payload))
      .addMatcher(getArtist.matchFulfilled, (state, { payload }) =>
        recordView(state.artists, payload),
      ),
});
