import { createKey, RecordIndex } from './record-index';
import type { TableRow } from './table/table-row';

interface RowMatcherOptions<Stored> {
  storedRecords: Stored[];
  getKeyParts: (record: Stored) => string[];
  /** The columns that form the key. Errors are reported on the first. */
  keyColumns: [string, ...string[]];
}

/** Finds the stored record that a row updates, and refuses a key that is not unique. */
export class RowMatcher<Stored> {
  private readonly storedRecords: RecordIndex<Stored>;
  private readonly keyColumns: [string, ...string[]];
  private readonly rowNumberByKey = new Map<string, number>();

  constructor({ storedRecords, getKeyParts, keyColumns }: RowMatcherOptions<Stored>) {
    this.storedRecords = new RecordIndex(getKeyParts, storedRecords);
    this.keyColumns = keyColumns;
  }

  matchRow(row: TableRow, keyParts: string[]): Stored | undefined {
    const key = createKey(keyParts);
    const earlierRowNumber = this.rowNumberByKey.get(key);
    const records = this.storedRecords.findItems(...keyParts);
    const keyDescription = `the same ${this.keyColumns.join(', ')}`;

    if (earlierRowNumber) {
      row.addError(this.keyColumns[0], `Row ${earlierRowNumber} has ${keyDescription}.`);
    } else if (records.length > 1) {
      const cause = `${records.length} stored records have ${keyDescription}. Rename one of them.`;
      row.addError(this.keyColumns[0], cause);
    }
    this.rowNumberByKey.set(key, earlierRowNumber ?? row.rowNumber);
    return records[0];
  }
}
