import { act, screen } from '@testing-library/react-native';

import { buildArtist, buildExhibition } from '../../dev/memory-api/factories';
import { renderApp } from '../../dev/testing/renderApp';

const artist = buildArtist();
const exhibition = buildExhibition({ artists: [artist] });
const message = { title: 'New', body: 'Opens soon', exhibitionId: exhibition.id };

async function renderHome(link?: string) {
  const app = await renderApp({ link, seed: (api) => api.addExhibitions(exhibition) });
  await screen.findByText('Good morning.', { includeHiddenElements: true });
  return app;
}

test.each([
  ['exhibition', exhibition.id, exhibition.title],
  ['artist', artist.id, artist.name],
  ['hall', exhibition.hallId, exhibition.hall.name],
])('opens the linked %s from a cold start', async (recordType, id, name) => {
  await renderHome(`hallway://${recordType}/${id}`);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('opens a link while running', async () => {
  const { openLink } = await renderHome();

  await openLink(`hallway://exhibition/${exhibition.id}`);

  expect(await screen.findByRole('heading', { name: exhibition.title })).toBeOnTheScreen();
});

test('reports a malformed link', async () => {
  const { openLink } = await renderHome();

  await openLink('hallway://exhibition/42');

  expect(await screen.findByText(/link does not lead to anything/)).toBeOnTheScreen();
});

test('opens the exhibition of a tapped push', async () => {
  const { device } = await renderHome();

  await act(async () => device.services.pushGateway.emitMessage({ ...message, wasTapped: true }));

  expect(await screen.findByRole('heading', { name: exhibition.title })).toBeOnTheScreen();
});

test('opens the exhibition of a foreground push from its toast', async () => {
  const { device, user } = await renderHome();
  await act(async () => device.services.pushGateway.emitMessage({ ...message, wasTapped: false }));

  await user.press(await screen.findByRole('button', { name: 'Open' }));

  expect(await screen.findByRole('heading', { name: exhibition.title })).toBeOnTheScreen();
});
