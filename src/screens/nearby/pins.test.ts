import { getBoundsAround } from '@hallway/core';

import { buildHall } from '../../../dev/memory-api/factories';
import type { PlacedHall } from '../../api/types';
import { MAX_ZOOM } from '../../lib/mapScale';
import { createPinIndex, getPins } from './pins';

const hall = buildHall();
const neighborHall = buildHall({ lat: hall.lat + 0.002 });

/** Each entry of `halls` stands for one exhibition. */
function getPinsAtZoom(halls: PlacedHall[], zoom: number) {
  const index = createPinIndex(halls.map((exhibitionHall) => ({ hall: exhibitionHall })));
  return getPins(index, { bounds: getBoundsAround(hall, 1000), zoom });
}

test('gives the exhibitions of one hall one pin', () => {
  expect(getPinsAtZoom([hall, hall], 15)).toMatchObject([{ id: hall.id, exhibitionCount: 2 }]);
});

test('counts the exhibitions of a cluster rather than its halls', () => {
  expect(getPinsAtZoom([hall, hall, neighborHall], 10)).toMatchObject([
    { hallName: null, exhibitionCount: 3 },
  ]);
});

test('splits a cluster at its expansion zoom', () => {
  const [cluster] = getPinsAtZoom([hall, neighborHall], 10);

  expect(getPinsAtZoom([hall, neighborHall], cluster!.expansionZoom!)).toHaveLength(2);
});

test('gives halls in one building a cluster without an expansion zoom', () => {
  expect(getPinsAtZoom([hall, buildHall()], MAX_ZOOM)).toMatchObject([
    { exhibitionCount: 2, expansionZoom: null },
  ]);
});

test('omits halls far outside the viewport', () => {
  expect(getPinsAtZoom([buildHall({ lat: hall.lat + 1 })], 15)).toEqual([]);
});
