import { type Hours, validateHours } from '@hallway/core';
import moment from 'moment';

import { InvalidCellError } from '../import-errors';

const CLOSED_WORDS = new Set(['closed', '휴관', '휴무']);
const RANGE_SEPARATOR = /[\p{Pd}−~〜]|to/u;
const TWELVE_HOUR_FORMATS = ['ha', 'h:ma', 'h:m:sa'];
const TWENTY_FOUR_HOUR_FORMATS = ['H', 'H:m', 'H:m:s', 'HHmm'];
const FORMAT_HINT = 'Expected one range, such as 10:00-18:00 or 10am-6pm, or "closed".';

const hasMeridiem = (timeText: string) => /[ap]m$/.test(timeText);

function normalizeHoursText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/([ap])\.m\.?/g, '$1m')
    .replace(/[.h](?=\d)/g, ':')
    .replace('noon', '12pm')
    .replace('midnight', '12am');
}

function parseTimeOfDay(timeText: string): string {
  // Strict one-letter tokens refuse a leading zero, and "m" would read 10:3 as 10:03.
  const unpaddedText = timeText.replace(/\b0(?=\d(?!\d))/g, '');
  const formats = hasMeridiem(timeText) ? TWELVE_HOUR_FORMATS : TWENTY_FOUR_HOUR_FORMATS;
  const time = moment.utc(unpaddedText, formats, 'en', true);
  if (!time.isValid() || /:\d(?!\d)/.test(timeText)) throw new InvalidCellError(FORMAT_HINT);
  return time.format('HH:mm');
}

/** True for 1-6pm, 10am-6 and 10-6, where a time without am or pm may be in the afternoon. */
function isAmbiguous(openText: string, closeText: string): boolean {
  if (hasMeridiem(closeText)) return !hasMeridiem(openText) && /^[1-8](:|$)/.test(openText);
  return /^[1-9](:|$)/.test(closeText);
}

/** Returns [open, close] as HH:mm, or null for a closed day. */
export function parseHours(text: string): Hours | null {
  const normalizedText = normalizeHoursText(text);
  if (CLOSED_WORDS.has(normalizedText)) return null;

  const [openText, closeText, ...extraParts] = normalizedText.split(RANGE_SEPARATOR);
  if (!openText || !closeText || extraParts.length > 0) throw new InvalidCellError(FORMAT_HINT);

  const open = parseTimeOfDay(openText);
  const close = parseTimeOfDay(closeText);
  if (isAmbiguous(openText, closeText)) {
    throw new InvalidCellError(
      'Ambiguous hours: add am or pm to both times, or use the 24-hour form 10:00-18:00.',
    );
  }
  const hours: Hours = [open, close === '00:00' ? '24:00' : close];
  const message = validateHours(hours);
  if (message) throw new InvalidCellError(message);
  return hours;
}
