// Joins stored rows into the records that responses contain.
import { getAvailability } from '@hallway/core';

import type { EditorExhibition, Exhibition, Hall, PlacedHall } from '../../src/api/types';
import { getLocalDateTime } from '../../src/lib/dates';
import type { Database, ExhibitionRow } from './database';
import { findOrThrow, HttpError } from './httpError';

export function isPlaced(hall: Hall): hall is PlacedHall {
  return hall.lat !== null && hall.lng !== null;
}

function getToday(database: Database, hall: Hall): string {
  return getLocalDateTime(database.getTime(), hall.timeZone).date;
}

export function hasEnded(database: Database, row: ExhibitionRow): boolean {
  return row.endDate < getToday(database, findOrThrow(database.halls, row.hallId));
}

export function toEditorExhibition(
  database: Database,
  row: ExhibitionRow,
  date?: string,
): EditorExhibition {
  const hall = findOrThrow(database.halls, row.hallId);
  return {
    ...row,
    hall,
    artists: row.artistIds.map((id) => ({ id, name: findOrThrow(database.artists, id).name })),
    availability: getAvailability({ ...row, hall }, date ?? getToday(database, hall)),
  };
}

/** Throws a 404 for a draft that was never published. */
export function getExhibition(database: Database, id: string, date?: string): Exhibition {
  const { hall, ...exhibition } = toEditorExhibition(
    database,
    findOrThrow(database.exhibitions, id),
    date,
  );
  if (exhibition.publishedAt === null || !isPlaced(hall)) throw new HttpError(404, 'Not found');
  return { ...exhibition, hall };
}

export function listPublished(database: Database, date?: string): Exhibition[] {
  return [...database.exhibitions.values()]
    .filter((row) => row.published)
    .map((row) => getExhibition(database, row.id, date));
}

export function listCurrentAndUpcoming(database: Database): Exhibition[] {
  return listPublished(database)
    .filter(({ availability }) => availability.status !== 'ended')
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
}
