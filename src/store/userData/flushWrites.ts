import { uuidv7 } from 'uuidv7';

import { toApiError } from '../../api/apiError';
import type { Route } from '../../api/types';
import { showToast } from '../../lib/toast';
import { sendRequest } from '../sendRequest';
import { getSessionScope, type SessionScope } from '../session/sessionScope';
import { selectIsSignedIn } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { writeConfirmed, writeEnqueued, writeRejected } from './userDataSlice';
import { describeWrite, getWriteRequest } from './writeRequests';
import type { PendingWrite, Write } from './writes';

function hasRouteResponse({ type }: Write): boolean {
  return type === 'createRoute' || type === 'updateRoute' || type === 'renameRoute';
}

/** Resolves to whether `write` left the queue. */
function sendWrite(scope: SessionScope, write: PendingWrite): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { flushTimer }) => {
    try {
      const body = await dispatch(sendRequest<Route>(getWriteRequest(write)));
      if (!scope.isActive()) return false;
      dispatch(writeConfirmed({ write, route: hasRouteResponse(write) ? body : null }));
    } catch (error) {
      // A 401 has ended the session, so its write stays in the stored queue.
      if (!scope.isActive()) return false;
      const { isPermanent, message } = toApiError(error);
      if (!isPermanent) {
        flushTimer.scheduleRetry(() => void dispatch(flushWrites()));
        return false;
      }
      dispatch(writeRejected(write));
      showToast({ message: `Couldn’t ${describeWrite(write)}. ${message}`, isError: true });
    }
    flushTimer.reset();
    return true;
  };
}

/** Sends the pending writes one at a time, oldest first, until one has to be retried. */
export function flushWrites(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, taskRunner }) => {
    const scope = dispatch(getSessionScope());
    if (!scope) return;
    await taskRunner.runTask(`flush:${scope.token}`, async () => {
      while (scope.isActive()) {
        const [write] = getState().userData.pendingWrites;
        if (!write) return;
        // Also stores the previous dequeue, so a restart replays at most the one write in flight.
        await persistence.saveState(getState());
        if (!scope.isActive() || !(await dispatch(sendWrite(scope, write)))) return;
      }
    });
  };
}

export function enqueueWrite(write: Write): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    dispatch(writeEnqueued({ ...write, id: uuidv7() }));
    void dispatch(flushWrites());
  };
}
