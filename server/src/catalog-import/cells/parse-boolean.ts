import { InvalidCellError } from '../import-errors';

const TRUE_WORDS = new Set(['true', 't', 'yes', 'y', '1', 'published']);
const FALSE_WORDS = new Set(['false', 'f', 'no', 'n', '0', 'draft']);

export function parseBoolean(text: string): boolean {
  const word = text.normalize('NFKC').toLowerCase();
  if (TRUE_WORDS.has(word)) return true;
  if (FALSE_WORDS.has(word)) return false;
  throw new InvalidCellError('Expected yes or no, true or false, or 1 or 0.');
}
