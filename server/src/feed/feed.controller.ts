import { Controller, Get, HttpCode, HttpStatus, Param, Put } from '@nestjs/common';

import { CurrentUserId } from '../auth/access';
import { UsersService } from '../users/users.service';
import { FeedItemList, FeedItemParams } from './dto/feed.dto';
import { FeedService } from './feed.service';

@Controller('feed')
export class FeedController {
  constructor(
    private readonly feed: FeedService,
    private readonly users: UsersService,
  ) {}

  /** The newest 200 items, read or not, whose exhibitions are current or upcoming. */
  @Get()
  listFeed(@CurrentUserId() userId: string): Promise<FeedItemList> {
    return this.feed.listFeed(userId);
  }

  @Put('visit')
  @HttpCode(HttpStatus.NO_CONTENT)
  recordHomeVisit(@CurrentUserId() userId: string): Promise<void> {
    return this.users.recordHomeVisit(userId);
  }

  /** Does nothing for an exhibition that is not in the feed. */
  @Put(':exhibitionId/read')
  @HttpCode(HttpStatus.NO_CONTENT)
  markItemRead(
    @CurrentUserId() userId: string,
    @Param() { exhibitionId }: FeedItemParams,
  ): Promise<void> {
    return this.feed.markItemRead(userId, exhibitionId);
  }
}
