import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { editorApi } from '../api/editorApi';
import { connectionFailed } from './connectivity/connectivitySlice';
import { probeServer } from './connectivity/connectivityThunks';
import type { AppDispatch, RootState, StoreContext } from './store';
import { syncUserData } from './userData/syncThunks';

const { createExhibition, updateExhibition, updateArtist, updateHall } = editorApi.endpoints;

/** The editor's writes that can change a record embedded in saves, follows, routes or the feed. */
const isCatalogEdit = isAnyOf(
  createExhibition.matchFulfilled,
  updateExhibition.matchFulfilled,
  updateArtist.matchFulfilled,
  updateHall.matchFulfilled,
);

export function createListeners(context: StoreContext): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();

  startListening({
    actionCreator: connectionFailed,
    effect: (_action, { dispatch }) => {
      if (context.isRunning) context.probeTimer.scheduleRetry(() => void dispatch(probeServer()));
    },
  });
  startListening({
    matcher: isCatalogEdit,
    effect: (_action, { dispatch }) => dispatch(syncUserData()),
  });

  return middleware;
}
