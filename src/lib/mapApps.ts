import { type Bounds, type Coordinates, isInBounds } from '@hallway/core';
import { Platform } from 'react-native';

export const MAP_APPS = ['platform', 'naver', 'kakao'] as const;
export type MapApp = (typeof MAP_APPS)[number];

interface LabeledPoint extends Coordinates {
  label: string;
}

export interface Directions {
  /** Omitted, the map app starts from the device's position. */
  origin?: LabeledPoint;
  destination: LabeledPoint;
  mode: 'walking' | 'transit';
}

const BUNDLE_ID = 'app.hallway';

// The mainland, the southern islands and Ulleung. One box would also hold parts of Japan.
const SOUTH_KOREA_BOUNDS: Bounds[] = [
  { west: 124.5, south: 34.75, east: 129.7, north: 38.65 },
  { west: 125, south: 33, east: 128.8, north: 34.75 },
  { west: 130.7, south: 37.2, east: 131.9, north: 37.6 },
];

export function isInSouthKorea(point: Coordinates): boolean {
  return SOUTH_KOREA_BOUNDS.some((bounds) => isInBounds(point, bounds));
}

export function getMapAppLabel(mapApp: MapApp): string {
  const platform = Platform.OS === 'ios' ? 'Apple Maps' : 'Google Maps';
  return { platform, naver: 'Naver Map', kakao: 'KakaoMap' }[mapApp];
}

export function buildDirectionsUrl(mapApp: MapApp, directions: Directions): string {
  const platform = Platform.OS === 'ios' ? buildAppleUrl : buildGoogleUrl;
  return { platform, naver: buildNaverUrl, kakao: buildKakaoUrl }[mapApp](directions);
}

function buildAppleUrl({ origin, destination, mode }: Directions): string {
  return buildUrl('https://maps.apple.com/', {
    saddr: origin && formatPoint(origin),
    daddr: formatPoint(destination),
    dirflg: mode === 'transit' ? 'r' : 'w',
  });
}

function buildGoogleUrl({ origin, destination, mode }: Directions): string {
  return buildUrl('https://www.google.com/maps/dir/', {
    api: '1',
    origin: origin && formatPoint(origin),
    destination: formatPoint(destination),
    travelmode: mode,
  });
}

function buildNaverUrl({ origin, destination, mode }: Directions): string {
  return buildUrl(`nmap://route/${mode === 'transit' ? 'public' : 'walk'}`, {
    slat: origin && formatDegrees(origin.lat),
    slng: origin && formatDegrees(origin.lng),
    sname: origin && encodeURIComponent(origin.label),
    dlat: formatDegrees(destination.lat),
    dlng: formatDegrees(destination.lng),
    dname: encodeURIComponent(destination.label),
    appname: BUNDLE_ID,
  });
}

function buildKakaoUrl({ origin, destination, mode }: Directions): string {
  return buildUrl('kakaomap://route', {
    sp: origin && formatPoint(origin),
    ep: formatPoint(destination),
    by: mode === 'transit' ? 'publictransit' : 'foot',
  });
}

/** Values must be encoded already. URLSearchParams would escape the comma between coordinates. */
function buildUrl(baseUrl: string, parameters: Record<string, string | undefined>): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${value}`,
  );
  return `${baseUrl}?${pairs.join('&')}`;
}

function formatPoint({ lat, lng }: Coordinates): string {
  return `${formatDegrees(lat)},${formatDegrees(lng)}`;
}

/** Six decimals are about 10 cm, and never print in exponent notation. */
function formatDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(6)));
}
