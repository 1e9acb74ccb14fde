// Each rule returns the message that the editor reads, or null when the value is valid.
import type { Hours, SpecialHours, WeeklyHours } from './availability';
import { isCalendarDate, isClosingTime, isTime, WEEKDAY_NAMES, WEEKDAYS } from './dates';

// A pattern, because React Native's URL class does not validate its input.
const WEB_URL_PATTERN = /^https?:\/\/[^\s/\\?#@:.][^\s/\\?#@]*([/?#]\S*)?$/i;

export function validateEndDate(startDate: string, endDate: string): string | null {
  return endDate < startDate ? 'End date must be on or after the start date' : null;
}

export function validateArtistIds(artistIds: readonly string[]): string | null {
  return artistIds.length === 0 ? 'Add at least one artist' : null;
}

export function validateHours([open, close]: Hours): string | null {
  if (!isTime(open) || !isClosingTime(close)) return 'Enter times as HH:mm, such as 10:00';
  return close <= open ? 'Closing time must be after opening time' : null;
}

export function validateWeeklyHours(weeklyHours: WeeklyHours): string | null {
  for (const weekday of WEEKDAYS) {
    const hours = weeklyHours[weekday];
    const message = hours && validateHours(hours);
    if (message) return `${WEEKDAY_NAMES[weekday]}: ${message}`;
  }
  return null;
}

export function validateSpecialHours(specialHours: readonly SpecialHours[]): string | null {
  const seenDates = new Set<string>();
  for (const { date, hours } of specialHours) {
    if (!isCalendarDate(date)) return 'Enter dates as YYYY-MM-DD, such as 2027-01-16';
    if (seenDates.has(date)) return `${date} is listed twice`;
    const message = validateHours(hours);
    if (message) return `${date}: ${message}`;
    seenDates.add(date);
  }
  return null;
}

export function validateHallForPublishing(hall: {
  lat: number | null;
  lng: number | null;
}): string | null {
  return hall.lat === null || hall.lng === null
    ? 'The hall needs coordinates before you can publish'
    : null;
}

export function validateWebUrl(url: string): string | null {
  return WEB_URL_PATTERN.test(url) ? null : 'Enter a link that starts with http:// or https://';
}

export function validatePosterUrl(url: string): string | null {
  const isSecure = WEB_URL_PATTERN.test(url) && url.toLowerCase().startsWith('https:');
  return isSecure ? null : 'Enter a link that starts with https://';
}
