export const MINUTES_PER_DAY = 24 * 60;

/** Indexed by weekday, where 0 is Sunday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];

/** `HH:mm` from 00:00 to 23:59. */
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;
const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * 60_000;

// A calendar date has no time zone. UTC serves only as a calendar without daylight saving time.
function parseDate(date: string): Date {
  return new Date(`${date}T00:00:00Z`);
}

function formatDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

/** True for a `YYYY-MM-DD` date that exists, in the years 1000 to 9999. */
export function isCalendarDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) return false;
  const date = parseDate(text);
  return !Number.isNaN(date.getTime()) && formatDate(date) === text;
}

export function addDays(date: string, dayCount: number): string {
  return formatDate(new Date(parseDate(date).getTime() + dayCount * MILLISECONDS_PER_DAY));
}

export function getWeekday(date: string): Weekday {
  return parseDate(date).getUTCDay() as Weekday;
}

/** Negative when `to` is before `from`. */
export function getDayDifference(from: string, to: string): number {
  return (parseDate(to).getTime() - parseDate(from).getTime()) / MILLISECONDS_PER_DAY;
}

export function isTime(text: string): boolean {
  return TIME_PATTERN.test(text);
}

export function isClosingTime(text: string): boolean {
  return isTime(text) || text === '24:00';
}

/** Converts `HH:mm` to minutes after midnight. */
export function parseTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts minutes after midnight to `HH:mm`. The end of the day is `24:00`. */
export function formatTime(minutes: number): string {
  const hourText = String(Math.floor(minutes / 60)).padStart(2, '0');
  const minuteText = String(minutes % 60).padStart(2, '0');
  return `${hourText}:${minuteText}`;
}
