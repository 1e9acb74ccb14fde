import type {
  Artist,
  District,
  Exhibition,
  FeedItem,
  Follow,
  Hall,
  Route,
  SavedExhibition,
} from '../../src/api/types';
import { getFollowKey } from '../../src/store/userData/writes';
import type { Database } from './database';
import { buildArtist, buildHall } from './factories';
import { findOrThrow } from './httpError';

/** Each function inserts or replaces records, and inserts the records that they refer to. */
export function createSeeding(database: Database) {
  const getAccount = (userId: string) => findOrThrow(database.accounts, userId);

  function addExhibitions(...exhibitions: Exhibition[]): void {
    for (const exhibition of exhibitions) {
      database.halls.set(exhibition.hallId, exhibition.hall);
      for (const artist of exhibition.artists) {
        if (!database.artists.has(artist.id)) database.artists.set(artist.id, buildArtist(artist));
      }
      database.exhibitions.set(exhibition.id, exhibition);
    }
  }

  function addFollowTarget({ targetType, targetId: id, name, region }: Follow): void {
    if (targetType === 'artist' && !database.artists.has(id)) {
      database.artists.set(id, buildArtist({ id, name }));
    }
    if (targetType === 'hall' && !database.halls.has(id)) {
      database.halls.set(id, buildHall({ id, name, region: region ?? '' }));
    }
  }

  return {
    getAccount,
    addExhibitions,
    addHalls: (...halls: Hall[]) => halls.forEach((hall) => database.halls.set(hall.id, hall)),
    addArtists: (...artists: Artist[]) =>
      artists.forEach((artist) => database.artists.set(artist.id, artist)),
    addDistricts: (...districts: District[]) =>
      districts.forEach((district) => database.districts.set(district.id, district)),
    addSaves: (userId: string, ...saves: SavedExhibition[]) => {
      for (const { exhibition, ...row } of saves) {
        addExhibitions(exhibition);
        getAccount(userId).saves.set(row.exhibitionId, row);
      }
    },
    addFollows: (userId: string, ...follows: Follow[]) => {
      for (const follow of follows) {
        addFollowTarget(follow);
        getAccount(userId).follows.set(getFollowKey(follow), { ...follow });
      }
    },
    addRoutes: (userId: string, ...routes: Route[]) => {
      for (const { exhibitions, ...row } of routes) {
        addExhibitions(...exhibitions);
        getAccount(userId).routes.set(row.id, row);
      }
    },
    addFeedItems: (userId: string, ...items: FeedItem[]) => {
      for (const { exhibition, ...row } of items) {
        addExhibitions(exhibition);
        getAccount(userId).feed.set(row.exhibitionId, row);
      }
    },
  };
}
