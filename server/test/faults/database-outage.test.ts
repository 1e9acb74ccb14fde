import { describe, expect, it } from 'vitest';

import { createArtist, createExhibition, SEOUL } from '../support/factories';
import { createFollower, toArtistTarget } from '../support/followers';
import { acquireLock, waitUntilQueryIsBlocked } from '../support/locks';
import {
  type InstanceOptions,
  startSecondInstance,
  TestApplication,
  useTestApplication,
} from '../support/test-application';
import { DatabaseProxy } from './database-proxy';

const CLIENT_COUNT = 12;
const RESPONSES_PER_PHASE = 100;
const SHORT_TIMEOUT: InstanceOptions = { config: { queryTimeoutMs: 1_000 } };

const api = useTestApplication();

async function startBehindProxy({ config }: InstanceOptions = {}) {
  const proxy = await new DatabaseProxy().start(api.databaseUrl);
  const instance = await startSecondInstance(api, {
    config: { ...config, databaseUrl: proxy.url },
  });
  return { proxy, instance };
}

/** Parallel reads and transactional writes, until `stop` is called. */
async function startLoad(instance: TestApplication) {
  const { token } = await api.signIn();
  const { id } = await createExhibition(api);
  const statuses: number[] = [];
  let isRunning = true;
  const clients = Array.from({ length: CLIENT_COUNT }, async (_value, index) => {
    while (isRunning) {
      const { status } = await (index % 2
        ? instance.request('put', `/saved/${id}`, token)
        : instance.request('get', '/exhibitions/nearby').query(SEOUL));
      statuses.push(status);
    }
  });
  return {
    waitForResponses: () =>
      expect.poll(() => statuses.length).toBeGreaterThan(statuses.length + RESPONSES_PER_PHASE),
    stop: async () => {
      isRunning = false;
      await Promise.all(clients);
      return new Set(statuses);
    },
  };
}

async function runOutageUnderLoad() {
  const { proxy, instance } = await startBehindProxy();
  const load = await startLoad(instance);
  await load.waitForResponses();
  proxy.startOutage();
  await load.waitForResponses();
  proxy.endOutage();
  return { instance, statuses: await load.stop() };
}

describe('connections that drop under load', () => {
  it('cause no error other than a 503', async () => {
    const { statuses } = await runOutageUnderLoad();
    expect(statuses).toEqual(new Set([200, 204, 503]));
  });

  it('are replaced without a restart', async () => {
    const { instance } = await runOutageUnderLoad();

    const load = await startLoad(instance);
    await load.waitForResponses();

    expect(await load.stop()).toEqual(new Set([200, 204]));
  });
});

it('delivers pushes after a connection drops while the job runner starts', async () => {
  await api.stop();
  const releaseLock = await acquireLock(api.databaseUrl, 'LOCK TABLE graphile_worker.jobs');
  await api.start(api.databaseUrl);
  await waitUntilQueryIsBlocked(api.databaseUrl);
  await api.database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  await releaseLock();
  const artist = await createArtist(api);
  const { pushToken } = await createFollower(api, toArtistTarget(artist));

  await createExhibition(api, { artistIds: [artist.id] });

  await expect.poll(() => api.pushes).toMatchObject([{ token: pushToken }]);
});

describe('the query timeout', () => {
  it('returns 503 when a lock is never released', async () => {
    const instance = await startSecondInstance(api, SHORT_TIMEOUT);
    await acquireLock(api.databaseUrl, 'LOCK TABLE district');
    await instance.request('get', '/districts').expect(503);
  });

  it('returns 503 when the database stops responding', async () => {
    const { proxy, instance } = await startBehindProxy(SHORT_TIMEOUT);
    await instance.request('get', '/health').expect(200);

    proxy.dropPackets();

    await instance.request('get', '/health').expect(503);
  });
});
