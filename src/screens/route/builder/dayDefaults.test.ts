import { buildExhibition, buildHall } from '../../../../dev/memory-api/factories';
import { getPointNorth } from '../../../../dev/testing/routeFixtures';
import type { UserLocation } from '../../../hooks/useUserLocation';
import { getMinimumDate, resolveDate, resolveStartPoint, resolveStartTime } from './dayDefaults';

const TODAY = '2027-01-16';
const TOMORROW = '2027-01-17';

describe('when it is still yesterday at an open hall', () => {
  const yesterday = '2027-01-15';
  const exhibitions = [buildExhibition()];
  const getNow = () => ({ date: yesterday, time: '11:00' });

  test('the hall’s date is the default', () => {
    expect(resolveDate(undefined, exhibitions, TODAY, getNow).value).toBe(yesterday);
  });

  test('a request for the device’s date is kept', () => {
    expect(resolveDate(TODAY, exhibitions, TODAY, getNow).value).toBe(TODAY);
  });

  test('the hall’s date is the minimum', () => {
    expect(getMinimumDate(exhibitions, TODAY, getNow)).toBe(yesterday);
  });
});

describe('resolveDate', () => {
  const resolveAt = (time: string, requestedDate?: string) =>
    resolveDate(requestedDate, [buildExhibition()], TODAY, () => ({ date: TODAY, time }));

  test('defaults to today while something is still open', () => {
    expect(resolveAt('17:00')).toEqual({ value: TODAY, notice: null });
  });

  test('defaults to tomorrow with a notice once everything has closed', () => {
    expect(resolveAt('18:00')).toEqual({
      value: TOMORROW,
      notice: expect.stringContaining('tomorrow'),
    });
  });

  test('defaults to tomorrow when a visit would end after closing time', () => {
    expect(resolveAt('17:16').value).toBe(TOMORROW);
  });

  test('keeps a requested future date', () => {
    expect(resolveAt('18:00', '2027-02-01')).toEqual({ value: '2027-02-01', notice: null });
  });
});

describe('resolveStartTime', () => {
  test.each([
    [TODAY, '09:41', '10:00'],
    [TODAY, '14:01', '14:05'],
    [TODAY, '14:05', '14:05'],
    [TODAY, '23:58', '23:59'],
    [TOMORROW, '14:01', '10:00'],
  ])('defaults for %s at %s to %s', (date, time, expectedTime) => {
    expect(resolveStartTime(null, date, { date: TODAY, time })).toEqual({
      value: expectedTime,
      notice: null,
    });
  });

  test('replaces a picked time in the past, with a notice', () => {
    expect(resolveStartTime('11:00', TODAY, { date: TODAY, time: '14:01' })).toEqual({
      value: '14:05',
      notice: '11:00 has passed, so the route starts at 14:05.',
    });
  });
});

describe('resolveStartPoint', () => {
  const halls = [buildHall({ name: 'Space Bukchon', ...getPointNorth(0) })];
  const buildLocation = (northMeters: number): UserLocation => ({
    status: 'available',
    position: { ...getPointNorth(northMeters), accuracyMeters: 10 },
    isApproximate: false,
  });

  test('defaults to the position within 50 km of a selected hall', () => {
    expect(resolveStartPoint(null, buildLocation(49_900), halls).value?.label).toBe(
      'Current location',
    );
  });

  test('defaults to a selected hall beyond 50 km, with a notice', () => {
    expect(resolveStartPoint(null, buildLocation(50_100), halls)).toMatchObject({
      value: { label: 'Space Bukchon' },
      notice: 'You are more than 50 km away, so the route starts at Space Bukchon.',
    });
  });

  test('defaults to a selected hall without a location, with a notice', () => {
    expect(resolveStartPoint(null, { status: 'denied' }, halls)).toMatchObject({
      value: { label: 'Space Bukchon' },
      notice: 'Location is off, so the route starts at Space Bukchon.',
    });
  });

  test('keeps a distant position that the visitor chose', () => {
    expect(resolveStartPoint('currentLocation', buildLocation(60_000), halls).value?.label).toBe(
      'Current location',
    );
  });
});
