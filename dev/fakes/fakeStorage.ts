import type { KeyValueStorage, TokenStorage } from '../../src/services/services';

export const TOKEN_STORAGE_KEY = 'fake-keychain/session-token';

export function createMemoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async (key) => {
      items.delete(key);
    },
  };
}

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: () => storage.getItem(TOKEN_STORAGE_KEY),
    setToken: (token) => storage.setItem(TOKEN_STORAGE_KEY, token),
    removeToken: () => storage.removeItem(TOKEN_STORAGE_KEY),
  };
}
