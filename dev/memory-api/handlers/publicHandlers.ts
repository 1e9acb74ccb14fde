import {
  type Coordinates,
  getDistanceMeters,
  isInBounds,
  NEARBY_RADIUS_METERS,
  SIGN_IN_CODE_LENGTH,
} from '@hallway/core';

import { matchesSearchQuery } from '../../../src/lib/searchText';
import { createSession } from '../accounts';
import type { Database } from '../database';
import type { PublicHandlers } from '../handlerTypes';
import { assertValidFields, findOrThrow, HttpError } from '../httpError';
import { getExhibition, isPlaced, listCurrentAndUpcoming, listPublished } from '../views';

const MAX_BOUNDS_RESULTS = 200;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function listOpen(database: Database, date?: string) {
  return listPublished(database, date).filter(({ availability }) => availability.status === 'open');
}

function listOpenWithin(
  database: Database,
  center: Coordinates,
  radiusMeters: number,
  date?: string,
) {
  return listOpen(database, date)
    .filter(({ hall }) => getDistanceMeters(center, hall) <= radiusMeters)
    .map((exhibition) => ({
      ...exhibition,
      distanceMeters: Math.round(getDistanceMeters(center, exhibition.hall)),
    }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
}

export const publicHandlers = {
  'GET /health': () => ({ status: 'ok' }),

  'POST /auth/code': ({ database, body }) => {
    const email = normalizeEmail(body.email);
    assertValidFields({ email: EMAIL_PATTERN.test(email) ? null : 'Enter a valid email address' });
    const code = String(Math.floor(Math.random() * 10 ** SIGN_IN_CODE_LENGTH));
    database.signInCodes.set(email, code.padStart(SIGN_IN_CODE_LENGTH, '0'));
  },
  'POST /auth/verify': ({ database, body }) => {
    const email = normalizeEmail(body.email);
    const isCorrect = database.signInCodes.get(email) === body.code;
    assertValidFields({ code: isCorrect ? null : 'That code is wrong or has expired' });
    database.signInCodes.delete(email);
    return createSession(database, { email });
  },

  'GET /exhibitions/nearby': ({ database, query }) => {
    const center = { lat: Number(query.lat), lng: Number(query.lng) };
    return { items: listOpenWithin(database, center, NEARBY_RADIUS_METERS, query.date) };
  },
  'GET /exhibitions': ({ database, query }) => {
    const [west = 0, south = 0, east = 0, north = 0] = (query.bounds ?? '').split(',').map(Number);
    const items = listOpen(database, query.date).filter(({ hall }) =>
      isInBounds(hall, { west, south, east, north }),
    );
    return {
      items: items.slice(0, MAX_BOUNDS_RESULTS),
      isTruncated: items.length > MAX_BOUNDS_RESULTS,
    };
  },
  'GET /exhibitions/{id}': ({ database, id, query }) => getExhibition(database, id, query.date),
  'GET /halls/{id}': ({ database, id }) => {
    const hall = findOrThrow(database.halls, id);
    if (!isPlaced(hall)) throw new HttpError(404, 'Not found');
    return {
      ...hall,
      exhibitions: listCurrentAndUpcoming(database).filter(({ hallId }) => hallId === id),
    };
  },
  'GET /artists/{id}': ({ database, id }) => ({
    ...findOrThrow(database.artists, id),
    exhibitions: listCurrentAndUpcoming(database).filter(({ artistIds }) => artistIds.includes(id)),
  }),
  'GET /districts': ({ database, query }) => ({
    items: [...database.districts.values()].map((district) => {
      const center = { lat: district.centerLat, lng: district.centerLng };
      const exhibitions = listOpenWithin(database, center, district.radiusMeters, query.date);
      return { ...district, exhibitionCount: exhibitions.length };
    }),
  }),
  'GET /search': ({ database, query }) => {
    const isMatch = (text: string) => matchesSearchQuery(text, query.q ?? '');
    return {
      exhibitions: listCurrentAndUpcoming(database).filter(({ title, hall, artists }) =>
        isMatch([title, hall.name, ...artists.map(({ name }) => name)].join(' ')),
      ),
      artists: [...database.artists.values()].filter(({ name }) => isMatch(name)),
      halls: [...database.halls.values()].filter(isPlaced).filter(({ name }) => isMatch(name)),
    };
  },
} satisfies Partial<PublicHandlers>;
