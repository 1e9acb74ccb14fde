import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import {
  EXHIBITION_COLUMNS,
  EXHIBITION_TABLES,
  type ExhibitionRow,
  IS_CURRENT_OR_UPCOMING,
} from './exhibition-row';

const MAX_LIST_LENGTH = 500;
const SELECT_EXHIBITIONS = `SELECT ${EXHIBITION_COLUMNS} FROM ${EXHIBITION_TABLES}`;

@Injectable()
export class ExhibitionsRepository {
  constructor(private readonly database: Database) {}

  /** Includes withdrawn exhibitions, and drafts in halls with coordinates if `includeDrafts`. */
  findByIds(ids: string[], includeDrafts: boolean): Promise<ExhibitionRow[]> {
    return this.database.query(
      {
        name: 'find-exhibitions-by-ids',
        text: `${SELECT_EXHIBITIONS}
               WHERE e.id = ANY ($1) AND (e.published_at IS NOT NULL OR ($2 AND h.lat IS NOT NULL))`,
      },
      [ids, includeDrafts],
    );
  }

  findByHall(hallId: string): Promise<ExhibitionRow[]> {
    return this.database.query(
      {
        name: 'find-exhibitions-by-hall',
        text: `${SELECT_EXHIBITIONS}
               WHERE e.hall_id = $1 AND ${IS_CURRENT_OR_UPCOMING}
               ORDER BY e.start_date, e.title, e.id LIMIT ${MAX_LIST_LENGTH}`,
      },
      [hallId],
    );
  }

  findByArtist(artistId: string): Promise<ExhibitionRow[]> {
    return this.database.query(
      {
        name: 'find-exhibitions-by-artist',
        text: `${SELECT_EXHIBITIONS} JOIN exhibition_artist credit ON credit.exhibition_id = e.id
               WHERE credit.artist_id = $1 AND ${IS_CURRENT_OR_UPCOMING}
               ORDER BY e.start_date, e.title, e.id LIMIT ${MAX_LIST_LENGTH}`,
      },
      [artistId],
    );
  }
}
