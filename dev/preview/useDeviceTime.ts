import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { useSyncExternalStore } from 'react';

import type { FakeDevice } from '../fakes/fakeDevice';
import { useDeviceState } from './useDeviceState';

function subscribeToSeconds(listener: () => void): () => void {
  const intervalId = setInterval(listener, 1000);
  return () => clearInterval(intervalId);
}

/** The device's local time in a moment `format` that has no seconds. */
export function useDeviceTime(device: FakeDevice, format: string): string {
  const { timeZone } = useDeviceState(device);
  return useSyncExternalStore(subscribeToSeconds, () =>
    moment.tz(device.services.clock.getTime(), timeZone).format(format),
  );
}
