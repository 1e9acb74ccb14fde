import { describe, expect, it } from 'vitest';

import {
  addDays,
  formatTime,
  getDayDifference,
  getWeekday,
  isCalendarDate,
  isClosingTime,
  isTime,
  parseTime,
} from '../src';
import { SATURDAY, SUNDAY } from './factories';

describe('calendar dates', () => {
  it('accepts a leap day', () => {
    expect(isCalendarDate('2028-02-29')).toBe(true);
  });

  it.each(['2027-02-29', '2027-13-01', '2027-1-16', '0000-01-01', '2027-01-16T00:00', ''])(
    'rejects "%s"',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );

  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-13', 2, '2027-03-15'],
  ])('%s plus %i days is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it('numbers Sunday as weekday 0', () => {
    expect(getWeekday(SUNDAY)).toBe(0);
  });

  it('gives a negative difference to an earlier date', () => {
    expect(getDayDifference(SUNDAY, SATURDAY)).toBe(-1);
  });
});

describe('times', () => {
  it('parses a time into minutes after midnight', () => {
    expect(parseTime('09:05')).toBe(545);
  });

  it('formats minutes with leading zeros', () => {
    expect(formatTime(545)).toBe('09:05');
  });

  it.each(['9:00', '10:60', '24:00', '10:00:00'])('rejects %s as a time of day', (text) => {
    expect(isTime(text)).toBe(false);
  });

  it('accepts 24:00 as a closing time', () => {
    expect(isClosingTime('24:00')).toBe(true);
  });
});
