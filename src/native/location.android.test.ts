import { type Permission, PermissionsAndroid } from 'react-native';

import { setUpLocationWatches } from '../../dev/native-mocks/locationWatch';
import { emitAppState, emitPosition } from '../../dev/native-mocks/nativeEvents';
import { geolocationModule } from '../../dev/native-mocks/nativeModules';
import { createLocationService } from './location';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
const startWatch = setUpLocationWatches();

function mockGrantedPermissions(permissions: Permission[]) {
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation((permission) => Promise.resolve(permissions.includes(permission)));
}

function mockPrompt(grantedPermissions: Permission[]) {
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(() => {
    mockGrantedPermissions(grantedPermissions);
    return Promise.resolve({} as Record<Permission, 'granted'>);
  });
}

async function returnToForeground() {
  emitAppState('background');
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => mockGrantedPermissions([]));

it('prompts for the fine and coarse permissions together', async () => {
  const prompt = mockPrompt([]);

  await startWatch(createLocationService());

  expect(prompt).toHaveBeenCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
});

it('watches with high accuracy after the user grants precise access', async () => {
  mockPrompt([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);

  await startWatch(createLocationService());

  expect(geolocationModule.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ enableHighAccuracy: true }),
  );
});

it('marks positions as approximate under the coarse permission', async () => {
  mockPrompt([ACCESS_COARSE_LOCATION]);
  const { listener } = await startWatch(createLocationService());

  emitPosition(12);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isApproximate: true }));
});

it('does not prompt when the coarse permission is already granted', async () => {
  mockGrantedPermissions([ACCESS_COARSE_LOCATION]);
  const prompt = mockPrompt([]);

  await startWatch(createLocationService());

  expect(prompt).not.toHaveBeenCalled();
});

it('reports a refused prompt as denied', async () => {
  mockPrompt([]);

  const { listener } = await startWatch(createLocationService());

  expect(listener).toHaveBeenCalledWith({ status: 'denied' });
});

it('does not prompt again on returning to the foreground', async () => {
  const prompt = mockPrompt([]);
  await startWatch(createLocationService());

  await returnToForeground();

  expect(prompt).toHaveBeenCalledTimes(1);
});

it('starts watching after the user grants access in Settings', async () => {
  mockPrompt([]);
  await startWatch(createLocationService());
  mockGrantedPermissions([ACCESS_FINE_LOCATION]);

  await returnToForeground();

  expect(geolocationModule.startObserving).toHaveBeenCalledTimes(1);
});
