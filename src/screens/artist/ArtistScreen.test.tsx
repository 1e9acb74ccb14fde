import { screen, waitFor, within } from '@testing-library/react-native';

import { buildArtist, buildExhibition, buildFollow } from '../../../dev/memory-api/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import type { Exhibition } from '../../api/types';

const artist = buildArtist({ bio: 'Paints with rainwater.' });
const LAST_SEEN_AT = '2027-01-01T00:00:00.000Z';
const newExhibition = buildExhibition({
  artists: [artist],
  title: 'Far Side',
  publishedAt: '2027-01-10T00:00:00.000Z',
});

function openArtist({ exhibitions = [] as Exhibition[], isFollowed = false } = {}) {
  return renderApp({
    signedInAs: {},
    link: `hallway://artist/${artist.id}`,
    seed: (api, userId) => {
      api.addExhibitions(...exhibitions);
      api.addArtists(artist);
      if (isFollowed) {
        api.addFollows(userId, buildFollow({ targetId: artist.id, lastSeenAt: LAST_SEEN_AT }));
      }
    },
  });
}

test('shows the bio', async () => {
  await openArtist();

  expect(await screen.findByText('Paints with rainwater.')).toBeOnTheScreen();
});

test('says that nothing is on when the artist has no exhibitions', async () => {
  await openArtist();

  expect(await screen.findByText(/Nothing is on right now/)).toBeOnTheScreen();
});

test('lists an exhibition that has not started as upcoming', async () => {
  const exhibition = buildExhibition({ artists: [artist], startDate: '2027-03-05' });

  await openArtist({ exhibitions: [exhibition] });

  expect(await screen.findByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
  expect(screen.getByText(/from 5 mar/)).toBeOnTheScreen();
});

test('saves an exhibition with one tap', async () => {
  const { user, api, userId } = await openArtist({ exhibitions: [newExhibition] });

  await user.press(await screen.findByRole('button', { name: 'Add Far Side' }));

  await waitFor(() => expect(api.getAccount(userId).saves.has(newExhibition.id)).toBe(true));
});

test('follows the artist', async () => {
  const { user, api, userId } = await openArtist();

  await user.press(await screen.findByRole('button', { name: 'Follow' }));

  await waitFor(() => expect(api.getAccount(userId).follows.size).toBe(1));
});

test('unfollows the artist', async () => {
  const { user, api, userId } = await openArtist({ isFollowed: true });

  await user.press(await screen.findByRole('button', { name: 'Following' }));

  await waitFor(() => expect(api.getAccount(userId).follows.size).toBe(0));
});

test('tags only the exhibitions published since the last visit as new', async () => {
  const olderExhibition = buildExhibition({ artists: [artist] });

  await openArtist({ exhibitions: [olderExhibition, newExhibition], isFollowed: true });

  expect(await screen.findAllByText('New')).toHaveLength(1);
  expect(
    within(screen.getByRole('button', { name: /^Far Side/ })).getByText('New'),
  ).toBeOnTheScreen();
});

test('marks the follow as seen', async () => {
  const { api } = await openArtist({ exhibitions: [newExhibition], isFollowed: true });

  await waitFor(() =>
    expect(api.requests).toContainEqual(expect.objectContaining({ path: '/follows/seen' })),
  );
});
