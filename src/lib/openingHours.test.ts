import { addDays, type HallSchedule, type Hours } from '@hallway/core';

import { buildWeeklyHours } from '../../dev/memory-api/factories';
import { formatClosures, groupWeeklyHours, listSpecialHours } from './openingHours';

const TODAY = '2027-01-16';
const HOURS: Hours = ['10:00', '18:00'];
const LATE_HOURS: Hours = ['10:00', '21:00'];

function buildSchedule(overrides: Partial<HallSchedule>): HallSchedule {
  return { weeklyHours: buildWeeklyHours(HOURS), closedDates: [], specialHours: [], ...overrides };
}

describe('groupWeeklyHours', () => {
  test('calls seven equal days "Every day"', () => {
    expect(groupWeeklyHours(buildWeeklyHours(HOURS))).toEqual([
      { days: 'Every day', hours: HOURS },
    ]);
  });

  test('omits a closed day', () => {
    expect(groupWeeklyHours({ ...buildWeeklyHours(HOURS), 1: null })).toEqual([
      { days: 'Tue – Sun', hours: HOURS },
    ]);
  });

  test('splits a run at a day with other hours', () => {
    expect(groupWeeklyHours({ ...buildWeeklyHours(HOURS), 3: LATE_HOURS })).toEqual([
      { days: 'Mon – Tue', hours: HOURS },
      { days: 'Wednesday', hours: LATE_HOURS },
      { days: 'Thu – Sun', hours: HOURS },
    ]);
  });
});

describe('formatClosures', () => {
  const period = { startDate: TODAY };

  test('returns null without closures', () => {
    expect(formatClosures(buildSchedule({}), period, TODAY)).toBeNull();
  });

  test('lists weekdays before dates', () => {
    const weeklyHours = { ...buildWeeklyHours(), 1: null };
    const schedule = buildSchedule({ weeklyHours, closedDates: ['2027-03-02'] });

    expect(formatClosures(schedule, period, TODAY)).toBe('Mondays, 2 Mar');
  });

  test('joins consecutive dates into a range', () => {
    const closedDates = ['2027-02-08', '2027-02-06', '2027-02-07', '2027-02-07'];

    expect(formatClosures(buildSchedule({ closedDates }), period, TODAY)).toBe('6 Feb – 8 Feb');
  });

  test('omits dates outside the period', () => {
    const schedule = buildSchedule({ closedDates: ['2027-01-15', '2027-01-31', '2027-02-01'] });

    expect(formatClosures(schedule, { ...period, endDate: '2027-01-31' }, TODAY)).toBe('31 Jan');
  });

  test('counts the closures beyond the sixth', () => {
    const closedDates = Array.from({ length: 8 }, (_, index) => addDays(TODAY, index * 2));

    expect(formatClosures(buildSchedule({ closedDates }), period, TODAY)).toMatch(
      /26 Jan and 2 more$/,
    );
  });
});

describe('listSpecialHours', () => {
  test.each([
    ['a past date', { specialHours: [{ date: '2027-01-15', hours: HOURS }] }],
    ['a closed date', { specialHours: [{ date: TODAY, hours: HOURS }], closedDates: [TODAY] }],
  ])('omits %s', (_name, overrides) => {
    expect(listSpecialHours(buildSchedule(overrides), { startDate: TODAY })).toEqual([]);
  });
});
