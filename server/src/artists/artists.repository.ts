import { Injectable } from '@nestjs/common';

import type { PageQuery } from '../common/common.dto';
import { PAGE_ROW_LIMIT } from '../common/paging';
import { Database } from '../database/database';
import { createSearchCondition } from '../database/search-condition';
import type { Artist } from './dto/artist.dto';

type ArtistFields = Pick<Artist, 'name' | 'bio'>;

export const ARTIST_COLUMNS = 'id, name, bio, updated_at AS "updatedAt"';

@Injectable()
export class ArtistsRepository {
  constructor(private readonly database: Database) {}

  findArtist(id: string): Promise<Artist | null> {
    return this.database.queryOptional(
      { name: 'find-artist', text: `SELECT ${ARTIST_COLUMNS} FROM artist WHERE id = $1` },
      [id],
    );
  }

  lockArtist(id: string): Promise<Artist | null> {
    return this.database.queryOptional(
      `SELECT ${ARTIST_COLUMNS} FROM artist WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  findPageRows({ q, cursor }: PageQuery): Promise<Artist[]> {
    const search = createSearchCondition('search_text', q, 1);
    return this.database.query(
      `SELECT ${ARTIST_COLUMNS} FROM artist
       WHERE ${search.sql}
         AND ($1::uuid IS NULL OR (name, id) > (SELECT name, id FROM artist WHERE id = $1))
       ORDER BY name, id LIMIT ${PAGE_ROW_LIMIT}`,
      [cursor, ...search.terms],
    );
  }

  insertArtist({ name, bio }: ArtistFields): Promise<Artist> {
    return this.database.queryOne(
      {
        name: 'insert-artist',
        text: `INSERT INTO artist (name, bio) VALUES ($1, $2) RETURNING ${ARTIST_COLUMNS}`,
      },
      [name, bio],
    );
  }

  updateArtist(id: string, { name, bio }: ArtistFields): Promise<Artist> {
    return this.database.queryOne(
      `UPDATE artist SET name = $2, bio = $3, updated_at = get_next_updated_at(updated_at)
       WHERE id = $1
       RETURNING ${ARTIST_COLUMNS}`,
      [id, name, bio],
    );
  }
}
