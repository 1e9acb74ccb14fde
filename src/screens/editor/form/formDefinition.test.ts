import { HALL_FORM } from '../hall/hallValues';
import { mapServerErrors } from './formDefinition';

test.each([
  ['phone', 'phone'],
  ['lat', 'coordinates'],
  ['specialHours.0.date', 'specialHours'],
])('assigns the server key %s to the field %s', (key, name) => {
  expect(mapServerErrors(HALL_FORM, { [key]: 'Invalid' })).toEqual([{ name, message: 'Invalid' }]);
});

test('orders errors as the fields appear on screen', () => {
  const errors = mapServerErrors(HALL_FORM, { phone: 'Invalid', name: 'Invalid' });

  expect(errors.map((error) => error.name)).toEqual(['name', 'phone']);
});

test('leaves out a key that has no field', () => {
  expect(mapServerErrors(HALL_FORM, { expectedUpdatedAt: 'Invalid' })).toEqual([]);
});
