import { shallowEqual } from 'react-redux';
import * as v from 'valibot';

import type { KeyValueStorage } from '../../services/services';
import type { Schema } from './recordSchemas';
import { readRow, writeRow } from './rows';

export interface ShardedStorage<Item> {
  /** Resolves to null when a shard is unreadable. The next `save` then rewrites every shard. */
  load: () => Promise<Record<string, Item> | null>;
  /** Writes only the shards in which a record's identity changed. */
  save: (records: Record<string, Item>) => Promise<void>;
}

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

function getShardIndex(key: string, shardCount: number): number {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + key.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % shardCount;
}

function splitIntoShards<Item>(records: Record<string, Item>, shardCount: number) {
  const shards = Array.from({ length: shardCount }, (): Record<string, Item> => ({}));
  for (const [key, record] of Object.entries(records)) {
    const shard = shards[getShardIndex(key, shardCount)];
    if (shard) shard[key] = record;
  }
  return shards;
}

/**
 * Spreads a collection over `shardCount` rows, because Android cannot read a row above 2 MB. A
 * record's shard depends only on its key, so an interrupted save neither loses nor duplicates one.
 */
export function createShardedStorage<Item>(
  storage: KeyValueStorage,
  keyPrefix: string,
  itemSchema: Schema<Item>,
  shardCount: number,
): ShardedStorage<Item> {
  const shardSchema = v.record(v.string(), itemSchema);
  const getShardKey = (shardIndex: number) => `${keyPrefix}/${shardIndex}`;
  let storedRecords: Record<string, Item> | null = null;
  let storedShards: Record<string, Item>[] = [];

  return {
    load: async () => {
      const rows = await Promise.all(
        Array.from({ length: shardCount }, (_, index) =>
          readRow(storage, getShardKey(index), shardSchema),
        ),
      );
      if (rows.some((row) => row.status === 'unreadable')) return null;
      storedShards = rows.map((row) => (row.status === 'loaded' ? row.value : {}));
      storedRecords = Object.fromEntries(storedShards.flatMap((shard) => Object.entries(shard)));
      return storedRecords;
    },
    save: async (records) => {
      if (records === storedRecords) return;
      storedRecords = null;
      for (const [index, shard] of splitIntoShards(records, shardCount).entries()) {
        if (shallowEqual(shard, storedShards[index])) continue;
        const key = getShardKey(index);
        const isEmpty = Object.keys(shard).length === 0;
        await (isEmpty ? storage.removeItem(key) : writeRow(storage, key, shard));
        storedShards[index] = shard;
      }
      storedRecords = records;
    },
  };
}
