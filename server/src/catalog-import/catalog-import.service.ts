import { Injectable } from '@nestjs/common';

import { FieldErrorsException } from '../common/field-errors';
import { Database } from '../database/database';
import { CatalogImportRepository } from './catalog-import.repository';
import { createCellParsers } from './cells/cell-parsers';
import type { DateOrder } from './cells/parse-date';
import { ExhibitionImporter } from './exhibition.importer';
import { HallImporter } from './hall.importer';
import { InvalidRowsError } from './import-errors';
import type { ImportContext, ImportRow, RecordImporter, RowOutcome } from './record-importer';
import { readTable } from './table/read-table';
import type { TableRow } from './table/table-row';

export const RECORD_TYPES = ['halls', 'exhibitions'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export interface ImportOptions {
  isDryRun?: boolean;
  dateOrder?: DateOrder;
  /** Overrides the detected encoding of a CSV file. */
  encoding?: string;
  onProgress?: (completedRowCount: number, totalRowCount: number) => void;
}

export interface ImportSummary {
  rowCounts: Record<RowOutcome, number>;
  createdArtistNames: string[];
  /** Header labels that name no known column. */
  ignoredLabels: string[];
}

/** The queries of a batch are pipelined on the transaction's connection, to save round trips. */
const BATCH_SIZE = 500;

const COLUMN_BY_FIELD = new Map([
  ['hallId', 'hall'],
  ['artistIds', 'artists'],
]);

const getColumn = (field: string) =>
  COLUMN_BY_FIELD.get(field) ?? field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

async function importRowOrAddErrors(importRow: ImportRow, row: TableRow): Promise<RowOutcome> {
  try {
    return await importRow(row);
  } catch (error) {
    if (!(error instanceof FieldErrorsException)) throw error;
    for (const [field, message] of Object.entries(error.fieldErrors)) {
      row.addError(getColumn(field), message);
    }
    return 'invalid';
  }
}

/** Waits for every row even after a failure: a later query would run outside the transaction. */
async function importBatch(importRow: ImportRow, rows: TableRow[]): Promise<RowOutcome[]> {
  const outcomes = rows.map((row) => importRowOrAddErrors(importRow, row));
  await Promise.allSettled(outcomes);
  return Promise.all(outcomes);
}

@Injectable()
export class CatalogImportService {
  private readonly importers: Record<RecordType, RecordImporter>;

  constructor(
    private readonly database: Database,
    private readonly repository: CatalogImportRepository,
    halls: HallImporter,
    exhibitions: ExhibitionImporter,
  ) {
    this.importers = { halls, exhibitions };
  }

  /**
   * Writes every row or none. A dry run makes the same writes and rolls them back, so it finds
   * the same errors.
   */
  async importFile(
    recordType: RecordType,
    path: string,
    { isDryRun, dateOrder, encoding, onProgress }: ImportOptions = {},
  ): Promise<ImportSummary> {
    const importer = this.importers[recordType];
    const { rows, ignoredLabels } = await readTable(path, importer.columns, encoding);
    const context: ImportContext = {
      parsers: createCellParsers(dateOrder),
      createdArtistNames: [],
    };
    const rowCounts = { created: 0, updated: 0, unchanged: 0, invalid: 0 };

    await this.database.runInTransaction(async () => {
      await this.repository.acquireImportLock();
      await this.repository.createSavepoint();
      const importRow = await importer.prepareImport(rows, context);
      await this.repository.forceIndexPlans();
      for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
        const batch = rows.slice(startIndex, startIndex + BATCH_SIZE);
        for (const outcome of await importBatch(importRow, batch)) rowCounts[outcome] += 1;
        onProgress?.(startIndex + batch.length, rows.length);
      }
      if (rowCounts.invalid > 0) throw new InvalidRowsError(rows.flatMap((row) => row.errors));
      if (isDryRun) await this.repository.rollBackToSavepoint();
    });
    return { rowCounts, createdArtistNames: context.createdArtistNames, ignoredLabels };
  }
}
