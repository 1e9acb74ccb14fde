import { validateSpecialHours } from '@hallway/core';
import { Injectable, NotFoundException } from '@nestjs/common';

import { assertUnchanged, requireFound } from '../common/assertions';
import type { PageQuery } from '../common/common.dto';
import { assertValid, FieldErrorsException } from '../common/field-errors';
import { mergeFields } from '../common/merge-fields';
import { toPage } from '../common/paging';
import { Database } from '../database/database';
import { ExhibitionEditingService } from '../exhibitions/exhibition-editing.service';
import { ExhibitionsService } from '../exhibitions/exhibitions.service';
import type { Hall, HallPage } from './dto/hall.dto';
import type { HallDetail } from './dto/hall-detail.dto';
import type { CreateHall, UpdateHall } from './dto/hall-input.dto';
import { type HallFields, HallsRepository } from './halls.repository';
import { getDefaultTimeZone, isIanaTimeZone } from './time-zones';

const HALL_DEFAULTS = {
  lat: null,
  lng: null,
  closedDates: [],
  specialHours: [],
  lastAdmissionMinutes: 0,
  description: '',
  phone: null,
  websiteUrl: null,
};

@Injectable()
export class HallsService {
  constructor(
    private readonly database: Database,
    private readonly repository: HallsRepository,
    private readonly exhibitions: ExhibitionsService,
    private readonly exhibitionEditing: ExhibitionEditingService,
  ) {}

  async getHall(id: string): Promise<Hall> {
    return requireFound(await this.repository.findHall(id), 'Hall');
  }

  async getHallDetail(id: string, date?: string): Promise<HallDetail> {
    const { lat, lng, ...hall } = await this.getHall(id);
    if (lat === null || lng === null) throw new NotFoundException('Hall not found');
    return { ...hall, lat, lng, exhibitions: await this.exhibitions.listByHall(id, date) };
  }

  async listHalls(query: PageQuery): Promise<HallPage> {
    return toPage(await this.repository.findPageRows(query));
  }

  async createHall(input: CreateHall): Promise<Hall> {
    const merged = mergeFields(HALL_DEFAULTS, input);
    const fields = { ...merged, timeZone: input.timeZone ?? getDefaultTimeZone(merged) };
    await this.assertValidHall(fields);
    return this.repository.insertHall(fields);
  }

  updateHall(id: string, changes: UpdateHall): Promise<Hall> {
    return this.database.runInTransaction(async () => {
      const current = requireFound(await this.repository.lockHall(id), 'Hall');
      assertUnchanged(current, changes.expectedUpdatedAt);

      const fields = mergeFields(current, changes);
      // The zone follows the coordinates unless an editor has chosen another.
      if (!changes.timeZone && current.timeZone === getDefaultTimeZone(current)) {
        fields.timeZone = getDefaultTimeZone(fields);
      }
      await this.assertValidHall(fields);
      if (fields.lat === null && (await this.repository.hasEverPublished(id))) {
        throw new FieldErrorsException({
          lat: 'This hall has published exhibitions, so it needs coordinates',
        });
      }

      const hall = await this.repository.updateHall(id, fields);
      if (hall.name !== current.name) {
        await this.exhibitionEditing.refreshCopiedNames({ hallId: id });
      }
      return hall;
    });
  }

  private async assertValidHall({ lat, lng, timeZone, specialHours }: HallFields): Promise<void> {
    const isValidTimeZone =
      isIanaTimeZone(timeZone) && (await this.repository.isKnownTimeZone(timeZone));
    assertValid({
      lat: lat === null && lng !== null ? 'Enter a latitude to go with the longitude' : null,
      lng: lng === null && lat !== null ? 'Enter a longitude to go with the latitude' : null,
      timeZone: isValidTimeZone ? null : 'Enter a time zone such as Asia/Seoul',
      specialHours: validateSpecialHours(specialHours),
    });
  }
}
