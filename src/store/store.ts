import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { type ApiContext, baseApi } from '../api/baseApi';
import { type ApiClient, type ApiRequest, createApiClient } from '../api/client';
import type { Services } from '../services/services';
import { createListeners } from './listeners';
import { createPersistence, type Persistence } from './persistence/persistence';
import { createRetryTimer, type RetryTimer } from './retryTimer';
import { rootReducer } from './rootReducer';
import { sendRequest } from './sendRequest';
import { createTaskRunner, type TaskRunner } from './taskRunner';

export type StoreServices = Pick<
  Services,
  'apiBaseUrl' | 'clock' | 'connectivity' | 'pushGateway' | 'storage' | 'tokenStorage'
>;

/** The thunks' extra argument. */
export interface StoreContext extends ApiContext {
  services: StoreServices;
  apiClient: ApiClient;
  persistence: Persistence;
  taskRunner: TaskRunner;
  flushTimer: RetryTimer;
  probeTimer: RetryTimer;
  /** True from `startStore` until its stop function is called. */
  isRunning: boolean;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: StoreServices): AppStore {
  const context: StoreContext = {
    services,
    apiClient: createApiClient(services.apiBaseUrl),
    sendRequest: <Body>(request: ApiRequest) => store.dispatch(sendRequest<Body>(request)),
    persistence: createPersistence(services.storage, services.tokenStorage),
    taskRunner: createTaskRunner(),
    flushTimer: createRetryTimer(),
    probeTimer: createRetryTimer(),
    isRunning: false,
  };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse every cached record on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, createListeners(context)),
    // The default waits for an animation frame, which a backgrounded app does not get.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return store;
}
