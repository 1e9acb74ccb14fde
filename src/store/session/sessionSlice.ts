import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import { accountApi } from '../../api/accountApi';
import type { User } from '../../api/types';
import type { GatedWrite } from '../userData/writes';
import { sessionEnded, sessionStarted, storeHydrated, userUpdated } from './sessionActions';

export type PushStatus = 'unregistered' | 'registered' | 'refused';

export interface GatedWriteSubject {
  action: 'save' | 'follow';
  title: string;
}

interface SessionState {
  isHydrated: boolean;
  /** Unique to one sign-in, so it also identifies the session that a response belongs to. */
  token: string | null;
  user: User | null;
  pushStatus: PushStatus;
  /** What a guest tried to do before being asked to sign in. */
  gatedWrite: GatedWrite | null;
  /** Null until Home is shown after the app comes to the foreground. */
  homeVisit: { previousVisitAt: string | null } | null;
}

const initialState: SessionState = {
  isHydrated: false,
  token: null,
  user: null,
  pushStatus: 'unregistered',
  gatedWrite: null,
  homeVisit: null,
};

function getGatedWriteSubject(write: GatedWrite | null): GatedWriteSubject | null {
  if (!write) return null;
  return write.type === 'saveExhibition'
    ? { action: 'save', title: write.exhibition.title }
    : { action: 'follow', title: write.follow.name };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    writeGated: (state, { payload }: PayloadAction<GatedWrite>) => {
      state.gatedWrite = payload;
    },
    gatedWriteDiscarded: (state) => {
      state.gatedWrite = null;
    },
    pushStatusChanged: (state, { payload }: PayloadAction<PushStatus>) => {
      state.pushStatus = payload;
    },
    homeVisited: (state, { payload: visitedAt }: PayloadAction<string>) => {
      if (!state.user) return;
      state.homeVisit = { previousVisitAt: state.user.lastHomeVisitAt };
      state.user.lastHomeVisitAt = visitedAt;
    },
    appForegrounded: (state) => {
      state.homeVisit = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storeHydrated, (state) => {
        state.isHydrated = true;
      })
      .addCase(sessionStarted, ({ isHydrated }, { payload: { token, user } }) => ({
        ...initialState,
        isHydrated,
        token,
        user,
      }))
      .addCase(sessionEnded, () => ({ ...initialState, isHydrated: true }))
      .addMatcher(
        isAnyOf(userUpdated, accountApi.endpoints.updateProfile.matchFulfilled),
        (state, { payload: user }: PayloadAction<User>) => {
          if (state.user?.id === user.id) state.user = copyWithStructuralSharing(state.user, user);
        },
      ),
  selectors: {
    selectIsHydrated: (state) => state.isHydrated,
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.user !== null,
    selectIsEditor: (state) => state.user?.isEditor === true,
    selectIsPushRefused: (state) => state.pushStatus === 'refused',
    selectIsNotificationEnabled: (state) =>
      state.user?.notifyNew === true && state.pushStatus !== 'refused',
    selectIsHomeVisitUnrecorded: ({ homeVisit, user }) => user !== null && homeVisit === null,
    selectPreviousHomeVisitAt: ({ homeVisit, user }) =>
      homeVisit ? homeVisit.previousVisitAt : (user?.lastHomeVisitAt ?? null),
    selectGatedWriteSubject: createSelector(
      [(state: SessionState) => state.gatedWrite],
      getGatedWriteSubject,
    ),
  },
});

export const { writeGated, gatedWriteDiscarded, pushStatusChanged, homeVisited, appForegrounded } =
  sessionSlice.actions;
export const {
  selectIsHydrated,
  selectToken,
  selectUser,
  selectIsSignedIn,
  selectIsEditor,
  selectIsPushRefused,
  selectIsNotificationEnabled,
  selectIsHomeVisitUnrecorded,
  selectPreviousHomeVisitAt,
  selectGatedWriteSubject,
} = sessionSlice.selectors;
