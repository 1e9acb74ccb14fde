import { screen, waitFor } from '@testing-library/react-native';

import {
  buildArtist,
  buildExhibition,
  buildFeedItem,
  buildHall,
  buildSavedExhibition,
  buildWeeklyHours,
} from '../../../dev/memory-api/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pickDate } from '../../../dev/testing/TestDateTimePicker';
import type { Exhibition } from '../../api/types';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

async function openExhibition(exhibition: Exhibition, { seed, ...options }: AppOptions = {}) {
  const app = await renderApp({
    link: `hallway://exhibition/${exhibition.id}`,
    seed: (api, userId) => {
      api.addExhibitions(exhibition);
      seed?.(api, userId);
    },
    ...options,
  });
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

function openSavedExhibition(exhibition: Exhibition) {
  return openExhibition(exhibition, {
    signedInAs: {},
    seed: (api, userId) => api.addSaves(userId, buildSavedExhibition({ exhibition })),
  });
}

test('shows the overridden hours instead of the hall’s', async () => {
  await openExhibition(buildExhibition({ hoursOverride: buildWeeklyHours(['12:00', '20:00']) }));

  expect(await screen.findByText('12:00–20:00')).toBeOnTheScreen();
  expect(screen.queryByText('10:00–18:00')).not.toBeOnTheScreen();
});

test('lists the closed dates of both the hall and the exhibition', async () => {
  const hall = buildHall({ closedDates: ['2027-03-01'] });

  await openExhibition(buildExhibition({ hall, extraClosedDates: ['2027-02-02'] }));

  expect(await screen.findByText('2 Feb, 1 Mar')).toBeOnTheScreen();
});

test('answers for a picked date', async () => {
  const { pressButton } = await openExhibition(
    buildExhibition({ extraClosedDates: ['2027-01-18'] }),
  );

  await pressButton(/Open on Sat 16 Jan\?/);
  await pickDate('2027-01-18');

  expect(screen.getByText('Closed that day · next open Tue 19 Jan')).toBeOnTheScreen();
});

test('asks about the hall’s local date by default', async () => {
  await openExhibition(buildExhibition({ hall: buildHall({ timeZone: 'America/New_York' }) }));

  expect(await screen.findByText('Open on Fri 15 Jan?')).toBeOnTheScreen();
});

test('opens an artist of a collapsed group', async () => {
  const artists = Array.from({ length: 12 }, (_, index) => buildArtist({ name: `Name ${index}` }));
  const { pressButton } = await openExhibition(buildExhibition({ artists }));

  await pressButton(/9 more artists/);
  await pressButton('Name 11, artist');

  expect(await screen.findByRole('heading', { name: 'Name 11' })).toBeOnTheScreen();
});

test('opens the hall', async () => {
  const { pressButton } = await openExhibition(
    buildExhibition({ hall: buildHall({ name: 'Onul' }) }),
  );

  await pressButton('Onul, hall');

  expect(await screen.findByRole('heading', { name: 'Onul' })).toBeOnTheScreen();
});

test('copies the address', async () => {
  const exhibition = buildExhibition();
  const { pressButton, device } = await openExhibition(exhibition);

  await pressButton(/^Copy address/);

  expect(device.getState().clipboardText).toBe(exhibition.hall.address);
});

test('opens the booking link', async () => {
  const bookingUrl = 'https://example.org/book';
  const { pressButton, device } = await openExhibition(buildExhibition({ bookingUrl }));

  await pressButton(/Book a visit/);

  expect(device.getState().openedUrls).toEqual([bookingUrl]);
});

test('shares a text that ends in the link', async () => {
  const exhibition = buildExhibition();
  const { pressButton, device } = await openExhibition(exhibition);

  await pressButton('Share');

  expect(device.getState().sharedContents[0]?.message).toMatch(
    new RegExp(`^${exhibition.title}\n.*\nhallway://exhibition/${exhibition.id}$`, 's'),
  );
});

test('has no visited mark unless the exhibition is saved', async () => {
  await openExhibition(buildExhibition(), { signedInAs: {} });

  await screen.findByRole('button', { name: 'Add exhibition' });

  expect(screen.queryByRole('switch', { name: 'Visited' })).not.toBeOnTheScreen();
});

test('marks a saved exhibition as visited', async () => {
  const { user } = await openSavedExhibition(buildExhibition());

  await user.press(await screen.findByRole('switch', { name: 'Visited' }));

  expect(screen.getByText('Visited on 16 Jan')).toBeOnTheScreen();
});

test('marks the feed item as read', async () => {
  const exhibition = buildExhibition();

  const { api, userId } = await openExhibition(exhibition, {
    signedInAs: {},
    seed: (seededApi, id) => seededApi.addFeedItems(id, buildFeedItem({ exhibition })),
  });

  await waitFor(() => expect(api.getAccount(userId).feed.get(exhibition.id)?.read).toBe(true));
});

test('says that a withdrawn exhibition is no longer listed', async () => {
  await openExhibition(buildExhibition({ published: false }));

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

test('says that an unknown exhibition was not found', async () => {
  await renderApp({ link: `hallway://exhibition/${buildExhibition().id}` });

  expect(await screen.findByRole('heading', { name: /couldn’t find this/ })).toBeOnTheScreen();
});

test('loads on Retry after a server error', async () => {
  const { pressButton } = await openExhibition(buildExhibition({ title: 'Verso' }), {
    seed: (api) => api.failRequests({ path: '/exhibitions/', count: 1, fault: { status: 500 } }),
  });

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Verso' })).toBeOnTheScreen();
});

test('shows the cached copy with a notice when offline', async () => {
  const exhibition = buildExhibition({ title: 'Verso' });
  const { pressButton, setDeviceState, openLink } = await openExhibition(exhibition);
  await screen.findByRole('heading', { name: 'Verso' });
  await pressButton('Back');
  await setDeviceState({ isConnected: false });

  await openLink(`hallway://exhibition/${exhibition.id}`);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Verso' })).toBeOnTheScreen();
});
