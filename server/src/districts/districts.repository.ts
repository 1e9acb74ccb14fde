import { Injectable } from '@nestjs/common';

import type { PageQuery } from '../common/common.dto';
import { PAGE_ROW_LIMIT } from '../common/paging';
import { Database } from '../database/database';
import { createSearchCondition } from '../database/search-condition';
import type { District } from './dto/district.dto';

type DistrictFields = Omit<District, 'id' | 'updatedAt'>;

const DISTRICT_COLUMNS = `
  id, label, city, center_lat AS "centerLat", center_lng AS "centerLng", zoom,
  radius_meters AS "radiusMeters", updated_at AS "updatedAt"`;
const SELECT_DISTRICTS = `SELECT ${DISTRICT_COLUMNS} FROM district`;
const WRITABLE_COLUMNS = 'label, city, center_lat, center_lng, zoom, radius_meters';

@Injectable()
export class DistrictsRepository {
  constructor(private readonly database: Database) {}

  findDistricts(): Promise<District[]> {
    return this.database.query(`${SELECT_DISTRICTS} ORDER BY created_at, id`);
  }

  findDistrict(id: string): Promise<District | null> {
    return this.database.queryOptional(`${SELECT_DISTRICTS} WHERE id = $1`, [id]);
  }

  lockDistrict(id: string): Promise<District | null> {
    return this.database.queryOptional(`${SELECT_DISTRICTS} WHERE id = $1 FOR NO KEY UPDATE`, [id]);
  }

  findPageRows({ q, cursor }: PageQuery): Promise<District[]> {
    const search = createSearchCondition('search_text', q, 1);
    return this.database.query(
      `${SELECT_DISTRICTS}
       WHERE ${search.sql}
         AND ($1::uuid IS NULL OR (label, id) > (SELECT label, id FROM district WHERE id = $1))
       ORDER BY label, id LIMIT ${PAGE_ROW_LIMIT}`,
      [cursor, ...search.terms],
    );
  }

  insertDistrict(fields: DistrictFields): Promise<District> {
    return this.database.queryOne(
      `INSERT INTO district (${WRITABLE_COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6)
       RETURNING ${DISTRICT_COLUMNS}`,
      toValues(fields),
    );
  }

  updateDistrict(id: string, fields: DistrictFields): Promise<District> {
    return this.database.queryOne(
      `UPDATE district
       SET (${WRITABLE_COLUMNS}) = ($1, $2, $3, $4, $5, $6),
         updated_at = get_next_updated_at(updated_at)
       WHERE id = $7
       RETURNING ${DISTRICT_COLUMNS}`,
      [...toValues(fields), id],
    );
  }
}

function toValues(fields: DistrictFields): unknown[] {
  const { label, city, centerLat, centerLng, zoom, radiusMeters } = fields;
  return [label, city, centerLat, centerLng, zoom, radiusMeters];
}
