import { Injectable } from '@nestjs/common';

import { toExhibition } from '../exhibitions/exhibition-row';
import type { FeedItem, FeedItemList } from './dto/feed.dto';
import { type FeedItemRow, FeedRepository } from './feed.repository';

@Injectable()
export class FeedService {
  constructor(private readonly repository: FeedRepository) {}

  async listFeed(userId: string): Promise<FeedItemList> {
    const rows = await this.repository.findVisibleItems(userId);
    return { items: rows.map(toFeedItem) };
  }

  /** Includes the items that have left the feed. */
  async listAllItems(userId: string): Promise<FeedItem[]> {
    const rows = await this.repository.findAllItems(userId);
    return rows.map(toFeedItem);
  }

  markItemRead(userId: string, exhibitionId: string): Promise<void> {
    return this.repository.markRead(userId, exhibitionId);
  }
}

function toFeedItem(row: FeedItemRow): FeedItem {
  return {
    exhibitionId: row.id,
    reason: row.reason,
    targetId: row.targetId,
    publishedAt: row.itemPublishedAt,
    read: row.read,
    exhibition: toExhibition(row),
  };
}
