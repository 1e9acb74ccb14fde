import { type Bounds, type Coordinates, wrapLongitude } from '@hallway/core';

/** Returns one box, or two when the bounds cross the antimeridian. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Coordinates {
  const width = west <= east ? east - west : east - west + 360;
  return { lat: (south + north) / 2, lng: wrapLongitude(west + width / 2) };
}

/** Shifts `point` by a full turn if that brings it nearer to `box` on the flat map. */
export function alignWithBox(point: Coordinates, box: Bounds): Coordinates {
  const turnCount = Math.round((getBoundsCenter(box).lng - point.lng) / 360);
  return { lat: point.lat, lng: point.lng + 360 * turnCount };
}
