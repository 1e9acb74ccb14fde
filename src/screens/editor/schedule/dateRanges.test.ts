import { addDays, MAX_CLOSED_DATES } from '@hallway/core';

import { groupDateRanges } from '../../../lib/openingHours';
import { addDateRange, removeDateRange, validateClosedRange } from './dateRanges';

const NEW_YEAR = { startDate: '2026-12-31', endDate: '2027-01-01' };

test('groups consecutive dates across a year boundary', () => {
  expect(groupDateRanges(['2027-01-03', '2027-01-01', '2026-12-31'])).toEqual([
    NEW_YEAR,
    { startDate: '2027-01-03', endDate: '2027-01-03' },
  ]);
});

test('adds an overlapping range without repeating a date', () => {
  expect(addDateRange(['2027-01-01'], NEW_YEAR)).toEqual(['2026-12-31', '2027-01-01']);
});

test('removes both ends of a range', () => {
  expect(removeDateRange(['2026-12-31', '2027-01-01', '2027-01-02'], NEW_YEAR)).toEqual([
    '2027-01-02',
  ]);
});

test('refuses a range that ends before it starts', () => {
  expect(validateClosedRange([], { startDate: '2027-01-02', endDate: '2027-01-01' })).toMatch(
    /on or after/,
  );
});

test('counts the existing dates toward the limit', () => {
  const range = { startDate: '2027-01-01', endDate: addDays('2027-01-01', MAX_CLOSED_DATES - 1) };

  expect(validateClosedRange(['2026-01-01'], range)).toMatch(/at most/);
});
