import { createHash } from 'node:crypto';

import { Inject, Injectable } from '@nestjs/common';

import { Database } from '../database/database';
import type { PushBatch } from '../jobs/task-names';
import { type PendingPush, PushRepository } from './push.repository';
import { PUSH_SENDER, type PushSender } from './push-sender';

@Injectable()
export class PushService {
  constructor(
    @Inject(PUSH_SENDER) private readonly pushSender: PushSender | null,
    private readonly database: Database,
    private readonly repository: PushRepository,
  ) {}

  /**
   * Rejects if any push failed, so that the job is retried for those that are still pending. The
   * rows stay locked while they are sent, so two workers never send the same push.
   */
  async deliverBatch(batch: PushBatch): Promise<void> {
    const failures = await this.database.runInTransaction(async () => {
      const pushes = await this.repository.lockPendingPushes(batch);
      const results = await Promise.allSettled(
        pushes.map((push) => this.sendPush(batch.exhibitionId, push)),
      );
      const completedUserIds = pushes
        .filter((_push, index) => results[index].status === 'fulfilled')
        .map((push) => push.userId);
      await this.repository.clearPendingPushes(batch.exhibitionId, completedUserIds);
      return results.filter((result) => result.status === 'rejected');
    });
    if (failures.length > 0) {
      throw new Error(
        `${failures.length} pushes of exhibition ${batch.exhibitionId} failed: ${failures[0].reason}`,
      );
    }
  }

  private async sendPush(exhibitionId: string, push: PendingPush): Promise<void> {
    const { userId, token, exhibitionTitle, hallName, artistName } = push;
    if (!token || !this.pushSender) return;
    const title = artistName ? `New from ${artistName}` : `New at ${hallName}`;
    const body = artistName ? `${exhibitionTitle} at ${hallName}` : exhibitionTitle;
    // Hashed, so that the relay does not learn the user's ID.
    const idempotencyKey = createHash('sha256').update(`${userId}:${exhibitionId}`).digest('hex');
    await this.pushSender.sendPush({ token, title, body, exhibitionId }, idempotencyKey);
  }
}
