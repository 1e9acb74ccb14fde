import { describe, expect, it } from 'vitest';

import {
  type DayOptions,
  getTimeZoneConflict,
  type SpecialHours,
  validateArtistIds,
  validateDayOptions,
  validateEndDate,
  validateHallForPublishing,
  validateHours,
  validatePosterUrl,
  validateSpecialHours,
  validateWebUrl,
  validateWeeklyHours,
} from '../src';
import { createDayOptions, createWeeklyHours, SATURDAY, SUNDAY } from './factories';

describe('editor rules', () => {
  it('accepts an end date equal to the start date', () => {
    expect(validateEndDate(SATURDAY, SATURDAY)).toBeNull();
  });

  it('rejects an end date before the start date', () => {
    expect(validateEndDate(SUNDAY, SATURDAY)).toBe('End date must be on or after the start date');
  });

  it('rejects an exhibition without artists', () => {
    expect(validateArtistIds([])).toBe('Add at least one artist');
  });

  it('accepts closing at 24:00', () => {
    expect(validateHours(['10:00', '24:00'])).toBeNull();
  });

  it('rejects a malformed time', () => {
    expect(validateHours(['10am', '18:00'])).toBe('Enter times as HH:mm, such as 10:00');
  });

  it('names the weekday that does not close after it opens', () => {
    const weeklyHours = createWeeklyHours(null, { 2: ['10:00', '10:00'] });

    expect(validateWeeklyHours(weeklyHours)).toBe(
      'Tuesday: Closing time must be after opening time',
    );
  });

  it('rejects two special hours for one date', () => {
    const entry: SpecialHours = { date: SATURDAY, hours: ['10:00', '12:00'] };

    expect(validateSpecialHours([entry, entry])).toBe('2027-01-16 is listed twice');
  });

  it('rejects publishing in a hall without coordinates', () => {
    expect(validateHallForPublishing({ lat: null, lng: null })).toMatch(/needs coordinates/);
  });

  it('accepts zero as a coordinate', () => {
    expect(validateHallForPublishing({ lat: 0, lng: 0 })).toBeNull();
  });

  it.each(['http://example.com', 'HTTPS://example.com:8443/a?b#c', 'https://미술관.kr/전시'])(
    'accepts the link %s',
    (url) => {
      expect(validateWebUrl(url)).toBeNull();
    },
  );

  it.each(['example.com', 'ftp://example.com', 'https://', 'https://example.com/a b'])(
    'rejects the link %s',
    (url) => {
      expect(validateWebUrl(url)).toMatch(/starts with http/);
    },
  );

  it('rejects an http poster', () => {
    expect(validatePosterUrl('http://example.com/a.jpg')).toBe(
      'Enter a link that starts with https://',
    );
  });
});

describe('validateDayOptions', () => {
  const lunch = { durationMinutes: 60, earliestStartTime: '12:00', latestStartTime: '14:00' };

  it('returns no errors for valid options', () => {
    expect(
      validateDayOptions(createDayOptions({ finishTime: '17:00', breakOptions: lunch })),
    ).toStrictEqual({});
  });

  it.each<[Partial<DayOptions>, string]>([
    [{ visitMinutes: 14 }, 'A visit lasts 15 to 180 minutes'],
    [
      { stopOptions: [{ exhibitionId: 'a', visitMinutes: 181 }] },
      'A visit lasts 15 to 180 minutes',
    ],
    [
      { stopOptions: [{ exhibitionId: 'a' }, { exhibitionId: 'a' }] },
      'A stop can have only one set of options',
    ],
    [{ finishTime: '10:00' }, 'Pick a finish time after your 10:00 start'],
    [{ breakOptions: { ...lunch, durationMinutes: 0 } }, 'A break lasts 15 to 180 minutes'],
    [
      { breakOptions: { ...lunch, latestStartTime: '11:00' } },
      'The break’s latest start can’t be before 12:00',
    ],
  ])('rejects %j', (overrides, expected) => {
    const errors = validateDayOptions(createDayOptions(overrides));

    expect(errors).toEqual({ [Object.keys(overrides).join()]: expected });
  });
});

describe('getTimeZoneConflict', () => {
  const seoul = { hall: { name: 'Gallery Han', timeZone: 'Asia/Seoul' } };
  const newYork = { hall: { name: 'Pier Hall', timeZone: 'America/New_York' } };

  it('returns null for halls in one time zone', () => {
    expect(getTimeZoneConflict([seoul, seoul])).toBeNull();
  });

  it('names the halls in different time zones', () => {
    expect(getTimeZoneConflict([seoul, seoul, newYork])).toMatch(/^Gallery Han and Pier Hall are/);
  });
});
