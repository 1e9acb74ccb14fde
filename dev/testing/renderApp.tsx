import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';

import type { User } from '../../src/api/types';
import { App } from '../../src/App';
import type { Services } from '../../src/services/services';
import { createSessionStorage } from '../../src/store/persistence/sessionStorage';
import type { DeviceState } from '../fakes/deviceState';
import { createFakeDevice, getClockOffsetMs } from '../fakes/fakeDevice';
import { createMemoryApi } from '../memory-api/memoryApi';
import { TestDateTimePicker } from './TestDateTimePicker';
import { TestMapView } from './TestMapView';

/** A Saturday. Unless a test says otherwise, it starts on this date at 09:00 in Seoul. */
export const TODAY = '2027-01-16';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

type MemoryApi = ReturnType<typeof createMemoryApi>;

interface RenderAppOptions {
  /** Starts signed in, as a user with these fields. Omit it to start as a guest. */
  signedInAs?: Partial<User>;
  /** The hallway:// URL that launches the app. */
  link?: string;
  /** An ISO timestamp, shared by the device and the API. */
  time?: string;
  deviceState?: Partial<DeviceState>;
  /** Fills the API before the app starts. `userId` is the account of `signedInAs`. */
  seed?: (api: MemoryApi, userId: string) => void;
}

const openApis: MemoryApi[] = [];

afterEach(() => openApis.splice(0).forEach((api) => api.close()));

function mountApp(services: Services, link: string | undefined) {
  const links = { ...services.links, getInitialUrl: async () => link ?? null };
  return renderAsync(
    <App services={{ ...services, links }} initialSafeAreaMetrics={SAFE_AREA_METRICS} />,
  );
}

/** Renders the whole app on a fake device, against an in-memory API. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { signedInAs, link, time = `${TODAY}T09:00:00+09:00`, deviceState, seed } = options;
  const device = createFakeDevice({
    state: { clockOffsetMs: getClockOffsetMs(time), ...deviceState },
  });
  const api = createMemoryApi({ clock: device.services.clock });
  openApis.push(api);
  const services: Services = {
    ...device.services,
    apiBaseUrl: api.baseUrl,
    DateTimePicker: TestDateTimePicker,
    map: {
      MapView: TestMapView,
      createBasemap: () => ({ sources: {}, layers: [], credits: [] }),
    },
  };

  const session = api.createSession(signedInAs);
  seed?.(api, session.user.id);
  if (signedInAs) {
    await createSessionStorage(services.storage, services.tokenStorage).save(
      session.token,
      session.user,
    );
  }
  await mountApp(services, link);

  return {
    api,
    device,
    userId: session.user.id,
    user: userEvent.setup(),
    setDeviceState: (changes: Partial<DeviceState>) => act(async () => device.setState(changes)),
    openLink: (url: string) => act(async () => device.services.links.emitUrl(url)),
    /** Keeps the device's storage and settings. */
    restartApp: async (restartLink?: string) => {
      await screen.unmountAsync();
      await mountApp(services, restartLink);
    },
  };
}
