import { beforeEach, describe, expect, it, vi } from 'vitest';

import type { Artist } from '../src/artists/dto/artist.dto';
import type { CreateExhibition } from '../src/exhibitions/dto/exhibition-input.dto';
import type { Hall } from '../src/halls/dto/hall.dto';
import { NotificationsRepository } from '../src/notifications/notifications.repository';
import {
  createArtist,
  createExhibition,
  createHall,
  PAST_DATES,
  updateExhibition,
} from './support/factories';
import {
  createFollower,
  type Follower,
  getFeed,
  toArtistTarget,
  toHallTarget,
  waitUntilQueueIsEmpty,
} from './support/followers';
import { startSecondInstance, useTestApplication } from './support/test-application';

const api = useTestApplication();
let artist: Artist;
let hall: Hall;

beforeEach(async () => {
  artist = await createArtist(api, { name: 'Mina Seo' });
  hall = await createHall(api, { name: 'Gallery Dam' });
});

function createFollowedExhibition(overrides: Partial<CreateExhibition> = {}) {
  return createExhibition(api, { hallId: hall.id, artistIds: [artist.id], ...overrides });
}

async function getDeliveredPushes({ pushToken }: Follower, instances = [api]) {
  await waitUntilQueueIsEmpty(api);
  return instances.flatMap(({ pushes }) => pushes).filter(({ token }) => token === pushToken);
}

describe('pushes', () => {
  it('notifies a follower of the artist of a published exhibition', async () => {
    const follower = await createFollower(api, toArtistTarget(artist));

    const { id } = await createFollowedExhibition({ title: 'Low Tide' });

    expect(await getDeliveredPushes(follower)).toEqual([
      {
        token: follower.pushToken,
        title: 'New from Mina Seo',
        body: 'Low Tide at Gallery Dam',
        exhibitionId: id,
      },
    ]);
  });

  it('names the hall to a follower of the hall', async () => {
    const follower = await createFollower(api, toHallTarget(hall));
    await createFollowedExhibition();
    expect(await getDeliveredPushes(follower)).toMatchObject([{ title: 'New at Gallery Dam' }]);
  });

  it('sends one push to a follower of both the artist and the hall', async () => {
    const follower = await createFollower(api, toHallTarget(hall), toArtistTarget(artist));
    await createFollowedExhibition();
    expect(await getDeliveredPushes(follower)).toHaveLength(1);
  });

  it('sends one push when the exhibition is republished', async () => {
    const follower = await createFollower(api, toArtistTarget(artist));
    const { id } = await createFollowedExhibition();
    await updateExhibition(api, id, { published: false });

    await updateExhibition(api, id, { published: true });

    expect(await getDeliveredPushes(follower)).toHaveLength(1);
  });

  it('sends one push when publish requests race on two instances', async () => {
    const instances = [api, await startSecondInstance(api)];
    const follower = await createFollower(api, toArtistTarget(artist));
    const { token } = await api.signIn({ isEditor: true });
    const { id } = await createFollowedExhibition({ published: false });

    await Promise.all(
      instances.map((instance) =>
        instance
          .request('patch', `/exhibitions/${id}`, token)
          .send({ published: true })
          .expect(200),
      ),
    );

    expect(await getDeliveredPushes(follower, instances)).toHaveLength(1);
  });

  it('sends one push to each of more followers than a batch holds', async () => {
    const followers: Follower[] = [];
    while (followers.length < 120) followers.push(await createFollower(api, toHallTarget(hall)));

    const { id } = await createFollowedExhibition();

    await waitUntilQueueIsEmpty(api);
    const tokens = api.pushes.filter((push) => push.exhibitionId === id).map((push) => push.token);
    expect(tokens.sort()).toEqual(followers.map(({ pushToken }) => pushToken).sort());
  });

  it('sends no push to a follower with notifications off', async () => {
    const follower = await createFollower(api, toArtistTarget(artist));
    await api.request('patch', '/me', follower.token).send({ notifyNew: false }).expect(200);
    await createFollowedExhibition();
    expect(await getDeliveredPushes(follower)).toEqual([]);
  });
});

describe('feed items', () => {
  it('creates an unread item with its reason', async () => {
    const follower = await createFollower(api, toHallTarget(hall), toArtistTarget(artist));
    const { id } = await createFollowedExhibition();
    expect(await getFeed(api, follower)).toMatchObject([
      { exhibitionId: id, reason: 'artist', targetId: artist.id, read: false, exhibition: { id } },
    ]);
  });

  it('creates an item for a follower with notifications off', async () => {
    const follower = await createFollower(api, toArtistTarget(artist));
    await api.request('patch', '/me', follower.token).send({ notifyNew: false }).expect(200);
    await createFollowedExhibition();
    expect(await getFeed(api, follower)).toHaveLength(1);
  });

  it('notifies the followers of an artist who is added later', async () => {
    const addedArtist = await createArtist(api);
    const follower = await createFollower(api, toArtistTarget(addedArtist));
    const { id } = await createFollowedExhibition();
    await updateExhibition(api, id, { artistIds: [artist.id, addedArtist.id] });
    expect(await getFeed(api, follower)).toMatchObject([{ targetId: addedArtist.id }]);
  });

  it('does not backfill a new follower when the exhibition is edited', async () => {
    const { id } = await createFollowedExhibition();
    const follower = await createFollower(api, toArtistTarget(artist));
    await updateExhibition(api, id, { title: 'Renamed' });
    expect(await getFeed(api, follower)).toEqual([]);
  });

  it.each([
    ['a draft', { published: false }],
    ['an ended exhibition', PAST_DATES],
  ])('creates no item for %s', async (_description, overrides) => {
    await createFollower(api, toArtistTarget(artist));
    const { id } = await createFollowedExhibition(overrides);
    const rows = await api.database.query('SELECT 1 FROM feed_item WHERE exhibition_id = $1', [id]);
    expect(rows).toEqual([]);
  });

  it('does not publish when the pushes cannot be enqueued', async () => {
    await createFollower(api, toArtistTarget(artist));
    const { id } = await createFollowedExhibition({ published: false });
    vi.spyOn(api.get(NotificationsRepository), 'enqueuePushJobs').mockRejectedValueOnce(
      new Error(),
    );

    await expect(updateExhibition(api, id, { published: true })).rejects.toThrow();

    await api.request('get', `/exhibitions/${id}`).expect(404);
  });
});

describe('GET /editor/follower-count', () => {
  async function countFollowers(exhibitionId?: string): Promise<number> {
    const { token } = await api.signIn({ isEditor: true });
    const query = { hallId: hall.id, artistIds: artist.id, exhibitionId };
    const { body } = await api
      .request('get', '/editor/follower-count', token)
      .query(query)
      .expect(200);
    return body.followerCount;
  }

  it('counts each follower once', async () => {
    await createFollower(api, toArtistTarget(artist), toHallTarget(hall));
    await createFollower(api, toHallTarget(hall));
    expect(await countFollowers()).toBe(2);
  });

  it('excludes followers who were already notified', async () => {
    await createFollower(api, toArtistTarget(artist));
    const { id } = await createFollowedExhibition();
    await updateExhibition(api, id, { published: false });
    await createFollower(api, toHallTarget(hall));
    expect(await countFollowers(id)).toBe(1);
  });
});
