import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Put, Query } from '@nestjs/common';

import { CurrentUserId } from '../auth/access';
import { FollowList, FollowTarget } from './dto/follow.dto';
import { FollowsService } from './follows.service';

@Controller('follows')
export class FollowsController {
  constructor(private readonly follows: FollowsService) {}

  /** Most recently followed first. */
  @Get()
  listFollows(@CurrentUserId() userId: string): Promise<FollowList> {
    return this.follows.listFollows(userId);
  }

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  followTarget(@CurrentUserId() userId: string, @Body() target: FollowTarget): Promise<void> {
    return this.follows.followTarget(userId, target);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  unfollowTarget(@CurrentUserId() userId: string, @Query() target: FollowTarget): Promise<void> {
    return this.follows.unfollowTarget(userId, target);
  }

  /** Clear the "New" badge. Does nothing for a target that is not followed. */
  @Put('seen')
  @HttpCode(HttpStatus.NO_CONTENT)
  markTargetSeen(@CurrentUserId() userId: string, @Body() target: FollowTarget): Promise<void> {
    return this.follows.markTargetSeen(userId, target);
  }
}
