import { Injectable } from '@nestjs/common';

import { FeedService } from '../feed/feed.service';
import { FollowsService } from '../follows/follows.service';
import type { Route } from '../routes/dto/route.dto';
import { RoutesService } from '../routes/routes.service';
import { SavedService } from '../saved/saved.service';
import { UsersService } from '../users/users.service';
import type { AccountExport, ExportedRoute } from './dto/account-export.dto';

function reduceToTitle<Item extends { exhibition: { title: string } }>({
  exhibition,
  ...item
}: Item) {
  return { ...item, title: exhibition.title };
}

function omitExhibitions({ exhibitions, ...route }: Route): ExportedRoute {
  return route;
}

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
      saved: (await this.saved.listSaved(userId)).items.map(reduceToTitle),
      follows: (await this.follows.listFollows(userId)).items,
      routes: (await this.routes.listRoutes(userId)).items.map(omitExhibitions),
      feed: (await this.feed.listAllItems(userId)).map(reduceToTitle),
    };
  }
}
