import { type Coordinates, isInBounds } from '@hallway/core';

import { buildDistrict } from '../../../dev/memory-api/factories';
import { getAreaCamera, getPinRadiusMeters } from './camera';
import type { SearchArea } from './searchArea';

const CENTER = { lat: 37.5796, lng: 126.981 };
const district = { ...buildDistrict({ zoom: 15 }), exhibitionCount: 1 };
const districtArea: SearchArea = { kind: 'district', district };
const nearbyArea: SearchArea = { kind: 'nearby', center: CENTER };

function getCamera(area: SearchArea, halls: Coordinates[]) {
  return getAreaCamera(area, getPinRadiusMeters(area, halls));
}

test('uses a district’s own zoom when its pins fit', () => {
  expect(getCamera(districtArea, [CENTER])).toEqual({ center: CENTER, zoom: 15 });
});

test.each([
  ['the farthest hall of a district', districtArea, 0.008],
  ['the nearest hall when it is outside the circle', nearbyArea, 0.03],
])('zooms out to %s', (_name, area, latOffset) => {
  const hall = { ...CENTER, lat: CENTER.lat + latOffset };

  const camera = getCamera(area, [hall]);

  expect('bounds' in camera && isInBounds(hall, camera.bounds)).toBe(true);
});

test('ignores a hall in another city', () => {
  expect(getCamera(nearbyArea, [{ lat: 40.7, lng: -74 }])).toEqual(getCamera(nearbyArea, []));
});
