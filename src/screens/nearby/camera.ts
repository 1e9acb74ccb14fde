import { type Coordinates, getDistanceMeters, NEARBY_RADIUS_METERS } from '@hallway/core';

import type { DistrictWithCount } from '../../api/types';
import { getDistrictCenter } from '../../lib/districts';
import { getMetersPerPoint, WORLD_CAMERA } from '../../lib/mapScale';
import type { MapCamera } from '../../services/map';
import { getCameraBounds } from './mapGeometry';
import { SAME_CITY_METERS, type SearchArea } from './searchArea';

const NEIGHBORHOOD_ZOOM = 14;
/** Half the map's uncovered height on a typical phone, in points. */
const VISIBLE_RADIUS = 130;
/** Keeps a pin clear of the map's edge. */
const PIN_MARGIN_FACTOR = 1.1;

/**
 * How far from the area's center the camera must reach: to every hall of a district, and around
 * the user to the nearest hall, which lies outside the circle when only saved ones are shown.
 */
export function getPinRadiusMeters(area: SearchArea | null, halls: readonly Coordinates[]): number {
  if (!area || area.kind === 'bounds') {
    return 0;
  }
  const center = area.kind === 'nearby' ? area.center : getDistrictCenter(area.district);
  const limitMeters = area.kind === 'nearby' ? SAME_CITY_METERS : area.district.radiusMeters;
  const distances = halls
    .map((hall) => getDistanceMeters(center, hall))
    .filter((meters) => meters <= limitMeters)
    .sort((a, b) => a - b);
  return distances.at(area.kind === 'nearby' ? 0 : -1) ?? 0;
}

/** The district's own zoom, unless that would hide a pin. */
function getDistrictCamera(district: DistrictWithCount, pinRadiusMeters: number): MapCamera {
  const center = getDistrictCenter(district);
  const metersPerPoint = getMetersPerPoint(center.lat, district.zoom);
  return pinRadiusMeters <= VISIBLE_RADIUS * metersPerPoint
    ? { center, zoom: district.zoom }
    : { bounds: getCameraBounds(center, pinRadiusMeters * PIN_MARGIN_FACTOR) };
}

export function getAreaCamera(area: SearchArea, pinRadiusMeters: number): MapCamera {
  switch (area.kind) {
    case 'nearby': {
      const radiusMeters =
        pinRadiusMeters > NEARBY_RADIUS_METERS
          ? pinRadiusMeters * PIN_MARGIN_FACTOR
          : NEARBY_RADIUS_METERS;
      return { bounds: getCameraBounds(area.center, radiusMeters) };
    }
    case 'district':
      return getDistrictCamera(area.district, pinRadiusMeters);
    case 'bounds':
      return { bounds: area.bounds };
  }
}

/** The camera while there is no area to search. */
export function getFallbackCamera(center: Coordinates | undefined): MapCamera {
  return center ? { center, zoom: NEIGHBORHOOD_ZOOM } : WORLD_CAMERA;
}
