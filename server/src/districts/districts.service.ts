import { DEFAULT_DISTRICT_RADIUS_METERS } from '@hallway/core';
import { Injectable } from '@nestjs/common';

import { assertUnchanged, requireFound } from '../common/assertions';
import type { PageQuery } from '../common/common.dto';
import { mergeFields } from '../common/merge-fields';
import { toPage } from '../common/paging';
import { Database } from '../database/database';
import { DiscoveryService } from '../discovery/discovery.service';
import { DistrictsRepository } from './districts.repository';
import type { District, DistrictList, DistrictPage } from './dto/district.dto';
import type { CreateDistrict, UpdateDistrict } from './dto/district-input.dto';

@Injectable()
export class DistrictsService {
  constructor(
    private readonly database: Database,
    private readonly repository: DistrictsRepository,
    private readonly discovery: DiscoveryService,
  ) {}

  async listDistrictsWithCounts(date?: string): Promise<DistrictList> {
    const districts = await this.repository.findDistricts();
    const circles = districts.map(({ centerLat, centerLng, radiusMeters }) => ({
      center: { lat: centerLat, lng: centerLng },
      radiusMeters,
    }));
    const counts = await this.discovery.countOpenExhibitions(circles, date);
    return {
      items: districts.map((district, index) => ({ ...district, exhibitionCount: counts[index] })),
    };
  }

  async listDistricts(query: PageQuery): Promise<DistrictPage> {
    return toPage(await this.repository.findPageRows(query));
  }

  async getDistrict(id: string): Promise<District> {
    return requireFound(await this.repository.findDistrict(id), 'District');
  }

  createDistrict(input: CreateDistrict): Promise<District> {
    const fields = mergeFields({ radiusMeters: DEFAULT_DISTRICT_RADIUS_METERS }, input);
    return this.repository.insertDistrict(fields);
  }

  updateDistrict(id: string, changes: UpdateDistrict): Promise<District> {
    return this.database.runInTransaction(async () => {
      const current = requireFound(await this.repository.lockDistrict(id), 'District');
      assertUnchanged(current, changes.expectedUpdatedAt);
      return this.repository.updateDistrict(id, mergeFields(current, changes));
    });
  }
}
