import { getWeekday, type Weekday } from './dates';

/** `HH:mm` in the hall's time zone. `close` may be `24:00`. */
export type Hours = [open: string, close: string];

/** `null` is a closed day. */
export type WeeklyHours = Record<Weekday, Hours | null>;

export interface SpecialHours {
  date: string;
  hours: Hours;
}

export interface HallSchedule {
  weeklyHours: WeeklyHours;
  closedDates: readonly string[];
  specialHours: readonly SpecialHours[];
}

export interface ExhibitionSchedule {
  published: boolean;
  startDate: string;
  /** Inclusive. */
  endDate: string;
  hoursOverride: WeeklyHours | null;
  extraClosedDates: readonly string[];
  hall: HallSchedule;
}

export const AVAILABILITY_STATUSES = [
  'open',
  'closed',
  'ended',
  'notYetOpened',
  'unlisted',
] as const;

export type AvailabilityStatus = (typeof AVAILABILITY_STATUSES)[number];

export interface Availability {
  status: AvailabilityStatus;
  /** `null` unless `status` is `open`. */
  hours: Hours | null;
}

export const STATUS_LABELS: Record<AvailabilityStatus, string> = {
  open: 'Open',
  closed: 'Closed that day',
  ended: 'Ended',
  notYetOpened: 'Not yet opened',
  unlisted: 'No longer listed',
};

export function getHallHours(hall: HallSchedule, date: string): Hours | null {
  if (hall.closedDates.includes(date)) return null;
  const specialHours = hall.specialHours.find((entry) => entry.date === date);
  return specialHours ? specialHours.hours : hall.weeklyHours[getWeekday(date)];
}

function getExhibitionHours(exhibition: ExhibitionSchedule, date: string): Hours | null {
  const { hall, hoursOverride, extraClosedDates } = exhibition;
  if (extraClosedDates.includes(date)) return null;
  return getHallHours(hoursOverride ? { ...hall, weeklyHours: hoursOverride } : hall, date);
}

export function getAvailability(exhibition: ExhibitionSchedule, date: string): Availability {
  if (!exhibition.published) return { status: 'unlisted', hours: null };
  if (date > exhibition.endDate) return { status: 'ended', hours: null };
  if (date < exhibition.startDate) return { status: 'notYetOpened', hours: null };
  const hours = getExhibitionHours(exhibition, date);
  return { status: hours ? 'open' : 'closed', hours };
}
