import type { Position } from 'geojson';

/** Every position is `[lng, lat]`. Outlines are approximate and not fit for navigation. */
export interface SchematicCity {
  center: Position;
  /** Clockwise rotation of the street grid from north. */
  bearingDegrees: number;
  /** Mean block size along the grid's x and y axes. */
  blockMeters: [number, number];
  /** Amplitude of the wave that bends the grid; 0 keeps streets straight. */
  warpMeters: number;
  rivers: { widthMeters: number; centerline: Position[] }[];
  lakes: Position[][];
  parks: Position[][];
  bridges: Position[][];
}
