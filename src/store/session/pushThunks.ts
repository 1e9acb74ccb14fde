import { createNetworkError } from '../../api/apiError';
import type { User, UserPatch } from '../../api/types';
import { sendRequest } from '../sendRequest';
import type { AppThunk } from '../store';
import { userUpdated } from './sessionActions';
import { getSessionScope, type SessionScope } from './sessionScope';
import { pushStatusChanged, selectIsSignedIn } from './sessionSlice';

function updateUser(scope: SessionScope, patch: UserPatch): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const user = await dispatch(sendRequest<User>({ method: 'PATCH', path: '/me', body: patch }));
    if (scope.isActive()) dispatch(userUpdated(user));
  };
}

/** Registers with the push gateway and, unless it refuses, sends its token along with `patch`. */
function registerPush(scope: SessionScope, patch: UserPatch = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { pushGateway } }) => {
    const pushToken = await pushGateway.register();
    if (!scope.isActive()) {
      // The user signed out while the permission prompt was open.
      if (!selectIsSignedIn(getState())) await pushGateway.unregister();
      return;
    }
    if (pushToken === null) {
      dispatch(pushStatusChanged('refused'));
      return;
    }
    await dispatch(updateUser(scope, { ...patch, pushToken }));
    if (scope.isActive()) dispatch(pushStatusChanged('registered'));
  };
}

/** Registers once per launch and sign-in. After a failure the next synchronization tries again. */
export function ensurePushRegistration(scope: SessionScope): AppThunk<Promise<void>> {
  return (dispatch, getState, { taskRunner }) =>
    taskRunner.runTask(`registerPush:${scope.token}`, async () => {
      const { user, pushStatus } = getState().session;
      if (!scope.isActive() || !user?.notifyNew || pushStatus !== 'unregistered') return;
      await dispatch(registerPush(scope)).catch(() => undefined);
    });
}

export function setNotificationsEnabled(isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const scope = dispatch(getSessionScope());
    if (!scope) return;
    if (!getState().connectivity.isConnected) throw createNetworkError();
    const patch = { notifyNew: isEnabled };
    await dispatch(isEnabled ? registerPush(scope, patch) : updateUser(scope, patch));
  };
}
