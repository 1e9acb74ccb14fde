import { randomUUID } from 'node:crypto';

import { MAX_FOLLOWS_PER_USER } from '@hallway/core';
import { describe, expect, it } from 'vitest';

import {
  createArtist,
  createExhibition,
  createHall,
  PAST_DATES,
  updateExhibition,
} from './support/factories';
import { createFollower, getFeed, toArtistTarget, toHallTarget } from './support/followers';
import { type Account, useTestApplication } from './support/test-application';

const api = useTestApplication();

async function getFollows({ token }: Account) {
  return (await api.request('get', '/follows', token).expect(200)).body.items;
}

async function publishToFollower() {
  const target = toArtistTarget(await createArtist(api));
  const follower = await createFollower(api, target);
  const exhibition = await createExhibition(api, { artistIds: [target.targetId] });
  return { target, follower, exhibition };
}

describe('following', () => {
  it('keeps one record when a follow is repeated', async () => {
    const target = toHallTarget(await createHall(api, { name: 'Gallery Dam', region: 'Anguk' }));
    const follower = await createFollower(api, target, target);
    expect(await getFollows(follower)).toMatchObject([
      { ...target, name: 'Gallery Dam', region: 'Anguk' },
    ]);
  });

  it('returns 404 for an unknown target', async () => {
    const { token } = await api.signIn();
    await api
      .request('put', '/follows', token)
      .send(toHallTarget({ id: randomUUID() }))
      .expect(404);
  });

  it('removes a follow', async () => {
    const target = toArtistTarget(await createArtist(api));
    const follower = await createFollower(api, target);
    await api.request('delete', '/follows', follower.token).query(target).expect(204);
    expect(await getFollows(follower)).toEqual([]);
  });

  it('refuses a follow beyond the limit', async () => {
    const { token, user } = await api.signIn();
    await api.database.query(
      `WITH filler AS (INSERT INTO artist (name) SELECT 'Filler' FROM generate_series(1, $2) RETURNING id)
       INSERT INTO follow (user_id, artist_id) SELECT $1, id FROM filler`,
      [user.id, MAX_FOLLOWS_PER_USER],
    );
    const target = toHallTarget(await createHall(api));
    await api.request('put', '/follows', token).send(target).expect(409);
  });
});

describe('hasNewExhibition', () => {
  it('is true for an artist after a publication', async () => {
    const { follower } = await publishToFollower();
    expect(await getFollows(follower)).toMatchObject([{ hasNewExhibition: true }]);
  });

  it('is true for a hall after a publication', async () => {
    const hall = await createHall(api);
    const follower = await createFollower(api, toHallTarget(hall));
    await createExhibition(api, { hallId: hall.id });
    expect(await getFollows(follower)).toMatchObject([{ hasNewExhibition: true }]);
  });

  it('is false for a publication before the follow', async () => {
    const { hall } = await createExhibition(api);
    const follower = await createFollower(api, toHallTarget(hall));
    expect(await getFollows(follower)).toMatchObject([{ hasNewExhibition: false }]);
  });

  it('is false once the target is seen', async () => {
    const { follower, target } = await publishToFollower();
    await api.request('put', '/follows/seen', follower.token).send(target).expect(204);
    expect(await getFollows(follower)).toMatchObject([{ hasNewExhibition: false }]);
  });
});

describe('the feed', () => {
  it('marks an item as read', async () => {
    const { follower, exhibition } = await publishToFollower();
    await api.request('put', `/feed/${exhibition.id}/read`, follower.token).expect(204);
    expect(await getFeed(api, follower)).toMatchObject([{ read: true }]);
  });

  it.each([
    ['is withdrawn', { published: false }],
    ['has ended', PAST_DATES],
  ])('excludes an exhibition that %s', async (_description, changes) => {
    const { follower, exhibition } = await publishToFollower();
    await updateExhibition(api, exhibition.id, changes);
    expect(await getFeed(api, follower)).toEqual([]);
  });

  it('records a Home visit', async () => {
    const { token } = await api.signIn();
    await api.request('put', '/feed/visit', token).expect(204);
    const { body } = await api.request('get', '/me', token);
    expect(body.lastHomeVisitAt).toEqual(expect.any(String));
  });
});
