import { expect, it } from 'vitest';

import { createArtist, createExhibition } from './support/factories';
import { createFollower, toArtistTarget, waitUntilQueueIsEmpty } from './support/followers';
import { runAdminStatement } from './support/scratch-database';
import { useTestApplication } from './support/test-application';

const idempotencyKeys: string[] = [];

// The database goes down during the first push, before its result can be recorded.
const api = useTestApplication({
  pushSender: {
    sendPush: async (_message, idempotencyKey) => {
      if (idempotencyKeys.push(idempotencyKey) === 1) await stopDatabase();
    },
  },
});

function getDatabaseName(): string {
  return new URL(api.databaseUrl).pathname.slice(1);
}

async function stopDatabase(): Promise<void> {
  await runAdminStatement(`ALTER DATABASE ${getDatabaseName()} ALLOW_CONNECTIONS false`);
  await runAdminStatement(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${getDatabaseName()}'`,
  );
}

it('retries a job that was running when the database went down', async () => {
  const artist = await createArtist(api);
  await createFollower(api, toArtistTarget(artist));
  await createExhibition(api, { artistIds: [artist.id] });
  await expect.poll(() => api.logLines.join()).toContain('Job runner failed');

  await runAdminStatement(`ALTER DATABASE ${getDatabaseName()} ALLOW_CONNECTIONS true`);

  await waitUntilQueueIsEmpty(api);
  expect(idempotencyKeys).toEqual([idempotencyKeys[0], idempotencyKeys[0]]);
});
