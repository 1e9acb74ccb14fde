import { TOO_FAR_METERS } from './limits';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** `west > east` means that the bounds cross the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Leg {
  legMeters: number;
  legMinutes: number;
  isTooFar: boolean;
}

export const EARTH_RADIUS_METERS = 6_371_008.8;

/** Ratio of street distance to straight-line distance. */
const DETOUR_FACTOR = 1.3;
/** 4.5 km/h. */
const WALKING_METERS_PER_MINUTE = 75;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance, not rounded. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  // Rounding can take the value above 1 for antipodal points.
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function estimateLeg(from: Coordinates, to: Coordinates): Leg {
  const legMeters = Math.round(getDistanceMeters(from, to) * DETOUR_FACTOR);
  return {
    legMeters,
    legMinutes: Math.ceil(legMeters / WALKING_METERS_PER_MINUTE),
    isTooFar: legMeters > TOO_FAR_METERS,
  };
}

/** Maps any longitude into the range -180 to 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** The smallest bounds that contain the circle. A circle around a pole spans every longitude. */
export function getBoundsAround(center: Coordinates, radiusMeters: number): Bounds {
  const angularRadius = radiusMeters / EARTH_RADIUS_METERS;
  const south = center.lat - angularRadius / RADIANS_PER_DEGREE;
  const north = center.lat + angularRadius / RADIANS_PER_DEGREE;
  if (south <= -90 || north >= 90) {
    return { west: -180, south: Math.max(south, -90), east: 180, north: Math.min(north, 90) };
  }
  const lngOffset =
    Math.asin(Math.sin(angularRadius) / Math.cos(center.lat * RADIANS_PER_DEGREE)) /
    RADIANS_PER_DEGREE;
  return {
    west: wrapLongitude(center.lng - lngOffset),
    south,
    east: wrapLongitude(center.lng + lngOffset),
    north,
  };
}

export function isInBounds(point: Coordinates, bounds: Bounds): boolean {
  const { west, south, east, north } = bounds;
  if (point.lat < south || point.lat > north) return false;
  return west <= east
    ? point.lng >= west && point.lng <= east
    : point.lng >= west || point.lng <= east;
}
