import { describe, expect, it } from 'vitest';

import { scheduleRoute } from '../src';
import { createDailyExhibition, createDayOptions, getPointAt, getStopIds } from './factories';

describe('scheduleRoute', () => {
  it('keeps an order that is not the best', () => {
    const far = createDailyExhibition('far', ['10:00', '18:00'], getPointAt(750));
    const near = createDailyExhibition('near', ['10:00', '18:00'], getPointAt(75));

    expect(getStopIds(scheduleRoute(createDayOptions(), [far, near]))).toEqual(['far', 'near']);
  });

  it('continues from the previous stop after skipping one', () => {
    const exhibitions = [
      createDailyExhibition('a'),
      createDailyExhibition('skipped', ['10:00', '11:00'], getPointAt(750)),
      createDailyExhibition('c', ['10:00', '18:00'], getPointAt(150)),
    ];

    const plan = scheduleRoute(createDayOptions(), exhibitions);

    expect(plan.stops[1]).toMatchObject({ exhibitionId: 'c', arrive: '10:47', legMeters: 150 });
  });

  it('explains a skipped stop from its position in the order', () => {
    const exhibitions = [
      createDailyExhibition('a'),
      createDailyExhibition('b', ['10:00', '11:00']),
    ];

    expect(scheduleRoute(createDayOptions(), exhibitions).unscheduledStops).toEqual([
      { exhibitionId: 'b', reason: 'Closes at 11:00, before you could finish' },
    ]);
  });

  it('places the break where it replaces a wait', () => {
    const exhibitions = [
      createDailyExhibition('a'),
      createDailyExhibition('b'),
      createDailyExhibition('c', ['13:00', '18:00']),
    ];
    const breakOptions = {
      durationMinutes: 60,
      earliestStartTime: '11:30',
      latestStartTime: '13:00',
    };

    const plan = scheduleRoute(createDayOptions({ breakOptions }), exhibitions);

    expect(plan.scheduledBreak).toEqual({
      afterStopCount: 2,
      startTime: '11:30',
      endTime: '12:30',
    });
  });
});
