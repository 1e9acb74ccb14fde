import { InvalidCellError, type RowError } from '../import-errors';

/** One data row. It collects its errors, so that a run reports all of them at once. */
export class TableRow {
  readonly errors: RowError[] = [];

  constructor(
    readonly rowNumber: number,
    private readonly textByColumn: Map<string, string>,
  ) {}

  /** Undefined if the file has no such column. */
  getText(column: string): string | undefined {
    return this.textByColumn.get(column);
  }

  /** Null for an empty cell, which clears the field. */
  getNullableText(column: string): string | null | undefined {
    const text = this.getText(column);
    return text === '' ? null : text;
  }

  /** Undefined if the file has no such column, or if `parse` refuses the cell. */
  parseCell<Value>(column: string, parse: (text: string) => Value): Value | undefined {
    const text = this.getText(column);
    if (text === undefined) return undefined;
    try {
      return parse(text);
    } catch (error) {
      if (!(error instanceof InvalidCellError)) throw error;
      this.addError(column, error.message);
      return undefined;
    }
  }

  /** Also undefined for an empty cell, which keeps the stored value. */
  parseOptionalCell<Value>(column: string, parse: (text: string) => Value): Value | undefined {
    return this.getText(column) ? this.parseCell(column, parse) : undefined;
  }

  /** Keeps only the first error of a column, because later ones follow from it. */
  addError(column: string, cause: string, value = this.getText(column) ?? ''): void {
    if (this.errors.some((error) => error.column === column)) return;
    this.errors.push({ rowNumber: this.rowNumber, column, value, cause });
  }
}
