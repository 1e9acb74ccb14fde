import { screen } from '@testing-library/react-native';

import {
  buildDistrict,
  buildExhibition,
  buildFeedItem,
  buildRoute,
  buildSavedExhibition,
} from '../../../dev/memory-api/factories';
import { renderApp, TODAY } from '../../../dev/testing/renderApp';

test('shows a guest what is on now', async () => {
  await renderApp({
    seed: (api) => {
      api.addDistricts(buildDistrict());
      api.addExhibitions(buildExhibition({ title: 'Tide Tables' }));
    },
  });

  expect(await screen.findByRole('button', { name: /^Tide Tables/ })).toBeOnTheScreen();
});

test('shows the empty feed to a user who follows nobody', async () => {
  await renderApp({ signedInAs: {} });

  expect(
    await screen.findByText('Follow artists or halls to see new shows here.'),
  ).toBeOnTheScreen();
});

test('marks an unread feed item', async () => {
  await renderApp({
    signedInAs: {},
    seed: (api, userId) => api.addFeedItems(userId, buildFeedItem()),
  });

  expect(
    await screen.findByRole('button', { name: 'Slow Light, Mira Seo, unread' }),
  ).toBeOnTheScreen();
});

test('lists a saved exhibition that ends within 7 days under Last chance', async () => {
  const exhibition = buildExhibition({ endDate: '2027-01-20', extraClosedDates: [TODAY] });
  await renderApp({
    signedInAs: {},
    seed: (api, userId) => api.addSaves(userId, buildSavedExhibition({ exhibition })),
  });

  expect(await screen.findByRole('heading', { name: 'Last chance' })).toBeOnTheScreen();
  expect(screen.getByText('Ends in 4 days')).toBeOnTheScreen();
});

test('flags the next route when a stop is no longer listed', async () => {
  const route = buildRoute({ exhibitions: [buildExhibition({ published: false })] });
  await renderApp({ signedInAs: {}, seed: (api, userId) => api.addRoutes(userId, route) });

  expect(await screen.findByText('1 stop is no longer listed')).toBeOnTheScreen();
});

test('offers Retry when the catalog cannot be loaded', async () => {
  await renderApp({
    seed: (api) => api.failRequests({ path: '/districts', fault: { status: 500 } }),
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
