import { HttpStatus } from '@nestjs/common';
import type { PushMessage, PushSender } from './push-sender';

const DEFAULT_TIMEOUT_MS = 5_000;

/** POSTs each push to the operator's relay. */
export class WebhookPushSender implements PushSender {
  constructor(
    private readonly webhookUrl: string,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {}

  async sendPush(message: PushMessage, idempotencyKey: string): Promise<void> {
    const response = await fetch(this.webhookUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Idempotency-Key': idempotencyKey },
      body: JSON.stringify(message),
      redirect: 'error',
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    // Reading the body releases the connection for reuse.
    await response.arrayBuffer();
    // 410 means that the token is no longer valid, which a retry cannot change.
    if (!response.ok && response.status !== HttpStatus.GONE) {
      throw new Error(`The push relay responded with status ${response.status}`);
    }
  }
}
