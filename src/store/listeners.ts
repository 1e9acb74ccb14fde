import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { catalogApi } from '../api/catalogApi';
import { editorApi } from '../api/editorApi';
import type { Exhibition } from '../api/types';
import { connectionFailed } from './connectivity/connectivitySlice';
import { probeServer } from './connectivity/connectivityThunks';
import type { AppDispatch, RootState, StoreContext } from './store';
import { selectUserRecords } from './userData/selectors';
import { syncUserData } from './userData/syncThunks';

const { createExhibition, updateExhibition, updateArtist, updateHall } = editorApi.endpoints;

/** The editor's writes that can change a record embedded in saves, follows, routes or the feed. */
const isCatalogEdit = isAnyOf(
  createExhibition.matchFulfilled,
  updateExhibition.matchFulfilled,
  updateArtist.matchFulfilled,
  updateHall.matchFulfilled,
);

/** Whether a save or a route embeds another version of `exhibition`. */
function hasOutdatedCopy(state: RootState, exhibition: Exhibition): boolean {
  const { saves, routes } = selectUserRecords(state);
  const copies = [
    saves[exhibition.id]?.exhibition,
    ...Object.values(routes).map((route) =>
      route.exhibitions.find(({ id }) => id === exhibition.id),
    ),
  ];
  return copies.some(
    (copy) =>
      copy &&
      (copy.updatedAt !== exhibition.updatedAt ||
        copy.hall.updatedAt !== exhibition.hall.updatedAt),
  );
}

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
  startListening({
    matcher: catalogApi.endpoints.getExhibition.matchFulfilled,
    effect: async ({ payload }, listenerApi) => {
      if (hasOutdatedCopy(listenerApi.getState(), payload))
        await listenerApi.dispatch(syncUserData());
    },
  });

  return middleware;
}
