import { isDeepStrictEqual } from 'node:util';

/** An undefined field of `input` keeps the stored value, so it is no change. */
export function hasChanges(input: object, stored: object): boolean {
  const storedValues = new Map(Object.entries(stored));
  return Object.entries(input).some(
    ([field, value]) => value !== undefined && !isDeepStrictEqual(value, storedValues.get(field)),
  );
}
