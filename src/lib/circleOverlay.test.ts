import { getDistanceMeters } from '@hallway/core';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { COLORS, MAP_PALETTES } from '../theme/colors';
import { createCircleOverlay, getCircleRing } from './circleOverlay';
import { createMapboxBasemap, createMapStyle } from './mapStyle';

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
