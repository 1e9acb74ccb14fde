import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

const SERVER_URL = process.env.TEST_DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/postgres';

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Runs a statement outside every scratch database. */
export async function runAdminStatement(sql: string): Promise<void> {
  const client = new Client(SERVER_URL);
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** The name is random, so that several test runs can share one PostgreSQL server. */
export async function createScratchDatabase(templateName = 'template0'): Promise<ScratchDatabase> {
  const name = `hallway_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  await runAdminStatement(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
