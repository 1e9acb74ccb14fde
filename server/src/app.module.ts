import { Module } from '@nestjs/common';

import { AccountModule } from './account/account.module';
import { ArtistsModule } from './artists/artists.module';
import { AuthModule } from './auth/auth.module';
import { DatabaseModule } from './database/database.module';
import { DiscoveryModule } from './discovery/discovery.module';
import { DistrictsModule } from './districts/districts.module';
import { ExhibitionsModule } from './exhibitions/exhibitions.module';
import { FeedModule } from './feed/feed.module';
import { FollowsModule } from './follows/follows.module';
import { GazetteerModule } from './gazetteer/gazetteer.module';
import { HallsModule } from './halls/halls.module';
import { HealthModule } from './health/health.module';
import { JobsModule } from './jobs/jobs.module';
import { RoutesModule } from './routes/routes.module';
import { SavedModule } from './saved/saved.module';
import { SearchModule } from './search/search.module';

@Module({
  imports: [
    DatabaseModule,
    HealthModule,
    AuthModule,
    // Before ExhibitionsModule, so that /exhibitions/nearby is not read as /exhibitions/:id.
    DiscoveryModule,
    ExhibitionsModule,
    HallsModule,
    ArtistsModule,
    DistrictsModule,
    GazetteerModule,
    SearchModule,
    SavedModule,
    FollowsModule,
    FeedModule,
    RoutesModule,
    AccountModule,
    JobsModule,
  ],
})
export class AppModule {}
