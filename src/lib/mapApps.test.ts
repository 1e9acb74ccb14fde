import { Platform } from 'react-native';

import { buildDirectionsUrl, isInSouthKorea } from './mapApps';

const origin = { lat: 37.5796, lng: 126.981, label: 'Start' };
const destination = { lat: 37.5348, lng: 127.0016, label: 'A&B 홀' };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'https://maps.apple.com/?saddr=37.5796,126.981&daddr=37.5348,127.0016&dirflg=r'],
  [
    'android',
    'https://www.google.com/maps/dir/?api=1&origin=37.5796,126.981&destination=37.5348,127.0016&travelmode=transit',
  ],
] as const)('builds the platform map URL on %s', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(buildDirectionsUrl('platform', { origin, destination, mode: 'transit' })).toBe(expected);
});

test('encodes labels in the Naver Map URL', () => {
  expect(buildDirectionsUrl('naver', { origin, destination, mode: 'transit' })).toBe(
    'nmap://route/public?slat=37.5796&slng=126.981&sname=Start&dlat=37.5348&dlng=127.0016&dname=A%26B%20%ED%99%80&appname=app.hallway',
  );
});

test('omits a missing origin', () => {
  expect(buildDirectionsUrl('kakao', { destination, mode: 'walking' })).toBe(
    'kakaomap://route?ep=37.5348,127.0016&by=foot',
  );
});

test.each([
  ['Busan', 35.1, 129.04, true],
  ['Jeju', 33.5, 126.53, true],
  ['Fukuoka', 33.59, 130.4, false],
  ['Tsushima', 34.2, 129.29, false],
])('classifies %s', (_name, lat, lng, expected) => {
  expect(isInSouthKorea({ lat, lng })).toBe(expected);
});
