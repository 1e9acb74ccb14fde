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
