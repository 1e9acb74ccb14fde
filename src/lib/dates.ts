// This build holds the zone rules of ten years around its release, a sixteenth of the full data.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export interface LocalDateTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

/** The latest result for each zone: lists convert the current minute once per exhibition. */
const latestConversions = new Map<string, { timeMs: number; result: LocalDateTime }>();

export function getLocalDateTime(timeMs: number, timeZone: string): Readonly<LocalDateTime> {
  const latest = latestConversions.get(timeZone);
  if (latest?.timeMs === timeMs) {
    return latest.result;
  }
  const localMoment = moment.tz(timeMs, timeZone);
  const result = { date: localMoment.format('YYYY-MM-DD'), time: localMoment.format('HH:mm') };
  latestConversions.set(timeZone, { timeMs, result });
  return result;
}

export function getTimeZoneNames(): string[] {
  return moment.tz.names();
}

const DATE_FORMATS = {
  /** Sat 16 Jan */
  weekdayAndDate: 'ddd D MMM',
  /** Saturday 16 January */
  long: 'dddd D MMMM',
  /** 16 Jan */
  short: 'D MMM',
  /** 16 Jan 2027 */
  withYear: 'D MMM YYYY',
  /** Sat */
  weekday: 'ddd',
  /** 16 */
  dayOfMonth: 'D',
};

/** Formats a `YYYY-MM-DD` date. It is parsed and formatted in one zone, so the day never shifts. */
export function formatDate(
  date: string,
  format: keyof typeof DATE_FORMATS = 'weekdayAndDate',
): string {
  return moment(date, 'YYYY-MM-DD').format(DATE_FORMATS[format]);
}

/** "16 Jan" within the year of `today`, and "16 Jan 2028" outside it. */
export function formatShortDate(date: string, today: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
}

/** "3 Feb – 17 Mar", or one date when both are equal. Years appear as in `formatShortDate`. */
export function formatDateRange(startDate: string, endDate: string, today: string): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => formatShortDate(date, today)).join(' – ');
}
