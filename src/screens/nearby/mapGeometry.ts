import {
  type Bounds,
  type Coordinates,
  EARTH_RADIUS_METERS,
  getBoundsAround,
  wrapLongitude,
} from '@hallway/core';
import type { Position } from 'geojson';

import type { MapOverlay } from '../../services/map';

const OVERLAY_ID = 'nearby-circle';
const CIRCLE_SEGMENT_COUNT = 96;
const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * A closed counterclockwise ring of `[lng, lat]`. Longitudes are not wrapped, so that a circle on
 * the antimeridian stays in one piece. The ground is taken as flat, which holds for a few km.
 */
export function getCircleRing(center: Coordinates, radiusMeters: number): Position[] {
  const latRadius = radiusMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  const lngRadius = latRadius / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return [center.lng + lngRadius * Math.cos(angle), center.lat + latRadius * Math.sin(angle)];
  });
}

export function createCircleOverlay(
  center: Coordinates,
  radiusMeters: number,
  color: string,
): MapOverlay {
  const coordinates = [getCircleRing(center, radiusMeters)];
  return {
    id: OVERLAY_ID,
    data: {
      type: 'FeatureCollection',
      features: [{ type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates } }],
    },
    layers: [
      {
        id: `${OVERLAY_ID}-fill`,
        type: 'fill',
        source: OVERLAY_ID,
        paint: { 'fill-color': color, 'fill-opacity': 0.1 },
      },
      {
        id: `${OVERLAY_ID}-outline`,
        type: 'line',
        source: OVERLAY_ID,
        paint: { 'line-color': color, 'line-width': 1.5 },
      },
    ],
  };
}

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
