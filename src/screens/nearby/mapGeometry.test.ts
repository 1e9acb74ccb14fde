import { getDistanceMeters } from '@hallway/core';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { createMapboxBasemap, createMapStyle } from '../../lib/mapStyle';
import { COLORS, MAP_PALETTES } from '../../theme/colors';
import {
  createCircleOverlay,
  expandBounds,
  getCameraBounds,
  getCircleRing,
  normalizeBounds,
} from './mapGeometry';

const SEOUL = { lat: 37.5796, lng: 126.981 };

describe('getCircleRing', () => {
  test.each([0, 37.5, -70])('keeps every vertex at the radius at latitude %d', (centerLat) => {
    const center = { lat: centerLat, lng: 179.999 };

    const ring = getCircleRing(center, 500);

    for (const [lng, lat] of ring) {
      expect(getDistanceMeters(center, { lat: lat!, lng: lng! })).toBeCloseTo(500, 0);
    }
  });

  test('ends at its first vertex', () => {
    const ring = getCircleRing(SEOUL, 500);

    expect(ring.at(-1)).toEqual(ring[0]);
  });
});

describe('createCircleOverlay', () => {
  test.each([
    ['light', 'pk.test'],
    ['dark', 'pk.test'],
    ['light', undefined],
  ] as const)('makes a valid MapLibre style with the %s basemap and token %s', (scheme, token) => {
    const style = createMapStyle(createMapboxBasemap(token, scheme), MAP_PALETTES[scheme]);
    const { id, data, layers } = createCircleOverlay(SEOUL, 500, COLORS[scheme].primary);

    const errors = validateStyleMin({
      ...style,
      sources: { ...style.sources, [id]: { type: 'geojson', data } },
      layers: [...style.layers, ...layers],
    });

    expect(errors).toEqual([]);
  });
});

describe('normalizeBounds', () => {
  test.each([
    ['across the antimeridian', { west: 170, east: 190 }, { west: 170, east: -170 }],
    ['on a repeated world', { west: 370, east: 380 }, { west: 10, east: 20 }],
    ['wider than the world', { west: -200, east: 200 }, { west: -180, east: 180 }],
  ])('wraps bounds %s', (_name, longitudes, expectedLongitudes) => {
    expect(normalizeBounds({ ...longitudes, south: 0, north: 1 })).toMatchObject(
      expectedLongitudes,
    );
  });
});

describe('expandBounds', () => {
  test('expands bounds that cross the antimeridian', () => {
    expect(expandBounds({ west: 178, south: 0, east: -178, north: 2 }, 0.5)).toEqual({
      west: 176,
      south: -1,
      east: -176,
      north: 3,
    });
  });
});

describe('getCameraBounds', () => {
  test('keeps east above west on the antimeridian', () => {
    const { west, east } = getCameraBounds({ lat: 0, lng: 179.999 }, 500);

    expect(east - west).toBeCloseTo(0.009, 3);
  });
});
