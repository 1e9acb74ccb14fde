import type { LocationService, LocationUpdate } from '../../src/services/location';
import { type DeviceState, type DeviceStore, watchDeviceState } from './deviceState';

/** Recorded in `openedUrls` when the app opens the system settings. */
export const SETTINGS_URL = 'app-settings:';

const PRECISE_ACCURACY_METERS = 10;
const APPROXIMATE_ACCURACY_METERS = 2000;

function selectLocationUpdate({ locationAccess, coordinates }: DeviceState): LocationUpdate | null {
  if (locationAccess === 'notAsked') {
    return null;
  }
  if (locationAccess === 'denied' || locationAccess === 'timedOut') {
    return { status: locationAccess };
  }
  const isApproximate = locationAccess === 'approximate';
  const accuracyMeters = isApproximate ? APPROXIMATE_ACCURACY_METERS : PRECISE_ACCURACY_METERS;
  return { status: 'available', position: { ...coordinates, accuracyMeters }, isApproximate };
}

export function createFakeLocation(store: DeviceStore): LocationService {
  return {
    watchPosition: (listener) =>
      watchDeviceState(store, selectLocationUpdate, (update) => {
        store.setState({ isLocationPromptVisible: update === null });
        if (update) {
          listener(update);
        }
      }),
    openSettings: async () => {
      store.setState({ openedUrls: [...store.getState().openedUrls, SETTINGS_URL] });
    },
  };
}
