import { unescape } from 'node:querystring';

import type { PushMessage, PushSender } from './push-sender';

const DEFAULT_TIMEOUT_MS = 5_000;
/** The relay's answer for a token that is no longer valid, which a retry cannot change. */
const INVALID_TOKEN_STATUS = 410;

/** POSTs each push to the operator's relay. */
export class WebhookPushSender implements PushSender {
  private readonly url: URL;
  private readonly headers: Record<string, string> = { 'Content-Type': 'application/json' };

  constructor(
    webhookUrl: string,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {
    this.url = new URL(webhookUrl);
    // fetch rejects a URL that has credentials, with an error message that quotes them.
    if (this.url.username || this.url.password) {
      this.headers.Authorization = createBasicAuthorization(this.url);
      this.url.username = '';
      this.url.password = '';
    }
  }

  async sendPush(message: PushMessage, idempotencyKey: string): Promise<void> {
    const response = await fetch(this.url, {
      method: 'POST',
      headers: { ...this.headers, 'Idempotency-Key': idempotencyKey },
      body: JSON.stringify(message),
      redirect: 'error',
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    // Reading the body releases the connection for reuse.
    await response.arrayBuffer();
    if (!response.ok && response.status !== INVALID_TOKEN_STATUS) {
      throw new Error(`The push relay responded with status ${response.status}`);
    }
  }
}

function createBasicAuthorization({ username, password }: URL): string {
  return `Basic ${Buffer.from(unescape(`${username}:${password}`)).toString('base64')}`;
}
