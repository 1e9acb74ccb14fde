import { Injectable } from '@nestjs/common';

import { ExhibitionsService } from '../exhibitions/exhibitions.service';
import type { FeedItem, FeedItemList } from './dto/feed.dto';
import { FeedRepository } from './feed.repository';

@Injectable()
export class FeedService {
  constructor(
    private readonly repository: FeedRepository,
    private readonly exhibitions: ExhibitionsService,
  ) {}

  async listFeed(userId: string): Promise<FeedItemList> {
    const rows = await this.repository.findVisibleItems(userId);
    return { items: await this.exhibitions.attachExhibitions(rows) };
  }

  /** Includes the items that have left the feed. */
  async listAllItems(userId: string): Promise<FeedItem[]> {
    return this.exhibitions.attachExhibitions(await this.repository.findAllItems(userId));
  }

  markItemRead(userId: string, exhibitionId: string): Promise<void> {
    return this.repository.markRead(userId, exhibitionId);
  }
}
