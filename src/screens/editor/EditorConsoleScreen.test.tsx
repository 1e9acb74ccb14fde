import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildArtist, buildExhibition, buildHall } from '../../../dev/memory-api/factories';
import { EDITOR_PAGE_SIZE } from '../../../dev/memory-api/handlers/editorReadHandlers';
import { renderEditorConsole } from '../../../dev/testing/editorConsole';

const EXHIBITIONS = [
  buildExhibition({ title: 'Running' }),
  buildExhibition({ title: 'Unfinished', published: false, publishedAt: null }),
  buildExhibition({ title: 'Over', endDate: '2027-01-15' }),
];

test.each([
  ['Draft', 'Unfinished'],
  ['Published', 'Running'],
  ['Ended', 'Over'],
])('the %s filter lists only "%s"', async (filter, title) => {
  const editor = await renderEditorConsole('Exhibitions', (api) =>
    api.addExhibitions(...EXHIBITIONS),
  );

  await editor.pressControl('radio', filter);

  expect(await screen.findByRole('button', { name: /^Duplicate/ })).toHaveAccessibleName(
    `Duplicate ${title}`,
  );
});

test('narrows the list to the search text', async () => {
  const editor = await renderEditorConsole('Halls', (api) =>
    api.addHalls(buildHall({ name: 'Gallery Onul' }), buildHall({ name: 'Space Bukchon' })),
  );
  await screen.findByText('Space Bukchon');

  await editor.enterText('Search halls', 'onul');

  await waitFor(() => expect(screen.queryByText('Space Bukchon')).not.toBeOnTheScreen());
  expect(screen.getByText('Gallery Onul')).toBeOnTheScreen();
});

test('names a search that matches nothing', async () => {
  const editor = await renderEditorConsole('Halls', (api) => api.addHalls(buildHall()));

  await editor.enterText('Search halls', 'zzz');

  expect(await screen.findByRole('heading', { name: 'No halls match “zzz”' })).toBeOnTheScreen();
});

test('requests the next page at the end of the list', async () => {
  const artists = Array.from({ length: EDITOR_PAGE_SIZE + 1 }, () =>
    buildArtist({ name: 'Painter' }),
  );
  const { api } = await renderEditorConsole('Artists', (api) => api.addArtists(...artists));
  const [firstRow] = await screen.findAllByText('Painter');

  await fireEventAsync(firstRow!, 'endReached');

  await waitFor(() =>
    expect(api.requests.filter(({ path }) => path === '/editor/artists')).toHaveLength(2),
  );
});

test('loads the list on Retry after a failure', async () => {
  const editor = await renderEditorConsole('Halls', (api) => {
    api.addHalls(buildHall({ name: 'Gallery Onul' }));
    api.failRequests({ path: '/editor/halls', count: 1, fault: { status: 500 } });
  });

  await editor.pressButton('Retry');

  expect(await screen.findByText('Gallery Onul')).toBeOnTheScreen();
});

test('shows a saved change in the list', async () => {
  const editor = await renderEditorConsole('Artists', (api) =>
    api.addArtists(buildArtist({ name: 'Mina Seo' })),
  );
  await editor.pressButton(/Mina Seo/);
  await editor.enterText('Name', 'Mina Suh');

  await editor.pressButton('Save artist');

  expect(await screen.findByRole('button', { name: /Mina Suh/ })).toBeOnTheScreen();
});
