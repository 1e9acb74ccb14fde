import { Pool, type PoolClient } from 'pg';

type ConnectCallback = Parameters<Pool['connect']>[0];

/**
 * Ignores a repeated call of the `release` that a connect callback receives, where pg would throw.
 * graphile-worker 0.17 releases twice when its LISTEN fails while it stops, and the unhandled
 * rejection would end the process.
 */
export class IdempotentReleasePool extends Pool {
  override connect(): Promise<PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<PoolClient> | void {
    if (!callback) return super.connect();
    super.connect((error, client, release) => {
      let isReleased = false;
      callback(error, client, (releaseError) => {
        if (!isReleased) release(releaseError);
        isReleased = true;
      });
    });
  }
}
