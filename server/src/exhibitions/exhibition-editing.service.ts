import { validateArtistIds, validateEndDate, validateHallForPublishing } from '@hallway/core';
import { Injectable } from '@nestjs/common';

import { assertUnchanged, requireFound } from '../common/assertions';
import { assertValid, FieldErrorsException } from '../common/field-errors';
import { mergeFields } from '../common/merge-fields';
import { toPage } from '../common/paging';
import { Database } from '../database/database';
import { NotificationsService } from '../notifications/notifications.service';
import type { EditorExhibition, EditorExhibitionPage, FollowerCount } from './dto/exhibition.dto';
import type {
  CreateExhibition,
  ExhibitionPageQuery,
  FollowerCountQuery,
  UpdateExhibition,
} from './dto/exhibition-input.dto';
import {
  ExhibitionEditingRepository,
  type ExhibitionFields,
  type References,
} from './exhibition-editing.repository';
import { toExhibition } from './exhibition-row';

const EXHIBITION_DEFAULTS = {
  hoursOverride: null,
  extraClosedDates: [],
  posterUrl: null,
  description: '',
  admissionText: null,
  bookingUrl: null,
  isReservationRequired: false,
  published: false,
};

@Injectable()
export class ExhibitionEditingService {
  constructor(
    private readonly database: Database,
    private readonly repository: ExhibitionEditingRepository,
    private readonly notifications: NotificationsService,
  ) {}

  async getExhibition(id: string): Promise<EditorExhibition> {
    return toExhibition(requireFound(await this.repository.findExhibition(id), 'Exhibition'));
  }

  async listExhibitions(query: ExhibitionPageQuery): Promise<EditorExhibitionPage> {
    const rows = await this.repository.findPageRows(query);
    return toPage(rows.map((row) => toExhibition(row)));
  }

  createExhibition(input: CreateExhibition): Promise<EditorExhibition> {
    return this.database.runInTransaction(async () =>
      this.getExhibition(await this.insertExhibition(input)),
    );
  }

  updateExhibition(id: string, changes: UpdateExhibition): Promise<EditorExhibition> {
    return this.database.runInTransaction(async () => {
      await this.applyChanges(id, changes);
      return this.getExhibition(id);
    });
  }

  /** `createExhibition` without reading the record back. Returns its ID. */
  insertExhibition(input: CreateExhibition): Promise<string> {
    return this.database.runInTransaction(async () => {
      const fields = mergeFields(EXHIBITION_DEFAULTS, input);
      const references = await this.assertValidExhibition(fields, null);
      const id = await this.repository.insertExhibition(fields);
      if (shouldNotify(fields, references)) {
        await this.notifications.notifyFollowers(id, getNewTargetIds(fields, null));
      }
      return id;
    });
  }

  /** `updateExhibition` without reading the record back. */
  applyChanges(id: string, changes: UpdateExhibition): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.repository.lockExhibition(id);
      const previous = await this.getExhibition(id);
      assertUnchanged(previous, changes.expectedUpdatedAt);

      const fields = mergeFields(previous, changes);
      const references = await this.assertValidExhibition(fields, previous);
      await this.repository.updateExhibition(id, fields);
      if (shouldNotify(fields, references)) {
        await this.notifications.notifyFollowers(id, getNewTargetIds(fields, previous));
      }
    });
  }

  async countFollowers(query: FollowerCountQuery): Promise<FollowerCount> {
    const previous = query.exhibitionId ? await this.getExhibition(query.exhibitionId) : null;
    const targetIds = getNewTargetIds(query, previous);
    return { followerCount: await this.notifications.countRecipients(targetIds, previous?.id) };
  }

  /** An exhibition holds copies of its hall's and artists' names, so a rename calls this. */
  refreshCopiedNames(owner: { hallId: string } | { artistId: string }): Promise<void> {
    return this.repository.refreshCopiedNames(owner);
  }

  private async assertValidExhibition(
    { hallId, artistIds, startDate, endDate, published }: ExhibitionFields,
    previous: EditorExhibition | null,
  ): Promise<References> {
    const references = await this.repository.lockReferences(hallId, artistIds);
    if (!references) throw new FieldErrorsException({ hallId: 'This hall doesn’t exist' });
    // A withdrawn exhibition can still be routed, so it keeps needing coordinates.
    const needsCoordinates = published || Boolean(previous?.publishedAt);
    const hasUnknownArtist = references.artistCount < artistIds.length;
    assertValid({
      hallId: needsCoordinates ? validateHallForPublishing(references) : null,
      artistIds: hasUnknownArtist
        ? 'One of the artists doesn’t exist'
        : validateArtistIds(artistIds),
      endDate: validateEndDate(startDate, endDate),
    });
    return references;
  }
}

function shouldNotify({ published, endDate }: ExhibitionFields, references: References): boolean {
  return published && endDate >= references.localDate && references.hasFollowers;
}

/**
 * The artists and hall whose followers hear about this write. Following does not backfill, so an
 * edit of an exhibition that is already announced concerns only the targets that the edit adds.
 */
function getNewTargetIds(
  { hallId, artistIds = [] }: { hallId?: string; artistIds?: string[] },
  previous: EditorExhibition | null,
): string[] {
  const targetIds = hallId ? [...artistIds, hallId] : artistIds;
  if (!previous?.published || previous.availability.status === 'ended') return targetIds;
  return targetIds.filter((id) => id !== previous.hallId && !previous.artistIds.includes(id));
}
