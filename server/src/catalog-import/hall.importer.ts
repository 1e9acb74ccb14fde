import { Injectable } from '@nestjs/common';

import { validateInput } from '../common/validation';
import { CreateHall } from '../halls/dto/hall-input.dto';
import { HallsService } from '../halls/halls.service';
import { CatalogImportRepository, type StoredHall } from './catalog-import.repository';
import { parseCoordinate } from './cells/parse-coordinate';
import { hasChanges } from './has-changes';
import type { ImportContext, ImportRow, RecordImporter } from './record-importer';
import { RowMatcher } from './row-matcher';
import type { TableRow } from './table/table-row';

/** The index is the weekday. */
const WEEKDAY_COLUMNS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

function readHall(row: TableRow, { parsers }: ImportContext) {
  return {
    name: row.getText('name') ?? '',
    region: row.getText('region'),
    address: row.getText('address') ?? '',
    lat: row.parseOptionalCell('lat', parseCoordinate),
    lng: row.parseOptionalCell('lng', parseCoordinate),
    timeZone: row.getText('time_zone') || undefined,
    weeklyHours: Object.fromEntries(
      WEEKDAY_COLUMNS.map((column, weekday) => [
        weekday,
        row.parseCell(column, parsers.parseHours) ?? null,
      ]),
    ),
    closedDates: row.parseCell('closed_dates', parsers.parseDateList),
    description: row.getText('description'),
    phone: row.getNullableText('phone'),
    websiteUrl: row.getNullableText('website_url'),
  };
}

@Injectable()
export class HallImporter implements RecordImporter {
  readonly columns = {
    required: ['name', 'region', 'address', ...WEEKDAY_COLUMNS],
    optional: ['lat', 'lng', 'closed_dates', 'description', 'time_zone', 'phone', 'website_url'],
  };

  constructor(
    private readonly repository: CatalogImportRepository,
    private readonly halls: HallsService,
  ) {}

  async prepareImport(_rows: TableRow[], context: ImportContext): Promise<ImportRow> {
    const matcher = new RowMatcher<StoredHall>({
      storedRecords: await this.repository.listHalls(),
      getKeyParts: (hall) => [hall.name, hall.address],
      keyColumns: ['name', 'address'],
    });

    return async (row) => {
      const fields = readHall(row, context);
      const storedHall = matcher.matchRow(row, [fields.name, fields.address]);
      const input = await validateInput(CreateHall, fields);
      if (row.errors.length > 0) return 'invalid';

      if (!storedHall) {
        await this.halls.createHall(input);
        return 'created';
      }
      if (!hasChanges(fields, storedHall)) return 'unchanged';
      await this.halls.updateHall(storedHall.id, input);
      return 'updated';
    };
  }
}
