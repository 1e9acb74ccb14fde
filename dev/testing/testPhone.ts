import type { UnknownAction } from '@reduxjs/toolkit';
import Toast from 'react-native-toast-message';

import type { User } from '../../src/api/types';
import type { ToastContent } from '../../src/lib/toast';
import type { KeyValueStorage } from '../../src/services/services';
import { startSession } from '../../src/store/session/sessionThunks';
import { startStore } from '../../src/store/startStore';
import { type AppDispatch, createAppStore, type RootState } from '../../src/store/store';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createMemoryStorage } from '../fakes/fakeStorage';
import { createMemoryApi } from '../memory-api/memoryApi';

export const VISITOR_EMAIL = 'visitor@example.com';

const openPhones = new Set<{ close: () => void }>();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-16T09:00:00+09:00') });
});

afterEach(() => {
  openPhones.forEach((phone) => phone.close());
  jest.useRealTimers();
});

/** Advances the fake timers and runs all storage and network work that is not being held. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

function recordToasts(): string[] {
  const messages: string[] = [];
  jest.spyOn(Toast, 'show').mockImplementation(({ props }) => {
    messages.push((props as ToastContent).message);
  });
  return messages;
}

/** The store on a fake device with an in-memory API, without React. Uses fake timers. */
export function createTestPhone(storedItems = new Map<string, string>()) {
  const storage: KeyValueStorage = createMemoryStorage(storedItems);
  const device = createFakeDevice({ storage });
  const api = createMemoryApi({ clock: device.services.clock });
  const services = { ...device.services, apiBaseUrl: api.baseUrl };
  let store = createAppStore(services);
  let stopStore = () => {};

  const phone = {
    api,
    device,
    services,
    storage,
    storedItems,
    toastMessages: recordToasts(),
    getStore: () => store,
    dispatch: ((action: UnknownAction) => store.dispatch(action)) as AppDispatch,
    select: <Value>(selectValue: (state: RootState) => Value) => selectValue(store.getState()),
    /** Kills the running app, if any, and starts a new one on the same device. */
    launchApp: async () => {
      stopStore();
      store = createAppStore(services);
      stopStore = startStore(store);
      await advanceTime();
    },
    /** Resolves to the user's ID. */
    signIn: async (overrides: Partial<User> = {}) => {
      const session = api.createSession({ email: VISITOR_EMAIL, ...overrides });
      await store.dispatch(startSession(session));
      await advanceTime();
      return session.user.id;
    },
    setConnected: async (isConnected: boolean) => {
      device.setState({ isConnected });
      await advanceTime();
    },
    /** Each queued write that the server received, as `METHOD path`. */
    getWriteRequests: () =>
      api.requests
        .filter(
          ({ method, path }) => method !== 'GET' && /^\/(saved|follows|routes|feed)/.test(path),
        )
        .map(({ method, path }) => `${method} ${path}`),
    close: () => {
      stopStore();
      api.close();
      openPhones.delete(phone);
    },
  };
  openPhones.add(phone);
  return phone;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

export async function launchAsGuest(): Promise<TestPhone> {
  const phone = createTestPhone();
  await phone.launchApp();
  return phone;
}

export async function launchSignedIn(overrides?: Partial<User>) {
  const phone = await launchAsGuest();
  const userId = await phone.signIn(overrides);
  return { ...phone, userId, account: phone.api.getAccount(userId) };
}
