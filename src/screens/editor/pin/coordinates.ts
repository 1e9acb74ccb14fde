import type { Coordinates } from '@hallway/core';

/** Six decimals are about 0.1 m. */
const STORED_DECIMAL_COUNT = 6;
const DISPLAYED_DECIMAL_COUNT = 5;
const COORDINATES_PATTERN =
  /^\(?\s*([+-]?\d+(?:\.\d+)?)(?:\s*[,;]\s*|\s+)([+-]?\d+(?:\.\d+)?)\s*\)?$/;

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(STORED_DECIMAL_COUNT)),
    lng: Number(lng.toFixed(STORED_DECIMAL_COUNT)),
  };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(DISPLAYED_DECIMAL_COUNT)}, ${lng.toFixed(DISPLAYED_DECIMAL_COUNT)}`;
}

/** Reads "latitude, longitude" as map apps copy it. Returns null for anything else. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.trim().replaceAll('−', '-'));
  if (!match) return null;
  const lat = Number(match[1]);
  const lng = Number(match[2]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function isSamePoint(a: Coordinates | null, b: Coordinates | null): boolean {
  return a !== null && b !== null && a.lat === b.lat && a.lng === b.lng;
}
