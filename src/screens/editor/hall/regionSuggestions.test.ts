import { buildDistrict } from '../../../../dev/memory-api/factories';
import { getRegionSuggestions } from './regionSuggestions';

const DISTRICTS = [
  buildDistrict({ label: 'Samcheong', centerLat: 37.58, centerLng: 126.98 }),
  buildDistrict({ label: 'Chelsea', centerLat: 40.75, centerLng: -74 }),
].map((district) => ({ ...district, exhibitionCount: 0 }));

test('puts the district nearest to the pin first', () => {
  expect(getRegionSuggestions(DISTRICTS, '', { lat: 40.7, lng: -74 })).toEqual([
    'Chelsea',
    'Samcheong',
  ]);
});

test('suggests nothing once the text is a label', () => {
  expect(getRegionSuggestions(DISTRICTS, 'Chelsea', null)).toEqual([]);
});
