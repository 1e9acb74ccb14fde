import { describe, expect, it } from 'vitest';

import {
  type DayOptions,
  getSuggestions,
  type PlannerExhibition,
  planRoute,
  type Suggestion,
} from '../src';
import {
  createDailyExhibition,
  createDayOptions,
  createExhibition,
  getPointAt,
  SATURDAY,
  SUNDAY,
} from './factories';

function getSuggestionsFor(
  exhibitions: PlannerExhibition[],
  overrides: Partial<DayOptions> = {},
): Suggestion[] {
  const options = createDayOptions(overrides);
  return getSuggestions(options, exhibitions, planRoute(options, exhibitions));
}

describe('getSuggestions', () => {
  it('suggests nothing when all stops fit without a wait', () => {
    expect(getSuggestionsFor([createDailyExhibition('a'), createDailyExhibition('b')])).toEqual([]);
  });

  it('suggests a later start, rounded down to 5 minutes', () => {
    const exhibition = createDailyExhibition('a', ['11:00', '18:00'], getPointAt(600));

    expect(getSuggestionsFor([exhibition])).toEqual([
      {
        kind: 'laterStart',
        label: 'Start at 10:50 to skip the wait',
        change: { startTime: '10:50' },
      },
    ]);
  });

  it('suggests a later start for a wait between stops', () => {
    const exhibitions = [
      createDailyExhibition('a'),
      createDailyExhibition('b', ['13:00', '18:00']),
    ];

    expect(getSuggestionsFor(exhibitions)).toMatchObject([{ change: { startTime: '12:15' } }]);
  });

  it('suggests no later start that would lose a stop', () => {
    const exhibitions = [
      createDailyExhibition('a', ['10:00', '11:00']),
      createDailyExhibition('b', ['13:00', '18:00']),
    ];

    expect(getSuggestionsFor(exhibitions)).toEqual([]);
  });

  it('suggests no later start for a wait under 10 minutes', () => {
    expect(getSuggestionsFor([createDailyExhibition('a', ['10:05', '18:00'])])).toEqual([]);
  });

  it('suggests the longest visits with which all stops fit', () => {
    const exhibitions = ['a', 'b', 'c'].map((id) => createDailyExhibition(id, ['10:00', '11:30']));

    expect(getSuggestionsFor(exhibitions, { visitMinutes: 60 })).toEqual([
      {
        kind: 'shorterVisits',
        label: 'All 3 fit with 30-minute visits',
        change: { visitMinutes: 30 },
      },
    ]);
  });

  it('suggests the first date on which all stops fit', () => {
    const exhibitions = [
      createExhibition({ extraClosedDates: [SATURDAY] }),
      createDailyExhibition('b'),
    ];

    expect(getSuggestionsFor(exhibitions)).toEqual([
      { kind: 'otherDate', label: 'Both fit on Sunday', change: { date: SUNDAY } },
    ]);
  });

  it('suggests the next morning when no stop fits after a late start', () => {
    expect(
      getSuggestionsFor([createDailyExhibition('a', ['10:00', '18:00'])], { startTime: '17:50' }),
    ).toEqual([
      {
        kind: 'morningStart',
        label: 'Plan for Sunday from 10:00',
        change: { date: SUNDAY, startTime: '10:00' },
      },
    ]);
  });

  it('adds the month and day to a date 14 days ahead', () => {
    const exhibition = createExhibition({ startDate: '2027-01-30' });

    expect(getSuggestionsFor([exhibition])).toMatchObject([
      { label: 'It fits on Saturday, Jan 30' },
    ]);
  });

  it('suggests no date more than 14 days ahead', () => {
    expect(getSuggestionsFor([createExhibition({ startDate: '2027-01-31' })])).toEqual([]);
  });

  it('suggests no other date when an entry is booked', () => {
    const exhibitions = [
      createExhibition({ extraClosedDates: [SATURDAY] }),
      createDailyExhibition('b'),
    ];

    expect(
      getSuggestionsFor(exhibitions, { stopOptions: [{ exhibitionId: 'b', entryTime: '10:00' }] }),
    ).toEqual([]);
  });
});
