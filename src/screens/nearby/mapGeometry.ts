import { type Bounds, type Coordinates, getBoundsAround, wrapLongitude } from '@hallway/core';

function getLongitudeSpan({ west, east }: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

/** A map reports longitudes beyond 180 degrees on a repeated world, which the API refuses. */
export function normalizeBounds(bounds: Bounds): Bounds {
  const isWholeWorld = getLongitudeSpan(bounds) >= 360;
  return {
    west: isWholeWorld ? -180 : wrapLongitude(bounds.west),
    south: Math.max(bounds.south, -90),
    east: isWholeWorld ? 180 : wrapLongitude(bounds.east),
    north: Math.min(bounds.north, 90),
  };
}

/** Adds `ratio` of the width and of the height to each side. */
export function expandBounds(bounds: Bounds, ratio: number): Bounds {
  const lngSpan = getLongitudeSpan(bounds);
  const latMargin = (bounds.north - bounds.south) * ratio;
  return normalizeBounds({
    west: bounds.west - lngSpan * ratio,
    south: bounds.south - latMargin,
    east: bounds.west + lngSpan * (1 + ratio),
    north: bounds.north + latMargin,
  });
}

/** The bounds of a circle for a camera, which needs `east` above `west` on the antimeridian too. */
export function getCameraBounds(center: Coordinates, radiusMeters: number): Bounds {
  const bounds = getBoundsAround(center, radiusMeters);
  return { ...bounds, east: bounds.west + getLongitudeSpan(bounds) };
}
