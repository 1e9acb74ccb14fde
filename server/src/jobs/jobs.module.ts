import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module';
import { PushModule } from '../push/push.module';
import { JobRunner } from './job-runner';

@Module({ imports: [AuthModule, PushModule], providers: [JobRunner] })
export class JobsModule {}
