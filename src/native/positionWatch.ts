import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { LocationUpdate } from '../services/location';

export const FIRST_POSITION_TIMEOUT_MS = 15_000;

/** The library does not expose iOS's "Precise Location" switch, so it is inferred from accuracy. */
const APPROXIMATE_ACCURACY_METERS = 1000;

const WATCH_OPTIONS = { distanceFilter: 10, interval: 5000, maximumAge: 60_000 };

/** Starts the native watch, and returns a function that stops it. */
export function startPositionWatch(
  isPrecise: boolean,
  listener: (update: LocationUpdate) => void,
): () => void {
  // The library applies its `timeout` option to single requests only.
  const timer = setTimeout(() => listener({ status: 'timedOut' }), FIRST_POSITION_TIMEOUT_MS);

  function handlePosition({ coords }: GeolocationResponse) {
    clearTimeout(timer);
    listener({
      status: 'available',
      position: { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy },
      isApproximate: !isPrecise || coords.accuracy >= APPROXIMATE_ACCURACY_METERS,
    });
  }

  // Other errors are often transient and do not end the watch. The timer reports lasting ones.
  function handleError(error: GeolocationError) {
    if (error.code === error.PERMISSION_DENIED) {
      clearTimeout(timer);
      listener({ status: 'denied' });
    }
  }

  // Without Google Play services, high accuracy fails under the approximate permission.
  const options = { ...WATCH_OPTIONS, enableHighAccuracy: isPrecise };
  if (Platform.OS === 'ios') {
    // A watch that starts after a denial reports nothing on iOS, whereas a single request fails.
    Geolocation.getCurrentPosition(handlePosition, handleError, options);
  }
  const watchId = Geolocation.watchPosition(handlePosition, handleError, options);

  return () => {
    clearTimeout(timer);
    Geolocation.clearWatch(watchId);
  };
}
