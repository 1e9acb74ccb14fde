import { expandBounds, getCameraBounds, normalizeBounds } from './mapGeometry';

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
