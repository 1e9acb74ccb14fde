import { Module } from '@nestjs/common';

import { ExhibitionsModule } from '../exhibitions/exhibitions.module';
import { UsersModule } from '../users/users.module';
import { FeedController } from './feed.controller';
import { FeedRepository } from './feed.repository';
import { FeedService } from './feed.service';

@Module({
  imports: [ExhibitionsModule, UsersModule],
  controllers: [FeedController],
  providers: [FeedService, FeedRepository],
  exports: [FeedService],
})
export class FeedModule {}
