import { Module } from '@nestjs/common';

import { ExhibitionsModule } from '../exhibitions/exhibitions.module';
import { UsersModule } from '../users/users.module';
import { RoutePlanningService } from './route-planning.service';
import { RoutesController } from './routes.controller';
import { RoutesRepository } from './routes.repository';
import { RoutesService } from './routes.service';

@Module({
  imports: [ExhibitionsModule, UsersModule],
  controllers: [RoutesController],
  providers: [RoutesService, RoutePlanningService, RoutesRepository],
  exports: [RoutesService],
})
export class RoutesModule {}
