import { createNetworkError, toApiError } from '../api/apiError';
import type { ApiRequest } from '../api/client';
import { showToast } from '../lib/toast';
import {
  connectionFailed,
  selectIsOffline,
  serverResponded,
} from './connectivity/connectivitySlice';
import { endSession } from './session/endSession';
import { getSessionScope } from './session/sessionScope';
import type { AppThunk } from './store';

/**
 * Sends `request` with the current session's token and updates the connectivity and session state
 * from its outcome. Rejects with an `ApiError`.
 */
export function sendRequest<Body = void>(request: ApiRequest): AppThunk<Promise<Body>> {
  return async (dispatch, getState, { apiClient }) => {
    if (!getState().connectivity.isConnected) throw createNetworkError();
    const scope = dispatch(getSessionScope());
    const recordResponse = () => {
      if (selectIsOffline(getState())) dispatch(serverResponded());
    };

    try {
      const body = await apiClient.sendRequest<Body>(request, scope?.token ?? null);
      recordResponse();
      return body;
    } catch (error) {
      const { isConnectionError, status } = toApiError(error);
      if (isConnectionError) dispatch(connectionFailed());
      if (status !== null) recordResponse();
      if (status === 401 && scope?.isActive()) {
        void dispatch(endSession());
        showToast({ message: 'You’ve been signed out. Sign in again to continue.' });
      }
      throw error;
    }
  };
}
