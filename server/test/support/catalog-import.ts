import { ArtistsService } from '../../src/artists/artists.service';
import { CatalogImportRepository } from '../../src/catalog-import/catalog-import.repository';
import { CatalogImportService } from '../../src/catalog-import/catalog-import.service';
import { ExhibitionImporter } from '../../src/catalog-import/exhibition.importer';
import { HallImporter } from '../../src/catalog-import/hall.importer';
import { ExhibitionEditingService } from '../../src/exhibitions/exhibition-editing.service';
import { HallsService } from '../../src/halls/halls.service';
import type { TestApplication } from './test-application';

/** The import on the services of `api`, which does not load the import's module. */
export function useCatalogImport(api: TestApplication): CatalogImportService['importFile'] {
  return (recordType, path, options) => {
    const repository = new CatalogImportRepository(api.database);
    const service = new CatalogImportService(
      api.database,
      repository,
      new HallImporter(repository, api.get(HallsService)),
      new ExhibitionImporter(
        repository,
        api.get(ArtistsService),
        api.get(ExhibitionEditingService),
      ),
    );
    return service.importFile(recordType, path, options);
  };
}
