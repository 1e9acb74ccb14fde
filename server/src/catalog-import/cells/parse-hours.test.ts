import { describe, expect, it } from 'vitest';

import { parseHours } from './parse-hours';

describe('parseHours', () => {
  it.each([
    '09:00-18:00',
    '9:00 ~ 18:00',
    '9-18',
    '9.00–18.00',
    '0900-1800',
    '9am–6pm',
    '9-6pm',
    '9:00 a.m. to 6:00 P.M.',
    '09:00:00-18:00:00',
  ])('reads %s', (text) => {
    expect(parseHours(text)).toEqual(['09:00', '18:00']);
  });

  it.each(['12:00-24:00', '12:00-00:00', '12pm-12am', 'noon-midnight'])(
    'reads the closing time of %s as 24:00',
    (text) => {
      expect(parseHours(text)).toEqual(['12:00', '24:00']);
    },
  );

  it.each(['closed', 'Closed', '휴관'])('reads %s as a closed day', (text) => {
    expect(parseHours(text)).toBeNull();
  });

  it.each(['1-6pm', '10-6', '1:00-6:00', '10am-6'])('refuses %s as ambiguous', (text) => {
    expect(() => parseHours(text)).toThrow('Ambiguous hours');
  });

  it.each(['', '10:00', '10:3-18:00', '10:00-25:00', '10:00-12:00, 13:00-18:00'])(
    'refuses "%s" as malformed',
    (text) => {
      expect(() => parseHours(text)).toThrow('Expected one range');
    },
  );

  it('refuses a closing time before the opening time', () => {
    expect(() => parseHours('18:00-10:00')).toThrow('Closing time must be after opening time');
  });
});
