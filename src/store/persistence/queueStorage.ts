import * as v from 'valibot';

import type { KeyValueStorage } from '../../services/services';
import { type PendingWrite, writeSchema } from '../userData/writes';
import { readRow, type RowResult, writeRow } from './rows';

/** An index that is unreadable is left as it is, and the queue continues in the next slot. */
const INDEX_SLOT_COUNT = 4;

const indexSchema = v.array(v.string());

export interface QueueStorage {
  load: () => Promise<{ writes: PendingWrite[]; hasUnreadableWrites: boolean }>;
  save: (writes: PendingWrite[]) => Promise<void>;
  /** Removes the queue, its unreadable parts included. */
  remove: () => Promise<void>;
}

/**
 * Stores each write in its own row, so that a long queue stays under Android's row limit, and their
 * order in an index row. A write's row exists for as long as an index lists it.
 */
export function createQueueStorage(storage: KeyValueStorage, keyPrefix: string): QueueStorage {
  const indexKeys = Array.from(
    { length: INDEX_SLOT_COUNT },
    (_, slot) => `${keyPrefix}/index/${slot}`,
  );
  const getWriteKey = (writeId: string) => `${keyPrefix}/write/${writeId}`;
  let writableIndexKeys: string[] = [];
  let storedWrites: PendingWrite[] | null = null;
  let storedWriteIds = new Set<string>();

  async function readSlot(indexKey: string): Promise<RowResult<PendingWrite[]>> {
    const index = await readRow(storage, indexKey, indexSchema);
    if (index.status !== 'loaded') return index;
    const writes = await Promise.all(
      index.value.map(async (id) => {
        const row = await readRow(storage, getWriteKey(id), writeSchema);
        return row.status === 'loaded' ? { ...row.value, id } : null;
      }),
    );
    return writes.every((write) => write !== null)
      ? { status: 'loaded', value: writes }
      : { status: 'unreadable' };
  }

  async function load() {
    const slots = await Promise.all(indexKeys.map(readSlot));
    const loadedWrites = slots.flatMap((slot) => (slot.status === 'loaded' ? slot.value : []));
    // An interrupted `saveIndex` can leave a write in two slots.
    const writes = [...new Map(loadedWrites.map((write) => [write.id, write])).values()];
    const getKeys = (status: string) =>
      indexKeys.filter((_, slot) => slots[slot]?.status === status);
    writableIndexKeys = [...getKeys('loaded'), ...getKeys('missing').slice(0, 1)];
    storedWrites = writes;
    storedWriteIds = new Set(writes.map((write) => write.id));
    return { writes, hasUnreadableWrites: getKeys('unreadable').length > 0 };
  }

  async function saveIndex(writeIds: string[]): Promise<void> {
    const [indexKey, ...otherIndexKeys] = writableIndexKeys;
    if (!indexKey) throw new Error(`Every index slot under ${keyPrefix} is unreadable`);
    await (writeIds.length > 0
      ? writeRow(storage, indexKey, writeIds)
      : storage.removeItem(indexKey));
    for (const key of otherIndexKeys) await storage.removeItem(key);
    writableIndexKeys = [indexKey];
  }

  async function save(writes: PendingWrite[]): Promise<void> {
    if (writes === storedWrites) return;
    for (const { id, ...write } of writes.filter(({ id }) => !storedWriteIds.has(id))) {
      await writeRow(storage, getWriteKey(id), write);
      storedWriteIds.add(id);
    }
    const writeIds = new Set(writes.map((write) => write.id));
    await saveIndex([...writeIds]);
    for (const id of [...storedWriteIds].filter((storedId) => !writeIds.has(storedId))) {
      await storage.removeItem(getWriteKey(id));
      storedWriteIds.delete(id);
    }
    storedWrites = writes;
  }

  async function remove(): Promise<void> {
    for (const indexKey of indexKeys) {
      const index = await readRow(storage, indexKey, indexSchema);
      const writeKeys = index.status === 'loaded' ? index.value.map(getWriteKey) : [];
      for (const key of [...writeKeys, indexKey]) await storage.removeItem(key);
    }
  }

  return { load, save, remove };
}
