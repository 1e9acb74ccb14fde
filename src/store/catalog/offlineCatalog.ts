// Answers catalog queries from the records on the device.
import { createSelector } from '@reduxjs/toolkit';

import type {
  Artist,
  ArtistDetail,
  ArtistSummary,
  Exhibition,
  HallDetail,
  PlacedHall,
  SearchResults,
} from '../../api/types';
import { getLocalDateTime } from '../../lib/dates';
import { matchesSearchQuery } from '../../lib/searchText';
import type { RootState } from '../store';
import { selectFollows } from '../userData/selectors';
import { selectCachedExhibitionsById } from './selectors';

export interface OfflineCatalog {
  exhibitions: Exhibition[];
  hallsById: Map<string, PlacedHall>;
  artistsById: Map<string, Artist>;
}

/** An artist whose screen was never opened is known only by name. */
function toArtist({ id, name }: ArtistSummary): Artist {
  return { id, name, bio: '', updatedAt: new Date(0).toISOString() };
}

export const selectOfflineCatalog = createSelector(
  [selectCachedExhibitionsById, selectFollows, (state: RootState) => state.recentlyViewed],
  (exhibitionsById, follows, recentlyViewed): OfflineCatalog => {
    const exhibitions = Object.values(exhibitionsById);
    const followedArtists = follows
      .filter((follow) => follow.targetType === 'artist')
      .map(({ targetId, name }) => ({ id: targetId, name }));
    // Of two records with one ID, the later one in each list is kept.
    const artists = [
      ...[...followedArtists, ...exhibitions.flatMap(({ artists }) => artists)].map(toArtist),
      ...Object.values(recentlyViewed.artists).map((view) => view.record),
    ];
    const halls = [
      ...Object.values(recentlyViewed.halls).map((view) => view.record),
      ...exhibitions.map(({ hall }) => hall),
    ];
    return {
      exhibitions,
      hallsById: new Map(halls.map((hall) => [hall.id, hall])),
      artistsById: new Map(artists.map((artist) => [artist.id, artist])),
    };
  },
);

function listCurrentAndUpcoming(exhibitions: Exhibition[], timeMs: number): Exhibition[] {
  return exhibitions
    .filter(
      ({ published, endDate, hall }) =>
        published && endDate >= getLocalDateTime(timeMs, hall.timeZone).date,
    )
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
}

export function findOfflineHall(
  catalog: OfflineCatalog,
  hallId: string,
  timeMs: number,
): HallDetail | undefined {
  const hall = catalog.hallsById.get(hallId);
  const exhibitions = catalog.exhibitions.filter((exhibition) => exhibition.hallId === hallId);
  return hall && { ...hall, exhibitions: listCurrentAndUpcoming(exhibitions, timeMs) };
}

export function findOfflineArtist(
  catalog: OfflineCatalog,
  artistId: string,
  timeMs: number,
): ArtistDetail | undefined {
  const artist = catalog.artistsById.get(artistId);
  const exhibitions = catalog.exhibitions.filter(({ artistIds }) => artistIds.includes(artistId));
  return artist && { ...artist, exhibitions: listCurrentAndUpcoming(exhibitions, timeMs) };
}

export function searchOfflineCatalog(
  catalog: OfflineCatalog,
  query: string,
  timeMs: number,
): SearchResults {
  const exhibitions = catalog.exhibitions.filter(({ title, hall, artists }) =>
    matchesSearchQuery([title, hall.name, ...artists.map(({ name }) => name)].join(' '), query),
  );
  const hasMatchingName = ({ name }: { name: string }) => matchesSearchQuery(name, query);
  return {
    exhibitions: listCurrentAndUpcoming(exhibitions, timeMs),
    artists: [...catalog.artistsById.values()].filter(hasMatchingName),
    halls: [...catalog.hallsById.values()].filter(hasMatchingName),
  };
}
