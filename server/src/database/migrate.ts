import { join } from 'node:path';

import { Logger as WorkerLogger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

import { SERVER_DIRECTORY } from '../config/server-directory';
import { loadBundledGazetteer } from '../gazetteer/loading/load-bundled-gazetteer';

const discardLog = () => undefined;

/**
 * Applies the pending migrations, the job queue's included, and loads the bundled gazetteer.
 * Returns the names of our applied migrations.
 */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: join(SERVER_DIRECTORY, 'migrations'),
    migrationsTable: 'migration',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: discardLog,
  });
  await runWorkerMigrations({
    connectionString: databaseUrl,
    logger: new WorkerLogger(() => discardLog),
  });
  await loadBundledGazetteer(databaseUrl);
  return migrations.map((migration) => migration.name);
}
