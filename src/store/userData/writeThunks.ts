import type { DayOptions } from '@hallway/core';
import { uuidv7 } from 'uuidv7';

import type { Exhibition, Follow, FollowTarget, SavedExhibition } from '../../api/types';
import { selectIsSignedIn, writeGated } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { getTimestamp } from '../timestamp';
import { enqueueWrite } from './flushWrites';
import { getRouteSchedule } from './routes';
import { selectFollow, selectRoute, selectUserRecords } from './selectors';
import type { GatedWrite } from './writes';

/** After `signInRequired`, the write is held until the guest signs in or cancels. */
export type GatedWriteResult = 'queued' | 'signInRequired';

interface RouteDay {
  options: DayOptions;
  /** In visiting order. */
  exhibitions: readonly Exhibition[];
}

function enqueueGatedWrite(write: GatedWrite): AppThunk<GatedWriteResult> {
  return (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      dispatch(writeGated(write));
      return 'signInRequired';
    }
    dispatch(enqueueWrite(write));
    return 'queued';
  };
}

export function saveExhibition(exhibition: Exhibition): AppThunk<GatedWriteResult> {
  return (dispatch) => {
    const savedAt = dispatch(getTimestamp());
    return dispatch(enqueueGatedWrite({ type: 'saveExhibition', exhibition, savedAt }));
  };
}

export function unsaveExhibition(exhibitionId: string): AppThunk {
  return enqueueWrite({ type: 'unsaveExhibition', exhibitionId });
}

/** Undoes `unsaveExhibition`, the visited mark included. */
export function restoreSavedExhibition(saved: SavedExhibition): AppThunk {
  return (dispatch) => {
    const { exhibition, savedAt, visitedAt } = saved;
    dispatch(enqueueWrite({ type: 'saveExhibition', exhibition, savedAt }));
    if (visitedAt) dispatch(enqueueWrite({ type: 'markVisited', exhibition, visitedAt }));
  };
}

/** Also saves `exhibition` if it is not saved. */
export function markVisited(exhibition: Exhibition): AppThunk {
  return (dispatch) => {
    const visitedAt = dispatch(getTimestamp());
    dispatch(enqueueWrite({ type: 'markVisited', exhibition, visitedAt }));
  };
}

export function unmarkVisited(exhibitionId: string): AppThunk {
  return enqueueWrite({ type: 'unmarkVisited', exhibitionId });
}

export function followTarget(
  target: Pick<Follow, 'targetType' | 'targetId' | 'name' | 'region'>,
): AppThunk<GatedWriteResult> {
  return (dispatch) => {
    const now = dispatch(getTimestamp());
    const follow = { ...target, followedAt: now, lastSeenAt: now, hasNewExhibition: false };
    return dispatch(enqueueGatedWrite({ type: 'followTarget', follow }));
  };
}

export function unfollowTarget({ targetType, targetId }: FollowTarget): AppThunk {
  return enqueueWrite({ type: 'unfollowTarget', target: { targetType, targetId } });
}

/** Does nothing unless the target is followed and has a "New" badge. */
export function markFollowSeen({ targetType, targetId }: FollowTarget): AppThunk {
  return (dispatch, getState) => {
    if (!selectFollow(getState(), targetType, targetId)?.hasNewExhibition) return;
    const seenAt = dispatch(getTimestamp());
    dispatch(enqueueWrite({ type: 'markFollowSeen', target: { targetType, targetId }, seenAt }));
  };
}

/** Does nothing unless the exhibition has an unread feed item. */
export function markFeedItemRead(exhibitionId: string): AppThunk {
  return (dispatch, getState) => {
    const item = selectUserRecords(getState()).feed[exhibitionId];
    if (item && !item.read) dispatch(enqueueWrite({ type: 'markFeedItemRead', exhibitionId }));
  };
}

/** Returns the new route's ID. The client generates it, so a replay creates no second route. */
export function createRoute({
  name,
  options,
  exhibitions,
}: RouteDay & { name: string }): AppThunk<string> {
  return (dispatch) => {
    const now = dispatch(getTimestamp());
    const route = {
      id: uuidv7(),
      name: name.trim(),
      ...getRouteSchedule(options, exhibitions),
      createdAt: now,
      updatedAt: now,
    };
    dispatch(enqueueWrite({ type: 'createRoute', route }));
    return route.id;
  };
}

export function updateRoute({
  routeId,
  options,
  exhibitions,
}: RouteDay & { routeId: string }): AppThunk {
  return (dispatch, getState) => {
    const savedRoute = selectRoute(getState(), routeId);
    if (!savedRoute) return;
    const updatedAt = dispatch(getTimestamp());
    const route = { ...savedRoute, ...getRouteSchedule(options, exhibitions), updatedAt };
    dispatch(enqueueWrite({ type: 'updateRoute', route }));
  };
}

export function renameRoute({ routeId, name }: { routeId: string; name: string }): AppThunk {
  return enqueueWrite({ type: 'renameRoute', routeId, name: name.trim() });
}

export function deleteRoute(routeId: string): AppThunk {
  return enqueueWrite({ type: 'deleteRoute', routeId });
}
