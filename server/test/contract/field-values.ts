import { randomUUID } from 'node:crypto';

import type { InputField, Schema } from './openapi-document';

const JSON_VALUES_BY_TYPE = {
  string: 'text',
  number: 1,
  boolean: true,
  array: [[]],
  object: { key: 'value' },
};

const INVALID_TEXTS_BY_FORMAT: Record<string, string[]> = {
  uuid: ['123', `${randomUUID()}0`, 'z'.repeat(36)],
  date: ['', '2027-02-30', '2027-13-01', '0000-01-01', '27-1-1', '2027-01-01T00:00:00Z'],
  'date-time': ['', '2027-02-30T10:00:00Z', '2027-01-01T25:00:00Z', '2027-01-01T10:00:00'],
};

const EXTREME_TEXTS_BY_FORMAT: Record<string, string[]> = {
  uuid: [randomUUID().toUpperCase(), '00000000-0000-0000-0000-000000000000'],
  date: ['1000-01-01', '9999-12-31', '2028-02-29'],
  'date-time': ['1000-01-01T00:00:00+14:59', '9999-12-31T23:59:59.999999-14:59'],
};

const EXTREME_TEXTS = ['', ' ', '0', '00:00', '23:59', `O'Neill; "50%_\\" $1 {a,b}`, '\u0301'];

/** Values that the schema rules out. `undefined` leaves the field out. */
export function getInvalidValues({ location, schema, isRequired }: InputField): unknown[] {
  const values: unknown[] = [...getInvalidContent(schema), 'text\0'];
  if (location === 'path') return values;
  if (isRequired) values.push(undefined);
  // A query string has only text, so its one wrong type is a repeated parameter.
  if (location === 'query') return [...values, ['a', 'b']];
  if (!schema.nullable) values.push(null);
  return [...values, 'text\ud800', ...getValuesOfOtherTypes(schema)];
}

/** Values at the limits of the schema, which a rule of the field may still refuse. */
export function getExtremeValues({ schema }: InputField): unknown[] {
  const { type, format, nullable, minimum, maximum, maxLength = 1 } = schema;
  const longTexts = ['😀', '9', '서', 'ﷺ'].map((character) => character.repeat(maxLength));
  const valuesByType = {
    string: format ? EXTREME_TEXTS_BY_FORMAT[format] : [...EXTREME_TEXTS, ...longTexts],
    number: [minimum, maximum, 0, Number.MIN_VALUE],
    integer: [minimum, maximum],
    boolean: [true, false],
    array: [[]],
    object: [{}],
  };
  return [...valuesByType[type!], ...(nullable ? [null] : [])];
}

function getInvalidContent({ type, format, maxLength, minimum, maximum, ...schema }: Schema) {
  const values: unknown[] = format ? [...INVALID_TEXTS_BY_FORMAT[format]] : [];
  if (schema.enum) values.push('unknown');
  if (maxLength !== undefined) values.push('x'.repeat(maxLength + 1));
  if (minimum !== undefined) values.push(minimum - 1, -Number.MAX_VALUE);
  if (maximum !== undefined) values.push(maximum + 1, Number.MAX_VALUE, 'NaN', 'Infinity');
  if (type === 'integer') values.push(minimum! + 0.5);
  return values;
}

function getValuesOfOtherTypes({ type }: Schema): unknown[] {
  const jsonType = type === 'integer' ? 'number' : type;
  return Object.entries(JSON_VALUES_BY_TYPE)
    .filter(([otherType]) => otherType !== jsonType)
    .map(([, value]) => value);
}
