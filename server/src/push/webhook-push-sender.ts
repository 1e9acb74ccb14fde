import { request as requestHttp } from 'node:http';
import { request as requestHttps } from 'node:https';
import { unescape } from 'node:querystring';
import { finished } from 'node:stream/promises';

import type { PushMessage, PushSender } from './push-sender';

const DEFAULT_TIMEOUT_MS = 5_000;
/** The relay's answer for a token that is no longer valid, which a retry cannot change. */
const INVALID_TOKEN_STATUS = 410;

/** POSTs each push to the operator's relay. `fetch` would take far more memory and CPU per push. */
export class WebhookPushSender implements PushSender {
  private readonly url: URL;
  private readonly headers: Record<string, string> = { 'Content-Type': 'application/json' };

  constructor(
    webhookUrl: string,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {
    this.url = new URL(webhookUrl);
    // node:http would throw on credentials that contain a literal percent sign.
    if (this.url.username || this.url.password) {
      this.headers.Authorization = createBasicAuthorization(this.url);
      this.url.username = '';
      this.url.password = '';
    }
  }

  async sendPush(message: PushMessage, idempotencyKey: string): Promise<void> {
    const status = await this.postJson(message, { 'Idempotency-Key': idempotencyKey });
    const isAccepted = status >= 200 && status < 300;
    if (!isAccepted && status !== INVALID_TOKEN_STATUS) {
      throw new Error(`The push relay responded with status ${status}`);
    }
  }

  /** Returns the response's status. Redirects are not followed. */
  private async postJson(body: object, headers: Record<string, string>): Promise<number> {
    const createRequest = this.url.protocol === 'https:' ? requestHttps : requestHttp;
    const request = createRequest(this.url, {
      method: 'POST',
      headers: { ...this.headers, ...headers },
    });
    const timer = setTimeout(() => {
      const message = `The push relay exceeded the timeout of ${this.timeoutMs} ms`;
      request.destroy(new DOMException(message, 'TimeoutError'));
    }, this.timeoutMs);
    try {
      return await new Promise((resolve, reject) => {
        request.on('error', reject).on('response', (response) => {
          // Reading the body releases the connection for reuse.
          finished(response.resume()).then(() => resolve(response.statusCode ?? 0), reject);
        });
        request.end(JSON.stringify(body));
      });
    } finally {
      clearTimeout(timer);
    }
  }
}

function createBasicAuthorization({ username, password }: URL): string {
  return `Basic ${Buffer.from(unescape(`${username}:${password}`)).toString('base64')}`;
}
