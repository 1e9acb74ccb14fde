import type { Hours, WeeklyHours } from '../src/availability';
import { type Coordinates, EARTH_RADIUS_METERS } from '../src/geo';
import type { DayOptions, PlannerExhibition, PlannerHall, RoutePlan } from '../src/planner/types';

export interface Day {
  options: DayOptions;
  exhibitions: PlannerExhibition[];
}

export const SATURDAY = '2027-01-16';
export const SUNDAY = '2027-01-17';
export const MONDAY = '2027-01-18';

const ORIGIN: Coordinates = { lat: 37.58, lng: 126.98 };

/** The point that is a walk of `legMeters` north of the start point; 75 meters take a minute. */
export function getPointAt(legMeters: number): Coordinates {
  const latOffset = (legMeters / 1.3 / EARTH_RADIUS_METERS) * (180 / Math.PI);
  return { lat: ORIGIN.lat + latOffset, lng: ORIGIN.lng };
}

export function createWeeklyHours(
  hours: Hours | null,
  overrides: Partial<WeeklyHours> = {},
): WeeklyHours {
  return { 0: hours, 1: hours, 2: hours, 3: hours, 4: hours, 5: hours, 6: hours, ...overrides };
}

export function createHall(overrides: Partial<PlannerHall> = {}): PlannerHall {
  return {
    ...ORIGIN,
    weeklyHours: createWeeklyHours(['10:00', '18:00']),
    closedDates: [],
    specialHours: [],
    lastAdmissionMinutes: 0,
    ...overrides,
  };
}

export function createExhibition(overrides: Partial<PlannerExhibition> = {}): PlannerExhibition {
  return {
    id: 'a',
    published: true,
    startDate: '2027-01-01',
    endDate: '2027-12-31',
    hoursOverride: null,
    extraClosedDates: [],
    hall: createHall(),
    ...overrides,
  };
}

/** An exhibition with the same hours on every day. */
export function createDailyExhibition(
  id: string,
  hours: Hours = ['10:00', '18:00'],
  hallOverrides: Partial<PlannerHall> = {},
): PlannerExhibition {
  return createExhibition({
    id,
    hall: createHall({ weeklyHours: createWeeklyHours(hours), ...hallOverrides }),
  });
}

export function createDayOptions(overrides: Partial<DayOptions> = {}): DayOptions {
  return {
    date: SATURDAY,
    startTime: '10:00',
    startPoint: { ...ORIGIN, label: 'Start' },
    visitMinutes: 45,
    ...overrides,
  };
}

export function getStopIds(plan: RoutePlan): string[] {
  return plan.stops.map((stop) => stop.exhibitionId);
}
