export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export function findOrThrow<Row>(rows: Map<string, Row>, id: string): Row {
  const row = rows.get(id);
  if (!row) throw new HttpError(404, 'Not found');
  return row;
}

/** Throws a 400 if any field has a message. */
export function assertValidFields(messages: Record<string, string | null | undefined>): void {
  const entries = Object.entries(messages).filter((entry): entry is [string, string] =>
    Boolean(entry[1]),
  );
  const [firstEntry] = entries;
  if (firstEntry) throw new HttpError(400, firstEntry[1], Object.fromEntries(entries));
}
