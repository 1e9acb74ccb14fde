import type { Position } from 'geojson';

const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getMetersPerLngDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Moves `origin` by `x` and `y` meters along axes rotated clockwise by `bearingDegrees`. */
export function offsetPosition(
  origin: Position,
  x: number,
  y: number,
  bearingDegrees: number,
): Position {
  const [lng = 0, lat = 0] = origin;
  const sin = Math.sin(bearingDegrees * RADIANS_PER_DEGREE);
  const cos = Math.cos(bearingDegrees * RADIANS_PER_DEGREE);
  return [
    lng + (x * cos + y * sin) / getMetersPerLngDegree(lat),
    lat + (y * cos - x * sin) / METERS_PER_DEGREE,
  ];
}

function getBearingDegrees(
  [fromLng = 0, fromLat = 0]: Position,
  [toLng = 0, toLat = 0]: Position,
): number {
  const eastMeters = (toLng - fromLng) * getMetersPerLngDegree(fromLat);
  const northMeters = (toLat - fromLat) * METERS_PER_DEGREE;
  return Math.atan2(eastMeters, northMeters) / RADIANS_PER_DEGREE;
}

function interpolate(
  [fromLng = 0, fromLat = 0]: Position,
  [toLng = 0, toLat = 0]: Position,
  fraction: number,
): Position {
  return [fromLng + (toLng - fromLng) * fraction, fromLat + (toLat - fromLat) * fraction];
}

/** One pass of Chaikin's algorithm, which drops `fraction` of each segment at both of its ends. */
function cutCorners(line: Position[], fraction: number): Position[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1];
    return to ? [interpolate(from, to, fraction), interpolate(from, to, 1 - fraction)] : [];
  });
}

function closeRing(positions: Position[]): Position[] {
  return [...positions, ...positions.slice(0, 1)];
}

function smoothLine(line: Position[]): Position[] {
  return [...line.slice(0, 1), ...cutCorners(line, 0.25), ...line.slice(-1)];
}

/** Returns a closed ring with rounded corners. */
export function buildRoundedRing(corners: Position[]): Position[] {
  return [0.12, 0.15, 0.25].reduce(
    (ring, fraction) => closeRing(cutCorners(ring, fraction)),
    closeRing(corners),
  );
}

/** Returns a closed ring around the smoothed `centerline`. A wide line layer would clip at tile edges. */
export function buildRiverRing(centerline: Position[], widthMeters: number): Position[] {
  const line = smoothLine(smoothLine(smoothLine(centerline)));
  const buildOffsetLine = (offsetMeters: number) =>
    line.map((position, index) => {
      const bearing = getBearingDegrees(line[index - 1] ?? position, line[index + 1] ?? position);
      return offsetPosition(position, offsetMeters, 0, bearing);
    });
  return closeRing([
    ...buildOffsetLine(widthMeters / 2),
    ...buildOffsetLine(-widthMeters / 2).reverse(),
  ]);
}
