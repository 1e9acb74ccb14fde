import { formatShortDate, getLocalDateTime } from './dates';

test.each([
  ['Asia/Seoul', { date: '2027-07-17', time: '01:30' }],
  ['America/New_York', { date: '2027-07-16', time: '12:30' }],
])('returns the local date and time in %s', (timeZone, expected) => {
  expect(getLocalDateTime(Date.parse('2027-07-16T16:30:00Z'), timeZone)).toEqual(expected);
});

test('omits the year of a date in the current year', () => {
  expect(formatShortDate('2027-03-05', '2027-01-16')).toBe('5 Mar');
});

test('includes the year of a date in another year', () => {
  expect(formatShortDate('2028-03-05', '2027-01-16')).toBe('5 Mar 2028');
});
