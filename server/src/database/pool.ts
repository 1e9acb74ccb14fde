import { Pool, type PoolConfig } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;

export function createPool(options: PoolConfig): Pool {
  const pool = new Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // A dropped connection emits 'error', which ends the process unless it has a listener. Nothing
  // else is needed: the pool discards the client, and a query that was using it rejects.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}
