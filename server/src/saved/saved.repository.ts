import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import {
  EXHIBITION_COLUMNS,
  EXHIBITION_TABLES,
  type ExhibitionRow,
} from '../exhibitions/exhibition-row';
import type { SavedExhibition } from './dto/saved.dto';

type SavedRow = ExhibitionRow & Pick<SavedExhibition, 'savedAt' | 'visitedAt'>;

@Injectable()
export class SavedRepository {
  constructor(private readonly database: Database) {}

  findSaved(userId: string): Promise<SavedRow[]> {
    return this.database.query(
      {
        name: 'find-saved',
        text: `SELECT ${EXHIBITION_COLUMNS},
                 to_iso_string(s.saved_at) AS "savedAt", to_iso_string(s.visited_at) AS "visitedAt"
               FROM ${EXHIBITION_TABLES} JOIN saved_exhibition s ON s.exhibition_id = e.id
               WHERE s.user_id = $1 ORDER BY s.saved_at DESC, s.exhibition_id`,
      },
      [userId],
    );
  }

  async countSaved(userId: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      { name: 'count-saved', text: 'SELECT count(*) FROM saved_exhibition WHERE user_id = $1' },
      [userId],
    );
    return count;
  }

  /** A null `visitedAt` keeps an existing visit. */
  async upsertSaved(userId: string, exhibitionId: string, visitedAt: string | null): Promise<void> {
    await this.database.query(
      {
        name: 'upsert-saved',
        text: `INSERT INTO saved_exhibition AS s (user_id, exhibition_id, visited_at)
               VALUES ($1, $2, $3)
               ON CONFLICT (user_id, exhibition_id)
               DO UPDATE SET visited_at = coalesce(excluded.visited_at, s.visited_at)`,
      },
      [userId, exhibitionId, visitedAt],
    );
  }

  async clearVisit(userId: string, exhibitionId: string): Promise<void> {
    await this.database.query(
      'UPDATE saved_exhibition SET visited_at = NULL WHERE user_id = $1 AND exhibition_id = $2',
      [userId, exhibitionId],
    );
  }

  async deleteSaved(userId: string, exhibitionId: string): Promise<void> {
    await this.database.query(
      'DELETE FROM saved_exhibition WHERE user_id = $1 AND exhibition_id = $2',
      [userId, exhibitionId],
    );
  }
}
