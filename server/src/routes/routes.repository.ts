import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import type { Route } from './dto/route.dto';

export type RouteRow = Omit<Route, 'exhibitions'>;
export type RouteFields = Omit<RouteRow, 'createdAt' | 'updatedAt'>;

const ROUTE_COLUMNS = `
  id, name, date, start_time AS "startTime", start_point AS "startPoint",
  visit_minutes AS "visitMinutes", exhibition_ids AS "exhibitionIds", stop_options AS "stopOptions",
  finish_time AS "finishTime", break_options AS "breakOptions", stops,
  total_minutes AS "totalMinutes", created_at AS "createdAt", updated_at AS "updatedAt"`;
const WRITABLE_COLUMNS = `
  name, date, start_time, start_point, visit_minutes, exhibition_ids, stop_options, finish_time,
  break_options, stops, total_minutes`;
const WRITABLE_PARAMETERS = '$3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

@Injectable()
export class RoutesRepository {
  constructor(private readonly database: Database) {}

  findRoutes(userId: string): Promise<RouteRow[]> {
    return this.database.query(
      {
        name: 'find-routes',
        text: `SELECT ${ROUTE_COLUMNS} FROM route WHERE user_id = $1 ORDER BY created_at DESC, id`,
      },
      [userId],
    );
  }

  findRoute(userId: string, id: string): Promise<RouteRow | null> {
    return this.database.queryOptional(
      `SELECT ${ROUTE_COLUMNS} FROM route WHERE user_id = $1 AND id = $2`,
      [userId, id],
    );
  }

  async isIdInUse(id: string): Promise<boolean> {
    return (await this.database.queryOptional('SELECT 1 FROM route WHERE id = $1', [id])) !== null;
  }

  async countRoutes(userId: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      'SELECT count(*) FROM route WHERE user_id = $1',
      [userId],
    );
    return count;
  }

  /** Returns null when the ID is already in use. */
  insertRoute(userId: string, fields: RouteFields): Promise<RouteRow | null> {
    return this.database.queryOptional(
      `INSERT INTO route (user_id, id, ${WRITABLE_COLUMNS}) VALUES ($1, $2, ${WRITABLE_PARAMETERS})
       ON CONFLICT (id) DO NOTHING
       RETURNING ${ROUTE_COLUMNS}`,
      toValues(userId, fields),
    );
  }

  updateRoute(userId: string, fields: RouteFields): Promise<RouteRow> {
    return this.database.queryOne(
      `UPDATE route
       SET (${WRITABLE_COLUMNS}) = (${WRITABLE_PARAMETERS}),
         updated_at = get_next_updated_at(updated_at)
       WHERE user_id = $1 AND id = $2
       RETURNING ${ROUTE_COLUMNS}`,
      toValues(userId, fields),
    );
  }

  async deleteRoute(userId: string, id: string): Promise<void> {
    await this.database.query('DELETE FROM route WHERE user_id = $1 AND id = $2', [userId, id]);
  }
}

function toValues(userId: string, fields: RouteFields): unknown[] {
  return [
    userId,
    fields.id,
    fields.name,
    fields.date,
    fields.startTime,
    fields.startPoint,
    fields.visitMinutes,
    fields.exhibitionIds,
    JSON.stringify(fields.stopOptions),
    fields.finishTime,
    fields.breakOptions,
    JSON.stringify(fields.stops),
    fields.totalMinutes,
  ];
}
