import { createNextState, createSelector } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import type { Follow, FollowTargetType, Route, SavedExhibition } from '../../api/types';
import { selectPreviousHomeVisitAt } from '../session/sessionSlice';
import type { RootState } from '../store';
import { applyWrite, EMPTY_USER_RECORDS, type UserRecords } from './applyWrite';
import { getFollowKey } from './writes';

/** `failed` means that the first load failed, so that there is nothing cached to show. */
export type LoadStatus = 'loading' | 'failed' | 'loaded';

/**
 * Applying the queue rebuilds each pending record. Sharing structure with the previous result
 * keeps their identity too, until and after the server confirms them.
 */
function createUserRecordsSelector() {
  let previousRecords = EMPTY_USER_RECORDS;
  return createSelector(
    [
      (state: RootState) => state.userData.confirmedState,
      (state: RootState) => state.userData.pendingWrites,
    ],
    (confirmedState, pendingWrites): UserRecords => {
      const records = createNextState(confirmedState, (draft) => {
        pendingWrites.forEach((write) => applyWrite(draft, write));
      });
      previousRecords = copyWithStructuralSharing(previousRecords, records);
      return previousRecords;
    },
    { devModeChecks: { identityFunctionCheck: 'never' } },
  );
}

/** What the user sees: the confirmed state with the pending writes applied. */
export const selectUserRecords = createUserRecordsSelector();

function sortNewestFirst<Item>(
  records: Record<string, Item>,
  getTimestamp: (item: Item) => string,
) {
  return Object.values(records)
    .map((item) => ({ item, timeMs: Date.parse(getTimestamp(item)) }))
    .sort((a, b) => b.timeMs - a.timeMs)
    .map(({ item }) => item);
}

export const selectSavedExhibitions = createSelector(
  [(state: RootState) => selectUserRecords(state).saves],
  (saves) => sortNewestFirst(saves, (saved) => saved.savedAt),
);

export function selectSavedExhibition(
  state: RootState,
  exhibitionId: string,
): SavedExhibition | undefined {
  return selectUserRecords(state).saves[exhibitionId];
}

export const selectFollows = createSelector(
  [(state: RootState) => selectUserRecords(state).follows],
  (follows) => Object.values(follows).sort((a, b) => a.name.localeCompare(b.name)),
);

export function selectFollow(
  state: RootState,
  targetType: FollowTargetType,
  targetId: string,
): Follow | undefined {
  return selectUserRecords(state).follows[getFollowKey({ targetType, targetId })];
}

export function selectIsFollowing(
  state: RootState,
  targetType: FollowTargetType,
  targetId: string,
): boolean {
  return selectFollow(state, targetType, targetId) !== undefined;
}

export const selectRoutes = createSelector(
  [(state: RootState) => selectUserRecords(state).routes],
  (routes) => sortNewestFirst(routes, (route) => route.createdAt),
);

export function selectRoute(state: RootState, routeId: string): Route | undefined {
  return selectUserRecords(state).routes[routeId];
}

export const selectFeed = createSelector(
  [(state: RootState) => selectUserRecords(state).feed],
  (feed) => sortNewestFirst(feed, (item) => item.publishedAt),
);

export const selectHomeFeed = createSelector(
  [selectFeed, (state: RootState) => selectPreviousHomeVisitAt(state)],
  (feed, previousVisitAt) =>
    feed.filter(
      (item) =>
        !item.read ||
        previousVisitAt === null ||
        Date.parse(item.publishedAt) > Date.parse(previousVisitAt),
    ),
);

export function selectPendingWriteCount(state: RootState): number {
  return state.userData.pendingWrites.length;
}

export function selectLoadStatus({ userData }: RootState): LoadStatus {
  if (userData.userId === null || userData.hasLoaded) return 'loaded';
  return userData.refreshError !== null && !userData.isRefreshing ? 'failed' : 'loading';
}

export function selectIsRefreshing(state: RootState): boolean {
  return state.userData.isRefreshing;
}

export function selectRefreshError(state: RootState): string | null {
  return state.userData.refreshError;
}
