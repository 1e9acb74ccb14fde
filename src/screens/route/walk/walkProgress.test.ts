import { type DayOptions, scheduleRoute } from '@hallway/core';

import { buildWeeklyHours } from '../../../../dev/memory-api/factories';
import { buildStop, getPointNorth } from '../../../../dev/testing/routeFixtures';
import type { Exhibition } from '../../../api/types';
import { walkSlice, walkStarted } from '../../../store/walk/walkSlice';
import { getNewCheckpoint, getWalkProgress, replanWalk, type WalkSituation } from './walkProgress';

const START_POINT = { ...getPointNorth(0), label: 'Start' };
const BREAK_OPTIONS = { durationMinutes: 60, earliestStartTime: '10:00', latestStartTime: '10:30' };
// The plan visits these from 10:06 to 10:51 and from 10:57 to 11:42.
const first = buildStop('First', 300);
const second = buildStop('Second', 600);
const closingEarly = buildStop('Early', 600, { weeklyHours: buildWeeklyHours(['10:00', '12:00']) });

interface SituationOptions extends Partial<Pick<WalkSituation, 'position'>> {
  time: string;
  laterExhibition?: Exhibition;
  breakOptions?: DayOptions['breakOptions'];
  /** When the visitor reached the first stop. */
  arrivalTime?: string;
}

function buildSituation(situationOptions: SituationOptions): WalkSituation {
  const { time, position = START_POINT, laterExhibition = second } = situationOptions;
  const { breakOptions, arrivalTime } = situationOptions;
  const day = { date: '2027-01-16', startTime: '10:00', visitMinutes: 45 };
  const options = { ...day, startPoint: START_POINT, breakOptions };
  const checkpoint = arrivalTime
    ? { point: { ...getPointNorth(300), label: 'First' }, time: arrivalTime }
    : { point: START_POINT, time: '10:00' };
  const exhibitions = [first, laterExhibition];
  const plan = scheduleRoute(options, exhibitions);
  const start = { routeId: null, routeName: 'Walk', startedAt: '', options, plan, checkpoint };
  const walk = walkSlice.reducer(null, walkStarted({ ...start, exhibitions }))!;
  return { walk, nextExhibition: first, laterExhibitions: [laterExhibition], position, time };
}

describe('getWalkProgress', () => {
  test.each<[string, SituationOptions, number]>([
    ['still at the start', { time: '10:40' }, 40],
    ['early at the hall', { time: '10:00', position: first.hall }, -6],
    ['in the middle of a visit', { time: '10:40', position: first.hall, arrivalTime: '10:06' }, 0],
    [
      'visiting after a late arrival',
      { time: '10:50', position: first.hall, arrivalTime: '10:36' },
      30,
    ],
    ['overstaying a visit', { time: '11:11', position: first.hall, arrivalTime: '10:06' }, 20],
    ['without a position, before the planned departure', { time: '10:40', position: null }, 0],
    ['without a position, after the planned departure', { time: '11:01', position: null }, 10],
    ['during the break', { time: '10:40', breakOptions: BREAK_OPTIONS }, 0],
    ['overstaying the break', { time: '11:15', breakOptions: BREAK_OPTIONS }, 15],
  ])('computes the delay when %s', (_title, situationOptions, expectedMinutes) => {
    expect(getWalkProgress(buildSituation(situationOptions)).delayMinutes).toBe(expectedMinutes);
  });

  test('reports a later stop that closes first', () => {
    const situation = buildSituation({ time: '10:40', laterExhibition: closingEarly });

    expect(getWalkProgress(situation).projection.unscheduledStops).toEqual([
      { exhibitionId: closingEarly.id, reason: 'Closes at 12:00, before you could finish' },
    ]);
  });
});

describe('getNewCheckpoint', () => {
  test('returns the arrival at the next hall', () => {
    const situation = buildSituation({ time: '10:20', position: getPointNorth(280) });

    expect(getNewCheckpoint(situation)).toMatchObject({
      point: { label: 'First Hall' },
      time: '10:20',
    });
  });

  test('returns null on the way', () => {
    expect(
      getNewCheckpoint(buildSituation({ time: '10:03', position: getPointNorth(150) })),
    ).toBeNull();
  });
});

describe('replanWalk', () => {
  test('moves a stop that closes early to the front', () => {
    const { plan } = replanWalk(buildSituation({ time: '10:40', laterExhibition: closingEarly }));

    expect(plan.stops.map(({ exhibitionId }) => exhibitionId)).toEqual([closingEarly.id, first.id]);
  });

  test('does not restart a visit in progress', () => {
    const situation = buildSituation({ time: '10:40', position: first.hall, arrivalTime: '10:06' });

    expect(replanWalk(situation).plan.stops[0]).toMatchObject({ departureTime: '10:51' });
  });

  test('keeps a break in progress', () => {
    const situation = buildSituation({ time: '10:40', breakOptions: BREAK_OPTIONS });

    expect(replanWalk(situation).plan.scheduledBreak).toMatchObject({
      afterStopCount: 0,
      endTime: '11:00',
    });
  });
});
