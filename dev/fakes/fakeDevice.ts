import type { KeyValueStorage, Services } from '../../src/services/services';
import {
  createDeviceStore,
  type DeviceState,
  type DeviceStore,
  watchDeviceState,
} from './deviceState';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeLocation } from './fakeLocation';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';
import { createFakeTokenStorage, createMemoryStorage } from './fakeStorage';

/** The services that need neither a view nor a server. */
interface FakeServices extends Omit<Services, 'apiBaseUrl' | 'map' | 'DateTimePicker'> {
  links: FakeLinks;
  pushGateway: FakePushGateway;
}

export interface FakeDevice extends DeviceStore {
  services: FakeServices;
  /** Moves the clock to `isoTime`, from which it keeps running. */
  setTime: (isoTime: string) => void;
}

interface FakeDeviceOptions {
  state?: Partial<DeviceState>;
  storage?: KeyValueStorage;
  initialUrl?: string | null;
}

export function getClockOffsetMs(isoTime: string): number {
  return Date.parse(isoTime) - Date.now();
}

export function createFakeDevice({
  state,
  storage = createMemoryStorage(),
  initialUrl = null,
}: FakeDeviceOptions = {}): FakeDevice {
  const store = createDeviceStore(state);
  const services: FakeServices = {
    location: createFakeLocation(store),
    connectivity: {
      subscribe: (listener) => watchDeviceState(store, ({ isConnected }) => isConnected, listener),
    },
    storage,
    tokenStorage: createFakeTokenStorage(storage),
    links: createFakeLinks(store, initialUrl),
    shareText: async (content) => {
      store.setState({ sharedContents: [...store.getState().sharedContents, content] });
    },
    copyText: (clipboardText) => store.setState({ clipboardText }),
    clock: {
      getTime: () => Date.now() + store.getState().clockOffsetMs,
      getTimeZone: () => store.getState().timeZone,
    },
    pushGateway: createFakePushGateway(store),
    setColorScheme: (colorSchemeOverride) => store.setState({ colorSchemeOverride }),
  };
  return {
    ...store,
    services,
    setTime: (isoTime) => store.setState({ clockOffsetMs: getClockOffsetMs(isoTime) }),
  };
}
