import { expect } from '@playwright/test';

import type { InboxMessage, RelayedPush } from '../../dev/preview/inbox';
import { INBOX_PATH } from '../../dev/preview/proxyPaths.mts';
import { createApiClient } from './apiClient';

const inboxClient = createApiClient(undefined, INBOX_PATH);

/** Waits until `email` has received a sign-in code, and returns the latest. */
export async function waitForSignInCode(email: string): Promise<string> {
  let code = '';
  await expect(async () => {
    const path = `/messages?to=${encodeURIComponent(email)}`;
    const { items } = await inboxClient.get<{ items: InboxMessage[] }>(path);
    code = items[0]?.code ?? '';
    expect(code, `sign-in code for ${email}`).not.toBe('');
  }).toPass({ timeout: 15_000 });
  return code;
}

/** The pushes that the server has sent to `pushToken`, oldest first. */
export async function fetchPushes(pushToken: string): Promise<RelayedPush[]> {
  return (await inboxClient.get<{ items: RelayedPush[] }>(`/pushes?token=${pushToken}`)).items;
}
