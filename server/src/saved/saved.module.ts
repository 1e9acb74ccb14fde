import { Module } from '@nestjs/common';

import { ExhibitionsModule } from '../exhibitions/exhibitions.module';
import { UsersModule } from '../users/users.module';
import { SavedController } from './saved.controller';
import { SavedRepository } from './saved.repository';
import { SavedService } from './saved.service';

@Module({
  imports: [ExhibitionsModule, UsersModule],
  controllers: [SavedController],
  providers: [SavedService, SavedRepository],
  exports: [SavedService],
})
export class SavedModule {}
