import { Module } from '@nestjs/common';

import { FeedModule } from '../feed/feed.module';
import { FollowsModule } from '../follows/follows.module';
import { RoutesModule } from '../routes/routes.module';
import { SavedModule } from '../saved/saved.module';
import { UsersModule } from '../users/users.module';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';

@Module({
  imports: [FeedModule, FollowsModule, RoutesModule, SavedModule, UsersModule],
  controllers: [AccountController],
  providers: [AccountService],
})
export class AccountModule {}
