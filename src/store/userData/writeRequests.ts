import type { ApiRequest } from '../../api/client';
import type { FollowTarget, PutBody, RouteInput, RoutePatch } from '../../api/types';
import { getDayOptions, getPlanRequest } from './routes';
import type { Write } from './writes';

export function getWriteRequest(write: Write): ApiRequest {
  switch (write.type) {
    case 'saveExhibition':
      return { method: 'PUT', path: `/saved/${write.exhibition.id}` };
    case 'unsaveExhibition':
      return { method: 'DELETE', path: `/saved/${write.exhibitionId}` };
    case 'markVisited': {
      const body: PutBody<'/saved/{id}/visit'> = { visitedAt: write.visitedAt };
      return { method: 'PUT', path: `/saved/${write.exhibition.id}/visit`, body };
    }
    case 'unmarkVisited':
      return { method: 'DELETE', path: `/saved/${write.exhibitionId}/visit` };
    case 'followTarget': {
      const { targetType, targetId } = write.follow;
      const body: FollowTarget = { targetType, targetId };
      return { method: 'PUT', path: '/follows', body };
    }
    case 'unfollowTarget':
      return { method: 'DELETE', path: '/follows', params: write.target };
    case 'markFollowSeen':
      return { method: 'PUT', path: '/follows/seen', body: write.target };
    case 'markFeedItemRead':
      return { method: 'PUT', path: `/feed/${write.exhibitionId}/read` };
    case 'createRoute': {
      const { route } = write;
      const planRequest = getPlanRequest(getDayOptions(route), route.exhibitions);
      const body: RouteInput = { ...planRequest, id: route.id, name: route.name };
      return { method: 'POST', path: '/routes', body };
    }
    case 'updateRoute': {
      const { route } = write;
      const body: RoutePatch = getPlanRequest(getDayOptions(route), route.exhibitions);
      return { method: 'PATCH', path: `/routes/${route.id}`, body };
    }
    case 'renameRoute': {
      const body: RoutePatch = { name: write.name };
      return { method: 'PATCH', path: `/routes/${write.routeId}`, body };
    }
    case 'deleteRoute':
      return { method: 'DELETE', path: `/routes/${write.routeId}` };
  }
}

/** Completes the sentence "Couldn’t …". */
export function describeWrite(write: Write): string {
  switch (write.type) {
    case 'saveExhibition':
      return `add “${write.exhibition.title}”`;
    case 'unsaveExhibition':
      return 'remove the exhibition';
    case 'markVisited':
      return `mark “${write.exhibition.title}” as visited`;
    case 'unmarkVisited':
      return 'remove the visited mark';
    case 'followTarget':
      return `follow ${write.follow.name}`;
    case 'unfollowTarget':
      return `unfollow the ${write.target.targetType}`;
    case 'markFollowSeen':
    case 'markFeedItemRead':
      return 'mark that as seen';
    case 'createRoute':
    case 'updateRoute':
      return `save “${write.route.name}”`;
    case 'renameRoute':
      return `rename the route to “${write.name}”`;
    case 'deleteRoute':
      return 'delete the route';
  }
}
