import type { KeyValueStorage } from '../../../src/services/services';
import { type DeviceState, watchDeviceState } from '../../fakes/deviceState';
import { createFakeDevice, type FakeDevice } from '../../fakes/fakeDevice';
import { DEVICE_STORAGE_KEY, INITIAL_URL_PARAMETER } from '../appPage';
import { OFFLINE_COOKIE } from '../proxyPaths.mts';

const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

function loadDeviceState(): Partial<DeviceState> {
  const json = localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}';
  return { ...(JSON.parse(json) as Partial<DeviceState>), isLocationPromptVisible: false };
}

function updateOfflineCookie(isConnected: boolean): void {
  document.cookie = `${OFFLINE_COOKIE}; path=/${isConnected ? '; max-age=0' : ''}`;
}

/** Creates a fake device whose state and storage survive a reload. */
export function createPreviewDevice(): FakeDevice {
  const device = createFakeDevice({
    state: loadDeviceState(),
    storage: browserStorage,
    initialUrl: new URLSearchParams(location.search).get(INITIAL_URL_PARAMETER),
  });
  device.subscribe((state) => localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state)));
  watchDeviceState(device, ({ isConnected }) => isConnected, updateOfflineCookie);
  return device;
}
