import { Injectable } from '@nestjs/common';

import { NotificationsRepository } from './notifications.repository';

@Injectable()
export class NotificationsService {
  constructor(private readonly repository: NotificationsRepository) {}

  countRecipients(targetIds: string[], exhibitionId?: string): Promise<number> {
    return this.repository.countRecipients(targetIds, exhibitionId);
  }

  /**
   * Call it in the transaction that has written the exhibition: feed items and jobs then commit
   * with the edit, and the row lock keeps two requests from selecting the same recipients.
   */
  async notifyFollowers(exhibitionId: string, targetIds: string[]): Promise<void> {
    if (targetIds.length === 0) return;
    await this.repository.insertFeedItems(exhibitionId, targetIds);
    await this.repository.enqueuePushJobs(exhibitionId);
  }
}
