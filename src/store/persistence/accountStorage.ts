import * as v from 'valibot';

import type { KeyValueStorage } from '../../services/services';
import { EMPTY_USER_RECORDS, type UserRecords } from '../userData/applyWrite';
import type { PendingWrite } from '../userData/writes';
import { type Walk, walkSchema } from '../walk/walkSchema';
import { createQueueStorage } from './queueStorage';
import { feedItemSchema, followSchema, routeSchema, savedExhibitionSchema } from './recordSchemas';
import { createRowStorage } from './rows';
import { createShardedStorage } from './shardedStorage';

interface CacheState {
  confirmedState: UserRecords;
  hasLoaded: boolean;
}

export interface AccountState extends CacheState {
  pendingWrites: PendingWrite[];
  walk: Walk | null;
}

export const EMPTY_CACHE: CacheState = { confirmedState: EMPTY_USER_RECORDS, hasLoaded: false };

function createCacheStorage(storage: KeyValueStorage, keyPrefix: string) {
  const savesStorage = createShardedStorage(
    storage,
    `${keyPrefix}/saves`,
    savedExhibitionSchema,
    32,
  );
  const followsStorage = createShardedStorage(storage, `${keyPrefix}/follows`, followSchema, 2);
  const routesStorage = createShardedStorage(storage, `${keyPrefix}/routes`, routeSchema, 16);
  const feedStorage = createShardedStorage(storage, `${keyPrefix}/feed`, feedItemSchema, 4);
  const hasLoadedStorage = createRowStorage(storage, `${keyPrefix}/hasLoaded`, v.boolean(), false);

  return {
    /** A cache with an unreadable part is dropped, because the server can restore it. */
    load: async (): Promise<CacheState> => {
      const [saves, follows, routes, feed, hasLoaded] = await Promise.all([
        savesStorage.load(),
        followsStorage.load(),
        routesStorage.load(),
        feedStorage.load(),
        hasLoadedStorage.load(),
      ]);
      if (!saves || !follows || !routes || !feed) return EMPTY_CACHE;
      return { confirmedState: { saves, follows, routes, feed }, hasLoaded };
    },
    save: async ({ confirmedState, hasLoaded }: CacheState): Promise<void> => {
      // The flag is set only while the shards are complete.
      if (!hasLoaded) await hasLoadedStorage.save(false);
      await savesStorage.save(confirmedState.saves);
      await followsStorage.save(confirmedState.follows);
      await routesStorage.save(confirmedState.routes);
      await feedStorage.save(confirmedState.feed);
      await hasLoadedStorage.save(hasLoaded);
    },
  };
}

/** Every key starts with `userId`, so that accounts on one phone share nothing. */
export function createAccountStorage(storage: KeyValueStorage, userId: string) {
  const keyPrefix = `account/${userId}`;
  return {
    userId,
    cache: createCacheStorage(storage, `${keyPrefix}/cache`),
    queue: createQueueStorage(storage, `${keyPrefix}/queue`),
    walk: createRowStorage(storage, `${keyPrefix}/walk`, v.nullable(walkSchema), null),
  };
}

export type AccountStorage = ReturnType<typeof createAccountStorage>;
