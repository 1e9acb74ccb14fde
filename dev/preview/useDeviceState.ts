import { useSyncExternalStore } from 'react';

import type { DeviceState, DeviceStore } from '../fakes/deviceState';

export function useDeviceState(device: DeviceStore): DeviceState {
  return useSyncExternalStore(device.subscribe, device.getState);
}
