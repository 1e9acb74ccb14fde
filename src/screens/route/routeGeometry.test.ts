import { isInBounds } from '@hallway/core';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { buildHall } from '../../../dev/memory-api/factories';
import { getPointNorth } from '../../../dev/testing/routeFixtures';
import { COLORS } from '../../theme/colors';
import {
  createRouteOverlay,
  formatStopNumbers,
  getLegFeatures,
  getRouteBounds,
  getStopPins,
} from './routeGeometry';

const hall = buildHall(getPointNorth(0));
const neighboringHall = buildHall(getPointNorth(200));

function countPins(halls: (typeof hall)[], zoom: number): number {
  const stops = halls.map((stopHall, index) => ({ hall: stopHall, stopNumber: index + 1 }));
  return getStopPins(stops, zoom).length;
}

test('gives stops in one hall one pin', () => {
  expect(countPins([hall, neighboringHall, hall], 16)).toBe(2);
});

test('gives halls one pin when they would overlap at the zoom', () => {
  expect(countPins([hall, neighboringHall], 11)).toBe(1);
});

test.each([
  [[2], '2'],
  [[2, 3, 4], '2–4'],
  [[2, 5], '2, 5'],
])('formats the stop numbers %j as %s', (stopNumbers, expectedText) => {
  expect(formatStopNumbers(stopNumbers)).toBe(expectedText);
});

test('marks only the leg that is too far to walk', () => {
  const features = getLegFeatures([0, 300, 3300].map(getPointNorth));

  expect(features.map(({ properties }) => properties.isTooFar)).toEqual([false, true]);
});

test('draws no line between two visits in one hall', () => {
  expect(getLegFeatures([hall, hall])).toEqual([]);
});

test('creates layers that the MapLibre style specification accepts', () => {
  const { id, data, layers } = createRouteOverlay([hall, neighboringHall], COLORS.light);

  const errors = validateStyleMin({
    version: 8,
    sources: { [id]: { type: 'geojson', data } },
    layers,
  });

  expect(errors).toEqual([]);
});

test('returns bounds that contain every point', () => {
  const points = [0, 300, -900].map(getPointNorth);

  const bounds = getRouteBounds(points);

  expect(points.every((point) => isInBounds(point, bounds))).toBe(true);
});

test('returns bounds with an area for a single point', () => {
  const { north, south } = getRouteBounds([hall]);

  expect(north).toBeGreaterThan(south);
});
