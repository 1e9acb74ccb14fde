import { PermissionsAndroid } from 'react-native';

import { setUpLocationWatches } from '../../dev/native-mocks/locationWatch';
import { emitAppState, emitLocationError, emitPosition } from '../../dev/native-mocks/nativeEvents';
import { geolocationModule } from '../../dev/native-mocks/nativeModules';
import { createLocationService } from './location';
import { FIRST_POSITION_TIMEOUT_MS } from './positionWatch';

const startWatch = setUpLocationWatches();

beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

it('reports a position', async () => {
  const { listener } = await startWatch(createLocationService());

  emitPosition(12);

  expect(listener).toHaveBeenCalledWith({
    status: 'available',
    position: { lat: 37.58, lng: 126.98, accuracyMeters: 12 },
    isApproximate: false,
  });
});

it('marks a position that is accurate to kilometers as approximate', async () => {
  const { listener } = await startWatch(createLocationService());

  emitPosition(5000);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isApproximate: true }));
});

it('reports a denial', async () => {
  const { listener } = await startWatch(createLocationService());

  emitLocationError('PERMISSION_DENIED');

  expect(listener).toHaveBeenCalledWith({ status: 'denied' });
});

it('ignores a transient error', async () => {
  const { listener } = await startWatch(createLocationService());

  emitLocationError('POSITION_UNAVAILABLE');

  expect(listener).not.toHaveBeenCalled();
});

it('times out when no position arrives', async () => {
  const { listener } = await startWatch(createLocationService());

  jest.advanceTimersByTime(FIRST_POSITION_TIMEOUT_MS);

  expect(listener).toHaveBeenCalledWith({ status: 'timedOut' });
});

it('does not time out after a position arrives', async () => {
  const { listener } = await startWatch(createLocationService());
  emitPosition();

  jest.advanceTimersByTime(FIRST_POSITION_TIMEOUT_MS);

  expect(listener).not.toHaveBeenCalledWith({ status: 'timedOut' });
});

it('does not time out while a system prompt makes the app inactive', async () => {
  const { listener } = await startWatch(createLocationService());
  emitAppState('inactive');

  jest.advanceTimersByTime(FIRST_POSITION_TIMEOUT_MS);

  expect(listener).not.toHaveBeenCalled();
});

it('gives a second listener the latest position at once', async () => {
  const service = createLocationService();
  await startWatch(service);
  emitPosition();

  const { listener } = await startWatch(service);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ status: 'available' }));
});

it('keeps reporting to one listener after another stops', async () => {
  const service = createLocationService();
  const firstWatch = await startWatch(service);
  const secondWatch = await startWatch(service);
  firstWatch.stopWatch();

  emitPosition();

  expect(secondWatch.listener).toHaveBeenCalledTimes(1);
});

it('stops the native watch with the last listener', async () => {
  const { stopWatch } = await startWatch(createLocationService());

  stopWatch();

  expect(geolocationModule.stopObserving).toHaveBeenCalledTimes(1);
});

it('starts no native watch when stopped during the permission check', async () => {
  const stopWatch = createLocationService().watchPosition(jest.fn());

  stopWatch();
  await jest.advanceTimersByTimeAsync(0);

  expect(geolocationModule.startObserving).not.toHaveBeenCalled();
});
