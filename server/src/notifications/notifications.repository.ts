import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import { DELIVER_PUSHES_TASK } from '../jobs/task-names';

/** The pushes of one job, which sends them in parallel. */
const PUSH_BATCH_SIZE = 100;
/** With the queue's exponential backoff, the attempts span about a day. */
const MAX_PUSH_ATTEMPTS = 15;

/** Follows of the targets `$1` whose user does not yet have the exhibition `$2` in their feed. */
const UNNOTIFIED_FOLLOWS = `
  follow f
  WHERE f.target_id = ANY ($1)
    AND NOT EXISTS (SELECT FROM feed_item i WHERE i.user_id = f.user_id AND i.exhibition_id = $2)`;

@Injectable()
export class NotificationsRepository {
  constructor(private readonly database: Database) {}

  async countRecipients(targetIds: string[], exhibitionId?: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      `SELECT count(DISTINCT f.user_id) FROM ${UNNOTIFIED_FOLLOWS}`,
      [targetIds, exhibitionId],
    );
    return count;
  }

  /**
   * A user who follows several targets gets the earliest of `targetIds` as the reason. The lock
   * skips an account that is being deleted, where the foreign key would fail the whole statement.
   */
  async insertFeedItems(exhibitionId: string, targetIds: string[]): Promise<void> {
    await this.database.query(
      `WITH recipient AS (
         SELECT u.id, reason.target_type, reason.target_id,
           u.notify_new AND r.user_id IS NOT NULL AS has_push
         FROM (
           SELECT DISTINCT ON (f.user_id) f.user_id, f.target_type, f.target_id
           FROM ${UNNOTIFIED_FOLLOWS}
           ORDER BY f.user_id, array_position($1, f.target_id)
         ) reason
         JOIN app_user u ON u.id = reason.user_id
         LEFT JOIN push_registration r ON r.user_id = u.id
         FOR KEY SHARE OF u
       )
       INSERT INTO feed_item (user_id, exhibition_id, reason, target_id, push_batch_index)
       SELECT id, $2, target_type, target_id,
         CASE WHEN has_push
           THEN (row_number() OVER (PARTITION BY has_push ORDER BY id) - 1) / ${PUSH_BATCH_SIZE}
         END
       FROM recipient`,
      [targetIds, exhibitionId],
    );
  }

  /** One job for each batch with pending pushes. The key replaces a job that is still queued. */
  async enqueuePushJobs(exhibitionId: string): Promise<void> {
    await this.database.query(
      `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
         SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
           'identifier', $2::text,
           'payload', json_build_object('exhibitionId', exhibition_id, 'batchIndex', push_batch_index),
           'max_attempts', ${MAX_PUSH_ATTEMPTS},
           'job_key', concat_ws(':', $2::text, exhibition_id, push_batch_index)
         ))
         FROM feed_item
         WHERE exhibition_id = $1 AND push_batch_index IS NOT NULL
         GROUP BY exhibition_id, push_batch_index
       ))`,
      [exhibitionId, DELIVER_PUSHES_TASK],
    );
  }
}
