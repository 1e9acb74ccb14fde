import { addDays, getDayDifference } from '@hallway/core';
import moment from 'moment';

import { InvalidCellError } from '../import-errors';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// The formats describe the output of normalizeDateText. Strict "M" and "D" refuse a leading zero.
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'YYYYMMDD',
  'D MMM YYYY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const FORMAT_BY_ORDER: Record<DateOrder, string> = {
  'day-first': 'D M YYYY',
  'month-first': 'M D YYYY',
};
const MIDNIGHT_SUFFIX = /[T ](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? ?AM)$/i;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
/** A comma separates dates unless it belongs to one, as in "Sat, Jan 16, 2027". */
const LIST_SEPARATOR = /[;|\n]|(?<=\d\.?),(?!\s*\d{4}\s*(?:$|[,;|\n~–—]|to|- |\.\.))/;
const RANGE_SEPARATOR = /\.\.|[~–—]| to | - /;
const MAX_RANGE_DAYS = 366;

function normalizeDateText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(MIDNIGHT_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/gi, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s\p{Pd}.,/년월일年月日]+/gu, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .trim();
}

function parseWithFormat(text: string, format: string): moment.Moment | undefined {
  const date = moment.utc(text, format, 'en', true);
  return date.isValid() ? date : undefined;
}

function parseUnambiguousDate(text: string): moment.Moment | undefined {
  for (const format of UNAMBIGUOUS_FORMATS) {
    const date = parseWithFormat(text, format);
    if (date) return date;
  }
  return undefined;
}

function parseYearLastDate(text: string, dateOrder?: DateOrder): moment.Moment | undefined {
  if (dateOrder) return parseWithFormat(text, FORMAT_BY_ORDER[dateOrder]);

  const dayFirst = parseWithFormat(text, FORMAT_BY_ORDER['day-first']);
  const monthFirst = parseWithFormat(text, FORMAT_BY_ORDER['month-first']);
  if (dayFirst && monthFirst && !dayFirst.isSame(monthFirst)) {
    throw new InvalidCellError(
      `Ambiguous date: either ${dayFirst.format('D MMMM')} or ${monthFirst.format('D MMMM')}. ` +
        'Write it as YYYY-MM-DD, or pass --date-order day-first or month-first.',
    );
  }
  return dayFirst ?? monthFirst;
}

/** Returns the date as YYYY-MM-DD. */
export function parseDate(text: string, dateOrder?: DateOrder): string {
  const normalizedText = normalizeDateText(text);
  const date = parseUnambiguousDate(normalizedText) ?? parseYearLastDate(normalizedText, dateOrder);
  if (!date) {
    throw new InvalidCellError(
      'Expected an existing date with a four-digit year and no time of day, such as 2027-01-16.',
    );
  }
  return date.format('YYYY-MM-DD');
}

function parseDateRange(text: string, dateOrder?: DateOrder): string[] {
  const [firstText = '', lastText = firstText, ...extraParts] = text.split(RANGE_SEPARATOR);
  const firstDate = parseDate(firstText, dateOrder);
  const dayCount = getDayDifference(firstDate, parseDate(lastText, dateOrder)) + 1;
  if (extraParts.length > 0 || dayCount < 1 || dayCount > MAX_RANGE_DAYS) {
    throw new InvalidCellError(
      `Expected a range from an earlier to a later date, of at most ${MAX_RANGE_DAYS} days.`,
    );
  }
  return Array.from({ length: dayCount }, (_, offset) => addDays(firstDate, offset));
}

/** Expands a list of dates and inclusive ranges into sorted, distinct dates. */
export function parseDateList(text: string, dateOrder?: DateOrder): string[] {
  const items = text.split(LIST_SEPARATOR).filter((item) => item.trim() !== '');
  return [...new Set(items.flatMap((item) => parseDateRange(item, dateOrder)))].sort();
}
