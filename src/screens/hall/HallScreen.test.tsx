import { screen } from '@testing-library/react-native';

import { buildFollow, buildHall, buildWeeklyHours } from '../../../dev/memory-api/factories';
import { renderApp, TODAY } from '../../../dev/testing/renderApp';
import { getMapProps } from '../../../dev/testing/TestMapView';
import type { PlacedHall } from '../../api/types';

async function openHall(overrides: Partial<PlacedHall> = {}) {
  const hall = buildHall(overrides);
  const app = await renderApp({
    link: `hallway://hall/${hall.id}`,
    seed: (api) => api.addHalls(hall),
  });
  await screen.findByRole('heading', { name: hall.name });
  return app;
}

test('pins the hall on the map', async () => {
  await openHall({ lat: 37.5, lng: 127 });

  expect(getMapProps().markers).toMatchObject([{ coordinates: { lat: 37.5, lng: 127 } }]);
});

test('shows special hours as today’s hours', async () => {
  await openHall({ specialHours: [{ date: TODAY, hours: ['12:00', '22:00'] }] });

  expect(screen.getByText('Special hours, 16 Jan')).toBeOnTheScreen();
  expect(screen.getAllByText('12:00–22:00')).toHaveLength(2);
});

test('lists closed weekdays and upcoming closed dates', async () => {
  await openHall({
    weeklyHours: { ...buildWeeklyHours(), 1: null },
    closedDates: ['2027-01-01', '2027-03-02'],
  });

  expect(screen.getByText('Mondays, 2 Mar')).toBeOnTheScreen();
});

test('dials the phone number without its separators', async () => {
  const { user, device } = await openHall({ phone: '+82 2-555 0142' });

  await user.press(screen.getByRole('button', { name: /Phone/ }));

  expect(device.getState().openedUrls).toEqual(['tel:+8225550142']);
});

test('opens the website, which is labeled by its host', async () => {
  const { user, device } = await openHall({ websiteUrl: 'https://www.example.org/visit' });

  await user.press(screen.getByText('example.org'));

  expect(device.getState().openedUrls).toEqual(['https://www.example.org/visit']);
});

test('opens directions to the hall', async () => {
  const { user, device } = await openHall({ lat: 40.748, lng: -74.0045 });

  await user.press(screen.getByRole('button', { name: /Open in map app/ }));

  expect(device.getState().openedUrls).toEqual([expect.stringContaining('40.748,-74.0045')]);
});

test('names a followed hall that cannot be loaded', async () => {
  const hall = buildHall({ name: 'Onul' });

  await renderApp({
    signedInAs: {},
    link: `hallway://hall/${hall.id}`,
    seed: (api, userId) => {
      api.addHalls(hall);
      api.addFollows(userId, buildFollow({ targetType: 'hall', targetId: hall.id, name: 'Onul' }));
      api.failRequests({ path: '/halls', fault: { status: 500 } });
    },
  });

  expect(await screen.findByRole('heading', { name: 'Couldn’t load Onul' })).toBeOnTheScreen();
});
