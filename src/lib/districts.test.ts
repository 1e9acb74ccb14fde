import { findTimeZoneCityCenter, rankDistricts } from './districts';

const hannam = { city: 'Seoul', centerLat: 37.53, centerLng: 127, exhibitionCount: 3 };
const samcheong = { city: 'Seoul', centerLat: 37.58, centerLng: 126.98, exhibitionCount: 9 };
const chelsea = { city: 'New York', centerLat: 40.75, centerLng: -74, exhibitionCount: 20 };
const districts = [hannam, chelsea, samcheong];

test('orders cities by their distance from the origin', () => {
  const cities = rankDistricts(districts, { lat: 35.1, lng: 129 });

  expect(cities.map(({ city }) => city)).toEqual(['Seoul', 'New York']);
});

test('orders cities by their busiest district without an origin', () => {
  expect(rankDistricts(districts, null).map(({ city }) => city)).toEqual(['New York', 'Seoul']);
});

test('orders the districts of a city by exhibitionCount, not by distance', () => {
  const [seoul] = rankDistricts(districts, { lat: 37.53, lng: 127 });

  expect(seoul?.districts).toEqual([samcheong, hannam]);
});

test.each([
  ['America/New_York', { lat: 40.75, lng: -74 }],
  ['Europe/Paris', null],
])('finds the city of the time zone %s', (timeZone, expected) => {
  expect(findTimeZoneCityCenter(districts, timeZone)).toEqual(expected);
});
