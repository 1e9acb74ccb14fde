import { TypeOverrides, types } from 'pg';

const DATE_ARRAY_OID = 1182;

/** Returns dates, times and timestamps as the strings that the API uses. */
export function createTypeParsers(): TypeOverrides {
  const parseTimestamp = types.getTypeParser(types.builtins.TIMESTAMPTZ) as (text: string) => Date;
  const parsers = new TypeOverrides();
  // pg's default turns a date into a local-time Date, which shifts the day when serialized.
  parsers.setTypeParser(types.builtins.DATE, (text) => text);
  parsers.setTypeParser(DATE_ARRAY_OID, (text) => text.match(/\d{4}-\d\d-\d\d/g) ?? []);
  parsers.setTypeParser(types.builtins.TIME, (text) => text.slice(0, 'HH:mm'.length));
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(types.builtins.INT8, Number);
  return parsers;
}
