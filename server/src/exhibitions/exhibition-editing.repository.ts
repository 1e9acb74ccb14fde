import { Injectable } from '@nestjs/common';

import { PAGE_ROW_LIMIT } from '../common/paging';
import { Database } from '../database/database';
import { createSearchCondition } from '../database/search-condition';
import type { Hall } from '../halls/dto/hall.dto';
import type {
  CreateExhibition,
  EditorStatus,
  ExhibitionPageQuery,
} from './dto/exhibition-input.dto';
import {
  EXHIBITION_COLUMNS,
  EXHIBITION_TABLES,
  type ExhibitionRow,
  IS_CURRENT_OR_UPCOMING,
} from './exhibition-row';

export type ExhibitionFields = Required<CreateExhibition>;

/** What validation and notification need to know about an exhibition's hall and artists. */
export interface References extends Pick<Hall, 'lat' | 'lng'> {
  localDate: string;
  artistCount: number;
  hasFollowers: boolean;
}

const STATUS_CONDITIONS: Record<EditorStatus, string> = {
  draft: 'NOT e.published',
  published: IS_CURRENT_OR_UPCOMING,
  ended: 'e.published AND e.end_date < get_local_date(h.time_zone)',
};

const WRITABLE_COLUMNS = `
  title, hall_id, start_date, end_date, hours_override, extra_closed_dates, poster_url, description,
  admission_text, booking_url, is_reservation_required, published, search_text, artists`;
const WRITABLE_VALUES = `
  $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12,
  get_exhibition_search_text($1, $2, $13), get_artist_summaries($13)`;

/** Completes a statement that starts with a `written` CTE. */
const UPSERT_ARTISTS = `
  INSERT INTO exhibition_artist (exhibition_id, artist_id, position)
  SELECT written.id, artist_id, position
  FROM written, unnest($13::uuid[]) WITH ORDINALITY AS credit (artist_id, position)
  ON CONFLICT (exhibition_id, artist_id) DO UPDATE SET position = excluded.position
  RETURNING exhibition_id AS id`;

@Injectable()
export class ExhibitionEditingRepository {
  constructor(private readonly database: Database) {}

  findExhibition(id: string): Promise<ExhibitionRow<Hall> | null> {
    return this.database.queryOptional(
      {
        name: 'find-editor-exhibition',
        text: `SELECT ${EXHIBITION_COLUMNS} FROM ${EXHIBITION_TABLES} WHERE e.id = $1`,
      },
      [id],
    );
  }

  /** Separate from the read, because a statement that waited for a lock would see old rows. */
  async lockExhibition(id: string): Promise<void> {
    // A rename locks the hall or artist and then its exhibitions. The same order avoids a deadlock.
    await this.database.query(
      {
        name: 'lock-exhibition-hall-and-artists',
        text: `SELECT FROM ${EXHIBITION_TABLES}
               JOIN exhibition_artist credit ON credit.exhibition_id = e.id
               JOIN artist a ON a.id = credit.artist_id
               WHERE e.id = $1 FOR SHARE OF h, a`,
      },
      [id],
    );
    await this.database.query(
      { name: 'lock-exhibition', text: 'SELECT 1 FROM exhibition WHERE id = $1 FOR NO KEY UPDATE' },
      [id],
    );
  }

  findPageRows({ q, cursor, status }: ExhibitionPageQuery): Promise<ExhibitionRow<Hall>[]> {
    const search = createSearchCondition('e.search_text', q, 1);
    return this.database.query(
      `SELECT ${EXHIBITION_COLUMNS} FROM ${EXHIBITION_TABLES}
       WHERE ${search.sql} AND ${status ? STATUS_CONDITIONS[status] : 'TRUE'}
         AND ($1::uuid IS NULL
           OR (e.created_at, e.id) < (SELECT created_at, id FROM exhibition WHERE id = $1))
       ORDER BY e.created_at DESC, e.id DESC LIMIT ${PAGE_ROW_LIMIT}`,
      [cursor, ...search.terms],
    );
  }

  /** Null for an unknown hall. The locks keep the coordinates and names until the commit. */
  lockReferences(hallId: string, artistIds: string[]): Promise<References | null> {
    return this.database.queryOptional(
      {
        name: 'lock-exhibition-references',
        text: `SELECT lat, lng, get_local_date(time_zone) AS "localDate",
                 (SELECT count(*) FROM (SELECT FROM artist WHERE id = ANY ($2) FOR SHARE) locked)
                   AS "artistCount",
                 EXISTS (SELECT FROM follow WHERE target_id = ANY ($2::uuid[] || $1::uuid))
                   AS "hasFollowers"
               FROM hall WHERE id = $1 FOR SHARE`,
      },
      [hallId, artistIds],
    );
  }

  async insertExhibition(fields: ExhibitionFields): Promise<string> {
    const { id } = await this.database.queryOne<{ id: string }>(
      {
        name: 'insert-exhibition',
        text: `WITH written AS (
                 INSERT INTO exhibition (${WRITABLE_COLUMNS}, published_at)
                 VALUES (${WRITABLE_VALUES}, CASE WHEN $12 THEN clock_timestamp() END)
                 RETURNING id
               )
               ${UPSERT_ARTISTS}`,
      },
      toValues(fields),
    );
    return id;
  }

  async updateExhibition(id: string, fields: ExhibitionFields): Promise<void> {
    await this.database.query(
      {
        name: 'update-exhibition',
        text: `WITH written AS (
                 UPDATE exhibition
                 SET (${WRITABLE_COLUMNS}) = (${WRITABLE_VALUES}),
                   published_at = coalesce(published_at, CASE WHEN $12 THEN clock_timestamp() END),
                   updated_at = get_next_updated_at(updated_at)
                 WHERE id = $14
                 RETURNING id
               ), removed_artists AS (
                 DELETE FROM exhibition_artist WHERE exhibition_id = $14 AND artist_id <> ALL ($13)
               )
               ${UPSERT_ARTISTS}`,
      },
      [...toValues(fields), id],
    );
  }

  async refreshCopiedNames(owner: { hallId?: string; artistId?: string }): Promise<void> {
    // Locked first, so that the update sees the names of a concurrent rename that it waited for.
    const rows = await this.database.query<{ id: string }>(
      `SELECT id FROM exhibition
       WHERE hall_id = $1
         OR id = ANY (ARRAY(SELECT exhibition_id FROM exhibition_artist WHERE artist_id = $2))
       ORDER BY id FOR NO KEY UPDATE`,
      [owner.hallId, owner.artistId],
    );
    await this.database.query(
      `UPDATE exhibition e
       SET (search_text, artists) = (
         SELECT get_exhibition_search_text(e.title, e.hall_id, ids), get_artist_summaries(ids)
         FROM (
           SELECT array_agg(artist_id ORDER BY position) AS ids
           FROM exhibition_artist WHERE exhibition_id = e.id
         ) credits
       )
       WHERE id = ANY ($1)`,
      [rows.map(({ id }) => id)],
    );
  }
}

function toValues(fields: ExhibitionFields): unknown[] {
  return [
    fields.title,
    fields.hallId,
    fields.startDate,
    fields.endDate,
    fields.hoursOverride,
    fields.extraClosedDates,
    fields.posterUrl,
    fields.description,
    fields.admissionText,
    fields.bookingUrl,
    fields.isReservationRequired,
    fields.published,
    fields.artistIds,
  ];
}
