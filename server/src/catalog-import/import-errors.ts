/** The file as a whole cannot be read; no row was examined. */
export class InvalidFileError extends Error {}

/** One cell cannot be read. The row reader adds the row number, column and value. */
export class InvalidCellError extends Error {}

export interface RowError {
  /** As a spreadsheet displays it: counted from 1, title and empty rows included. */
  rowNumber: number;
  column: string;
  value: string;
  cause: string;
}

const MAX_DISPLAYED_VALUE_LENGTH = 80;

function formatRowError({ rowNumber, column, value, cause }: RowError): string {
  const displayedValue =
    value.length > MAX_DISPLAYED_VALUE_LENGTH
      ? `${value.slice(0, MAX_DISPLAYED_VALUE_LENGTH)}…`
      : value;
  return `Row ${rowNumber}, column ${column}, value ${JSON.stringify(displayedValue)}: ${cause}`;
}

export class InvalidRowsError extends Error {
  constructor(readonly rowErrors: RowError[]) {
    const rowCount = new Set(rowErrors.map((error) => error.rowNumber)).size;
    const summary = `${rowCount} invalid ${rowCount === 1 ? 'row' : 'rows'}. Nothing was written.`;
    super([...rowErrors.map(formatRowError), summary].join('\n'));
  }
}
