import {
  validateArtistIds,
  validateEndDate,
  validateHallForPublishing,
  validatePosterUrl,
  validateSpecialHours,
  validateWebUrl,
  validateWeeklyHours,
} from '@hallway/core';

import type { EditorExhibition, Hall } from '../../../src/api/types';
import type { Database, ExhibitionRow } from '../database';
import { buildArtist, buildDistrict, buildExhibition, buildHall } from '../factories';
import type { Handlers } from '../handlerTypes';
import { assertValidFields, findOrThrow, HttpError } from '../httpError';
import { toEditorExhibition } from '../views';
import { notifyFollowers } from './followHandlers';

interface Row {
  id: string;
  updatedAt: string;
}

function applyPatch<Stored extends Row>(
  row: Stored,
  { expectedUpdatedAt, ...changes }: NoInfer<Partial<Stored>> & { expectedUpdatedAt?: string },
): Stored {
  if (expectedUpdatedAt && expectedUpdatedAt !== row.updatedAt) {
    throw new HttpError(409, 'Someone else changed this record');
  }
  return { ...row, ...changes };
}

function storeRow<Stored extends Row>(
  database: Database,
  rows: Map<string, Stored>,
  row: Stored,
): Stored {
  const storedRow = { ...row, updatedAt: database.createTimestamp() };
  rows.set(row.id, storedRow);
  return storedRow;
}

function storeHall(database: Database, hall: Hall): Hall {
  const wasPublished = [...database.exhibitions.values()].some(
    ({ hallId, publishedAt }) => hallId === hall.id && publishedAt !== null,
  );
  assertValidFields({
    lat: wasPublished ? validateHallForPublishing(hall) : null,
    weeklyHours: validateWeeklyHours(hall.weeklyHours),
    specialHours: validateSpecialHours(hall.specialHours),
    websiteUrl: hall.websiteUrl && validateWebUrl(hall.websiteUrl),
  });
  return storeRow(database, database.halls, hall);
}

function storeExhibition(database: Database, row: ExhibitionRow): EditorExhibition {
  const hall = database.halls.get(row.hallId);
  const coordinatesMessage = hall && row.published ? validateHallForPublishing(hall) : null;
  const hasKnownArtists = row.artistIds.every((id) => database.artists.has(id));
  assertValidFields({
    hallId: hall ? coordinatesMessage : 'Choose an existing hall',
    artistIds: hasKnownArtists ? validateArtistIds(row.artistIds) : 'Choose existing artists',
    endDate: validateEndDate(row.startDate, row.endDate),
    hoursOverride: row.hoursOverride && validateWeeklyHours(row.hoursOverride),
    posterUrl: row.posterUrl && validatePosterUrl(row.posterUrl),
    bookingUrl: row.bookingUrl && validateWebUrl(row.bookingUrl),
  });
  const publishedAt = row.publishedAt ?? (row.published ? database.createTimestamp() : null);
  const storedRow = storeRow(database, database.exhibitions, { ...row, publishedAt });
  notifyFollowers(database, storedRow);
  return toEditorExhibition(database, storedRow);
}

export const editorWriteHandlers = {
  'POST /halls': ({ database, body }) =>
    storeHall(database, { ...buildHall(), lat: null, lng: null, ...body }),
  'PATCH /halls/{id}': ({ database, id, body }) =>
    storeHall(database, applyPatch(findOrThrow(database.halls, id), body)),

  'POST /artists': ({ database, body }) => storeRow(database, database.artists, buildArtist(body)),
  'PATCH /artists/{id}': ({ database, id, body }) =>
    storeRow(database, database.artists, applyPatch(findOrThrow(database.artists, id), body)),

  'POST /districts': ({ database, body }) =>
    storeRow(database, database.districts, buildDistrict(body)),
  'PATCH /districts/{id}': ({ database, id, body }) =>
    storeRow(database, database.districts, applyPatch(findOrThrow(database.districts, id), body)),

  'POST /exhibitions': ({ database, body }) =>
    storeExhibition(database, {
      ...buildExhibition({ published: false, publishedAt: null }),
      ...body,
    }),
  'PATCH /exhibitions/{id}': ({ database, id, body }) =>
    storeExhibition(database, applyPatch(findOrThrow(database.exhibitions, id), body)),
} satisfies Partial<Handlers>;
