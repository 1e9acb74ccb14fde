import type { CellParsers } from './cells/cell-parsers';
import type { TableColumns } from './table/find-header';
import type { TableRow } from './table/table-row';

export type RowOutcome = 'created' | 'updated' | 'unchanged' | 'invalid';

export interface ImportContext {
  parsers: CellParsers;
  /** Importers append to it. */
  createdArtistNames: string[];
}

/**
 * Writes one row, or adds errors to it. It may throw the field errors of the API's validation, and
 * is called again before an earlier call has finished.
 */
export type ImportRow = (row: TableRow) => Promise<RowOutcome>;

export interface RecordImporter {
  readonly columns: TableColumns;
  /** Loads the stored records that `rows` may match, once per file. */
  prepareImport(rows: TableRow[], context: ImportContext): Promise<ImportRow>;
}
