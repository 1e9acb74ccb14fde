import { uuidv7 } from 'uuidv7';

import type { Session, User } from '../../src/api/types';
import type { Account, Database } from './database';
import { buildUser } from './factories';

/** Reuses the account that has the email in `overrides`, and otherwise creates one. */
export function createSession(database: Database, overrides: Partial<User> = {}): Session {
  const account: Account = [...database.accounts.values()].find(
    ({ user }) => user.email === overrides.email,
  ) ?? {
    user: buildUser(overrides),
    pushToken: null,
    saves: new Map(),
    follows: new Map(),
    routes: new Map(),
    feed: new Map(),
  };
  const token = `token-${uuidv7()}`;
  database.accounts.set(account.user.id, account);
  database.sessions.set(token, account.user.id);
  return { token, user: { ...account.user } };
}

export function setPushToken(account: Account, pushToken: string | null): void {
  account.pushToken = pushToken;
  account.user = { ...account.user, hasPushToken: pushToken !== null };
}
