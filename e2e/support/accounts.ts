import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Session } from '../../src/api/types';
import { type ApiClient, createApiClient } from './apiClient';
import { waitForSignInCode } from './inbox';
import { CACHE_DIRECTORY } from './settings';

const EDITOR_EMAIL = 'editor@hallway.test';
const EDITOR_SESSION_PATH = path.join(CACHE_DIRECTORY, 'editor-session.json');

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

export async function loadEditorAccount(): Promise<Account> {
  return toAccount(JSON.parse(await readFile(EDITOR_SESSION_PATH, 'utf8')) as Session);
}

/** Sends per address are limited, so all workers, and runs against one server, share a session. */
export async function ensureEditorSession(): Promise<void> {
  try {
    await (await loadEditorAccount()).api.get('/me');
  } catch {
    const { session } = await createAccount(EDITOR_EMAIL);
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(EDITOR_SESSION_PATH, JSON.stringify(session));
  }
}
