import { InvalidFileError } from '../import-errors';
import { findHeader, type Header, type TableColumns } from './find-header';
import { readSheet } from './read-sheet';
import { TableRow } from './table-row';
import { validateCell } from './validate-cell';

export interface Table {
  rows: TableRow[];
  ignoredLabels: string[];
}

function normalizeCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\u00A0/g, ' ')
    .trim();
}

function assertValidHeader({ columns, rowIndex, knownColumnCount }: Header, table: TableColumns) {
  if (knownColumnCount === 0) {
    throw new InvalidFileError(
      `No header row found. Expected a CSV UTF-8 or xlsx file with the columns: ${table.required.join(', ')}.`,
    );
  }
  const location = `The header in row ${rowIndex + 1}`;
  const missingColumns = table.required.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new InvalidFileError(`${location} lacks the columns: ${missingColumns.join(', ')}.`);
  }
  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) {
    throw new InvalidFileError(`${location} has the column ${repeatedColumn} twice.`);
  }
}

function createRow(rowNumber: number, cells: string[], header: Header): TableRow {
  const textByColumn = new Map<string, string>();
  header.columns.forEach((column, index) => {
    if (column) textByColumn.set(column, cells[index] ?? '');
  });
  const row = new TableRow(rowNumber, textByColumn);

  for (const [column, text] of textByColumn) {
    const cause = validateCell(text);
    if (cause) row.addError(column, cause);
  }
  const extraIndex = cells.findIndex((text, index) => text && index >= header.columns.length);
  if (extraIndex !== -1) {
    const cause = 'The row has more cells than the header. Quote values that hold the delimiter.';
    row.addError(String(extraIndex + 1), cause, cells[extraIndex]);
  }
  return row;
}

/** Skips everything above the header, empty rows and repetitions of the header. */
export async function readTable(
  path: string,
  columns: TableColumns,
  encoding?: string,
): Promise<Table> {
  const sheet = (await readSheet(path, columns, encoding)).map((cells) => cells.map(normalizeCell));
  const header = findHeader(sheet, columns);
  assertValidHeader(header, columns);

  const labels = sheet[header.rowIndex] ?? [];
  const isDataRow = (cells: string[], rowIndex: number) =>
    rowIndex > header.rowIndex && cells.some((text, index) => text && text !== labels[index]);
  const rows = sheet.flatMap((cells, rowIndex) =>
    isDataRow(cells, rowIndex) ? [createRow(rowIndex + 1, cells, header)] : [],
  );
  if (rows.length === 0) throw new InvalidFileError('The file has no rows below its header.');
  return {
    rows,
    ignoredLabels: labels.filter((label, index) => label && !header.columns[index]),
  };
}
