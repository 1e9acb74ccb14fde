import { Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import {
  EXHIBITION_COLUMNS,
  EXHIBITION_TABLES,
  type ExhibitionRow,
  IS_CURRENT_OR_UPCOMING,
} from '../exhibitions/exhibition-row';
import type { FeedItem } from './dto/feed.dto';

export interface FeedItemRow extends ExhibitionRow, Pick<FeedItem, 'reason' | 'targetId' | 'read'> {
  /** When the item entered the feed, which can be after the exhibition's first publication. */
  itemPublishedAt: string;
}

const MAX_FEED_LENGTH = 200;
const SELECT_FEED_ITEMS = `
  SELECT ${EXHIBITION_COLUMNS}, i.reason, i.target_id AS "targetId", i.is_read AS read,
    to_iso_string(i.published_at) AS "itemPublishedAt"
  FROM ${EXHIBITION_TABLES} JOIN feed_item i ON i.exhibition_id = e.id`;

@Injectable()
export class FeedRepository {
  constructor(private readonly database: Database) {}

  findVisibleItems(userId: string): Promise<FeedItemRow[]> {
    return this.database.query(
      {
        name: 'find-visible-feed-items',
        text: `${SELECT_FEED_ITEMS} WHERE i.user_id = $1 AND ${IS_CURRENT_OR_UPCOMING}
               ORDER BY i.published_at DESC, i.exhibition_id LIMIT ${MAX_FEED_LENGTH}`,
      },
      [userId],
    );
  }

  findAllItems(userId: string): Promise<FeedItemRow[]> {
    return this.database.query(
      `${SELECT_FEED_ITEMS} WHERE i.user_id = $1 ORDER BY i.published_at DESC`,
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
