import { Module } from '@nestjs/common';

import { DiscoveryModule } from '../discovery/discovery.module';
import { DistrictsController } from './districts.controller';
import { DistrictsRepository } from './districts.repository';
import { DistrictsService } from './districts.service';

@Module({
  imports: [DiscoveryModule],
  controllers: [DistrictsController],
  providers: [DistrictsService, DistrictsRepository],
  exports: [DistrictsService],
})
export class DistrictsModule {}
