import type { Session } from '../../src/api/types';
import type { DeviceState } from '../fakes/deviceState';
import type { FakeDevice } from '../fakes/fakeDevice';

// How the panel and Playwright control app.html from outside.

declare global {
  interface Window {
    fakeDevice: FakeDevice;
  }
}

/** The localStorage key of the persisted `DeviceState`. */
export const DEVICE_STORAGE_KEY = 'fake-device/state';

/** The localStorage key of a `Session` that the next start of the app consumes. */
export const INITIAL_SESSION_STORAGE_KEY = 'fake-device/initial-session';

/** Posted to the parent window once `window.fakeDevice` is set. */
export const DEVICE_READY_MESSAGE = 'fake-device/ready';

export const INITIAL_URL_PARAMETER = 'link';

/** With `initialUrl`, the app starts as if that link had launched it. */
export function getAppPagePath(initialUrl?: string): string {
  return initialUrl
    ? `/app.html?${INITIAL_URL_PARAMETER}=${encodeURIComponent(initialUrl)}`
    : '/app.html';
}

/** The localStorage items of a device that has not run the app yet. */
export function getInitialStorage(
  state: Partial<DeviceState>,
  session?: Session,
): Record<string, string> {
  return {
    [DEVICE_STORAGE_KEY]: JSON.stringify(state),
    ...(session && { [INITIAL_SESSION_STORAGE_KEY]: JSON.stringify(session) }),
  };
}
