import { screen, waitFor } from '@testing-library/react-native';

import { renderEditorConsole } from '../../../dev/testing/editorConsole';
import { pressMap } from '../../../dev/testing/TestMapView';

async function renderNamedDistrict() {
  const editor = await renderEditorConsole('Districts');
  await editor.pressButton('New district');
  await editor.enterText('Name', 'Seongsu');
  await editor.enterText('City', 'Seoul');
  return editor;
}

test('requires a center', async () => {
  const editor = await renderNamedDistrict();

  await editor.pressButton('Save district');

  expect(await screen.findByText('Place the pin at the district’s center')).toBeOnTheScreen();
});

test('saves the pin as the center, with the chosen radius', async () => {
  const editor = await renderNamedDistrict();
  await pressMap({ lat: 37.544, lng: 127.054 });
  await editor.pressButton('Decrease radius');

  await editor.pressButton('Save district');

  await waitFor(() =>
    expect([...editor.api.database.districts.values()]).toMatchObject([
      { label: 'Seongsu', centerLat: 37.544, centerLng: 127.054, radiusMeters: 900 },
    ]),
  );
});
