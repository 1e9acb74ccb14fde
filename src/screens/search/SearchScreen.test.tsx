import { screen } from '@testing-library/react-native';

import {
  buildArtist,
  buildDistrict,
  buildExhibition,
  buildHall,
} from '../../../dev/memory-api/factories';
import { renderApp } from '../../../dev/testing/renderApp';

const exhibition = buildExhibition({
  title: 'Paper Moon',
  artists: [buildArtist({ name: 'Ida Paperny' })],
  hall: buildHall({ name: 'Museum of Paper' }),
});

async function openSearch() {
  const app = await renderApp({
    seed: (api) => {
      api.addExhibitions(exhibition);
      api.addDistricts(buildDistrict({ label: 'Hannam', centerLat: 37.537, centerLng: 127 }));
    },
  });
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  const enterQuery = async (text: string) =>
    app.user.paste(await screen.findByRole('searchbox'), text);
  await pressButton('Search');
  return { ...app, pressButton, enterQuery };
}

/** Ends on the search screen with an empty field. */
async function openSearchWithHistory() {
  const search = await openSearch();
  await search.enterQuery('moon');
  await search.pressButton(/^Paper Moon/);
  await screen.findByRole('heading', { name: 'Paper Moon' });
  await search.pressButton('Back');
  await search.pressButton('Clear search');
  return search;
}

test('explains what can be searched before the first search', async () => {
  await openSearch();

  expect(await screen.findByRole('heading', { name: 'Find your next show' })).toBeOnTheScreen();
});

test('opens a district on the map', async () => {
  const { pressButton } = await openSearch();

  await pressButton(/^Hannam/);

  expect(await screen.findByRole('heading', { name: /in Hannam/ })).toBeOnTheScreen();
});

test('finds exhibitions, artists and halls', async () => {
  const { enterQuery } = await openSearch();

  await enterQuery('paper');

  expect(await screen.findByText('Paper Moon')).toBeOnTheScreen();
  expect(screen.getByText('Ida Paperny')).toBeOnTheScreen();
  expect(screen.getByText('Museum of Paper')).toBeOnTheScreen();
});

test('expands a collapsed section', async () => {
  const { api, enterQuery, pressButton } = await openSearch();
  api.addArtists(...[1, 2, 3, 4, 5].map((index) => buildArtist({ name: `Moon ${index}` })));
  await enterQuery('moon');

  await pressButton('Show all 5 artists');

  expect(await screen.findAllByText(/^Moon \d/)).toHaveLength(5);
});

test('says when nothing matches', async () => {
  const { enterQuery } = await openSearch();

  await enterQuery('granite');

  expect(await screen.findByText('No results for “granite”')).toBeOnTheScreen();
});

test('reports a failure instead of "No results"', async () => {
  const { api, enterQuery } = await openSearch();
  api.failRequests({ path: '/search', fault: { status: 500 } });

  await enterQuery('granite');

  expect(await screen.findByRole('heading', { name: 'Couldn’t search' })).toBeOnTheScreen();
});

test('repeats a recent search', async () => {
  const { pressButton } = await openSearchWithHistory();

  await pressButton(/moon$/);

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('moon');
});

test('clears the recent searches', async () => {
  const { pressButton } = await openSearchWithHistory();

  await pressButton('Clear recent searches');

  expect(screen.queryByRole('heading', { name: 'Recent searches' })).not.toBeOnTheScreen();
});

test('lists recently viewed exhibitions before typing', async () => {
  await openSearchWithHistory();

  expect(screen.getByRole('heading', { name: 'Recently viewed' })).toBeOnTheScreen();
  expect(screen.getByText('Paper Moon')).toBeOnTheScreen();
});

test('searches the cache when offline, and says so', async () => {
  const { enterQuery, setDeviceState } = await openSearchWithHistory();
  await setDeviceState({ isConnected: false });

  await enterQuery('paperny');

  expect(await screen.findByText('Showing what’s on this phone.')).toBeOnTheScreen();
  expect(screen.getByText('Ida Paperny')).toBeOnTheScreen();
});
