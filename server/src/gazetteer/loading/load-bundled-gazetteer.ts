import { Database } from '../../database/database';
import type { GazetteerEntry } from '../gazetteer.types';
import { createBundledEntries } from './bundled-entries';
import { getBundledChecksum, readBundledFiles } from './bundled-files';

const BATCH_SIZE = 20_000;

async function replaceEntries(database: Database, entries: GazetteerEntry[]): Promise<void> {
  await database.query('TRUNCATE gazetteer_entry');
  for (let startIndex = 0; startIndex < entries.length; startIndex += BATCH_SIZE) {
    await database.query(
      `INSERT INTO gazetteer_entry (name_key, kind, area_path, label, lat, lng, is_major)
       SELECT * FROM json_to_recordset($1) AS entry(
         "nameKey" text, kind text, "areaPath" text, label text,
         lat float8, lng float8, "isMajor" boolean
       )`,
      [JSON.stringify(entries.slice(startIndex, startIndex + BATCH_SIZE))],
    );
  }
  await database.query('ANALYZE gazetteer_entry');
}

/** Loads the bundled cities, districts and streets, unless the database already has this data. */
export async function loadBundledGazetteer(databaseUrl: string): Promise<void> {
  const checksum = getBundledChecksum();
  const database = new Database({ databaseUrl });
  try {
    await database.runInTransaction(async () => {
      // Instances that migrate at the same time load the data once.
      await database.query('LOCK TABLE gazetteer_version IN EXCLUSIVE MODE');
      const version = await database.queryOptional<{ checksum: string }>(
        'SELECT checksum FROM gazetteer_version',
      );
      if (version?.checksum === checksum) return;

      await replaceEntries(database, createBundledEntries(readBundledFiles()));
      await database.query('DELETE FROM gazetteer_version');
      await database.query('INSERT INTO gazetteer_version VALUES ($1)', [checksum]);
    });
  } finally {
    await database.onApplicationShutdown();
  }
}
