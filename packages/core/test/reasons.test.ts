import { describe, expect, it } from 'vitest';

import { type DayOptions, type PlannerExhibition, planRoute } from '../src';
import {
  createDailyExhibition,
  createDayOptions,
  createExhibition,
  SATURDAY,
  SUNDAY,
} from './factories';

function getReasons(overrides: Partial<DayOptions>, ...exhibitions: PlannerExhibition[]): string[] {
  return planRoute(createDayOptions(overrides), exhibitions).unscheduledStops.map(
    ({ reason }) => reason,
  );
}

describe('the reason for an unscheduled stop', () => {
  it.each<[string, Partial<PlannerExhibition>]>([
    ['Closed that day', { extraClosedDates: [SATURDAY] }],
    ['Ended', { endDate: '2027-01-15' }],
    ['Not yet opened', { startDate: SUNDAY }],
    ['No longer listed', { published: false }],
  ])('is the status "%s"', (expected, overrides) => {
    expect(getReasons({}, createExhibition(overrides))).toEqual([expected]);
  });

  it.each<[string, Partial<DayOptions>]>([
    ['Closes at 18:00, before you could finish', { startTime: '17:16' }],
    ['Would end after your 10:30 finish time', { finishTime: '10:30' }],
    [
      'Booked for 09:00, but opens at 10:00',
      { stopOptions: [{ exhibitionId: 'a', entryTime: '09:00' }] },
    ],
    [
      'Booked for 11:00, before you could arrive',
      { startTime: '11:05', stopOptions: [{ exhibitionId: 'a', entryTime: '11:00' }] },
    ],
    [
      'No time left around your 60-minute break',
      {
        startTime: '16:30',
        breakOptions: { durationMinutes: 60, earliestStartTime: '16:30', latestStartTime: '17:00' },
      },
    ],
  ])('is "%s"', (expected, overrides) => {
    expect(getReasons(overrides, createExhibition())).toEqual([expected]);
  });

  it('names the last admission time', () => {
    const exhibition = createDailyExhibition('a', ['10:00', '18:00'], { lastAdmissionMinutes: 60 });

    expect(getReasons({ startTime: '17:01' }, exhibition)).toEqual([
      'Last admission is at 17:00, before you could get in',
    ]);
  });

  it('says that last admission precedes opening time', () => {
    const exhibition = createDailyExhibition('a', ['10:00', '11:00'], { lastAdmissionMinutes: 90 });

    expect(getReasons({}, exhibition)).toEqual(['Last admission is before it opens at 10:00']);
  });

  it('names the other stops when the stop would fit alone', () => {
    const exhibitions = ['a', 'b'].map((id) => createDailyExhibition(id, ['10:00', '11:00']));

    expect(getReasons({}, ...exhibitions)).toEqual(['No time left between your other stops']);
  });
});
