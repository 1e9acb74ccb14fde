import type { Follow, User } from '../src/api/types';
import { expect, test } from './support/fixtures';
import { fetchPushes } from './support/inbox';

test('sends a follower one push and lists the exhibition as unread', async ({
  page,
  device,
  catalog,
  visitor,
}) => {
  const artist = await catalog.createArtist();
  await device.launchApp({ session: visitor.session, link: `hallway://artist/${artist.id}` });
  await page.getByRole('button', { name: /^Follow/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect
    .poll(() => visitor.api.get<{ items: Follow[] }>('/follows'))
    .toMatchObject({ items: [{ targetId: artist.id }] });
  await expect.poll(() => visitor.api.get<User>('/me')).toMatchObject({ hasPushToken: true });

  const exhibition = await catalog.createExhibition({ artistIds: [artist.id] });

  await expect(page.getByRole('alert')).toContainText(exhibition.title);
  await expect(
    page.getByRole('button', { name: `${exhibition.title}, ${artist.name}, unread` }),
  ).toBeVisible();
  const { pushToken } = await device.getState();
  expect(await fetchPushes(pushToken ?? '')).toMatchObject([{ exhibitionId: exhibition.id }]);
});

test('marks a feed item as read when its exhibition is opened', async ({
  page,
  device,
  catalog,
  visitor,
}) => {
  const hall = await catalog.createHall();
  await visitor.api.put('/follows', { targetType: 'hall', targetId: hall.id });
  const exhibition = await catalog.createExhibition({ hallId: hall.id });
  await device.launchApp({ session: visitor.session });

  await page.getByRole('button', { name: `${exhibition.title}, ${hall.name}, unread` }).click();

  await expect.poll(() => visitor.api.get('/feed')).toMatchObject({ items: [{ read: true }] });
});
