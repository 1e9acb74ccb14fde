import { type Coordinates, EARTH_RADIUS_METERS } from '@hallway/core';
import type { Position } from 'geojson';

import type { MapOverlay } from '../services/map';

const OVERLAY_ID = 'circle';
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
