import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { ConfigError } from '../src/config/config';

const CONNECTION_TIMEOUT_MS = 5_000;
const MISSING_DATABASE_SQLSTATE = '3D000';

export function maskPassword(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.password) url.password = '***';
  if (url.searchParams.has('password')) url.searchParams.set('password', '***');
  return url.href;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function isExistingDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === MISSING_DATABASE_SQLSTATE) return false;
    throw error;
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';
  await executeStatement(maintenanceUrl.href, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
}

/** A host with several addresses fails with an AggregateError, whose own message is empty. */
function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    if (!(await isExistingDatabase(databaseUrl))) await createDatabase(databaseUrl);
  } catch (error) {
    throw new ConfigError(
      [
        `Cannot use PostgreSQL at ${maskPassword(databaseUrl)}: ${getErrorMessage(error)}`,
        'Start PostgreSQL, or set DATABASE_URL to another address:',
        '  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/hallway_dev npm run dev',
      ].join('\n'),
    );
  }
}
