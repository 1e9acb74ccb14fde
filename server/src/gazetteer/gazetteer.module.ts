import { Module } from '@nestjs/common';

import { GazetteerController } from './gazetteer.controller';
import { GazetteerRepository } from './gazetteer.repository';
import { GazetteerService } from './gazetteer.service';
import { OpenAddressesImporter } from './loading/open-addresses.importer';

@Module({
  controllers: [GazetteerController],
  providers: [GazetteerRepository, GazetteerService, OpenAddressesImporter],
})
export class GazetteerModule {}
