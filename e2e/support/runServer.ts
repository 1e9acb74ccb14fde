// Runs the dev server on a scratch database, and drops the database when the server exits.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { Client } from 'pg';

const { TEST_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/postgres' } = process.env;

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

async function runServer(): Promise<void> {
  const databaseName = `hallway_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(TEST_DATABASE_URL);
  databaseUrl.pathname = databaseName;

  const server = spawn('npm', ['run', 'dev:once', '--prefix', 'server'], {
    env: { ...process.env, DATABASE_URL: databaseUrl.href },
    stdio: 'inherit',
  });
  // Playwright signals the whole process group. The listener keeps this process alive to clean up.
  process.on('SIGTERM', () => server.kill());
  await once(server, 'close');
  process.exitCode = server.exitCode ?? 0;
  await dropDatabase(databaseName);
}

void runServer();
