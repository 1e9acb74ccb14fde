import { InvalidCellError } from '../import-errors';

const DECIMAL_DEGREES = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** A comma is always the decimal mark, since no coordinate needs a thousands separator. */
export function parseCoordinate(text: string): number {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/^[−–]/, '-')
    .replace(',', '.')
    .replace(/°$/, '');
  if (!DECIMAL_DEGREES.test(normalizedText)) {
    throw new InvalidCellError('Expected decimal degrees, such as 37.5796 or -74,0048.');
  }
  return Number(normalizedText);
}
