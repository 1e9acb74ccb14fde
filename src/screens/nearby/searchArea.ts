import {
  type Bounds,
  type Coordinates,
  getAvailability,
  getBoundsAround,
  getDistanceMeters,
  isInBounds,
  NEARBY_RADIUS_METERS,
} from '@hallway/core';

import type { DistrictWithCount, Exhibition } from '../../api/types';
import type { UserLocation } from '../../hooks/useUserLocation';
import { getLocalDateTime } from '../../lib/dates';
import { getDistrictCenter } from '../../lib/districts';
import type { Position } from '../../services/location';

/** Beyond this distance a hall is taken to be in another city. */
export const SAME_CITY_METERS = 50_000;

const MIN_ORIGIN_SHIFT_METERS = 40;
const MAX_ORIGIN_SHIFT_METERS = 150;

/** What the user asked to see. */
export type AreaSelection =
  | { kind: 'nearby' }
  | { kind: 'district'; districtId: string }
  | { kind: 'bounds'; bounds: Bounds };

export type SearchArea =
  | { kind: 'nearby'; center: Coordinates }
  | { kind: 'district'; district: DistrictWithCount }
  | { kind: 'bounds'; bounds: Bounds };

/** Whether `position` is further from `origin` than GPS noise explains. */
export function exceedsOriginThreshold(origin: Coordinates, position: Position): boolean {
  const thresholdMeters = Math.min(
    Math.max(position.accuracyMeters, MIN_ORIGIN_SHIFT_METERS),
    MAX_ORIGIN_SHIFT_METERS,
  );
  return getDistanceMeters(origin, position) > thresholdMeters;
}

interface AreaContext {
  origin: Coordinates | null;
  locationStatus: UserLocation['status'];
  districts: readonly DistrictWithCount[] | undefined;
}

/** Without a position, the first district replaces the nearby search. Null if none is known yet. */
export function resolveSearchArea(
  selection: AreaSelection,
  { origin, locationStatus, districts = [] }: AreaContext,
): SearchArea | null {
  if (selection.kind === 'bounds') {
    return selection;
  }
  if (selection.kind === 'district') {
    const district = districts.find(({ id }) => id === selection.districtId);
    return district ? { kind: 'district', district } : null;
  }
  if (origin) {
    return { kind: 'nearby', center: origin };
  }
  const [district] = districts;
  return district && locationStatus !== 'pending' ? { kind: 'district', district } : null;
}

export function getDistrictBounds(district: DistrictWithCount): Bounds {
  return getBoundsAround(getDistrictCenter(district), district.radiusMeters);
}

/** A district is a circle, so that its list has as many rows as its chip counts. */
function isInSearchArea(point: Coordinates, area: SearchArea): boolean {
  switch (area.kind) {
    case 'nearby':
      return getDistanceMeters(area.center, point) <= NEARBY_RADIUS_METERS;
    case 'district':
      return (
        getDistanceMeters(getDistrictCenter(area.district), point) <= area.district.radiusMeters
      );
    case 'bounds':
      return isInBounds(point, area.bounds);
  }
}

interface DayFilter {
  /** Defaults to each hall's date at `nowMs`. */
  date: string | undefined;
  nowMs: number;
}

function resolveDate({ hall }: Exhibition, { date, nowMs }: DayFilter): string {
  return date ?? getLocalDateTime(nowMs, hall.timeZone).date;
}

export function filterOpenInArea(
  exhibitions: readonly Exhibition[],
  area: SearchArea,
  day: DayFilter,
): Exhibition[] {
  return exhibitions.filter(
    (exhibition) =>
      isInSearchArea(exhibition.hall, area) &&
      getAvailability(exhibition, resolveDate(exhibition, day)).status === 'open',
  );
}

/** Leaves out what has ended or is no longer listed. */
export function filterCurrent(exhibitions: readonly Exhibition[], day: DayFilter): Exhibition[] {
  return exhibitions.filter(
    (exhibition) => exhibition.published && exhibition.endDate >= resolveDate(exhibition, day),
  );
}

/** Nearest first. Without an `origin` the order is kept. */
export function sortByDistance(
  exhibitions: Exhibition[],
  origin: Coordinates | null,
): Exhibition[] {
  if (!origin) {
    return exhibitions;
  }
  return exhibitions
    .map((exhibition) => ({ exhibition, meters: getDistanceMeters(origin, exhibition.hall) }))
    .sort((a, b) => a.meters - b.meters)
    .map(({ exhibition }) => exhibition);
}
