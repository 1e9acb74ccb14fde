import { Client } from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Runs `sql` in a transaction, which keeps its locks until the returned function commits it. */
export async function acquireLock(databaseUrl: string, sql: string): Promise<() => Promise<void>> {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; ${sql}`);
  return async () => void (await client.query('COMMIT'));
}

export async function waitUntilQueryIsBlocked(databaseUrl: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  const countBlockedQueries = async () => {
    const { rowCount } = await client.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount;
  };
  await expect.poll(countBlockedQueries).toBeGreaterThan(0);
}
