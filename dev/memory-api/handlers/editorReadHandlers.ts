import { matchesSearchQuery } from '../../../src/lib/searchText';
import type { Database, ExhibitionRow } from '../database';
import type { Handlers, PublicRequest } from '../handlerTypes';
import { findOrThrow } from '../httpError';
import { hasEnded, isPlaced, toEditorExhibition } from '../views';
import { listUnnotifiedFollowers } from './followHandlers';

export const EDITOR_PAGE_SIZE = 50;

function getPage<Row extends { updatedAt: string }>(
  rows: Iterable<Row>,
  getText: (row: Row) => string,
  query: PublicRequest['query'],
) {
  const matches = [...rows]
    .filter((row) => matchesSearchQuery(getText(row), query.q ?? ''))
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + EDITOR_PAGE_SIZE;
  return {
    items: matches.slice(startIndex, endIndex),
    nextCursor: endIndex < matches.length ? String(endIndex) : null,
  };
}

function getEditorStatus(database: Database, row: ExhibitionRow): string {
  if (!row.published) return 'draft';
  return hasEnded(database, row) ? 'ended' : 'published';
}

export const editorReadHandlers = {
  'GET /editor/exhibitions': ({ database, query }) => {
    const exhibitions = [...database.exhibitions.values()]
      .filter((row) => !query.status || getEditorStatus(database, row) === query.status)
      .map((row) => toEditorExhibition(database, row));
    return getPage(exhibitions, ({ title }) => title, query);
  },
  'GET /editor/artists': ({ database, query }) =>
    getPage(database.artists.values(), ({ name }) => name, query),
  'GET /editor/halls': ({ database, query }) =>
    getPage(database.halls.values(), ({ name }) => name, query),
  'GET /editor/districts': ({ database, query }) =>
    getPage(database.districts.values(), ({ label }) => label, query),

  'GET /editor/exhibitions/{id}': ({ database, id }) =>
    toEditorExhibition(database, findOrThrow(database.exhibitions, id)),
  'GET /editor/artists/{id}': ({ database, id }) => findOrThrow(database.artists, id),
  'GET /editor/halls/{id}': ({ database, id }) => findOrThrow(database.halls, id),
  'GET /editor/districts/{id}': ({ database, id }) => findOrThrow(database.districts, id),

  'GET /editor/follower-count': ({ database, query }) => {
    const credits = { hallId: query.hallId ?? '', artistIds: query.artistIds?.split(',') ?? [] };
    return { followerCount: listUnnotifiedFollowers(database, credits, query.exhibitionId).length };
  },

  // This gazetteer holds only the placed halls' addresses and the districts' labels.
  'GET /geocode': ({ database, query: { address = '' } }) => ({
    items: [
      ...[...database.halls.values()]
        .filter(isPlaced)
        .filter((hall) => matchesSearchQuery(address, hall.address))
        .map(({ address: label, lat, lng, timeZone }) => ({
          label,
          lat,
          lng,
          timeZone,
          precision: 'address' as const,
        })),
      ...[...database.districts.values()]
        .filter((district) => matchesSearchQuery(address, district.label))
        .map(({ label, centerLat: lat, centerLng: lng }) => ({
          label,
          lat,
          lng,
          timeZone: 'Asia/Seoul',
          precision: 'district' as const,
        })),
    ],
  }),
} satisfies Partial<Handlers>;
