import type { PushMessage, PushSender } from './push-sender';

const DEFAULT_TIMEOUT_MS = 5_000;
/** The relay's answer for a token that is no longer valid, which a retry cannot change. */
const INVALID_TOKEN_STATUS = 410;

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
    if (!response.ok && response.status !== INVALID_TOKEN_STATUS) {
      throw new Error(`The push relay responded with status ${response.status}`);
    }
  }
}
