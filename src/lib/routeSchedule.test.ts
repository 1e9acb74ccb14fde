import {
  buildExhibition,
  buildRoute,
  buildSavedExhibition,
  buildWeeklyHours,
} from '../../dev/memory-api/factories';
import type { Exhibition } from '../api/types';
import { getRouteChanges, isRouteOver } from './routeSchedule';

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

test('reports an arrival that differs from the saved one', () => {
  const exhibition = buildExhibition();
  const route = buildRoute({ date: DATE, exhibitions: [exhibition] });
  const openingLate = { ...exhibition, hoursOverride: buildWeeklyHours(['15:00', '18:00']) };

  const { changeSummary } = getRouteChanges({ ...route, exhibitions: [openingLate] });

  expect(changeSummary).toBe('Times have changed');
});

test.each([
  ['while a stop still fits', '17:00', null, false],
  ['once no stop fits', '17:30', null, true],
  ['once every stop was visited that day', '12:00', `${DATE}T02:00:00.000Z`, true],
  ['after a visit on an earlier day', '12:00', '2027-01-10T02:00:00.000Z', false],
])('isRouteOver on the route’s date, %s', (_title, time, visitedAt, expected) => {
  const exhibition = buildExhibition();
  const route = buildRoute({ date: DATE, exhibitions: [exhibition] });
  const savesById = { [exhibition.id]: buildSavedExhibition({ exhibition, visitedAt }) };

  expect(isRouteOver(route, savesById, Date.parse(`${DATE}T${time}:00+09:00`))).toBe(expected);
});
