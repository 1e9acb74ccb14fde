import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module';
import { PushModule } from '../push/push.module';
import { SearchModule } from '../search/search.module';
import { JobRunner } from './job-runner';

@Module({ imports: [AuthModule, PushModule, SearchModule], providers: [JobRunner] })
export class JobsModule {}
