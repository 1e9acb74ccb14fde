import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import { EXHIBITION_TABLES, IS_CURRENT_OR_UPCOMING } from '../exhibitions/exhibition-row';
import type { FeedItem } from './dto/feed.dto';

type FeedItemRow = Omit<FeedItem, 'exhibition'>;

const MAX_FEED_LENGTH = 200;
const FEED_ITEM_COLUMNS = `
  i.exhibition_id AS "exhibitionId", i.reason, i.target_id AS "targetId",
  i.published_at AS "publishedAt", i.is_read AS read`;

@Injectable()
export class FeedRepository {
  constructor(private readonly database: Database) {}

  findVisibleItems(userId: string): Promise<FeedItemRow[]> {
    return this.database.query(
      {
        name: 'find-visible-feed-items',
        text: `SELECT ${FEED_ITEM_COLUMNS}
               FROM ${EXHIBITION_TABLES}
               JOIN feed_item i ON i.exhibition_id = e.id
               WHERE i.user_id = $1 AND ${IS_CURRENT_OR_UPCOMING}
               ORDER BY i.published_at DESC, i.exhibition_id LIMIT ${MAX_FEED_LENGTH}`,
      },
      [userId],
    );
  }

  findAllItems(userId: string): Promise<FeedItemRow[]> {
    return this.database.query(
      `SELECT ${FEED_ITEM_COLUMNS} FROM feed_item i WHERE user_id = $1 ORDER BY published_at DESC`,
      [userId],
    );
  }

  async markRead(userId: string, exhibitionId: string): Promise<void> {
    await this.database.query(
      'UPDATE feed_item SET is_read = true WHERE user_id = $1 AND exhibition_id = $2',
      [userId, exhibitionId],
    );
  }
}
