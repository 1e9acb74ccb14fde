import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import { EXHIBITION_TABLES, IS_CURRENT_OR_UPCOMING } from '../exhibitions/exhibition-row';
import type { PushBatch } from '../jobs/task-names';
import { PUSH_TOKEN_SQL } from '../users/users.repository';

export interface PendingPush {
  userId: string;
  /** Null when the user has since turned notifications off or signed out. */
  token: string | null;
  exhibitionTitle: string;
  hallName: string;
  /** The followed artist, or null when the reason is the hall. */
  artistName: string | null;
}

@Injectable()
export class PushRepository {
  constructor(private readonly database: Database) {}

  /** Returns nothing for a withdrawn exhibition: its pushes stay pending until it is republished. */
  lockPendingPushes({ exhibitionId, batchIndex }: PushBatch): Promise<PendingPush[]> {
    return this.database.query(
      `SELECT i.user_id AS "userId", CASE WHEN u.notify_new THEN ${PUSH_TOKEN_SQL} END AS token,
         e.title AS "exhibitionTitle", h.name AS "hallName",
         (SELECT name FROM artist WHERE id = i.target_id) AS "artistName"
       FROM ${EXHIBITION_TABLES}
       JOIN feed_item i ON i.exhibition_id = e.id
       JOIN app_user u ON u.id = i.user_id
       WHERE e.id = $1 AND i.push_batch_index = $2 AND ${IS_CURRENT_OR_UPCOMING}
       ORDER BY i.user_id
       FOR NO KEY UPDATE OF i`,
      [exhibitionId, batchIndex],
    );
  }

  async clearPendingPushes(exhibitionId: string, userIds: string[]): Promise<void> {
    await this.database.query(
      `UPDATE feed_item SET push_batch_index = NULL
       WHERE exhibition_id = $1 AND user_id = ANY ($2)`,
      [exhibitionId, userIds],
    );
  }
}
