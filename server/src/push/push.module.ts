import { Module } from '@nestjs/common';

import { PushRepository } from './push.repository';
import { PushService } from './push.service';

@Module({
  providers: [PushService, PushRepository],
  exports: [PushService],
})
export class PushModule {}
