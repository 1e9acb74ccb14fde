import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { accountApi } from '../../api/accountApi';
import type { Route } from '../../api/types';
import { sessionEnded, sessionStarted, userUpdated } from '../session/sessionActions';
import { applyWrite, EMPTY_USER_RECORDS, type UserRecords } from './applyWrite';
import { dropDependentWrites, type PendingWrite } from './writes';

interface UserDataState {
  userId: string | null;
  /** What the server is known to hold. */
  confirmedState: UserRecords;
  /** Oldest first. */
  pendingWrites: PendingWrite[];
  /** Counts confirmed changes. A refetch that started at an earlier revision is stale. */
  revision: number;
  /** Whether `confirmedState` derives from a complete fetch. */
  hasLoaded: boolean;
  isRefreshing: boolean;
  refreshError: string | null;
}

const initialState: UserDataState = {
  userId: null,
  confirmedState: EMPTY_USER_RECORDS,
  pendingWrites: [],
  revision: 0,
  hasLoaded: false,
  isRefreshing: false,
  refreshError: null,
};

export const userDataSlice = createSlice({
  name: 'userData',
  initialState,
  reducers: {
    writeEnqueued: (state, { payload: write }: PayloadAction<PendingWrite>) => {
      state.pendingWrites.push(write);
    },
    /** `route` is the server's version of the route that the write created or changed. */
    writeConfirmed: (
      state,
      { payload }: PayloadAction<{ write: PendingWrite; route: Route | null }>,
    ) => {
      const { write, route } = payload;
      if (route) state.confirmedState.routes[route.id] = route;
      else applyWrite(state.confirmedState, write);
      state.pendingWrites.shift();
      state.revision += 1;
    },
    writeRejected: (state, { payload: write }: PayloadAction<PendingWrite>) => {
      state.pendingWrites = dropDependentWrites(write, state.pendingWrites.slice(1));
    },
    refreshStarted: (state) => {
      state.isRefreshing = true;
    },
    refreshSucceeded: (state, { payload: records }: PayloadAction<UserRecords>) => {
      // Unchanged records keep their identity, so memoized rows and stored shards stay untouched.
      state.confirmedState = copyWithStructuralSharing(original(state.confirmedState), records);
      state.hasLoaded = true;
      state.isRefreshing = false;
      state.refreshError = null;
    },
    refreshFailed: (state, { payload: message }: PayloadAction<string>) => {
      state.isRefreshing = false;
      state.refreshError = message;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload: { user, account } }) => ({
        ...initialState,
        userId: user.id,
        confirmedState: account.confirmedState,
        pendingWrites: account.pendingWrites,
        hasLoaded: account.hasLoaded,
      }))
      .addCase(sessionEnded, () => initialState)
      // A refetch also reads the user, so it must not overwrite a newer profile.
      .addMatcher(
        isAnyOf(userUpdated, accountApi.endpoints.updateProfile.matchFulfilled),
        (state) => {
          state.revision += 1;
        },
      ),
});

export const {
  writeEnqueued,
  writeConfirmed,
  writeRejected,
  refreshStarted,
  refreshSucceeded,
  refreshFailed,
} = userDataSlice.actions;
