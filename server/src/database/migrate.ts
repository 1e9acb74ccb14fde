import { Logger as WorkerLogger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

import { loadBundledGazetteer } from '../gazetteer/loading/load-bundled-gazetteer';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './migration-status';

const discardLog = () => undefined;

/**
 * Applies the pending migrations, the job queue's included, and loads the bundled gazetteer.
 * Returns the names of our applied migrations.
 */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: MIGRATIONS_TABLE,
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
