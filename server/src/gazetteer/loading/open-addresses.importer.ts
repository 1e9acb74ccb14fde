import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { Injectable } from '@nestjs/common';
import { isLatitude, isLongitude } from 'class-validator';
import { parse } from 'csv-parse';

import { Database } from '../../database/database';
import { GazetteerRepository } from '../gazetteer.repository';
import type { ImportedAddress } from '../gazetteer.types';
import { getNameKey } from '../matching/address-tokens';

export interface AddressImportSummary {
  importedCount: number;
  /** Rows without a street or house number, which OpenAddresses files routinely contain. */
  skippedCount: number;
}

interface CsvRow {
  record: Partial<Record<string, string>>;
  info: { lines: number };
}

const REQUIRED_COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET'];
const BATCH_SIZE = 5_000;

function parseHeader(labels: string[]): string[] {
  const columns = labels.map((label) => label.toUpperCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `Expected a comma-separated OpenAddresses header; missing: ${missingColumns.join(', ')}.`,
    );
  }
  return columns;
}

function parseAddress({ record, info }: CsvRow): ImportedAddress | null {
  const { LON = '', LAT = '', NUMBER = '', STREET = '', CITY, DISTRICT, REGION, POSTCODE } = record;
  const streetKey = getNameKey(STREET);
  const houseNumber = getNameKey(NUMBER);
  if (!streetKey || !houseNumber) return null;

  if (!isLatitude(LAT) || !isLongitude(LON)) {
    throw new Error(`Line ${info.lines}: expected decimal degrees; LAT is "${LAT}", LON "${LON}".`);
  }
  const label = [`${NUMBER} ${STREET}`, CITY, DISTRICT, REGION, POSTCODE]
    .filter(Boolean)
    .join(', ');
  if (label.includes('\uFFFD')) throw new Error(`Line ${info.lines}: "${label}" is not UTF-8.`);
  return { streetKey, houseNumber, label, lat: Number(LAT), lng: Number(LON) };
}

@Injectable()
export class OpenAddressesImporter {
  constructor(
    private readonly database: Database,
    private readonly repository: GazetteerRepository,
  ) {}

  /** Streams the file in one transaction. An address that is already stored is updated. */
  importFile(path: string, onProgress?: (rowCount: number) => void): Promise<AddressImportSummary> {
    return this.database.runInTransaction(() =>
      pipeline(
        createReadStream(path),
        parse({ columns: parseHeader, bom: true, trim: true, skip_empty_lines: true, info: true }),
        (rows: AsyncIterable<CsvRow>) => this.storeRows(rows, onProgress),
      ),
    );
  }

  private async storeRows(
    rows: AsyncIterable<CsvRow>,
    onProgress?: (rowCount: number) => void,
  ): Promise<AddressImportSummary> {
    const summary = { importedCount: 0, skippedCount: 0 };
    const batch: ImportedAddress[] = [];
    for await (const row of rows) {
      const address = parseAddress(row);
      if (address) {
        batch.push(address);
        summary.importedCount += 1;
      } else {
        summary.skippedCount += 1;
      }
      if (batch.length === BATCH_SIZE) {
        await this.repository.upsertAddresses(batch.splice(0));
        onProgress?.(summary.importedCount);
      }
    }
    await this.repository.upsertAddresses(batch);
    return summary;
  }
}
