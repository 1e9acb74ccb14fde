import * as v from 'valibot';

import type { KeyValueStorage } from '../../services/services';
import type { Schema } from './recordSchemas';

/** Stored in every row. A change of format increments it and converts older rows in `readRow`. */
const STORAGE_VERSION = 1;

const envelopeSchema = v.object({ version: v.literal(STORAGE_VERSION), value: v.unknown() });

export type RowResult<Value> =
  { status: 'loaded'; value: Value } | { status: 'missing' } | { status: 'unreadable' };

export async function readRow<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema<Value>,
): Promise<RowResult<Value>> {
  try {
    const json = await storage.getItem(key);
    if (json === null) return { status: 'missing' };
    const envelope = v.parse(envelopeSchema, JSON.parse(json));
    return { status: 'loaded', value: v.parse(schema, envelope.value) };
  } catch {
    return { status: 'unreadable' };
  }
}

export function writeRow(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version: STORAGE_VERSION, value }));
}

export interface RowStorage<Value> {
  /** Resolves to the default value when the row is missing or unreadable. */
  load: () => Promise<Value>;
  /** Writes only a changed value. Saving the default value removes the row. */
  save: (value: Value) => Promise<void>;
}

export function createRowStorage<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema<Value>,
  defaultValue: Value,
): RowStorage<Value> {
  /** Undefined while the row's content is unknown. */
  let storedValue: Value | undefined;
  return {
    load: async () => {
      const row = await readRow(storage, key, schema);
      const value = row.status === 'loaded' ? row.value : defaultValue;
      storedValue = row.status === 'unreadable' ? undefined : value;
      return value;
    },
    save: async (value) => {
      if (value === storedValue) return;
      await (value === defaultValue ? storage.removeItem(key) : writeRow(storage, key, value));
      storedValue = value;
    },
  };
}
