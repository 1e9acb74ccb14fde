import { MAX_SAVED_PER_USER } from '@hallway/core';
import { Injectable } from '@nestjs/common';

import { assertWithinLimit } from '../common/assertions';
import { toExhibition } from '../exhibitions/exhibition-row';
import { ExhibitionsService } from '../exhibitions/exhibitions.service';
import { UsersService } from '../users/users.service';
import type { SavedExhibitionList } from './dto/saved.dto';
import { SavedRepository } from './saved.repository';

@Injectable()
export class SavedService {
  constructor(
    private readonly repository: SavedRepository,
    private readonly exhibitions: ExhibitionsService,
    private readonly users: UsersService,
  ) {}

  async listSaved(userId: string, date?: string): Promise<SavedExhibitionList> {
    const rows = await this.repository.findSaved(userId);
    const items = rows.map((row) => ({
      exhibitionId: row.id,
      savedAt: row.savedAt,
      visitedAt: row.visitedAt,
      exhibition: toExhibition(row, date),
    }));
    return { items };
  }

  saveExhibition(userId: string, exhibitionId: string): Promise<void> {
    return this.upsertSaved(userId, exhibitionId, null);
  }

  removeExhibition(userId: string, exhibitionId: string): Promise<void> {
    return this.repository.deleteSaved(userId, exhibitionId);
  }

  markVisited(userId: string, exhibitionId: string, visitedAt: string): Promise<void> {
    return this.upsertSaved(userId, exhibitionId, visitedAt);
  }

  unmarkVisited(userId: string, exhibitionId: string): Promise<void> {
    return this.repository.clearVisit(userId, exhibitionId);
  }

  private upsertSaved(
    userId: string,
    exhibitionId: string,
    visitedAt: string | null,
  ): Promise<void> {
    return this.users.runWithUserLock(userId, async () => {
      const exhibition = await this.exhibitions.getExhibition(exhibitionId);
      await this.repository.upsertSaved(userId, exhibition.id, visitedAt);
      const savedCount = await this.repository.countSaved(userId);
      assertWithinLimit(savedCount, MAX_SAVED_PER_USER, 'saved exhibitions');
    });
  }
}
