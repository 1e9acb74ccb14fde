import { screen, waitFor } from '@testing-library/react-native';

import { buildExhibition, buildSavedExhibition } from '../../../dev/memory-api/factories';
import { renderApp, TODAY } from '../../../dev/testing/renderApp';
import { findButton } from '../../../dev/testing/routeFixtures';
import { pickDate } from '../../../dev/testing/TestDateTimePicker';
import type { Exhibition } from '../../api/types';

async function openSavedTab(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('tab', { name: 'Saved' }));
  return app;
}

function openSavedExhibition(overrides: Partial<Exhibition> = {}, visitedAt: string | null = null) {
  const exhibition = buildExhibition({ title: 'Tide Tables', ...overrides });
  return openSavedTab({
    signedInAs: {},
    seed: (api, userId) => api.addSaves(userId, buildSavedExhibition({ exhibition, visitedAt })),
  });
}

test('asks a guest to sign in', async () => {
  await openSavedTab({});

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test('points to the Nearby map when nothing is saved', async () => {
  await openSavedTab({ signedInAs: {} });

  expect(await findButton('Open Nearby map')).toBeOnTheScreen();
});

test('offers Retry when the first load fails', async () => {
  await openSavedTab({
    signedInAs: {},
    seed: (api) => api.failRequests({ path: '/saved', fault: { status: 500 } }),
  });

  expect(await findButton('Retry')).toBeOnTheScreen();
});

test('tags an exhibition as ended on a later date of the strip', async () => {
  const { user } = await openSavedExhibition({ endDate: TODAY });

  await user.press(await screen.findByRole('radio', { name: 'Sunday 17 January' }));

  expect(screen.getByText('Ended')).toBeOnTheScreen();
});

test('adds a distant picked date to the strip', async () => {
  const { user } = await openSavedExhibition();

  await user.press(await findButton('Pick a date'));
  await pickDate('2027-03-05');

  expect(screen.getByRole('radio', { name: 'Friday 5 March' })).toBeChecked();
});

test('tags a withdrawn exhibition', async () => {
  await openSavedExhibition({ published: false });

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

test('restores a removed exhibition with Undo', async () => {
  const { user } = await openSavedExhibition();
  await user.press(await findButton('Options for Tide Tables'));
  await user.press(await findButton('Remove'));
  await screen.findByText(/^Nothing saved yet/);

  await user.press(await findButton('Undo'));

  expect(await findButton('Options for Tide Tables')).toBeOnTheScreen();
});

test('collapses a visited exhibition', async () => {
  await openSavedExhibition({}, '2027-01-15T03:00:00.000Z');

  expect(await findButton(/Visited and ended/)).toBeCollapsed();
  expect(screen.queryByText('Tide Tables')).not.toBeOnTheScreen();
});

test('returns an unmarked exhibition to its region', async () => {
  const { user } = await openSavedExhibition({}, '2027-01-15T03:00:00.000Z');
  await user.press(await findButton(/Visited and ended/));
  await user.press(await findButton('Options for Tide Tables'));

  await user.press(await findButton('Mark as not visited'));

  await waitFor(() => expect(screen.getByText('1 saved')).toBeOnTheScreen());
});
