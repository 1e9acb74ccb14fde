import { addDays, type Coordinates, getWeekday } from '@hallway/core';
import moment from 'moment-timezone';

const LOCAL_HOUR = 8;
const METERS_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

/** Where and when one test takes place. The device and the test's halls share it. */
export interface TestCity {
  /** Random, so that no other test's halls are nearby. */
  center: Coordinates;
  /**
   * A zone in which it is between 08:00 and 09:00 at the start of the test. The device and the
   * server therefore agree on the date, and no hall has opened, whatever the machine's hour.
   */
  timeZone: string;
  today: string;
  getCoordinates: (offset: { northMeters?: number; eastMeters?: number }) => Coordinates;
  /** The first date after today that falls on `weekday` (0 is Sunday). */
  getNextDate: (weekday: number) => string;
  /** Today's local `HH:mm` as an ISO timestamp. */
  getTimestamp: (time: string) => string;
}

function getMorningTimeZone(): string {
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The Etc zones invert the sign: Etc/GMT-9 is UTC+9.
  return offsetHours > 0 ? `Etc/GMT-${offsetHours}` : `Etc/GMT+${-offsetHours}`;
}

function getRandomCenter(): Coordinates {
  return { lat: 35 + Math.random() * 20, lng: 50 + Math.random() * 60 };
}

export function createTestCity(
  center = getRandomCenter(),
  timeZone = getMorningTimeZone(),
): TestCity {
  const metersPerLngDegree = METERS_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180);
  const today = moment.tz(timeZone).format('YYYY-MM-DD');
  return {
    center,
    timeZone,
    today,
    getCoordinates: ({ northMeters = 0, eastMeters = 0 }) => ({
      lat: center.lat + northMeters / METERS_PER_DEGREE,
      lng: center.lng + eastMeters / metersPerLngDegree,
    }),
    getNextDate: (weekday) => addDays(today, ((weekday - getWeekday(today) + 6) % 7) + 1),
    getTimestamp: (time) => moment.tz(`${today} ${time}`, timeZone).toISOString(),
  };
}
