import { isDeepStrictEqual } from 'node:util';

/** Records by a key of one or more texts, ignoring case, spacing and Unicode form. */
export class RecordIndex<Item> {
  private readonly itemsByKey = new Map<string, Item[]>();

  constructor(getKeyParts: (item: Item) => string[], items: Item[]) {
    for (const item of items) {
      const key = createKey(getKeyParts(item));
      this.itemsByKey.set(key, [...(this.itemsByKey.get(key) ?? []), item]);
    }
  }

  findItems(...keyParts: string[]): Item[] {
    return this.itemsByKey.get(createKey(keyParts)) ?? [];
  }
}

export function createKey(parts: string[]): string {
  return parts.map((part) => part.normalize('NFKC').toLowerCase().replace(/\s/g, '')).join('\n');
}

/** An undefined field of `input` keeps the stored value, so it is no change. */
export function hasChanges(input: object, stored: object): boolean {
  const storedValues = new Map(Object.entries(stored));
  return Object.entries(input).some(
    ([field, value]) => value !== undefined && !isDeepStrictEqual(value, storedValues.get(field)),
  );
}
