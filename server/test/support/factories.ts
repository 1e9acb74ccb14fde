import { randomUUID } from 'node:crypto';

import { type Coordinates, EARTH_RADIUS_METERS, type Hours, type WeeklyHours } from '@hallway/core';

import { ArtistsService } from '../../src/artists/artists.service';
import type { Artist } from '../../src/artists/dto/artist.dto';
import type { CreateArtist } from '../../src/artists/dto/artist-input.dto';
import type { EditorExhibition } from '../../src/exhibitions/dto/exhibition.dto';
import type {
  CreateExhibition,
  UpdateExhibition,
} from '../../src/exhibitions/dto/exhibition-input.dto';
import { ExhibitionEditingService } from '../../src/exhibitions/exhibition-editing.service';
import type { Hall } from '../../src/halls/dto/hall.dto';
import type { CreateHall } from '../../src/halls/dto/hall-input.dto';
import { HallsService } from '../../src/halls/halls.service';
import type { CreateRoute, PlanRequest } from '../../src/routes/dto/route-input.dto';
import type { TestApplication } from './test-application';

export const SEOUL = { lat: 37.5796, lng: 126.9802 };
export const SATURDAY = '2030-06-01';
export const MONDAY = '2030-06-03';
/** Ended in every time zone, whenever the tests run. */
export const PAST_DATES = { startDate: '2020-01-01', endDate: '2020-02-01' };
/** Not yet opened in any time zone, whenever the tests run. */
export const FUTURE_DATES = { startDate: '2098-01-01', endDate: '2098-02-01' };

export function createWeeklyHours(hours: Hours | null = ['10:00', '18:00']): WeeklyHours {
  return { 0: hours, 1: hours, 2: hours, 3: hours, 4: hours, 5: hours, 6: hours };
}

export function moveNorth({ lat, lng }: Coordinates, meters: number): Coordinates {
  return { lat: lat + ((meters / EARTH_RADIUS_METERS) * 180) / Math.PI, lng };
}

export function getLocalDate(timeZone: string): string {
  return new Date().toLocaleDateString('sv', { timeZone });
}

export function getIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export function createHallInput(overrides: Partial<CreateHall> = {}): CreateHall {
  return {
    name: 'Test Hall',
    region: 'Samcheong',
    address: '30 Samcheong-ro',
    weeklyHours: createWeeklyHours(),
    ...SEOUL,
    ...overrides,
  };
}

export function createHall(
  api: TestApplication,
  overrides: Partial<CreateHall> = {},
): Promise<Hall> {
  return api.get(HallsService).createHall(createHallInput(overrides));
}

export function createArtist(
  api: TestApplication,
  overrides: Partial<CreateArtist> = {},
): Promise<Artist> {
  return api.get(ArtistsService).createArtist({ name: 'Test Artist', ...overrides });
}

/** Published and running for decades, with a new hall and artist unless they are given. */
export async function createExhibitionInput(
  api: TestApplication,
  overrides: Partial<CreateExhibition> = {},
): Promise<CreateExhibition> {
  return {
    title: 'Test Exhibition',
    hallId: overrides.hallId ?? (await createHall(api)).id,
    artistIds: overrides.artistIds ?? [(await createArtist(api)).id],
    startDate: '2020-01-01',
    endDate: '2099-12-31',
    published: true,
    ...overrides,
  };
}

export async function createExhibition(
  api: TestApplication,
  overrides: Partial<CreateExhibition> = {},
): Promise<EditorExhibition> {
  const input = await createExhibitionInput(api, overrides);
  return api.get(ExhibitionEditingService).createExhibition(input);
}

export async function createExhibitionAt(
  api: TestApplication,
  hallOverrides: Partial<CreateHall>,
  overrides: Partial<CreateExhibition> = {},
): Promise<EditorExhibition> {
  const hall = await createHall(api, hallOverrides);
  return createExhibition(api, { hallId: hall.id, ...overrides });
}

export function updateExhibition(
  api: TestApplication,
  id: string,
  changes: UpdateExhibition,
): Promise<EditorExhibition> {
  return api.get(ExhibitionEditingService).updateExhibition(id, changes);
}

export async function createWithdrawnExhibition(
  api: TestApplication,
  overrides: Partial<CreateExhibition> = {},
): Promise<EditorExhibition> {
  const { id } = await createExhibition(api, overrides);
  return updateExhibition(api, id, { published: false });
}

export function createPlanRequest(
  exhibitionIds: string[],
  overrides: Partial<PlanRequest> = {},
): PlanRequest {
  return {
    date: SATURDAY,
    startTime: '10:00',
    startPoint: { ...SEOUL, label: 'Anguk Station' },
    visitMinutes: 45,
    exhibitionIds,
    ...overrides,
  };
}

export function createRouteInput(
  exhibitionIds: string[],
  overrides: Partial<CreateRoute> = {},
): CreateRoute {
  return { id: randomUUID(), name: 'Saturday', ...createPlanRequest(exhibitionIds), ...overrides };
}
