import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Session } from '../../src/api/types';
import { type ApiClient, createApiClient } from './apiClient';
import { waitForSignInCode } from './inbox';
import { CACHE_DIRECTORY } from './settings';

/** The accounts that the dev server seeds. Only the demo catalog has the visitor's data. */
type SeededAccountName = 'editor' | 'visitor';

export interface Account {
  session: Session;
  api: ApiClient;
}

function toAccount(session: Session): Account {
  return { session, api: createApiClient(session.token) };
}

export function createUniqueEmail(): string {
  return `visitor-${randomUUID().slice(0, 8)}@hallway.test`;
}

/** Signs in with an emailed code. The server sends one address at most one code in 30 s. */
export async function createAccount(email = createUniqueEmail()): Promise<Account> {
  const api = createApiClient();
  await api.post('/auth/code', { email });
  const code = await waitForSignInCode(email);
  return toAccount(await api.post<Session>('/auth/verify', { email, code }));
}

function getSessionPath(name: SeededAccountName): string {
  return path.join(CACHE_DIRECTORY, `${name}-session.json`);
}

export async function loadSeededAccount(name: SeededAccountName): Promise<Account> {
  return toAccount(JSON.parse(await readFile(getSessionPath(name), 'utf8')) as Session);
}

/** Sends per address are limited, so all workers, and runs against one server, share a session. */
export async function ensureSeededSession(name: SeededAccountName): Promise<void> {
  try {
    await (await loadSeededAccount(name)).api.get('/me');
  } catch {
    const { session } = await createAccount(`${name}@hallway.test`);
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(getSessionPath(name), JSON.stringify(session));
  }
}
