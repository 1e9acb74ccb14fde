import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import type { FeedItem } from '../../src/feed/dto/feed.dto';
import type { FollowTarget } from '../../src/follows/dto/follow.dto';
import type { Account, TestApplication } from './test-application';

export interface Follower extends Account {
  pushToken: string;
}

export function toArtistTarget({ id }: { id: string }): FollowTarget {
  return { targetType: 'artist', targetId: id };
}

export function toHallTarget({ id }: { id: string }): FollowTarget {
  return { targetType: 'hall', targetId: id };
}

/** A new account with a push token that follows `targets`. */
export async function createFollower(
  api: TestApplication,
  ...targets: FollowTarget[]
): Promise<Follower> {
  const account = await api.signIn();
  const pushToken = randomUUID();
  await api.request('patch', '/me', account.token).send({ pushToken }).expect(200);
  for (const target of targets) {
    await api.request('put', '/follows', account.token).send(target).expect(204);
  }
  return { ...account, pushToken };
}

export async function getFeed(api: TestApplication, { token }: Account): Promise<FeedItem[]> {
  return (await api.request('get', '/feed', token).expect(200)).body.items;
}

export function countJobs(api: TestApplication, condition = 'TRUE'): Promise<number> {
  return api.database
    .queryOne<{ count: number }>(`SELECT count(*) FROM graphile_worker.jobs WHERE ${condition}`)
    .then(({ count }) => count);
}

export function waitUntilQueueIsEmpty(api: TestApplication): Promise<void> {
  return expect.poll(() => countJobs(api)).toBe(0);
}

/** Skips the backoff of the jobs that have failed. */
export async function retryJobsNow(api: TestApplication): Promise<void> {
  await api.database.query(
    `SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`,
  );
}
