import { type CellObject, read, type WorkBook, type WorkSheet } from '@e965/xlsx';

import { findHeader, selectByHeader, type TableColumns } from './find-header';

const MIDNIGHT_SUFFIX = 'T00:00:00.000Z';

/** The displayed text, such as 02-123-4567 or ₩5,000, unless it rounds the value. */
function formatNumber(value: number, displayedText: string): string {
  return Number(displayedText.replace(/[^\d.]/g, '')) === value ? displayedText : String(value);
}

function formatCell(cell: CellObject | undefined): string {
  if (!cell) return '';
  const { t: type, v: value, w: displayedText = '', f: formula } = cell;
  if (type === 'z' && formula) {
    throw new Error(`The formula =${formula} has no saved result. Open and save the workbook.`);
  }
  if (value instanceof Date && value.toISOString().endsWith(MIDNIGHT_SUFFIX)) {
    return value.toISOString().replace(MIDNIGHT_SUFFIX, '');
  }
  if (type === 'n') return formatNumber(Number(value), displayedText);
  return type === 's' ? String(value) : displayedText;
}

/** Rows have equal length, and every cell of a merged range has the range's value. */
function readWorksheet(worksheet: WorkSheet): string[][] {
  const cellRows = (worksheet['!data'] ?? []) as (CellObject[] | undefined)[];
  const columnCount = cellRows.reduce((count, cells) => Math.max(count, cells?.length ?? 0), 0);
  const rows = Array.from(cellRows, (cells) =>
    Array.from({ length: columnCount }, (_, columnIndex) => formatCell(cells?.[columnIndex])),
  );
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const text = rows[start.r]?.[start.c] ?? '';
    for (const row of rows.slice(start.r, end.r + 1)) row.fill(text, start.c, end.c + 1);
  }
  return rows;
}

function readWorkbook(bytes: Buffer): WorkBook {
  try {
    const workbook = read(bytes, { dense: true, cellDates: true, sheetStubs: true, UTC: true });
    // The library reads unknown content as CSV, guessing its encoding and its dates.
    if (workbook.bookType !== 'xlsx') throw new Error('Its content has another format.');
    return workbook;
  } catch (error) {
    throw new Error('It is not an intact xlsx workbook. Save it again as one.', { cause: error });
  }
}

/** Returns the worksheet with the most complete header. */
export function parseWorkbook(bytes: Buffer, columns: TableColumns): string[][] {
  const sheets = Object.values(readWorkbook(bytes).Sheets).map(readWorksheet);
  const hasCompleteHeader = (rows: string[][]) => {
    const header = findHeader(rows, columns);
    return columns.required.every((column) => header.columns.includes(column));
  };
  if (sheets.filter(hasCompleteHeader).length > 1) {
    throw new Error('Several worksheets have the required columns. Save each as its own file.');
  }
  return selectByHeader(sheets, (rows) => rows, columns) ?? [];
}
