import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, Linking, PermissionsAndroid } from 'react-native';
import Config from 'react-native-config';

import { buildExhibition } from '../../dev/memory-api/factories';
import { createMemoryApi } from '../../dev/memory-api/memoryApi';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

const api = createMemoryApi();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Renders the component that index.js registers, with the phone's own services. */
async function renderPhoneEntry() {
  Config.API_URL = api.baseUrl;
  jest.requireActual('../../index');
  const Root = registerComponent.mock.lastCall![1]();
  await renderAsync(<Root />);
}

async function selectTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

beforeAll(() => {
  jest.useFakeTimers();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

afterAll(() => api.close());

it('registers the component name that the native projects launch', async () => {
  await renderPhoneEntry();

  expect(registerComponent).toHaveBeenCalledWith('Hallway', expect.any(Function));
});

it.each(['Home', 'Nearby', 'Saved', 'Collection', 'Account'])(
  'renders the %s tab',
  async (name) => {
    await renderPhoneEntry();

    await selectTab(name);

    expect(screen.getByRole('tab', { name })).toBeSelected();
  },
);

it('renders MapLibre on the Nearby tab', async () => {
  await renderPhoneEntry();

  await selectTab('Nearby');

  expect(await screen.findByTestId('map-view', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('opens the exhibition in the launch URL', async () => {
  const exhibition = buildExhibition({ title: 'Paper Moons' });
  api.addExhibitions(exhibition);
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`hallway://exhibition/${exhibition.id}`);

  await renderPhoneEntry();

  expect(await screen.findByRole('heading', { name: /Paper Moons/ })).toBeOnTheScreen();
});
