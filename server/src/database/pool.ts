import type { Pool, PoolConfig } from 'pg';

import { IdempotentReleasePool } from './idempotent-release-pool';

const CONNECTION_TIMEOUT_MS = 5_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Lets PostgreSQL cancel a slow statement before the client discards the connection. */
const CLIENT_TIMEOUT_MARGIN_MS = 500;
/** Releases the locks of an instance that lost its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function createPool(options: PoolConfig, queryTimeoutMs?: number): Pool {
  const pool = new IdempotentReleasePool({
    // Concurrent queries of one transaction are sent without waiting for each other's results,
    // and a connection whose query times out is closed instead of being reused.
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...(queryTimeoutMs ? createTimeoutOptions(queryTimeoutMs) : {}),
    ...options,
  });
  // A dropped connection emits 'error', which ends the process unless it has a listener. Nothing
  // else is needed: the pool discards the client, and a query that was using it rejects.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/** Fails a query that is slow, that waits for a lock, or whose server has stopped responding. */
function createTimeoutOptions(queryTimeoutMs: number): PoolConfig {
  return {
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
}
