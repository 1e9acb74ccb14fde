import { describe, expect, it } from 'vitest';

import { parseDate, parseDateList } from './parse-date';

describe('parseDate', () => {
  it.each([
    '2027-01-16',
    '2027.1.16',
    '2027. 1. 16.',
    '2027/01/16',
    '20270116',
    '2027년 1월 16일',
    '16 Jan 2027',
    '16-JAN-2027',
    '16th January 2027',
    'Saturday, January 16, 2027',
    '16/01/2027',
    '1/16/2027',
    '2027-01-16 00:00:00',
    '2027-01-16T00:00:00.000Z',
  ])('reads %s', (text) => {
    expect(parseDate(text)).toBe('2027-01-16');
  });

  it('names both readings of an ambiguous date', () => {
    expect(() => parseDate('03/04/2027')).toThrow('Ambiguous date: either 3 April or 4 March');
  });

  it('reads a date whose day equals its month', () => {
    expect(parseDate('03/03/2027')).toBe('2027-03-03');
  });

  it.each([
    ['day-first', '2027-04-03'],
    ['month-first', '2027-03-04'],
  ] as const)('reads an ambiguous date %s on request', (dateOrder, expected) => {
    expect(parseDate('03/04/2027', dateOrder)).toBe(expected);
  });

  it.each(['', '2027-02-30', '16/01/27', '46403', 'Jan 2027', '2027-01-15T15:00:00Z'])(
    'refuses "%s"',
    (text) => {
      expect(() => parseDate(text)).toThrow('Expected an existing date');
    },
  );
});

describe('parseDateList', () => {
  it.each([
    '2027-03-01; 2027-01-16',
    '2027-01-16,2027-03-01',
    '2027-01-16\n2027-03-01\n2027-01-16',
    'Jan 16, 2027, Mar 1, 2027',
    'Sat, 16 Jan 2027, Mon, 1 Mar 2027',
  ])('reads %j as sorted, distinct dates', (text) => {
    expect(parseDateList(text)).toEqual(['2027-01-16', '2027-03-01']);
  });

  it('expands a range, both ends included', () => {
    expect(parseDateList('2027-02-28..2027-03-02')).toEqual([
      '2027-02-28',
      '2027-03-01',
      '2027-03-02',
    ]);
  });

  it('refuses a reversed range', () => {
    expect(() => parseDateList('2027-03-02..2027-03-01')).toThrow('from an earlier to a later');
  });
});
