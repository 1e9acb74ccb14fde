import { buildExhibition, buildHall } from '../../../../dev/memory-api/factories';
import { buildStop, getPointNorth } from '../../../../dev/testing/routeFixtures';
import { addToSelection, getPreselection, isVisitable, STOP_LIMIT_MESSAGE } from './selection';

const TODAY = '2027-01-16';

function buildExhibitions(count: number) {
  return Array.from({ length: count }, () => buildExhibition());
}

describe('isVisitable', () => {
  const exhibition = buildExhibition({ hall: buildHall({ lastAdmissionMinutes: 30 }) });

  test.each([
    ['before opening', TODAY, '08:00', true],
    ['at the last admission', TODAY, '17:30', true],
    ['after the last admission', TODAY, '17:31', false],
    ['on a later date after closing', '2027-01-17', '20:00', true],
    ['on a date that has passed at the hall', '2027-01-15', '08:00', false],
  ])('%s', (_title, date, time, expected) => {
    expect(isVisitable(exhibition, date, () => ({ date: TODAY, time }))).toBe(expected);
  });
});

describe('addToSelection', () => {
  test('stops at the limit and explains it', () => {
    const { selected, refusal } = addToSelection(buildExhibitions(9), buildExhibitions(2));

    expect(selected).toHaveLength(10);
    expect(refusal).toBe(STOP_LIMIT_MESSAGE);
  });

  test('refuses a hall in another time zone, naming both halls', () => {
    const seoul = buildStop('Seoul', 0);
    const chelsea = buildStop('Chelsea', 0, { timeZone: 'America/New_York' });

    expect(addToSelection([seoul], [chelsea])).toEqual({
      selected: [seoul],
      refusal: expect.stringContaining('Seoul Hall and Chelsea Hall'),
    });
  });
});

describe('getPreselection', () => {
  const near = buildStop('Near', 100, { region: 'Samcheong' });
  const far = ['Far', 'Farther'].map((title) => buildStop(title, 5000, { region: 'Hannam' }));

  test('takes the nearest region', () => {
    expect(getPreselection([...far, near], getPointNorth(0))).toEqual([near]);
  });

  test('takes the fullest region without a position', () => {
    expect(getPreselection([near, ...far], null)).toEqual(far);
  });

  test('takes the 10 that end soonest', () => {
    const endingSoon = buildExhibition({ endDate: TODAY });

    const preselection = getPreselection([...buildExhibitions(10), endingSoon], null);

    expect(preselection).toHaveLength(10);
    expect(preselection[0]).toBe(endingSoon);
  });
});
