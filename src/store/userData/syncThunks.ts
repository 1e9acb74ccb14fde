import { toApiError } from '../../api/apiError';
import type { GetResponse, User } from '../../api/types';
import { sendRequest } from '../sendRequest';
import { ensurePushRegistration } from '../session/pushThunks';
import { userUpdated } from '../session/sessionActions';
import { getSessionScope, type SessionScope } from '../session/sessionScope';
import { homeVisited } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { getTimestamp } from '../timestamp';
import type { UserRecords } from './applyWrite';
import { flushWrites } from './flushWrites';
import { refreshFailed, refreshStarted, refreshSucceeded } from './userDataSlice';
import { getFollowKey } from './writes';

type UserDataPath = '/me' | '/saved' | '/follows' | '/routes' | '/feed';

function indexBy<Item>(items: Item[], getKey: (item: Item) => string): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [getKey(item), item]));
}

function fetchUserData(): AppThunk<Promise<{ user: User; records: UserRecords }>> {
  return async (dispatch) => {
    const fetchPath = <Path extends UserDataPath>(path: Path) =>
      dispatch(sendRequest<GetResponse<Path>>({ method: 'GET', path }));
    const [user, saves, follows, routes, feed] = await Promise.all([
      fetchPath('/me'),
      fetchPath('/saved'),
      fetchPath('/follows'),
      fetchPath('/routes'),
      fetchPath('/feed'),
    ]);
    const records = {
      saves: indexBy(saves.items, (saved) => saved.exhibitionId),
      follows: indexBy(follows.items, getFollowKey),
      routes: indexBy(routes.items, (route) => route.id),
      feed: indexBy(feed.items, (item) => item.exhibitionId),
    };
    return { user, records };
  };
}

/** A response can predate a write that was confirmed meanwhile, so such a fetch is repeated. */
function refetchUserData(scope: SessionScope): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (scope.isActive()) {
      const { revision } = getState().userData;
      const { user, records } = await dispatch(fetchUserData());
      if (scope.isActive() && getState().userData.revision === revision) {
        dispatch(refreshSucceeded(records));
        dispatch(userUpdated(user));
        void dispatch(ensurePushRegistration(scope));
        return;
      }
    }
  };
}

/** Sends the pending writes, then refetches. A failure goes to `selectRefreshError`. */
export function syncUserData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { taskRunner }) => {
    const scope = dispatch(getSessionScope());
    if (!scope) return;
    // The queue must not wait for a slow refetch that is already running.
    const flush = dispatch(flushWrites());
    await taskRunner.runTask(`sync:${scope.token}`, async () => {
      if (!scope.isActive()) return;
      dispatch(refreshStarted());
      try {
        await flush;
        await dispatch(refetchUserData(scope));
      } catch (error) {
        if (scope.isActive()) dispatch(refreshFailed(toApiError(error).message));
      }
    });
  };
}

/** Counts once per period in the foreground, so that an item stays listed after it is read. */
export function recordHomeVisit(): AppThunk {
  return (dispatch, getState) => {
    const { user, homeVisit } = getState().session;
    if (!user || homeVisit) return;
    dispatch(homeVisited(dispatch(getTimestamp())));
    // Not queued: a missed visit only keeps read items listed for longer.
    dispatch(sendRequest({ method: 'PUT', path: '/feed/visit' })).catch(() => undefined);
  };
}
