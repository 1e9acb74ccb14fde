import { describe, expect, it } from 'vitest';

import { getAvailability, type SpecialHours } from '../src';
import {
  createExhibition,
  createHall,
  createWeeklyHours,
  MONDAY,
  SATURDAY,
  SUNDAY,
} from './factories';

const CLOSED_ON_MONDAY = createWeeklyHours(['10:00', '18:00'], { 1: null });
const HOLIDAY_HOURS: SpecialHours[] = [{ date: MONDAY, hours: ['12:00', '16:00'] }];

describe('getAvailability', () => {
  it('returns open with the weekly hours', () => {
    expect(getAvailability(createExhibition(), SATURDAY)).toEqual({
      status: 'open',
      hours: ['10:00', '18:00'],
    });
  });

  it('returns open on a date that is both startDate and endDate', () => {
    const exhibition = createExhibition({ startDate: SATURDAY, endDate: SATURDAY });

    expect(getAvailability(exhibition, SATURDAY).status).toBe('open');
  });

  it('returns ended on the day after endDate', () => {
    expect(getAvailability(createExhibition({ endDate: SATURDAY }), SUNDAY).status).toBe('ended');
  });

  it('returns notYetOpened on the day before startDate', () => {
    expect(getAvailability(createExhibition({ startDate: SUNDAY }), SATURDAY).status).toBe(
      'notYetOpened',
    );
  });

  it('returns closed on a weekday without hours', () => {
    const exhibition = createExhibition({ hall: createHall({ weeklyHours: CLOSED_ON_MONDAY }) });

    expect(getAvailability(exhibition, MONDAY)).toEqual({ status: 'closed', hours: null });
  });

  it('ranks unlisted above ended', () => {
    const exhibition = createExhibition({ published: false, endDate: SATURDAY });

    expect(getAvailability(exhibition, SUNDAY).status).toBe('unlisted');
  });

  it('ranks ended above closed', () => {
    const exhibition = createExhibition({ endDate: SATURDAY, extraClosedDates: [SUNDAY] });

    expect(getAvailability(exhibition, SUNDAY).status).toBe('ended');
  });

  it('replaces the weekly hours with hoursOverride', () => {
    const exhibition = createExhibition({ hoursOverride: CLOSED_ON_MONDAY });

    expect(getAvailability(exhibition, MONDAY).status).toBe('closed');
  });

  it('ranks special hours above hoursOverride', () => {
    const hall = createHall({ specialHours: HOLIDAY_HOURS });
    const exhibition = createExhibition({ hall, hoursOverride: CLOSED_ON_MONDAY });

    expect(getAvailability(exhibition, MONDAY).hours).toEqual(['12:00', '16:00']);
  });

  it('ranks a closed date of the hall above special hours', () => {
    const hall = createHall({ specialHours: HOLIDAY_HOURS, closedDates: [MONDAY] });

    expect(getAvailability(createExhibition({ hall }), MONDAY).status).toBe('closed');
  });

  it('ranks a closed date of the exhibition above special hours', () => {
    const hall = createHall({ specialHours: HOLIDAY_HOURS });
    const exhibition = createExhibition({ hall, extraClosedDates: [MONDAY] });

    expect(getAvailability(exhibition, MONDAY).status).toBe('closed');
  });
});
