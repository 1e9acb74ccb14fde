import Geolocation from '@react-native-community/geolocation';
import { AppState, Linking, Platform } from 'react-native';

import type { LocationService, LocationUpdate } from '../services/location';
import { createAndroidPermissionRequester, type LocationPermission } from './locationPermission';
import { startPositionWatch } from './positionWatch';

type Listener = (update: LocationUpdate) => void;
type PermissionRequester = () => Promise<LocationPermission>;

function watchWithPermission(requestPermission: PermissionRequester, listener: Listener) {
  let isStopped = false;
  let stopWatch: (() => void) | undefined;

  function reportUpdate(update: LocationUpdate) {
    if (!isStopped) {
      listener(update);
    }
  }

  requestPermission().then(
    (permission) => {
      if (permission === 'denied') {
        reportUpdate({ status: 'denied' });
      } else if (!isStopped) {
        stopWatch = startPositionWatch(permission === 'precise', reportUpdate);
      }
    },
    () => reportUpdate({ status: 'denied' }),
  );

  return () => {
    isStopped = true;
    stopWatch?.();
  };
}

/**
 * Pauses the watch while the app is not active. That suspends the timeout during the permission
 * prompt, and picks up a permission that the user changed in Settings.
 */
function watchInForeground(requestPermission: PermissionRequester, listener: Listener) {
  let stopWatch: (() => void) | undefined = watchWithPermission(requestPermission, listener);

  const subscription = AppState.addEventListener('change', (state) => {
    stopWatch?.();
    stopWatch = state === 'active' ? watchWithPermission(requestPermission, listener) : undefined;
  });

  return () => {
    subscription.remove();
    stopWatch?.();
  };
}

/** Listeners share one native watch, because the library reuses the IDs of overlapping watches. */
export function createLocationService(): LocationService {
  const isAndroid = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The library falls back to Android's own provider on a device without Google Play services.
    locationProvider: 'playServices',
  });
  // On iOS the library prompts when the watch starts, and reports a denial as an error.
  const requestPermission: PermissionRequester = isAndroid
    ? createAndroidPermissionRequester()
    : () => Promise.resolve('precise');

  const listeners = new Set<Listener>();
  let latestUpdate: LocationUpdate | undefined;
  let stopWatch: (() => void) | undefined;

  function notifyListeners(update: LocationUpdate) {
    latestUpdate = update;
    listeners.forEach((listener) => listener(update));
  }

  return {
    watchPosition(listener) {
      listeners.add(listener);
      stopWatch ??= watchInForeground(requestPermission, notifyListeners);
      if (latestUpdate) {
        listener(latestUpdate);
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopWatch?.();
          stopWatch = undefined;
          latestUpdate = undefined;
        }
      };
    },
    openSettings: () => Linking.openSettings(),
  };
}
