import { toApiError } from '../../api/apiError';
import { baseApi } from '../../api/baseApi';
import { sendRequest } from '../sendRequest';
import type { AppThunk } from '../store';
import { syncUserData } from '../userData/syncThunks';
import { connectionChanged } from './connectivitySlice';

function refetchAll(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(baseApi.internalActions.onOnline());
    return dispatch(syncUserData());
  };
}

export function updateConnection(isConnected: boolean): AppThunk {
  return (dispatch, getState, { probeTimer, flushTimer }) => {
    if (isConnected === getState().connectivity.isConnected) return;
    probeTimer.reset();
    flushTimer.reset();
    dispatch(connectionChanged(isConnected));
    if (isConnected) void dispatch(refetchAll());
  };
}

/**
 * Refetches once the server answers again. A connection error schedules the next probe, so one
 * endpoint that keeps failing is retried at the backoff rate and not in a loop.
 */
export function probeServer(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    try {
      await dispatch(sendRequest({ method: 'GET', path: '/health' }));
    } catch (error) {
      if (toApiError(error).isConnectionError) return;
    }
    if (!context.isRunning) return;
    await dispatch(refetchAll());
    context.probeTimer.resetIfIdle();
  };
}
