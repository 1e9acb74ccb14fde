import type { PushMessage } from '../../src/services/push';
import { INBOX_PATH } from './proxyPaths.mts';

export interface InboxMessage {
  to: string;
  code: string | null;
}

export interface RelayedPush extends Omit<PushMessage, 'wasTapped'> {
  id: string;
}

const POLL_INTERVAL_MS = 1500;

/** Resolves to no items while the dev server is starting or restarting. */
async function fetchItems<Item>(path: string): Promise<Item[]> {
  const response = await fetch(`${INBOX_PATH}${path}`).catch(() => null);
  return response?.ok ? ((await response.json()) as { items: Item[] }).items : [];
}

/** Newest first. */
export function fetchMessages(): Promise<InboxMessage[]> {
  return fetchItems('/messages');
}

/** Oldest first. */
export function fetchPushes(pushToken: string): Promise<RelayedPush[]> {
  return fetchItems(`/pushes?token=${encodeURIComponent(pushToken)}`);
}

/** Returns a function that stops polling. */
export function startPolling(poll: () => Promise<void>): () => void {
  const intervalId = setInterval(() => void poll(), POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
