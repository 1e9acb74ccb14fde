import { setUpLocationWatches } from '../../dev/native-mocks/locationWatch';
import { createLocationError } from '../../dev/native-mocks/nativeEvents';
import { geolocationModule } from '../../dev/native-mocks/nativeModules';
import { createLocationService } from './location';

const startWatch = setUpLocationWatches();

it('lets the library prompt for when-in-use access', () => {
  createLocationService();

  expect(geolocationModule.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: false, authorizationLevel: 'whenInUse' }),
  );
});

it('reports a denial that happened before the watch started', async () => {
  geolocationModule.getCurrentPosition.mockImplementationOnce((_options, _onPosition, onError) =>
    onError(createLocationError('PERMISSION_DENIED')),
  );

  const { listener } = await startWatch(createLocationService());

  expect(listener).toHaveBeenCalledWith({ status: 'denied' });
});
