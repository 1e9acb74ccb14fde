import { type Coordinates, EARTH_RADIUS_METERS } from '@hallway/core';
import { screen } from '@testing-library/react-native';

import type { Exhibition, PlacedHall } from '../../src/api/types';
import { DEFAULT_DEVICE_STATE } from '../fakes/deviceState';
import { buildExhibition, buildHall } from '../memory-api/factories';

const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;

/** A point north of the fake device. 300 m is a walk of 6 minutes. */
export function getPointNorth(meters: number): Coordinates {
  const { lat, lng } = DEFAULT_DEVICE_STATE.coordinates;
  return { lat: lat + meters / METERS_PER_DEGREE, lng };
}

/** An exhibition in its own hall, which is named "`title` Hall". */
export function buildStop(
  title: string,
  northMeters: number,
  hallOverrides: Partial<PlacedHall> = {},
): Exhibition {
  const hall = buildHall({
    name: `${title} Hall`,
    ...getPointNorth(northMeters),
    ...hallOverrides,
  });
  return buildExhibition({ title, hall });
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}
