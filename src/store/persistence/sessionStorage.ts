import * as v from 'valibot';

import type { Session, User } from '../../api/types';
import type { KeyValueStorage, TokenStorage } from '../../services/services';
import { userSchema } from './recordSchemas';
import { createRowStorage } from './rows';

export interface SessionStorage {
  load: () => Promise<Session | null>;
  save: (token: string | null, user: User | null) => Promise<void>;
}

/**
 * The keychain holds `userId:token` and key-value storage holds the user. They form a session only
 * when they agree: the iOS keychain outlives a reinstall, and a backup restores storage without it.
 */
export function createSessionStorage(
  storage: KeyValueStorage,
  tokenStorage: TokenStorage,
): SessionStorage {
  const userStorage = createRowStorage(storage, 'user', v.nullable(userSchema), null);
  let storedCredential: string | null = null;

  return {
    load: async () => {
      const [user, credential] = await Promise.all([
        userStorage.load(),
        tokenStorage.getToken().catch(() => null),
      ]);
      storedCredential = credential;
      if (!user || !credential?.startsWith(`${user.id}:`)) return null;
      return { user, token: credential.slice(`${user.id}:`.length) };
    },
    save: async (token, user) => {
      const credential = token && user ? `${user.id}:${token}` : null;
      if (credential !== storedCredential) {
        await (credential ? tokenStorage.setToken(credential) : tokenStorage.removeToken());
        storedCredential = credential;
      }
      await userStorage.save(user);
    },
  };
}
