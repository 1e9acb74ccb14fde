import { type Options, parse } from 'csv-parse/sync';
import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';

import { MAX_HEADER_ROW_NUMBER, selectByHeader, type TableColumns } from './find-header';

/** Unicode, and what Korean, Japanese and Western Windows write. More candidates cause misreads of short files. */
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp949', 'cp932', 'cp1252'];
/** The default of 200 kB would miss a UTF-8 character that first appears after it. */
const MAX_DETECTION_BYTES = Number.MAX_SAFE_INTEGER;
const DELIMITERS = [',', ';', '\t', '|'];
const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The delimiter is the one that yields the most complete header. */
export function parseCsv(bytes: Buffer, columns: TableColumns, encoding?: string): string[][] {
  const detection = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_DETECTION_BYTES,
  });
  const text = decode(bytes, encoding ?? detection.encoding ?? 'utf-8');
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
