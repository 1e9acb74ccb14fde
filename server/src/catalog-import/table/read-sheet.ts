import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';

import { detect } from 'chardet';
import { type Options as CsvOptions, parse } from 'csv-parse/sync';
import { decode } from 'iconv-lite';
import readWorkbook, { type Row } from 'read-excel-file/node';

import { InvalidFileError } from '../import-errors';
import { findHeader, MAX_HEADER_ROW_NUMBER, type TableColumns } from './find-header';

const MAX_FILE_MEGABYTES = 20;
const BYTES_PER_MEGABYTE = 1_000_000;
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers'];
const DELIMITERS = [',', ';', '\t', '|'];
const CSV_OPTIONS: CsvOptions = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function selectByHeader<Candidate>(
  candidates: Candidate[],
  getRows: (candidate: Candidate) => string[][],
  columns: TableColumns,
): Candidate | undefined {
  const columnCounts = candidates.map(
    (candidate) => findHeader(getRows(candidate), columns).knownColumnCount,
  );
  return candidates[columnCounts.indexOf(Math.max(...columnCounts))];
}

function parseCsv(bytes: Buffer, columns: TableColumns, encoding?: string): string[][] {
  const text = decode(bytes, encoding ?? detect(bytes) ?? 'utf-8');
  const parseLeadingRows = (delimiter: string) =>
    parse(text, {
      ...CSV_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    });
  const delimiter = selectByHeader(DELIMITERS, parseLeadingRows, columns);
  return parse(text, { ...CSV_OPTIONS, delimiter });
}

/** A date cell has no time zone; the library returns its wall-clock value as UTC. */
function formatCell(cell: Row[number]): string {
  return cell instanceof Date ? cell.toISOString() : String(cell ?? '');
}

async function parseWorkbook(bytes: Buffer, columns: TableColumns): Promise<string[][]> {
  const sheets = (await readWorkbook(bytes)).map(({ data }) =>
    data.map((row) => row.map(formatCell)),
  );
  const hasCompleteHeader = (rows: string[][]) =>
    columns.required.every((column) => findHeader(rows, columns).columns.includes(column));
  if (sheets.filter(hasCompleteHeader).length > 1) {
    throw new Error('Several worksheets have the required columns. Save each as its own file.');
  }
  return selectByHeader(sheets, (rows) => rows, columns) ?? [];
}

async function readRows(path: string, columns: TableColumns, encoding?: string) {
  const { size } = await stat(path);
  if (size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new Error(`Its ${size} bytes exceed the limit of ${MAX_FILE_MEGABYTES} MB. Split it.`);
  }
  const extension = extname(path).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new Error(`The ${extension} format is not supported. Save it as .xlsx or .csv.`);
  }
  const bytes = await readFile(path);
  return extension === '.xlsx' ? parseWorkbook(bytes, columns) : parseCsv(bytes, columns, encoding);
}

/**
 * Returns every row as text cells. `columns` selects the worksheet or the CSV delimiter: the one
 * that yields the most complete header.
 */
export async function readSheet(
  path: string,
  columns: TableColumns,
  encoding?: string,
): Promise<string[][]> {
  try {
    return await readRows(path, columns, encoding);
  } catch (error) {
    throw new InvalidFileError(`Cannot read ${path}:`, { cause: error });
  }
}
