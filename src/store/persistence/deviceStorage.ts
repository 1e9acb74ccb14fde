import * as v from 'valibot';

import type { KeyValueStorage } from '../../services/services';
import type { RecentlyViewed } from '../catalog/recentlyViewedSlice';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  preferencesSchema,
} from '../preferences/preferencesSlice';
import {
  artistDetailSchema,
  exhibitionSchema,
  hallDetailSchema,
  type Schema,
} from './recordSchemas';
import { createRowStorage } from './rows';
import { createShardedStorage } from './shardedStorage';

/** The stored state that a guest has too. */
export interface DeviceState {
  preferences: Preferences;
  recentlyViewed: RecentlyViewed;
}

const VIEW_SHARD_COUNT = 4;

export function createDeviceStorage(storage: KeyValueStorage) {
  function createViewStorage<Item>(name: keyof RecentlyViewed, record: Schema<Item>) {
    const viewSchema = v.object({ sequenceNumber: v.number(), record });
    return createShardedStorage(storage, `recentlyViewed/${name}`, viewSchema, VIEW_SHARD_COUNT);
  }

  const preferencesStorage = createRowStorage(
    storage,
    'preferences',
    preferencesSchema,
    DEFAULT_PREFERENCES,
  );
  const exhibitionsStorage = createViewStorage('exhibitions', exhibitionSchema);
  const hallsStorage = createViewStorage('halls', hallDetailSchema);
  const artistsStorage = createViewStorage('artists', artistDetailSchema);

  return {
    load: async (): Promise<DeviceState> => {
      const [preferences, exhibitions, halls, artists] = await Promise.all([
        preferencesStorage.load(),
        exhibitionsStorage.load(),
        hallsStorage.load(),
        artistsStorage.load(),
      ]);
      return {
        preferences,
        recentlyViewed: {
          exhibitions: exhibitions ?? {},
          halls: halls ?? {},
          artists: artists ?? {},
        },
      };
    },
    save: async ({ preferences, recentlyViewed }: DeviceState): Promise<void> => {
      await preferencesStorage.save(preferences);
      await exhibitionsStorage.save(recentlyViewed.exhibitions);
      await hallsStorage.save(recentlyViewed.halls);
      await artistsStorage.save(recentlyViewed.artists);
    },
  };
}
