import { Module } from '@nestjs/common';

import { ArtistsModule } from '../artists/artists.module';
import { ExhibitionsModule } from '../exhibitions/exhibitions.module';
import { HallsModule } from '../halls/halls.module';
import { CatalogImportRepository } from './catalog-import.repository';
import { CatalogImportService } from './catalog-import.service';
import { ExhibitionImporter } from './exhibition.importer';
import { HallImporter } from './hall.importer';

@Module({
  imports: [ArtistsModule, ExhibitionsModule, HallsModule],
  providers: [CatalogImportRepository, CatalogImportService, ExhibitionImporter, HallImporter],
})
export class CatalogImportModule {}
