import { describe, expect, it } from 'vitest';

import { MAX_ROUTE_STOPS, planRoute } from '../src';
import { createDailyExhibition, createDayOptions, getPointAt, getStopIds } from './factories';

describe('planRoute', () => {
  it('starts the visit at opening time and counts the wait', () => {
    const exhibition = createDailyExhibition('a', ['11:00', '18:00'], getPointAt(750));

    expect(planRoute(createDayOptions(), [exhibition])).toEqual({
      stops: [
        {
          exhibitionId: 'a',
          arrive: '11:00',
          departureTime: '11:45',
          waitMinutes: 50,
          legMinutes: 10,
          legMeters: 750,
          isTooFar: false,
        },
      ],
      unscheduledStops: [],
      scheduledBreak: null,
      totalMinutes: 105,
      totalMeters: 750,
      isEstimated: true,
    });
  });

  it('walks past a nearer stop to one that closes first', () => {
    const near = createDailyExhibition('near', ['10:00', '18:00'], getPointAt(75));
    const far = createDailyExhibition('far', ['10:00', '11:00'], getPointAt(750));

    expect(getStopIds(planRoute(createDayOptions(), [near, far]))).toEqual(['far', 'near']);
  });

  it('takes the shorter walk when a wait makes the orders end together', () => {
    const exhibitions = [
      createDailyExhibition('a', ['10:00', '18:00'], getPointAt(600)),
      createDailyExhibition('b', ['10:00', '18:00'], getPointAt(300)),
      createDailyExhibition('c', ['16:00', '18:00'], getPointAt(900)),
    ];

    expect(planRoute(createDayOptions(), exhibitions).totalMeters).toBe(900);
  });

  it('keeps the walking time of a first leg that is too far', () => {
    const exhibition = createDailyExhibition('a', ['10:00', '18:00'], getPointAt(3_000));

    expect(planRoute(createDayOptions(), [exhibition]).stops).toMatchObject([
      { isTooFar: true, legMinutes: 40 },
    ]);
  });

  it('joins two exhibitions in one hall with a zero leg', () => {
    const exhibitions = ['a', 'b'].map((id) =>
      createDailyExhibition(id, ['10:00', '18:00'], getPointAt(750)),
    );

    expect(planRoute(createDayOptions(), exhibitions).stops[1]).toMatchObject({
      arrive: '10:55',
      legMeters: 0,
    });
  });

  it('lets a visit end exactly at closing time', () => {
    const exhibition = createDailyExhibition('a', ['10:00', '24:00']);

    const plan = planRoute(createDayOptions({ startTime: '23:15' }), [exhibition]);

    expect(plan.stops).toMatchObject([{ departureTime: '24:00' }]);
  });

  it('lets a visit start exactly at last admission', () => {
    const exhibition = createDailyExhibition('a', ['10:00', '18:00'], { lastAdmissionMinutes: 60 });

    expect(planRoute(createDayOptions({ startTime: '17:00' }), [exhibition]).stops).toHaveLength(1);
  });

  it('returns an empty plan for no exhibitions', () => {
    expect(planRoute(createDayOptions(), [])).toMatchObject({ stops: [], totalMinutes: 0 });
  });

  it('throws a RangeError above the stop limit', () => {
    const exhibitions = Array.from({ length: MAX_ROUTE_STOPS + 1 }, (_, index) =>
      createDailyExhibition(String(index)),
    );

    expect(() => planRoute(createDayOptions(), exhibitions)).toThrow(RangeError);
  });
});

describe('planRoute with stop options', () => {
  it('uses the visit length of the stop', () => {
    const options = createDayOptions({ stopOptions: [{ exhibitionId: 'a', visitMinutes: 120 }] });

    expect(planRoute(options, [createDailyExhibition('a')]).totalMinutes).toBe(120);
  });

  it('prefers one must-see stop to two others', () => {
    const exhibitions = ['a', 'b', 'c'].map((id) => createDailyExhibition(id, ['10:00', '11:30']));
    const options = createDayOptions({
      stopOptions: [{ exhibitionId: 'c', visitMinutes: 90, isMustSee: true }],
    });

    expect(getStopIds(planRoute(options, exhibitions))).toEqual(['c']);
  });

  it('starts a booked visit at its entry time', () => {
    const options = createDayOptions({ stopOptions: [{ exhibitionId: 'a', entryTime: '14:00' }] });

    expect(planRoute(options, [createDailyExhibition('a')]).stops).toMatchObject([
      { arrive: '14:00' },
    ]);
  });
});

describe('planRoute with a break', () => {
  const breakOptions = {
    durationMinutes: 60,
    earliestStartTime: '12:00',
    latestStartTime: '12:30',
  };
  const exhibitions = [createDailyExhibition('a'), createDailyExhibition('b')];

  it('takes the break between two stops, inside its window', () => {
    const plan = planRoute(createDayOptions({ startTime: '11:10', breakOptions }), exhibitions);

    expect(plan.scheduledBreak).toEqual({
      afterStopCount: 1,
      startTime: '12:00',
      endTime: '13:00',
    });
  });

  it('takes the break first when the first visit would outlast its window', () => {
    const plan = planRoute(createDayOptions({ startTime: '12:15', breakOptions }), exhibitions);

    expect(plan.scheduledBreak).toEqual({
      afterStopCount: 0,
      startTime: '12:15',
      endTime: '13:15',
    });
  });

  it('omits the break when the route ends by its latest start', () => {
    const plan = planRoute(createDayOptions({ startTime: '11:00', breakOptions }), exhibitions);

    expect(plan.scheduledBreak).toBeNull();
  });

  it('omits the break when the route starts after its latest start', () => {
    const plan = planRoute(createDayOptions({ startTime: '12:31', breakOptions }), exhibitions);

    expect(plan.scheduledBreak).toBeNull();
  });
});
