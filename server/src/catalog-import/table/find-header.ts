export interface TableColumns {
  required: readonly string[];
  optional: readonly string[];
}

export interface Header {
  rowIndex: number;
  /** The known column at each position, or undefined where the label is unknown. */
  columns: (string | undefined)[];
  knownColumnCount: number;
}

export const MAX_HEADER_ROW_NUMBER = 50;

const COLUMN_BY_ALIAS = new Map([
  ['latitude', 'lat'],
  ['longitude', 'lng'],
  ['lon', 'lng'],
  ['monday', 'mon'],
  ['tuesday', 'tue'],
  ['wednesday', 'wed'],
  ['thursday', 'thu'],
  ['friday', 'fri'],
  ['saturday', 'sat'],
  ['sunday', 'sun'],
  ['artist', 'artists'],
]);

/** "Start Date", "startDate" and "start_date" are one label. */
function normalizeLabel(label: string): string {
  const letters = label.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return COLUMN_BY_ALIAS.get(letters) ?? letters;
}

/** The header is the first of the leading rows that names the most distinct known columns. */
export function findHeader(rows: string[][], { required, optional }: TableColumns): Header {
  const columnByLabel = new Map(
    [...required, ...optional].map((column) => [normalizeLabel(column), column]),
  );
  let header: Header = { rowIndex: 0, columns: [], knownColumnCount: 0 };
  rows.slice(0, MAX_HEADER_ROW_NUMBER).forEach((labels, rowIndex) => {
    const columns = labels.map((label) => columnByLabel.get(normalizeLabel(label)));
    const knownColumnCount = new Set(columns.filter(Boolean)).size;
    if (knownColumnCount > header.knownColumnCount) {
      header = { rowIndex, columns, knownColumnCount };
    }
  });
  return header;
}

/** Returns the first candidate whose rows have the most complete header. */
export function selectByHeader<Candidate>(
  candidates: Candidate[],
  getRows: (candidate: Candidate) => string[][],
  columns: TableColumns,
): Candidate | undefined {
  const columnCounts = candidates.map(
    (candidate) => findHeader(getRows(candidate), columns).knownColumnCount,
  );
  return candidates[columnCounts.indexOf(Math.max(...columnCounts))];
}
