import { buildHall } from '../../../../dev/memory-api/factories';
import { HALL_FORM, toHallInput } from './hallValues';

const HALL = buildHall({ timeZone: 'Asia/Seoul' });
const VALUES = HALL_FORM.toValues(HALL);

test('leaves out an unchanged time zone, so that it can follow the pin', () => {
  expect(toHallInput(VALUES, HALL)).not.toHaveProperty('timeZone');
});

test('sends a changed time zone', () => {
  expect(toHallInput({ ...VALUES, timeZone: 'Asia/Tokyo' }, HALL).timeZone).toBe('Asia/Tokyo');
});

test('clears a blank optional field with null', () => {
  expect(toHallInput({ ...VALUES, phone: ' ' }, HALL).phone).toBeNull();
});
