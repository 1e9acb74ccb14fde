import { Injectable } from '@nestjs/common';

import { ArtistsService } from '../artists/artists.service';
import { validateInput } from '../common/validation';
import { CreateExhibition } from '../exhibitions/dto/exhibition-input.dto';
import { ExhibitionEditingService } from '../exhibitions/exhibition-editing.service';
import { ArtistResolver } from './artist-resolver';
import {
  CatalogImportRepository,
  type StoredExhibition,
  type StoredHall,
} from './catalog-import.repository';
import { parseBoolean } from './cells/parse-boolean';
import { hasChanges } from './has-changes';
import type { ImportContext, ImportRow, RecordImporter } from './record-importer';
import { createKey, RecordIndex } from './record-index';
import { RowMatcher } from './row-matcher';
import type { TableRow } from './table/table-row';

function resolveHallId(row: TableRow, hallsByName: RecordIndex<StoredHall>): string | undefined {
  const address = row.getText('hall_address');
  const halls = hallsByName
    .findItems(row.getText('hall') ?? '')
    .filter((hall) => !address || createKey([hall.address]) === createKey([address]));

  if (halls.length === 0) {
    const key = address ? 'name and hall_address' : 'name';
    row.addError('hall', `No hall has this ${key}. Import or create the hall first.`);
  } else if (halls.length > 1) {
    const addresses = halls.map((hall) => `"${hall.address}"`).join(' or ');
    row.addError('hall', `Several halls have this name. Set hall_address to ${addresses}.`);
  }
  return halls.length === 1 ? halls[0]?.id : undefined;
}

function readExhibition(row: TableRow, { parsers }: ImportContext) {
  return {
    title: row.getText('title') ?? '',
    startDate: row.parseCell('start_date', parsers.parseDate),
    endDate: row.parseCell('end_date', parsers.parseDate),
    posterUrl: row.getNullableText('poster_url'),
    description: row.getText('description'),
    admissionText: row.getNullableText('admission_text'),
    bookingUrl: row.getNullableText('booking_url'),
    published: row.parseOptionalCell('published', parseBoolean),
  };
}

@Injectable()
export class ExhibitionImporter implements RecordImporter {
  readonly columns = {
    required: ['title', 'hall', 'artists', 'start_date', 'end_date'],
    optional: [
      'poster_url',
      'description',
      'published',
      'hall_address',
      'admission_text',
      'booking_url',
    ],
  };

  constructor(
    private readonly repository: CatalogImportRepository,
    private readonly artists: ArtistsService,
    private readonly exhibitions: ExhibitionEditingService,
  ) {}

  async prepareImport(rows: TableRow[], context: ImportContext): Promise<ImportRow> {
    const hallsByName = new RecordIndex((hall) => [hall.name], await this.repository.listHalls());
    const namedHalls = rows.flatMap((row) => hallsByName.findItems(row.getText('hall') ?? ''));
    const hallIds = [...new Set(namedHalls.map((hall) => hall.id))];
    const matcher = new RowMatcher<StoredExhibition>({
      storedRecords: await this.repository.listExhibitions(hallIds),
      getKeyParts: ({ title, hallId, startDate }) => [title, hallId, startDate],
      keyColumns: ['title', 'hall', 'start_date'],
    });
    const storedArtists = await this.repository.listArtists();
    const artistResolver = new ArtistResolver(this.artists, storedArtists, context);

    return async (row) => {
      const cellFields = {
        ...readExhibition(row, context),
        hallId: resolveHallId(row, hallsByName),
      };
      const { title, hallId, startDate } = cellFields;
      const storedExhibition =
        hallId && startDate ? matcher.matchRow(row, [title, hallId, startDate]) : undefined;
      const fields = { ...cellFields, artistIds: await artistResolver.resolveArtistIds(row) };
      const input = await validateInput(CreateExhibition, fields);
      if (row.errors.length > 0) return 'invalid';

      if (!storedExhibition) {
        await this.exhibitions.insertExhibition(input);
        return 'created';
      }
      if (!hasChanges(fields, storedExhibition)) return 'unchanged';
      await this.exhibitions.applyChanges(storedExhibition.id, input);
      return 'updated';
    };
  }
}
