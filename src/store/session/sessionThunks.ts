import type { Credentials, Session } from '../../api/types';
import { sendRequest } from '../sendRequest';
import type { AppThunk } from '../store';
import { enqueueWrite } from '../userData/flushWrites';
import { syncUserData } from '../userData/syncThunks';
import { endSession } from './endSession';
import { accountDeleted, sessionStarted, storeHydrated } from './sessionActions';
import { selectIsHydrated, selectIsSignedIn, selectToken, selectUser } from './sessionSlice';

export function hydrateStore(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, taskRunner }) => {
    await taskRunner.runTask('hydrate', async () => {
      if (selectIsHydrated(getState())) return;
      const [device, session] = await Promise.all([
        persistence.loadDevice(),
        persistence.loadSession(),
      ]);
      if (session) {
        const account = await persistence.openAccount(session.user.id);
        dispatch(sessionStarted({ ...session, account }));
      }
      dispatch(storeHydrated(device));
    });
    await dispatch(syncUserData());
  };
}

/** Resolves once the account's stored state is shown. Synchronization continues afterward. */
export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    if (selectIsSignedIn(getState())) await dispatch(endSession());
    const account = await persistence.openAccount(session.user.id);
    const { gatedWrite } = getState().session;
    dispatch(sessionStarted({ ...session, account }));
    if (gatedWrite) dispatch(enqueueWrite(gatedWrite));
    void dispatch(syncUserData());
  };
}

export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const session = await dispatch(
      sendRequest<Session>({ method: 'POST', path: '/auth/verify', body: credentials }),
    );
    await dispatch(startSession(session));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    if (selectToken(getState()) === null) return Promise.resolve();
    // Sign-out does not wait for the server. An unrevoked session expires there when idle.
    dispatch(sendRequest({ method: 'DELETE', path: '/auth/session' })).catch(() => undefined);
    return dispatch(endSession());
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const user = selectUser(getState());
    if (!user) return;
    await dispatch(sendRequest({ method: 'DELETE', path: '/me' }));
    // A concurrent request can get a 401 and end the session before this response arrives.
    const isSameUser = selectUser(getState())?.id === user.id;
    const sessionEnd = isSameUser ? dispatch(endSession()) : null;
    dispatch(accountDeleted());
    await Promise.all([sessionEnd, persistence.removeAccount(user.id)]);
  };
}
