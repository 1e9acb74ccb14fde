import type { FeedItem, Follow, Route, SavedExhibition } from '../../api/types';
import { getFollowKey, type Write } from './writes';

export interface UserRecords {
  /** By exhibition ID. */
  saves: Record<string, SavedExhibition>;
  /** By `getFollowKey`. */
  follows: Record<string, Follow>;
  /** By route ID. */
  routes: Record<string, Route>;
  /** By exhibition ID. */
  feed: Record<string, FeedItem>;
}

export const EMPTY_USER_RECORDS: UserRecords = { saves: {}, follows: {}, routes: {}, feed: {} };

function updateRecord<Item extends object>(
  records: Record<string, Item>,
  key: string,
  changes: Partial<Item>,
): void {
  const record = records[key];
  // A record that an earlier write inserted is frozen and not a draft, so it is replaced.
  if (record) records[key] = { ...record, ...changes };
}

/** Makes the change that the server makes for `write`. `draft` is an Immer draft. */
export function applyWrite(draft: UserRecords, write: Write): void {
  const { saves, follows, routes, feed } = draft;
  switch (write.type) {
    case 'saveExhibition': {
      const { exhibition, savedAt } = write;
      saves[exhibition.id] ??= {
        exhibitionId: exhibition.id,
        savedAt,
        visitedAt: null,
        exhibition,
      };
      break;
    }
    case 'unsaveExhibition':
      delete saves[write.exhibitionId];
      break;
    case 'markVisited': {
      const { exhibition, visitedAt } = write;
      saves[exhibition.id] ??= {
        exhibitionId: exhibition.id,
        savedAt: visitedAt,
        visitedAt,
        exhibition,
      };
      updateRecord(saves, exhibition.id, { visitedAt });
      break;
    }
    case 'unmarkVisited':
      updateRecord(saves, write.exhibitionId, { visitedAt: null });
      break;
    case 'followTarget':
      follows[getFollowKey(write.follow)] ??= write.follow;
      break;
    case 'unfollowTarget':
      delete follows[getFollowKey(write.target)];
      break;
    case 'markFollowSeen':
      updateRecord(follows, getFollowKey(write.target), {
        lastSeenAt: write.seenAt,
        hasNewExhibition: false,
      });
      break;
    case 'markFeedItemRead':
      updateRecord(feed, write.exhibitionId, { read: true });
      break;
    case 'createRoute':
      routes[write.route.id] ??= write.route;
      break;
    case 'updateRoute': {
      const name = routes[write.route.id]?.name;
      if (name !== undefined) routes[write.route.id] = { ...write.route, name };
      break;
    }
    case 'renameRoute':
      updateRecord(routes, write.routeId, { name: write.name });
      break;
    case 'deleteRoute':
      delete routes[write.routeId];
      break;
  }
}
