import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';

import { InvalidFileError } from '../import-errors';
import type { TableColumns } from './find-header';
import { parseCsv } from './parse-csv';
import { parseWorkbook } from './parse-workbook';

const MAX_FILE_MEGABYTES = 20;
const BYTES_PER_MEGABYTE = 1_000_000;
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers'];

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

/** Returns every row as text cells. `columns` selects the worksheet or the CSV delimiter. */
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
