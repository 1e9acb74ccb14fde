import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import { EXHIBITION_TABLES, IS_CURRENT_OR_UPCOMING } from '../exhibitions/exhibition-row';
import type { Follow, FollowTarget, TargetType } from './dto/follow.dto';

const IS_NEW = `${IS_CURRENT_OR_UPCOMING} AND e.published_at > f.last_seen_at`;
const IS_FOLLOW = 'user_id = $1 AND target_type = $2 AND target_id = $3';

const FIND_TARGET_STATEMENTS: Record<TargetType, string> = {
  artist: 'SELECT id FROM artist WHERE id = $1',
  hall: 'SELECT id FROM hall WHERE id = $1',
};

const INSERT_FOLLOW_STATEMENTS: Record<TargetType, string> = {
  artist: 'INSERT INTO follow (user_id, artist_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
  hall: 'INSERT INTO follow (user_id, hall_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
};

@Injectable()
export class FollowsRepository {
  constructor(private readonly database: Database) {}

  findFollows(userId: string): Promise<Follow[]> {
    return this.database.query(
      {
        name: 'find-follows',
        text: `SELECT f.target_type AS "targetType", f.target_id AS "targetId",
                 coalesce(artist.name, hall.name) AS name, hall.region,
                 f.followed_at AS "followedAt", f.last_seen_at AS "lastSeenAt",
                 EXISTS (SELECT FROM ${EXHIBITION_TABLES} WHERE e.hall_id = f.hall_id AND ${IS_NEW})
                 OR EXISTS (
                   SELECT FROM ${EXHIBITION_TABLES}
                   JOIN exhibition_artist ea ON ea.exhibition_id = e.id
                   WHERE ea.artist_id = f.artist_id AND ${IS_NEW}
                 ) AS "hasNewExhibition"
               FROM follow f
               LEFT JOIN artist ON artist.id = f.artist_id
               LEFT JOIN hall ON hall.id = f.hall_id
               WHERE f.user_id = $1
               ORDER BY f.followed_at DESC, f.target_id`,
      },
      [userId],
    );
  }

  findTarget({ targetType, targetId }: FollowTarget): Promise<{ id: string } | null> {
    return this.database.queryOptional(FIND_TARGET_STATEMENTS[targetType], [targetId]);
  }

  async countFollows(userId: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      'SELECT count(*) FROM follow WHERE user_id = $1',
      [userId],
    );
    return count;
  }

  async insertFollow(userId: string, { targetType, targetId }: FollowTarget): Promise<void> {
    await this.database.query(INSERT_FOLLOW_STATEMENTS[targetType], [userId, targetId]);
  }

  async updateLastSeen(userId: string, { targetType, targetId }: FollowTarget): Promise<void> {
    await this.database.query(
      `UPDATE follow SET last_seen_at = clock_timestamp() WHERE ${IS_FOLLOW}`,
      [userId, targetType, targetId],
    );
  }

  async deleteFollow(userId: string, { targetType, targetId }: FollowTarget): Promise<void> {
    await this.database.query(`DELETE FROM follow WHERE ${IS_FOLLOW}`, [
      userId,
      targetType,
      targetId,
    ]);
  }
}
