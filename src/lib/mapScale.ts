import { type Coordinates, EARTH_RADIUS_METERS } from '@hallway/core';

export const MAX_ZOOM = 18;

export const WORLD_CAMERA: { center: Coordinates; zoom: number } = {
  center: { lat: 25, lng: 0 },
  zoom: 0,
};

/** The width of the world at zoom 0, in points, as MapLibre defines its zoom levels. */
const TILE_SIZE = 512;

export function getMetersPerPoint(lat: number, zoom: number): number {
  const parallelMeters = 2 * Math.PI * EARTH_RADIUS_METERS * Math.cos((lat * Math.PI) / 180);
  return parallelMeters / (TILE_SIZE * 2 ** zoom);
}
