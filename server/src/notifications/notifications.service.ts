import { Injectable } from '@nestjs/common';

import { NotificationsRepository } from './notifications.repository';

@Injectable()
export class NotificationsService {
  constructor(private readonly repository: NotificationsRepository) {}

  countRecipients(targetIds: string[], exhibitionId?: string): Promise<number> {
    return this.repository.countRecipients(targetIds, exhibitionId);
  }

  /** Call it in the publishing transaction, so that feed items and jobs commit with the edit. */
  async notifyFollowers(exhibitionId: string, targetIds: string[]): Promise<void> {
    if (targetIds.length === 0) return;
    await this.repository.insertFeedItems(exhibitionId, targetIds);
    await this.repository.enqueuePushJobs(exhibitionId);
  }
}
