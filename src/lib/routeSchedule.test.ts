import { buildExhibition, buildRoute, buildWeeklyHours } from '../../dev/memory-api/factories';
import type { Exhibition } from '../api/types';
import { getRouteChanges } from './routeSchedule';

const DATE = '2027-01-16';

test.each<[string | null, Partial<Exhibition>[]]>([
  [null, [{}]],
  ['1 stop is no longer listed', [{}, { published: false }]],
  ['2 stops are closed that day', [{ extraClosedDates: [DATE] }, { extraClosedDates: [DATE] }]],
  ['1 stop no longer fits', [{ hoursOverride: buildWeeklyHours(['09:00', '10:30']) }]],
  ['2 stops have changed', [{ published: false }, { endDate: '2027-01-15' }]],
])('summarizes the changes as %p', (expectedSummary, overrides) => {
  const route = buildRoute({ date: DATE, exhibitions: overrides.map(buildExhibition) });

  expect(getRouteChanges(route).changeSummary).toBe(expectedSummary);
});
