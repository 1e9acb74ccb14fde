import { Injectable } from '@nestjs/common';

import type { PageQuery } from '../common/common.dto';
import { PAGE_ROW_LIMIT } from '../common/paging';
import { Database } from '../database/database';
import { createSearchCondition } from '../database/search-condition';
import type { Hall } from './dto/hall.dto';
import { HALL_COLUMNS } from './hall-columns';

export type HallFields = Omit<Hall, 'id' | 'updatedAt'>;

const WRITABLE_COLUMNS = `
  name, region, address, lat, lng, time_zone, weekly_hours, closed_dates, special_hours,
  last_admission_minutes, description, phone, website_url`;
const WRITABLE_PARAMETERS = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

@Injectable()
export class HallsRepository {
  /** Cached, because PostgreSQL reads every zone file to list them. */
  private timeZoneNames?: Promise<Set<string>>;

  constructor(private readonly database: Database) {}

  findHall(id: string): Promise<Hall | null> {
    return this.database.queryOptional(
      { name: 'find-hall', text: `SELECT ${HALL_COLUMNS} FROM hall h WHERE id = $1` },
      [id],
    );
  }

  lockHall(id: string): Promise<Hall | null> {
    return this.database.queryOptional(
      {
        name: 'lock-hall',
        text: `SELECT ${HALL_COLUMNS} FROM hall h WHERE id = $1 FOR NO KEY UPDATE`,
      },
      [id],
    );
  }

  findPageRows({ q, cursor }: PageQuery): Promise<Hall[]> {
    const search = createSearchCondition('search_text', q, 1);
    return this.database.query(
      `SELECT ${HALL_COLUMNS} FROM hall h
       WHERE ${search.sql}
         AND ($1::uuid IS NULL OR (name, id) > (SELECT name, id FROM hall WHERE id = $1))
       ORDER BY name, id LIMIT ${PAGE_ROW_LIMIT}`,
      [cursor, ...search.terms],
    );
  }

  insertHall(fields: HallFields): Promise<Hall> {
    return this.database.queryOne(
      {
        name: 'insert-hall',
        text: `INSERT INTO hall AS h (${WRITABLE_COLUMNS}) VALUES (${WRITABLE_PARAMETERS})
               RETURNING ${HALL_COLUMNS}`,
      },
      toValues(fields),
    );
  }

  updateHall(id: string, fields: HallFields): Promise<Hall> {
    return this.database.queryOne(
      {
        name: 'update-hall',
        text: `UPDATE hall h
               SET (${WRITABLE_COLUMNS}) = (${WRITABLE_PARAMETERS}),
                 updated_at = get_next_updated_at(updated_at)
               WHERE id = $14
               RETURNING ${HALL_COLUMNS}`,
      },
      [...toValues(fields), id],
    );
  }

  async hasEverPublished(id: string): Promise<boolean> {
    const row = await this.database.queryOptional(
      'SELECT 1 FROM exhibition WHERE hall_id = $1 AND published_at IS NOT NULL LIMIT 1',
      [id],
    );
    return row !== null;
  }

  /** Queries compute each hall's local date, so its zone must be one that PostgreSQL knows. */
  async isKnownTimeZone(timeZone: string): Promise<boolean> {
    this.timeZoneNames ??= this.findTimeZoneNames().catch((error: unknown) => {
      this.timeZoneNames = undefined;
      throw error;
    });
    return (await this.timeZoneNames).has(timeZone);
  }

  private async findTimeZoneNames(): Promise<Set<string>> {
    const rows = await this.database.query<{ name: string }>('SELECT name FROM pg_timezone_names');
    return new Set(rows.map(({ name }) => name));
  }
}

function toValues(fields: HallFields): unknown[] {
  return [
    fields.name,
    fields.region,
    fields.address,
    fields.lat,
    fields.lng,
    fields.timeZone,
    JSON.stringify(fields.weeklyHours),
    fields.closedDates,
    JSON.stringify(fields.specialHours),
    fields.lastAdmissionMinutes,
    fields.description,
    fields.phone,
    fields.websiteUrl,
  ];
}
