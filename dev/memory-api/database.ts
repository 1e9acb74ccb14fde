import type {
  Artist,
  District,
  Exhibition,
  FeedItem,
  Follow,
  Hall,
  Route,
  SavedExhibition,
  User,
} from '../../src/api/types';
import type { Clock } from '../../src/services/services';

export type ExhibitionRow = Omit<Exhibition, 'hall' | 'artists' | 'availability'>;

export interface Account {
  user: User;
  pushToken: string | null;
  /** By exhibition ID. */
  saves: Map<string, Omit<SavedExhibition, 'exhibition'>>;
  /** By `getFollowKey`. */
  follows: Map<string, Follow>;
  routes: Map<string, Omit<Route, 'exhibitions'>>;
  /** By exhibition ID. */
  feed: Map<string, Omit<FeedItem, 'exhibition'>>;
}

export interface Database {
  halls: Map<string, Hall>;
  artists: Map<string, Artist>;
  exhibitions: Map<string, ExhibitionRow>;
  districts: Map<string, District>;
  /** By user ID. */
  accounts: Map<string, Account>;
  /** User IDs by token. */
  sessions: Map<string, string>;
  /** By email. */
  signInCodes: Map<string, string>;
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
  /** Strictly increasing, even when the clock is frozen. */
  createTimestamp: () => string;
}

export function createDatabase(clock: Pick<Clock, 'getTime'>): Database {
  let lastTimeMs = 0;
  return {
    halls: new Map(),
    artists: new Map(),
    exhibitions: new Map(),
    districts: new Map(),
    accounts: new Map(),
    sessions: new Map(),
    signInCodes: new Map(),
    getTime: clock.getTime,
    createTimestamp: () => {
      lastTimeMs = Math.max(lastTimeMs + 1, clock.getTime());
      return new Date(lastTimeMs).toISOString();
    },
  };
}
