import { buildExhibition, buildHall, buildWeeklyHours } from '../../../dev/memory-api/factories';
import { findNextOpenDate, getDayAnswer } from './dayAnswer';

const SATURDAY = '2027-01-16';
const MONDAY = '2027-01-18';
const NOON = { date: SATURDAY, time: '12:00' };
const hall = buildHall({
  weeklyHours: { ...buildWeeklyHours(), 1: null },
  lastAdmissionMinutes: 30,
});

describe('getDayAnswer', () => {
  test.each([
    ['an open day', {}, SATURDAY, 'Yes, 10:00–18:00 · last entry 17:30'],
    ['a closed day', {}, MONDAY, 'Closed that day · next open Tue 19 Jan'],
    ['a closed last day', { endDate: MONDAY }, MONDAY, 'Closed that day · no open days left'],
    ['a day after the end', { endDate: SATURDAY }, MONDAY, 'Ended · last day 16 Jan'],
    [
      'a day before the start',
      { startDate: MONDAY },
      SATURDAY,
      'Not yet opened · opens Tue 19 Jan',
    ],
  ])('answers for %s', (_name, overrides, date, expectedText) => {
    const exhibition = buildExhibition({ hall, ...overrides });

    expect(getDayAnswer(exhibition, date, NOON).text).toBe(expectedText);
  });

  test('names the next open date after closing time', () => {
    const answer = getDayAnswer(buildExhibition({ hall }), SATURDAY, { ...NOON, time: '18:00' });

    expect(answer.text).toBe('Closed now · next open Sun 17 Jan');
  });
});

describe('findNextOpenDate', () => {
  test('returns null for a hall that never opens', () => {
    const hoursOverride = { 0: null, 1: null, 2: null, 3: null, 4: null, 5: null, 6: null };

    expect(findNextOpenDate(buildExhibition({ hoursOverride }), SATURDAY)).toBeNull();
  });
});
