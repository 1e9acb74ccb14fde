import fc from 'fast-check';

import { formatTime } from '../src/dates';
import { createDailyExhibition, createDayOptions, type Day, SATURDAY } from './factories';

function createTimeArbitrary(firstHour: number, lastHour: number): fc.Arbitrary<string> {
  return fc
    .integer({ min: firstHour * 12, max: lastHour * 12 })
    .map((step) => formatTime(step * 5));
}

/** Absent in about three of four values. */
function createNullableArbitrary<T>(arbitrary: fc.Arbitrary<T>): fc.Arbitrary<T | null> {
  return fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, { weight: 1, arbitrary });
}

// A coarse grid gives shared halls and equal legs, which exercise the tie-breaks.
const pointArbitrary = fc.record({
  lat: fc.integer({ min: 0, max: 8 }).map((step) => 37.57 + step * 0.002),
  lng: fc.integer({ min: 0, max: 8 }).map((step) => 126.97 + step * 0.002),
});

const stopArbitrary = fc.record({
  point: pointArbitrary,
  hours: fc.tuple(createTimeArbitrary(9, 14), createTimeArbitrary(15, 20)),
  lastAdmissionMinutes: fc.constantFrom(0, 0, 30, 90),
  isClosed: fc.integer({ min: 1, max: 20 }).map((value) => value === 20),
  visitMinutes: createNullableArbitrary(fc.integer({ min: 15, max: 180 })),
  isMustSee: createNullableArbitrary(fc.constant(true)),
  entryTime: createNullableArbitrary(fc.option(createTimeArbitrary(10, 18), { freq: 2 })),
});

const breakArbitrary = fc
  .record({
    durationMinutes: fc.integer({ min: 15, max: 120 }),
    earliestStart: fc.integer({ min: 11 * 60, max: 14 * 60 }),
    windowMinutes: fc.constantFrom(0, 30, 120),
  })
  .map(({ durationMinutes, earliestStart, windowMinutes }) => ({
    durationMinutes,
    earliestStartTime: formatTime(earliestStart),
    latestStartTime: formatTime(earliestStart + windowMinutes),
  }));

/** Days that mix every planner option. */
export function createDayArbitrary(minStopCount: number, maxStopCount: number): fc.Arbitrary<Day> {
  return fc
    .record({
      stops: fc.array(stopArbitrary, { minLength: minStopCount, maxLength: maxStopCount }),
      point: pointArbitrary,
      startTime: createTimeArbitrary(9, 14),
      visitMinutes: fc.constantFrom(15, 30, 45, 60, 90),
      finishTime: createNullableArbitrary(createTimeArbitrary(15, 19)),
      breakOptions: fc.option(breakArbitrary, { freq: 2 }),
    })
    .map(({ stops, point, ...dayFields }) => ({
      options: createDayOptions({
        ...dayFields,
        startPoint: { ...point, label: 'Start' },
        stopOptions: stops.map(({ visitMinutes, isMustSee, entryTime }, index) => ({
          exhibitionId: String(index),
          visitMinutes,
          isMustSee,
          entryTime,
        })),
      }),
      exhibitions: stops.map((stop, index) =>
        createDailyExhibition(String(index), stop.hours, {
          ...stop.point,
          lastAdmissionMinutes: stop.lastAdmissionMinutes,
          closedDates: stop.isClosed ? [SATURDAY] : [],
        }),
      ),
    }));
}
