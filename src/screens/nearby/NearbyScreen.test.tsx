import { act, screen, waitFor } from '@testing-library/react-native';

import { SETTINGS_URL } from '../../../dev/fakes/fakeLocation';
import {
  buildDistrict,
  buildExhibition,
  buildHall,
  buildSavedExhibition,
} from '../../../dev/memory-api/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pickDate } from '../../../dev/testing/TestDateTimePicker';
import { getMapProps, panMap } from '../../../dev/testing/TestMapView';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const METERS_PER_DEGREE = 111_195;
const HANNAM = { lat: 37.537, lng: 127.0005 };

/** North of the fake device's default position. */
function getPosition(northMeters: number) {
  return { lat: 37.5796 + northMeters / METERS_PER_DEGREE, lng: 126.981 };
}

const nearest = buildExhibition({ title: 'Verso', hall: buildHall(getPosition(100)) });
const farther = buildExhibition({
  title: 'Tide Tables',
  hall: buildHall(getPosition(-400)),
  extraClosedDates: ['2027-01-18'],
});
const inHannam = buildExhibition({ title: 'Pocket Storms', hall: buildHall(HANNAM) });
const hannam = buildDistrict({ label: 'Hannam', centerLat: HANNAM.lat, centerLng: HANNAM.lng });

async function openNearby({ seed, ...options }: AppOptions = {}) {
  const app = await renderApp({
    seed: (api, userId) => {
      api.addExhibitions(farther, nearest, inHannam);
      api.addDistricts(hannam);
      seed?.(api, userId);
    },
    ...options,
  });
  await app.user.press(await screen.findByRole('tab', { name: 'Nearby' }));
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  const countNearbyRequests = () =>
    app.api.requests.filter(({ path }) => path === '/exhibitions/nearby').length;
  return { ...app, pressButton, countNearbyRequests };
}

async function openLoadedNearby(options?: AppOptions) {
  const nearby = await openNearby(options);
  await screen.findByText('2 exhibitions open today');
  return nearby;
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('results', () => {
  test('lists the nearest exhibition first', async () => {
    await openLoadedNearby();

    const distances = screen.getAllByText(/^\d+ m$/).map((element) => element.props.children);

    expect(distances).toEqual(['100 m', '400 m']);
  });

  test('lists what is open on a picked date', async () => {
    const { pressButton } = await openLoadedNearby();

    await pressButton('Date: Today');
    await pickDate('2027-01-18');

    expect(await screen.findByText('1 exhibition open on mon 18 jan')).toBeOnTheScreen();
  });

  test('reports a failure instead of "No exhibitions"', async () => {
    await openNearby({
      seed: (api) => api.failRequests({ path: '/exhibitions/nearby', fault: { status: 500 } }),
    });

    expect(await findHeading('Couldn’t load exhibitions')).toBeOnTheScreen();
    expect(screen.queryByText(/No exhibitions/)).not.toBeOnTheScreen();
  });

  test('hints to zoom in when the results are capped', async () => {
    const { api, pressButton } = await openLoadedNearby();
    api.addExhibitions(
      ...Array.from({ length: 201 }, () => buildExhibition({ hall: inHannam.hall })),
    );
    await panMap(HANNAM);

    await pressButton('Search this area');

    expect(await screen.findByText('Zoom in to see them all')).toBeOnTheScreen();
  });

  test('shows only saved exhibitions when offline', async () => {
    const { setDeviceState } = await openLoadedNearby({
      signedInAs: {},
      seed: (api, userId) => api.addSaves(userId, buildSavedExhibition({ exhibition: farther })),
    });

    await setDeviceState({ isConnected: false });

    expect(screen.getByText('Offline – showing saved only')).toBeOnTheScreen();
    expect(getMapProps().markers.map(({ id }) => id)).toEqual([farther.hallId, 'position']);
  });

  test('closes the full list before it opens an exhibition', async () => {
    const { user, pressButton } = await openLoadedNearby();
    await pressButton('Open full list');

    await user.press(screen.getAllByText('Verso').at(-1)!);

    expect(await findHeading('Verso')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  });
});

describe('map', () => {
  test('narrows the list to a pressed pin', async () => {
    const { user } = await openLoadedNearby();

    await user.press(screen.getByTestId(`marker-${farther.hallId}`));

    expect(screen.getByText('Tide Tables')).toBeOnTheScreen();
    expect(screen.queryByText('Verso')).not.toBeOnTheScreen();
  });

  test('expands a pressed cluster', async () => {
    const { user } = await openLoadedNearby();
    await panMap(getPosition(0), 11);

    await user.press(screen.getByLabelText('2 halls, 2 exhibitions'));

    expect(screen.getByTestId(`marker-${nearest.hallId}`)).toBeOnTheScreen();
  });

  test('searches the visible area after a pan', async () => {
    const { pressButton } = await openLoadedNearby();
    await panMap(HANNAM);

    await pressButton('Search this area');

    expect(await screen.findByText('Pocket Storms')).toBeOnTheScreen();
  });

  test('ignores a slow earlier search', async () => {
    const { api, pressButton } = await openLoadedNearby();
    const releaseResponse = api.holdResponses({ path: /^\/exhibitions$/, count: 1 });
    await panMap(HANNAM);
    await pressButton('Search this area');
    await panMap(getPosition(0));
    await pressButton('Search this area');
    await screen.findByText('Verso');

    await act(async () => releaseResponse());

    expect(screen.getByText('Verso')).toBeOnTheScreen();
    expect(screen.queryByText('Pocket Storms')).not.toBeOnTheScreen();
  });

  test('opens a district while the list has rows', async () => {
    const { pressButton } = await openLoadedNearby();

    await pressButton('districts');
    await pressButton('Hannam, 1 exhibition');

    expect(await findHeading('Hannam')).toBeOnTheScreen();
    expect(getMapProps().camera).toMatchObject({ center: HANNAM });
  });

  test('opens the district that Home passes', async () => {
    const { user, pressButton } = await openLoadedNearby();
    await user.press(screen.getByRole('tab', { name: 'Home' }));

    await pressButton('Hannam, 1 exhibition');

    expect(await findHeading('Hannam')).toBeOnTheScreen();
  });

  test('returns a moved map to the circle on recenter', async () => {
    const { pressButton } = await openLoadedNearby();
    const { camera } = getMapProps();
    await panMap(HANNAM);

    await pressButton('Recenter on my location');

    expect(getMapProps().camera).not.toBe(camera);
    expect(getMapProps().camera).toEqual(camera);
  });
});

describe('location', () => {
  test('follows the user while the map has not been moved', async () => {
    const { setDeviceState } = await openLoadedNearby();
    const { camera } = getMapProps();

    await setDeviceState({ coordinates: getPosition(200) });

    expect(getMapProps().camera).not.toEqual(camera);
  });

  test('never recenters a moved map on a GPS update', async () => {
    const { setDeviceState } = await openLoadedNearby();
    await panMap(HANNAM);
    const { camera } = getMapProps();

    await setDeviceState({ coordinates: getPosition(200) });

    await screen.findByText('1 exhibition open today');
    expect(getMapProps().camera).toBe(camera);
  });

  test('sends one request despite GPS jitter', async () => {
    const { setDeviceState, countNearbyRequests } = await openLoadedNearby();

    for (const northMeters of [12, -25, 30, -8]) {
      await setDeviceState({ coordinates: getPosition(northMeters) });
    }

    expect(countNearbyRequests()).toBe(1);
  });

  test('stops following the position on another tab', async () => {
    const { user, setDeviceState, countNearbyRequests } = await openLoadedNearby();
    await user.press(screen.getByRole('tab', { name: 'Account' }));

    await setDeviceState({ coordinates: HANNAM });

    expect(countNearbyRequests()).toBe(1);
  });

  test('waits while the permission has not been answered', async () => {
    await openNearby({ deviceState: { locationAccess: 'notAsked' } });

    expect(await screen.findByText('finding your location…')).toBeOnTheScreen();
  });

  test.each(['denied', 'timedOut'] as const)('opens the first district when %s', async (access) => {
    await openNearby({ deviceState: { locationAccess: access } });

    expect(await findHeading('Hannam')).toBeOnTheScreen();
    expect(getMapProps().camera).toMatchObject({ center: HANNAM });
  });

  test.each(['denied', 'approximate'] as const)('links to the settings when %s', async (access) => {
    const { pressButton, device } = await openNearby({ deviceState: { locationAccess: access } });

    await pressButton('Open settings');

    await waitFor(() => expect(device.getState().openedUrls).toEqual([SETTINGS_URL]));
  });

  test('offers another attempt after a timeout', async () => {
    await openNearby({ deviceState: { locationAccess: 'timedOut' } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
