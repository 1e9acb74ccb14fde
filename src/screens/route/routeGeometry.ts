import {
  type Bounds,
  type Coordinates,
  estimateLeg,
  getBoundsAround,
  getDistanceMeters,
} from '@hallway/core';
import type { Feature, LineString } from 'geojson';

import { getMetersPerPoint } from '../../lib/mapScale';
import type { MapOverlay } from '../../services/map';
import type { Colors } from '../../theme/colors';

const OVERLAY_ID = 'route';
/** Keeps the camera from zooming to a single point. */
const POINT_MARGIN_METERS = 40;
/** In points, between the centers of two pins. */
const MIN_PIN_DISTANCE = 24;

export interface MapStop {
  stopNumber: number;
  hall: Coordinates & { id: string; name: string };
}

export interface StopPin {
  /** The hall of the pin's first stop, which is where the pin is drawn. */
  hall: MapStop['hall'];
  stops: MapStop[];
}

/** Whether a marker at `point` would be hidden by a pin at `hall`. */
export function isOverlapping(point: Coordinates, hall: Coordinates, zoom: number): boolean {
  return getDistanceMeters(point, hall) < MIN_PIN_DISTANCE * getMetersPerPoint(hall.lat, zoom);
}

/** Stops in one hall share a pin, and so do stops whose pins would hide each other at `zoom`. */
export function getStopPins(stops: readonly MapStop[], zoom: number): StopPin[] {
  const pins: StopPin[] = [];
  for (const stop of stops) {
    const sharedPin = pins.find(({ hall }) => isOverlapping(stop.hall, hall, zoom));
    if (sharedPin) {
      sharedPin.stops.push(stop);
    } else {
      pins.push({ hall: stop.hall, stops: [stop] });
    }
  }
  return pins;
}

/** "2", "2–4" or "2, 5". `stopNumbers` is ascending. */
export function formatStopNumbers(stopNumbers: readonly number[]): string {
  const firstNumber = Math.min(...stopNumbers);
  const lastNumber = Math.max(...stopNumbers);
  const isRange = stopNumbers.length > 1 && lastNumber - firstNumber === stopNumbers.length - 1;
  return isRange ? `${firstNumber}–${lastNumber}` : stopNumbers.join(', ');
}

/** One line for each pair of consecutive points that are apart. */
export function getLegFeatures(
  points: readonly Coordinates[],
): Feature<LineString, { isTooFar: boolean }>[] {
  return points.flatMap((to, index) => {
    const from = points[index - 1] ?? to;
    const { legMeters, isTooFar } = estimateLeg(from, to);
    if (legMeters === 0) {
      return [];
    }
    const coordinates = [from, to].map(({ lng, lat }) => [lng, lat]);
    return {
      type: 'Feature',
      properties: { isTooFar },
      geometry: { type: 'LineString', coordinates },
    };
  });
}

/** Solid lines for walks, and dashed lines for legs that are too far to walk. */
export function createRouteOverlay(points: readonly Coordinates[], colors: Colors): MapOverlay {
  return {
    id: OVERLAY_ID,
    data: { type: 'FeatureCollection', features: getLegFeatures(points) },
    layers: [
      {
        id: 'route-walk',
        type: 'line',
        source: OVERLAY_ID,
        filter: ['==', ['get', 'isTooFar'], false],
        layout: { 'line-cap': 'round' },
        paint: { 'line-color': colors.primary, 'line-width': 4 },
      },
      {
        id: 'route-too-far',
        type: 'line',
        source: OVERLAY_ID,
        filter: ['==', ['get', 'isTooFar'], true],
        layout: { 'line-cap': 'round' },
        paint: { 'line-color': colors.warning, 'line-width': 4, 'line-dasharray': [0.5, 2] },
      },
    ],
  };
}

/** `points` must not be empty. */
export function getRouteBounds(points: readonly Coordinates[]): Bounds {
  const pointBounds = points.map((point) => getBoundsAround(point, POINT_MARGIN_METERS));
  return {
    west: Math.min(...pointBounds.map(({ west }) => west)),
    south: Math.min(...pointBounds.map(({ south }) => south)),
    east: Math.max(...pointBounds.map(({ east }) => east)),
    north: Math.max(...pointBounds.map(({ north }) => north)),
  };
}
