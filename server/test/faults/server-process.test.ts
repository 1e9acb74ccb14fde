import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';

import supertest from 'supertest';
import { beforeAll, describe, expect, inject, it, onTestFinished } from 'vitest';

import { SERVER_DIRECTORY } from '../../src/config/server-directory';
import { JobRunner } from '../../src/jobs/job-runner';
import { createArtist, createExhibition } from '../support/factories';
import {
  countJobs,
  createFollower,
  getFeed,
  toArtistTarget,
  waitUntilQueueIsEmpty,
} from '../support/followers';
import { acquireLock, waitUntilQueryIsBlocked } from '../support/locks';
import { listenOnLoopback, LOOPBACK_HOST } from '../support/loopback';
import { createScratchDatabase } from '../support/scratch-database';
import { TestApplication } from '../support/test-application';
import { spawnServer } from './server-process';

const BUILD_TIMEOUT_MS = 180_000;

beforeAll(() => {
  execFileSync('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
}, BUILD_TIMEOUT_MS);

async function createDatabaseUrl(templateName?: string): Promise<string> {
  const database = await createScratchDatabase(templateName);
  onTestFinished(() => database.drop());
  return database.url;
}

async function startInstance(databaseUrl: string): Promise<TestApplication> {
  const instance = new TestApplication();
  onTestFinished(() => instance.stop());
  return instance.start(databaseUrl);
}

/** A relay that leaves its first push unanswered until the test ends `pendingResponse`. */
async function startRelay() {
  const relay = createServer();
  const port = await listenOnLoopback(relay);
  onTestFinished(() => relay.close().closeAllConnections());
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    pendingResponse: once(relay, 'request').then(([, response]) => response as ServerResponse),
  };
}

/** A draft with one follower, and a server process that is the only instance on its database. */
async function startServerWithDraft() {
  const databaseUrl = await createDatabaseUrl(inject('templateDatabaseName'));
  const api = await startInstance(databaseUrl);
  const artist = await createArtist(api);
  const follower = await createFollower(api, toArtistTarget(artist));
  const editor = await api.signIn({ isEditor: true });
  const draft = await createExhibition(api, { artistIds: [artist.id], published: false });
  await api.stop();

  const relay = await startRelay();
  const server = spawnServer({ DATABASE_URL: databaseUrl, PUSH_WEBHOOK_URL: relay.url });
  const url = await server.waitForUrl();
  const publishDraft = async () =>
    supertest(url)
      .patch(`/exhibitions/${draft.id}`)
      .auth(editor.token, { type: 'bearer' })
      .send({ published: true });
  const waitUntilDraining = () => expect.poll(() => server.getOutput()).toContain('Shutting down');
  return { databaseUrl, follower, draft, relay, server, publishDraft, waitUntilDraining };
}

it('refuses to start on a database with pending migrations', async () => {
  const server = spawnServer({ DATABASE_URL: await createDatabaseUrl() });
  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain('npm run migrate');
});

describe('SIGKILL', () => {
  it('leaves nothing of a publication that has not committed', async () => {
    const { databaseUrl, follower, draft, server, publishDraft } = await startServerWithDraft();
    const releaseLock = await acquireLock(databaseUrl, 'LOCK TABLE feed_item');
    const failure = publishDraft().catch((error: unknown) => error);
    await waitUntilQueryIsBlocked(databaseUrl);

    await Promise.all([server.sendSignal('SIGKILL'), failure]);
    await releaseLock();

    const api = await startInstance(databaseUrl);
    await api.request('get', `/exhibitions/${draft.id}`).expect(404);
    expect(await getFeed(api, follower)).toEqual([]);
    expect(api.pushes).toEqual([]);
  });

  it('leaves an interrupted push to another instance', async () => {
    const { databaseUrl, follower, relay, server, publishDraft } = await startServerWithDraft();
    await Promise.all([publishDraft(), relay.pendingResponse]);

    await server.sendSignal('SIGKILL');

    const api = await startInstance(databaseUrl);
    await api.get(JobRunner).unlockStaleJobs(0);
    await waitUntilQueueIsEmpty(api);
    expect(api.pushes).toMatchObject([{ token: follower.pushToken }]);
  });
});

describe('SIGTERM', () => {
  it('finishes a request that is in progress', async () => {
    const { databaseUrl, server, publishDraft, waitUntilDraining } = await startServerWithDraft();
    const releaseLock = await acquireLock(databaseUrl, 'LOCK TABLE feed_item');
    const response = publishDraft();
    await waitUntilQueryIsBlocked(databaseUrl);

    const exitCode = server.sendSignal('SIGTERM');
    await waitUntilDraining();
    await releaseLock();

    expect((await response).status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('finishes a job that is in progress', async () => {
    const { databaseUrl, relay, server, publishDraft, waitUntilDraining } =
      await startServerWithDraft();
    const [, relayResponse] = await Promise.all([publishDraft(), relay.pendingResponse]);

    const exitCode = server.sendSignal('SIGTERM');
    await waitUntilDraining();
    relayResponse.end();

    expect(await exitCode).toBe(0);
    const api = await startInstance(databaseUrl);
    expect(await countJobs(api, `task_identifier = 'deliver_pushes'`)).toBe(0);
    expect(api.pushes).toEqual([]);
  });
});
