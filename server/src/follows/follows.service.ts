import { MAX_FOLLOWS_PER_USER } from '@hallway/core';
import { Injectable } from '@nestjs/common';

import { assertWithinLimit, requireFound } from '../common/assertions';
import { UsersService } from '../users/users.service';
import type { FollowList, FollowTarget } from './dto/follow.dto';
import { FollowsRepository } from './follows.repository';

const TARGET_NAMES = { artist: 'Artist', hall: 'Hall' };

@Injectable()
export class FollowsService {
  constructor(
    private readonly repository: FollowsRepository,
    private readonly users: UsersService,
  ) {}

  async listFollows(userId: string): Promise<FollowList> {
    return { items: await this.repository.findFollows(userId) };
  }

  followTarget(userId: string, target: FollowTarget): Promise<void> {
    return this.users.runWithUserLock(userId, async () => {
      requireFound(await this.repository.findTarget(target), TARGET_NAMES[target.targetType]);
      await this.repository.insertFollow(userId, target);
      const followCount = await this.repository.countFollows(userId);
      assertWithinLimit(followCount, MAX_FOLLOWS_PER_USER, 'follows');
    });
  }

  unfollowTarget(userId: string, target: FollowTarget): Promise<void> {
    return this.repository.deleteFollow(userId, target);
  }

  markTargetSeen(userId: string, target: FollowTarget): Promise<void> {
    return this.repository.updateLastSeen(userId, target);
  }
}
