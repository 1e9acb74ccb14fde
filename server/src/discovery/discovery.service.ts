import {
  type Bounds,
  type Coordinates,
  getAvailability,
  getBoundsAround,
  getDistanceMeters,
  NEARBY_RADIUS_METERS,
} from '@hallway/core';
import { Injectable } from '@nestjs/common';

import type { Exhibition } from '../exhibitions/dto/exhibition.dto';
import { type ExhibitionRow, toExhibition } from '../exhibitions/exhibition-row';
import { alignWithBox, getBoundsCenter, splitAtAntimeridian } from './bounds';
import { DiscoveryRepository, type ScheduleRow } from './discovery.repository';
import type {
  BoundsQuery,
  BoundsResult,
  NearbyExhibitionList,
  NearbyQuery,
} from './dto/discovery.dto';

export const MAX_BOUNDS_RESULTS = 200;

/** Leaves room for the exhibitions that are closed on a typical day. */
const INITIAL_CANDIDATE_LIMIT = 300;
const CANDIDATE_GROWTH_FACTOR = 4;

export interface Circle {
  center: Coordinates;
  radiusMeters: number;
}

/** SQL narrows by location and date range; `getAvailability` decides what is open. */
@Injectable()
export class DiscoveryService {
  constructor(private readonly repository: DiscoveryRepository) {}

  async listNearby({ lat, lng, date }: NearbyQuery): Promise<NearbyExhibitionList> {
    const center = { lat, lng };
    const boxes = splitAtAntimeridian(getBoundsAround(center, NEARBY_RADIUS_METERS));
    const rows = await Promise.all(
      boxes.map((box) => this.repository.findExhibitionsInBox(box, date)),
    );
    const items = sortByDistance(rows.flat(), center, date)
      .filter(({ distanceMeters }) => distanceMeters <= NEARBY_RADIUS_METERS)
      .filter(({ exhibition }) => exhibition.availability.status === 'open')
      .map(({ exhibition, distanceMeters }) => ({
        ...exhibition,
        distanceMeters: Math.round(distanceMeters),
      }));
    return { items };
  }

  async listInBounds({ bounds, date }: BoundsQuery): Promise<BoundsResult> {
    const center = getBoundsCenter(bounds);
    const schedulesByBox = await Promise.all(
      splitAtAntimeridian(bounds).map((box) => this.findOpenSchedules(box, center, date)),
    );
    const schedules = schedulesByBox.flat();
    const nearestIds = schedules
      .map((schedule) => ({ id: schedule.id, distanceMeters: getDistanceMeters(center, schedule) }))
      .sort((first, second) => first.distanceMeters - second.distanceMeters)
      .slice(0, MAX_BOUNDS_RESULTS)
      .map(({ id }) => id);
    const rows = await this.repository.findExhibitionsByIds(nearestIds);
    return {
      items: sortByDistance(rows, center, date).map(({ exhibition }) => exhibition),
      isTruncated: schedules.length > MAX_BOUNDS_RESULTS,
    };
  }

  /** Returns the number of open exhibitions in each circle, in the same order. */
  async countOpenExhibitions(circles: Circle[], date?: string): Promise<number[]> {
    const boxes = circles.flatMap(({ center, radiusMeters }, areaIndex) =>
      splitAtAntimeridian(getBoundsAround(center, radiusMeters)).map((box) => ({
        ...box,
        areaIndex,
      })),
    );
    const counts = circles.map(() => 0);
    for (const schedule of await this.repository.findSchedulesInBoxes(boxes, date)) {
      const { center, radiusMeters } = circles[schedule.areaIndex];
      if (isOpen(schedule, date) && getDistanceMeters(center, schedule) <= radiusMeters) {
        counts[schedule.areaIndex] += 1;
      }
    }
    return counts;
  }

  /** Reads more candidates until the open ones exceed the cap, so closed ones never use it up. */
  private async findOpenSchedules(
    box: Bounds,
    boundsCenter: Coordinates,
    date?: string,
  ): Promise<ScheduleRow[]> {
    const center = alignWithBox(boundsCenter, box);
    for (let limit = INITIAL_CANDIDATE_LIMIT; ; limit *= CANDIDATE_GROWTH_FACTOR) {
      const candidates = await this.repository.findNearestSchedules(box, { center, limit, date });
      const openSchedules = candidates.filter((schedule) => isOpen(schedule, date));
      if (openSchedules.length > MAX_BOUNDS_RESULTS || candidates.length < limit) {
        return openSchedules;
      }
    }
  }
}

function isOpen(schedule: ScheduleRow, date?: string): boolean {
  return getAvailability(schedule, date ?? schedule.localDate).status === 'open';
}

function sortByDistance(
  rows: ExhibitionRow[],
  center: Coordinates,
  date?: string,
): { exhibition: Exhibition; distanceMeters: number }[] {
  return rows
    .map((row) => ({
      exhibition: toExhibition(row, date),
      distanceMeters: getDistanceMeters(center, row.hall),
    }))
    .sort(
      (first, second) =>
        first.distanceMeters - second.distanceMeters ||
        first.exhibition.id.localeCompare(second.exhibition.id),
    );
}
