import { Injectable } from '@nestjs/common';

import { FeedService } from '../feed/feed.service';
import { FollowsService } from '../follows/follows.service';
import { RoutesService } from '../routes/routes.service';
import { SavedService } from '../saved/saved.service';
import { UsersService } from '../users/users.service';
import type { AccountExport } from './dto/account-export.dto';

@Injectable()
export class AccountService {
  constructor(
    private readonly users: UsersService,
    private readonly saved: SavedService,
    private readonly follows: FollowsService,
    private readonly routes: RoutesService,
    private readonly feed: FeedService,
  ) {}

  async exportAccount(userId: string): Promise<AccountExport> {
    return {
      exportedAt: new Date().toISOString(),
      user: await this.users.getUser(userId),
      pushToken: await this.users.findPushToken(userId),
      saved: (await this.saved.listSaved(userId)).items,
      follows: (await this.follows.listFollows(userId)).items,
      routes: (await this.routes.listRoutes(userId)).items,
      feed: await this.feed.listAllItems(userId),
    };
  }
}
