import type { Position } from 'geojson';

import { offsetPosition } from './geometry';
import type { SchematicCity } from './types';

type Axis = 0 | 1;

const AXES: Axis[] = [0, 1];
const BLOCKS_PER_MAJOR_ROAD = 7;
/** Half the side of the square that each road class covers. */
const MAJOR_EXTENT_METERS = 21_000;
const MINOR_EXTENT_METERS = 9_000;
const WARP_SCALE_METERS = 900;
const MINOR_GAP_PROBABILITY = 0.1;

/** A deterministic hash of two integers into [0, 1). */
function getNoise(first: number, second: number): number {
  const value = Math.sin(first * 127.1 + second * 311.7) * 43_758.5453;
  return value - Math.floor(value);
}

/** Meters from the city's center to street `index`. The jitter makes block sizes uneven. */
function getStreetOffset(city: SchematicCity, axis: Axis, index: number): number {
  return (index + 0.55 * getNoise(index, axis)) * city.blockMeters[axis];
}

function getIntersection(
  city: SchematicCity,
  axis: Axis,
  index: number,
  crossIndex: number,
): Position {
  const x = getStreetOffset(city, 0, axis === 0 ? index : crossIndex);
  const y = getStreetOffset(city, 1, axis === 0 ? crossIndex : index);
  return offsetPosition(
    city.center,
    x + city.warpMeters * Math.sin(y / WARP_SCALE_METERS),
    y + city.warpMeters * Math.sin(x / WARP_SCALE_METERS),
    city.bearingDegrees,
  );
}

/** Indexes of the major roads within `extentMeters` of the city's center. */
function getMajorIndexes(city: SchematicCity, axis: Axis, extentMeters: number): number[] {
  const count = Math.round(extentMeters / city.blockMeters[axis] / BLOCKS_PER_MAJOR_ROAD);
  return Array.from(
    { length: 2 * count + 1 },
    (_, index) => (index - count) * BLOCKS_PER_MAJOR_ROAD,
  );
}

function getCrossAxis(axis: Axis): Axis {
  return axis === 0 ? 1 : 0;
}

export function buildMajorRoads(city: SchematicCity): Position[][] {
  return AXES.flatMap((axis) => {
    const crossIndexes = getMajorIndexes(city, getCrossAxis(axis), MAJOR_EXTENT_METERS);
    return getMajorIndexes(city, axis, MAJOR_EXTENT_METERS).map((index) =>
      crossIndexes.map((crossIndex) => getIntersection(city, axis, index, crossIndex)),
    );
  });
}

/** Splits street `index` into lines by omitting some of its segments between major roads. */
function buildMinorStreet(city: SchematicCity, axis: Axis, index: number): Position[][] {
  const lines: Position[][] = [];
  let line: Position[] = [];
  for (const crossIndex of getMajorIndexes(city, getCrossAxis(axis), MINOR_EXTENT_METERS)) {
    line.push(getIntersection(city, axis, index, crossIndex));
    if (getNoise(index, crossIndex + axis) < MINOR_GAP_PROBABILITY) {
      lines.push(line);
      line = [];
    }
  }
  return [...lines, line].filter((positions) => positions.length > 1);
}

export function buildMinorRoads(city: SchematicCity): Position[][] {
  return AXES.flatMap((axis) =>
    getMajorIndexes(city, axis, MINOR_EXTENT_METERS)
      .flatMap((majorIndex) =>
        Array.from({ length: BLOCKS_PER_MAJOR_ROAD - 1 }, (_, offset) => majorIndex + offset + 1),
      )
      .flatMap((index) => buildMinorStreet(city, axis, index)),
  );
}
