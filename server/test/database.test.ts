import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createPool } from '../src/database/pool';
import { createArtist } from './support/factories';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();

function findArtists(name: string) {
  return api.database.query('SELECT 1 FROM artist WHERE name = $1', [name]);
}

describe('runInTransaction', () => {
  it('rolls back a nested transaction with the outer one', async () => {
    const name = randomUUID();

    const transaction = api.database.runInTransaction(async () => {
      await api.database.runInTransaction(() => createArtist(api, { name }));
      throw new Error('Roll back');
    });

    await expect(transaction).rejects.toThrow('Roll back');
    expect(await findArtists(name)).toEqual([]);
  });

  it('does not commit a concurrent write that outlives the rollback', async () => {
    const name = randomUUID();
    const writeAfterQuery = async () => {
      await api.database.query('SELECT 1');
      await createArtist(api, { name });
    };

    const transaction = api.database.runInTransaction(() =>
      Promise.all([writeAfterQuery(), Promise.reject(new Error('Roll back'))]),
    );

    await expect(transaction).rejects.toThrow('Roll back');
    expect(await findArtists(name)).toEqual([]);
  });
});

describe('a dropped connection', () => {
  const dropConnection = () => api.database.query('SELECT pg_terminate_backend(pg_backend_pid())');

  it('fails its transaction with a 503', async () => {
    await expect(api.database.runInTransaction(dropConnection)).rejects.toMatchObject({
      status: 503,
    });
  });

  it('does not affect the next request', async () => {
    await expect(dropConnection()).rejects.toThrow();
    await api.request('get', '/health').expect(200);
  });
});

it('ignores a repeated release of a connection', async () => {
  const pool = createPool({ connectionString: api.databaseUrl });
  onTestFinished(() => pool.end());
  const releaseClient = await new Promise<() => void>((resolve) => {
    pool.connect((_error, _client, release) => resolve(release));
  });

  releaseClient();

  expect(releaseClient).not.toThrow();
});

it('returns dates and times as strings', async () => {
  const row = await api.database.queryOne(
    `SELECT date '2027-01-16' AS date, ARRAY[date '2027-01-17'] AS dates, time '10:05' AS time`,
  );
  expect(row).toEqual({ date: '2027-01-16', dates: ['2027-01-17'], time: '10:05' });
});
