import { Module } from '@nestjs/common';

import { ExhibitionsModule } from '../exhibitions/exhibitions.module';
import { HallsController } from './halls.controller';
import { HallsRepository } from './halls.repository';
import { HallsService } from './halls.service';

@Module({
  imports: [ExhibitionsModule],
  controllers: [HallsController],
  providers: [HallsService, HallsRepository],
  exports: [HallsService],
})
export class HallsModule {}
