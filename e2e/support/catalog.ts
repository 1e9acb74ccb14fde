import { randomUUID } from 'node:crypto';

import { addDays } from '@hallway/core';

import type {
  Artist,
  ArtistInput,
  District,
  DistrictInput,
  EditorExhibition,
  ExhibitionInput,
  Hall,
  HallInput,
} from '../../src/api/types';
import type { ApiClient } from './apiClient';
import type { TestCity } from './testCity';

/** Tests share one database, so a name that a test searches for must be unique. */
export function createUniqueName(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

export function createDailyHours(open: string, close: string): Hall['weeklyHours'] {
  const hours: [string, string] = [open, close];
  return { 0: hours, 1: hours, 2: hours, 3: hours, 4: hours, 5: hours, 6: hours };
}

/** Creates records through the editor API, at the center of the test's city by default. */
export class Catalog {
  constructor(
    private readonly editorApi: ApiClient,
    private readonly city: TestCity,
  ) {}

  createHall(overrides: Partial<HallInput> = {}): Promise<Hall> {
    return this.editorApi.post('/halls', {
      name: createUniqueName('Hall'),
      region: 'Old Town',
      address: '1 Gallery Street',
      ...this.city.center,
      timeZone: this.city.timeZone,
      weeklyHours: createDailyHours('10:00', '18:00'),
      ...overrides,
    } satisfies HallInput);
  }

  createArtist(overrides: Partial<ArtistInput> = {}): Promise<Artist> {
    return this.editorApi.post('/artists', {
      name: createUniqueName('Artist'),
      ...overrides,
    } satisfies ArtistInput);
  }

  /** Published and running. Creates a hall and an artist unless `overrides` names them. */
  async createExhibition(overrides: Partial<ExhibitionInput> = {}): Promise<EditorExhibition> {
    return this.editorApi.post('/exhibitions', {
      title: createUniqueName('Exhibition'),
      hallId: overrides.hallId ?? (await this.createHall()).id,
      artistIds: overrides.artistIds ?? [(await this.createArtist()).id],
      startDate: addDays(this.city.today, -30),
      endDate: addDays(this.city.today, 60),
      published: true,
      ...overrides,
    } satisfies ExhibitionInput);
  }

  createDistrict(overrides: Partial<DistrictInput> = {}): Promise<District> {
    return this.editorApi.post('/districts', {
      label: createUniqueName('District'),
      city: 'Test City',
      centerLat: this.city.center.lat,
      centerLng: this.city.center.lng,
      zoom: 15,
      ...overrides,
    } satisfies DistrictInput);
  }
}
