import { Pool } from 'pg';
import { createTypeParsers } from './type-parsers';

const CONNECTION_TIMEOUT_MS = 5_000;

export function createPool(databaseUrl: string, maxConnectionCount: number): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // A dropped connection emits 'error', which ends the process unless it has a listener. Nothing
  // else is needed: the pool discards the client, and a query that was using it rejects.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}
