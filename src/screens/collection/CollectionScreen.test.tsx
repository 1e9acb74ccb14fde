import { screen, waitFor } from '@testing-library/react-native';

import {
  buildArtist,
  buildExhibition,
  buildFollow,
  buildRoute,
} from '../../../dev/memory-api/factories';
import { renderApp } from '../../../dev/testing/renderApp';

async function openCollection(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('tab', { name: 'Collection' }));
  return app;
}

async function openRouteMenu() {
  const route = buildRoute({ name: 'Saturday' });
  const app = await openCollection({
    signedInAs: {},
    seed: (api, userId) => api.addRoutes(userId, route),
  });
  await app.user.press(await screen.findByRole('button', { name: 'Options for Saturday' }));
  return app;
}

async function openFollowedArtists() {
  const artist = buildArtist({ name: 'Jun Paik' });
  const app = await openCollection({
    signedInAs: {},
    seed: (api, userId) => {
      api.addExhibitions(
        buildExhibition({ artists: [artist], publishedAt: '2027-01-15T00:00:00.000Z' }),
      );
      api.addFollows(userId, buildFollow({ targetId: artist.id, name: artist.name }));
    },
  });
  await app.user.press(await screen.findByRole('tab', { name: /^Artists/ }));
  return app;
}

test('asks a guest to sign in', async () => {
  await openCollection({});

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('renames a route', async () => {
  const { user } = await openRouteMenu();

  await user.press(screen.getByRole('button', { name: 'Rename' }));
  await user.paste(await screen.findByLabelText('Route name'), 'Sunday');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Options for Sunday' })).toBeOnTheScreen();
});

test('deletes a route after confirmation', async () => {
  const { user } = await openRouteMenu();

  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await user.press(await screen.findByRole('button', { name: 'Delete route' }));

  expect(await screen.findByRole('heading', { name: 'No routes yet' })).toBeOnTheScreen();
});

test('badges an artist with an exhibition published after lastSeenAt', async () => {
  await openFollowedArtists();

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('keeps the selected segment across a tab switch', async () => {
  const { user } = await openFollowedArtists();

  await user.press(screen.getByRole('tab', { name: 'Account' }));
  await user.press(screen.getByRole('tab', { name: 'Collection' }));

  expect(screen.getByRole('tab', { name: /^Artists/ })).toBeSelected();
});

test('unfollows an artist', async () => {
  const { user, api, userId } = await openFollowedArtists();

  await user.press(await screen.findByRole('button', { name: 'Unfollow Jun Paik' }));

  await waitFor(() => expect(api.getAccount(userId).follows.size).toBe(0));
});

test('follows again on Undo', async () => {
  const { user } = await openFollowedArtists();
  await user.press(await screen.findByRole('button', { name: 'Unfollow Jun Paik' }));

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByRole('button', { name: 'Unfollow Jun Paik' })).toBeOnTheScreen();
});
