import { join } from 'node:path';
import { Logger as WorkerLogger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { SERVER_DIRECTORY } from '../config/server-directory';

const discardLog = () => undefined;

/** Applies the pending migrations, the job queue's included, and returns the names of ours. */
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
  return migrations.map((migration) => migration.name);
}
