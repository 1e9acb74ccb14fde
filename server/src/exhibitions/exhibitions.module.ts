import { Module } from '@nestjs/common';

import { NotificationsModule } from '../notifications/notifications.module';
import { ExhibitionEditingController } from './exhibition-editing.controller';
import { ExhibitionEditingRepository } from './exhibition-editing.repository';
import { ExhibitionEditingService } from './exhibition-editing.service';
import { ExhibitionsController } from './exhibitions.controller';
import { ExhibitionsRepository } from './exhibitions.repository';
import { ExhibitionsService } from './exhibitions.service';

@Module({
  imports: [NotificationsModule],
  controllers: [ExhibitionsController, ExhibitionEditingController],
  providers: [
    ExhibitionsService,
    ExhibitionsRepository,
    ExhibitionEditingService,
    ExhibitionEditingRepository,
  ],
  exports: [ExhibitionsService, ExhibitionEditingService],
})
export class ExhibitionsModule {}
