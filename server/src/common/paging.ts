export const PAGE_SIZE = 50;

/** A page query reads one extra row, which shows whether another page follows. */
export const PAGE_ROW_LIMIT = PAGE_SIZE + 1;

export function toPage<Item extends { id: string }>(
  rows: Item[],
): { items: Item[]; nextCursor: string | null } {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? items[PAGE_SIZE - 1].id : null };
}
