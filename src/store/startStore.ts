import { AppState } from 'react-native';

import { baseApi } from '../api/baseApi';
import { updateConnection } from './connectivity/connectivityThunks';
import { appForegrounded, selectIsHydrated } from './session/sessionSlice';
import { hydrateStore } from './session/sessionThunks';
import type { AppStore, AppThunk } from './store';
import { syncUserData } from './userData/syncThunks';

function handleForeground(): AppThunk {
  return (dispatch) => {
    dispatch(appForegrounded());
    dispatch(baseApi.util.invalidateTags(['Catalog']));
    void dispatch(syncUserData());
  };
}

/**
 * Hydrates `store` from the device, then keeps it persisted and synchronized with the server until
 * the returned function is called.
 */
export function startStore(store: AppStore): () => void {
  return store.dispatch((dispatch, getState, context) => {
    const { services, persistence } = context;
    context.isRunning = true;

    // iOS also reports "inactive", then "active", for Control Center and for permission prompts.
    let isInBackground = AppState.currentState === 'background';
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && isInBackground) dispatch(handleForeground());
      if (appState !== 'inactive') isInBackground = appState === 'background';
    });
    const unsubscribers = [
      () => appStateSubscription.remove(),
      services.connectivity.subscribe((isConnected) => dispatch(updateConnection(isConnected))),
      services.pushGateway.onMessage(() => void dispatch(syncUserData())),
      store.subscribe(() => {
        if (selectIsHydrated(getState())) void persistence.saveState(getState());
      }),
    ];
    void dispatch(hydrateStore());

    return () => {
      context.isRunning = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      context.flushTimer.reset();
      context.probeTimer.reset();
      // Cancels RTK Query's cache expiry timers.
      dispatch(baseApi.util.resetApiState());
    };
  });
}
