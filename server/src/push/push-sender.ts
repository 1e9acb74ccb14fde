/** Injection token of the {@link PushSender}, which is null when pushes are not configured. */
export const PUSH_SENDER = Symbol('PUSH_SENDER');

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  exhibitionId: string;
}

export interface PushSender {
  /** A rejection is retried with the same `idempotencyKey`. */
  sendPush(message: PushMessage, idempotencyKey: string): Promise<void>;
}
