import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import * as v from 'valibot';

import {
  feedItemSchema,
  followSchema,
  savedExhibitionSchema,
} from '../../src/store/persistence/recordSchemas';
import type { ApiClient } from '../support/apiClient';
import type { Catalog } from '../support/catalog';
import { describeContract, getItems, test } from './contractTest';

const VISITED_AT = '2026-01-10T03:00:00.000Z';

async function followNewHall(visitor: ApiClient, catalog: Catalog) {
  const hall = await catalog.createHall();
  const target = { targetType: 'hall', targetId: hall.id };
  await visitor.put('/follows', target);
  return { hall, target };
}

async function publishToFollower(visitor: ApiClient, catalog: Catalog) {
  const { hall, target } = await followNewHall(visitor, catalog);
  return { target, exhibition: await catalog.createExhibition({ hallId: hall.id }) };
}

describeContract('saved exhibitions', () => {
  test('a repeated save changes nothing', async ({ visitor, catalog }) => {
    const { id } = await catalog.createExhibition();
    await visitor.put(`/saved/${id}`);
    const [saved] = await getItems(visitor, '/saved');

    await visitor.put(`/saved/${id}`);

    expect(await getItems(visitor, '/saved')).toEqual([v.parse(savedExhibitionSchema, saved)]);
  });

  test('a repeated removal succeeds', async ({ visitor, catalog }) => {
    const { id } = await catalog.createExhibition();
    await visitor.put(`/saved/${id}`);
    await visitor.delete(`/saved/${id}`);

    await visitor.delete(`/saved/${id}`);

    expect(await getItems(visitor, '/saved')).toEqual([]);
  });

  test('saving a draft is a 404', async ({ visitor, catalog }) => {
    const { id } = await catalog.createExhibition({ published: false });

    await expect(visitor.put(`/saved/${id}`)).rejects.toMatchObject({ status: 404 });
  });

  test('a visited mark also saves the exhibition', async ({ visitor, catalog }) => {
    const { id } = await catalog.createExhibition();

    await visitor.put(`/saved/${id}/visit`, { visitedAt: VISITED_AT });

    expect(await getItems(visitor, '/saved')).toMatchObject([
      { exhibitionId: id, visitedAt: VISITED_AT },
    ]);
  });

  test('removing the visited mark keeps the save', async ({ visitor, catalog }) => {
    const { id } = await catalog.createExhibition();
    await visitor.put(`/saved/${id}/visit`, { visitedAt: VISITED_AT });

    await visitor.delete(`/saved/${id}/visit`);

    expect(await getItems(visitor, '/saved')).toMatchObject([
      { exhibitionId: id, visitedAt: null },
    ]);
  });
});

describeContract('follows', () => {
  test('a repeated follow lists the target once, with its name', async ({ visitor, catalog }) => {
    const { hall, target } = await followNewHall(visitor, catalog);

    await visitor.put('/follows', target);

    const follows = v.parse(v.array(followSchema), await getItems(visitor, '/follows'));
    expect(follows).toMatchObject([
      { ...target, name: hall.name, region: hall.region, hasNewExhibition: false },
    ]);
  });

  test('following an unknown target is a 404', async ({ visitor }) => {
    const request = visitor.put('/follows', { targetType: 'artist', targetId: randomUUID() });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  test('unfollowing removes the follow', async ({ visitor, catalog }) => {
    const { hall } = await followNewHall(visitor, catalog);

    await visitor.delete(`/follows?targetType=hall&targetId=${hall.id}`);

    expect(await getItems(visitor, '/follows')).toEqual([]);
  });

  test('publishing sets the badge', async ({ visitor, catalog }) => {
    await publishToFollower(visitor, catalog);

    expect(await getItems(visitor, '/follows')).toMatchObject([{ hasNewExhibition: true }]);
  });

  test('the seen mark clears the badge', async ({ visitor, catalog }) => {
    const { target } = await publishToFollower(visitor, catalog);

    await visitor.put('/follows/seen', target);

    expect(await getItems(visitor, '/follows')).toMatchObject([{ hasNewExhibition: false }]);
  });
});

describeContract('the feed', () => {
  test('publishing adds an unread item with its reason', async ({ visitor, catalog }) => {
    const { exhibition } = await publishToFollower(visitor, catalog);

    const feed = v.parse(v.array(feedItemSchema), await getItems(visitor, '/feed'));

    expect(feed).toMatchObject([
      { exhibitionId: exhibition.id, reason: 'hall', targetId: exhibition.hallId, read: false },
    ]);
  });

  test('a read item is still returned after a Home visit', async ({ visitor, catalog }) => {
    const { exhibition } = await publishToFollower(visitor, catalog);
    await visitor.put(`/feed/${exhibition.id}/read`);

    await visitor.put('/feed/visit');

    expect(await getItems(visitor, '/feed')).toMatchObject([{ read: true }]);
  });

  test('unpublishing removes the item', async ({ visitor, editor, catalog }) => {
    const { exhibition } = await publishToFollower(visitor, catalog);

    await editor.patch(`/exhibitions/${exhibition.id}`, { published: false });

    expect(await getItems(visitor, '/feed')).toEqual([]);
  });
});
