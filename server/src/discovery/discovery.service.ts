import {
  type Coordinates,
  type ExhibitionSchedule,
  getAvailability,
  getBoundsAround,
  getDistanceMeters,
  NEARBY_RADIUS_METERS,
} from '@hallway/core';
import { Injectable } from '@nestjs/common';

import { type ExhibitionRow, toExhibition } from '../exhibitions/exhibition-row';
import { alignWithBox, getBoundsCenter, splitAtAntimeridian } from './bounds';
import { DiscoveryRepository } from './discovery.repository';
import type {
  BoundsQuery,
  BoundsResult,
  NearbyExhibitionList,
  NearbyQuery,
} from './dto/discovery.dto';

export const MAX_BOUNDS_RESULTS = 200;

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
    const items = sortByDistance(rows.flat(), center)
      .filter(
        ({ row, distanceMeters }) => distanceMeters <= NEARBY_RADIUS_METERS && isOpen(row, date),
      )
      .map(({ row, distanceMeters }) =>
        Object.assign(toExhibition(row, date), { distanceMeters: Math.round(distanceMeters) }),
      );
    return { items };
  }

  /** Reads until the open exhibitions exceed the cap, so closed ones never use it up. */
  async listInBounds({ bounds, date }: BoundsQuery): Promise<BoundsResult> {
    const center = getBoundsCenter(bounds);
    const rowsByBox = await Promise.all(
      splitAtAntimeridian(bounds).map((box) =>
        this.repository.findNearestExhibitions(box, {
          center: alignWithBox(center, box),
          date,
          minCount: MAX_BOUNDS_RESULTS + 1,
          isIncluded: (row) => isOpen(row, date),
        }),
      ),
    );
    const rows = rowsByBox.flat();
    const items = sortByDistance(rows, center)
      .slice(0, MAX_BOUNDS_RESULTS)
      .map(({ row }) => toExhibition(row, date));
    return { items, isTruncated: rows.length > MAX_BOUNDS_RESULTS };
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
}

function isOpen(schedule: ExhibitionSchedule & { localDate: string }, date?: string): boolean {
  return getAvailability(schedule, date ?? schedule.localDate).status === 'open';
}

function sortByDistance(
  rows: ExhibitionRow[],
  center: Coordinates,
): { row: ExhibitionRow; distanceMeters: number }[] {
  return rows
    .map((row) => ({ row, distanceMeters: getDistanceMeters(center, row.hall) }))
    .sort(
      (first, second) =>
        first.distanceMeters - second.distanceMeters || first.row.id.localeCompare(second.row.id),
    );
}
