import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { SERVER_DIRECTORY } from '../config/server-directory';
import type { Database } from './database';

export const MIGRATIONS_DIRECTORY = join(SERVER_DIRECTORY, 'migrations');
export const MIGRATIONS_TABLE = 'migration';

/** Accepts a database that is ahead of this build, as it is during a rolling deployment. */
export async function assertMigrated(database: Database): Promise<void> {
  const appliedNames = await findAppliedNames(database);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => parse(fileName).name)
    .filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(`Run "npm run migrate" first. Pending migrations: ${pendingNames.join(', ')}`);
  }
}

async function findAppliedNames(database: Database): Promise<string[]> {
  const { hasTable } = await database.queryOne<{ hasTable: boolean }>(
    'SELECT to_regclass($1) IS NOT NULL AS "hasTable"',
    [MIGRATIONS_TABLE],
  );
  if (!hasTable) return [];
  const rows = await database.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map(({ name }) => name);
}
