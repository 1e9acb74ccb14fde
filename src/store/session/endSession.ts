import { baseApi } from '../../api/baseApi';
import { hideToast } from '../../lib/toast';
import type { AppThunk } from '../store';
import { sessionEnded } from './sessionActions';

/** Signs out on this device. The account's write queue and walk stay in storage. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, persistence, flushTimer }) => {
    flushTimer.reset();
    // A visible toast can name the account's records, and offer to undo a change to them.
    hideToast();
    dispatch(sessionEnded());
    dispatch(baseApi.util.resetApiState());
    // A failed `unregister` must not block sign-out: the server clears the token with the session.
    await Promise.allSettled([persistence.closeAccount(), services.pushGateway.unregister()]);
  };
}
