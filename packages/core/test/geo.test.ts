import { describe, expect, it } from 'vitest';

import { estimateLeg, getBoundsAround, getDistanceMeters, isInBounds, wrapLongitude } from '../src';
import { getPointAt } from './factories';

describe('getDistanceMeters', () => {
  it('measures one degree of latitude', () => {
    expect(getDistanceMeters({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111_195.08, 1);
  });

  it('takes the short way across the antimeridian', () => {
    expect(getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
      111_195.08,
      1,
    );
  });
});

describe('estimateLeg', () => {
  it('multiplies the straight line by 1.3', () => {
    expect(estimateLeg({ lat: 0, lng: 0 }, { lat: 0.01, lng: 0 }).legMeters).toBe(1_446);
  });

  it.each([
    [0, 0],
    [750, 10],
    [751, 11],
  ])('walks %i meters in %i minutes', (meters, expected) => {
    expect(estimateLeg(getPointAt(0), getPointAt(meters)).legMinutes).toBe(expected);
  });

  it.each([
    [2_000, false],
    [2_001, true],
  ])('marks %i meters as too far: %s', (meters, expected) => {
    expect(estimateLeg(getPointAt(0), getPointAt(meters)).isTooFar).toBe(expected);
  });
});

describe('getBoundsAround', () => {
  it('reaches the radius to the north', () => {
    const center = { lat: 60, lng: 10 };

    const { north } = getBoundsAround(center, 500);

    expect(getDistanceMeters(center, { ...center, lat: north })).toBeCloseTo(500);
  });

  it('reaches the radius to the east', () => {
    const center = { lat: 60, lng: 10 };

    const { east } = getBoundsAround(center, 500);

    expect(getDistanceMeters(center, { ...center, lng: east })).toBeCloseTo(500);
  });

  it('puts west above east across the antimeridian', () => {
    const { west, east } = getBoundsAround({ lat: 0, lng: 179.999 }, 500);

    expect(west).toBeGreaterThan(east);
  });

  it('spans every longitude around a pole', () => {
    expect(getBoundsAround({ lat: 89.999, lng: 10 }, 500)).toMatchObject({
      west: -180,
      east: 180,
      north: 90,
    });
  });
});

describe('isInBounds', () => {
  it.each([
    [175, true],
    [-175, true],
    [0, false],
  ])('finds longitude %i in bounds across the antimeridian: %s', (lng, expected) => {
    expect(isInBounds({ lat: 0, lng }, { west: 170, south: -1, east: -170, north: 1 })).toBe(
      expected,
    );
  });
});

describe('wrapLongitude', () => {
  it.each([
    [180, 180],
    [190, -170],
    [-550, 170],
  ])('maps %i to %i', (lng, expected) => {
    expect(wrapLongitude(lng)).toBe(expected);
  });
});
