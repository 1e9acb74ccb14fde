import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getSuggestions, planRoute, scheduleRoute } from '../src';
import { createDayArbitrary } from './arbitraries';
import { type Day, getStopIds } from './factories';
import { getOutcome, searchExhaustively, searchSubsets } from './reference-planner';

const SEED = 20270116;

function assertForDays(
  days: fc.Arbitrary<Day>,
  numRuns: number,
  assertDay: (day: Day) => void,
): void {
  fc.assert(fc.property(days, assertDay), { seed: SEED, numRuns, unbiased: true });
}

describe('on generated days with every option', { timeout: 60_000 }, () => {
  it('planRoute matches exhaustive search for up to 7 stops', () => {
    assertForDays(createDayArbitrary(0, 7), 2_000, ({ options, exhibitions }) => {
      const plan = planRoute(options, exhibitions);

      expect(getOutcome(options, plan)).toEqual(searchExhaustively(options, exhibitions));
    });
  });

  it('planRoute matches the search over all subsets for 8 to 10 stops', () => {
    assertForDays(createDayArbitrary(8, 10), 100, ({ options, exhibitions }) => {
      const plan = planRoute(options, exhibitions);

      expect(getOutcome(options, plan)).toEqual(searchSubsets(options, exhibitions));
    });
  });

  it('planRoute ignores the order of its input', () => {
    assertForDays(createDayArbitrary(2, 10), 200, ({ options, exhibitions }) => {
      const plan = planRoute(options, [...exhibitions].reverse());

      expect(plan).toEqual(planRoute(options, exhibitions));
    });
  });

  it('planRoute lists each exhibition once, as a stop or as unscheduled', () => {
    assertForDays(createDayArbitrary(0, 10), 200, ({ options, exhibitions }) => {
      const { stops, unscheduledStops } = planRoute(options, exhibitions);

      const listedIds = [...stops, ...unscheduledStops].map((stop) => stop.exhibitionId);
      expect(listedIds.sort()).toEqual(exhibitions.map(({ id }) => id));
    });
  });

  it('scheduleRoute reproduces the times of a planned route from its order', () => {
    assertForDays(createDayArbitrary(1, 10), 200, ({ options, exhibitions }) => {
      const plan = planRoute(options, exhibitions);
      const order = getStopIds(plan).flatMap((stopId) =>
        exhibitions.filter(({ id }) => id === stopId),
      );

      expect(scheduleRoute(options, order)).toEqual({ ...plan, unscheduledStops: [] });
    });
  });

  it('each suggestion gives more stops or a shorter day', () => {
    assertForDays(createDayArbitrary(1, 7), 300, ({ options, exhibitions }) => {
      const plan = planRoute(options, exhibitions);

      for (const { kind, change } of getSuggestions(options, exhibitions, plan)) {
        const changedPlan = planRoute({ ...options, ...change }, exhibitions);
        if (kind === 'laterStart') {
          expect(changedPlan.stops).toHaveLength(plan.stops.length);
          expect(changedPlan.totalMinutes).toBeLessThan(plan.totalMinutes);
        } else if (kind === 'morningStart') {
          expect(changedPlan.stops.length).toBeGreaterThan(plan.stops.length);
        } else {
          expect(changedPlan.stops).toHaveLength(exhibitions.length);
        }
      }
    });
  });
});
