import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';

import { Injectable } from '@nestjs/common';
import { parse } from 'csv-parse';

import { Database } from '../../database/database';
import { GazetteerRepository } from '../gazetteer.repository';
import type { ImportedAddress } from '../gazetteer.types';
import { getNameKey, joinTokens, tokenizeAddress } from '../matching/address-tokens';

export interface AddressImportSummary {
  importedCount: number;
  /** Rows without a street, house number or coordinates, which OpenAddresses files routinely contain. */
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

/** Ends before a second number, so that "12 1/2" and "12.0" are 12 rather than 1212 and 120. */
function getHouseNumberKey(text: string): string {
  const tokens = tokenizeAddress(text);
  const secondNumber = tokens.filter((token) => token.isNumber).at(1);
  return joinTokens(secondNumber ? tokens.slice(0, tokens.indexOf(secondNumber)) : tokens);
}

function parseAddress({ record, info }: CsvRow): ImportedAddress | null {
  const { LON = '', LAT = '', NUMBER = '', STREET = '', CITY, DISTRICT, REGION, POSTCODE } = record;
  const streetKey = getNameKey(STREET);
  const houseNumber = getHouseNumberKey(NUMBER);
  if (!streetKey || !houseNumber || !LAT || !LON) return null;

  const lat = Number(LAT);
  const lng = Number(LON);
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  if (!isInRange) {
    throw new Error(`Line ${info.lines}: expected decimal degrees; LAT is "${LAT}", LON "${LON}".`);
  }
  const label = [`${NUMBER} ${STREET}`, CITY, DISTRICT, REGION, POSTCODE]
    .filter(Boolean)
    .join(', ');
  if (label.includes('\uFFFD')) throw new Error(`Line ${info.lines}: "${label}" is not UTF-8.`);
  return { streetKey, houseNumber, label, lat, lng };
}

function readRows(path: string): AsyncIterable<CsvRow> {
  const parser = parse({
    columns: parseHeader,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    trim: true,
    skip_empty_lines: true,
    info: true,
  });
  // Iteration throws the streams' errors. As a pipeline stage, storeRows would have its own error
  // replaced by an AbortError.
  return pipeline(createReadStream(path), parser, () => undefined);
}

@Injectable()
export class OpenAddressesImporter {
  constructor(
    private readonly database: Database,
    private readonly repository: GazetteerRepository,
  ) {}

  /** Streams the file in one transaction. An address that is already stored is updated. */
  importFile(path: string, onProgress?: (rowCount: number) => void): Promise<AddressImportSummary> {
    return this.database.runInTransaction(() => this.storeRows(readRows(path), onProgress));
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
    if (summary.importedCount + summary.skippedCount === 0)
      throw new Error('The file has no rows.');
    await this.repository.upsertAddresses(batch);
    return summary;
  }
}
