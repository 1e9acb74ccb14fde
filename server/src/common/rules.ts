import { isCalendarDate, isTime } from '@hallway/core';
import { isObject } from 'class-validator';

import { formatNumber } from './format-number';

/**
 * Returns the message for an invalid value, or null for a valid one. A form shows the message beside
 * its field; only the "Must be" messages, for values that no form can send, are for developers.
 */
export type Rule = (value: unknown) => string | null;

export interface TextOptions {
  maxLength: number;
  allowEmpty?: boolean;
  /** A further rule, for non-empty text. */
  validate?: (text: string) => string | null;
}

export interface NumberOptions {
  min: number;
  max: number;
  isInteger?: boolean;
}

export interface ListOptions {
  /** The singular noun for an item in messages. Its plural adds an s. */
  itemName: string;
  isRequired?: boolean;
  maxItems: number;
  uniqueItems?: boolean;
}

export const REQUIRED_MESSAGE = 'This can’t be empty';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,6})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const UNPAIRED_SURROGATE_PATTERN = /\p{Surrogate}/u;

function createFormatRule(isValid: (text: string) => boolean, message: string): Rule {
  return (value) => (typeof value === 'string' && isValid(value) ? null : message);
}

export const validateId = createFormatRule((text) => UUID_PATTERN.test(text), 'Must be a UUID');

export const validateDate = createFormatRule(
  isCalendarDate,
  'Enter a date as YYYY-MM-DD, such as 2027-01-16',
);

export const validateTime = createFormatRule(isTime, 'Enter a time as HH:mm, such as 10:00');

export const validateTimestamp = createFormatRule(
  (text) => isCalendarDate(TIMESTAMP_PATTERN.exec(text)?.[1] ?? ''),
  'Must be an ISO 8601 timestamp with an offset',
);

export const validateBoolean: Rule = (value) =>
  typeof value === 'boolean' ? null : 'Must be true or false';

export const validateObject: Rule = (value) => (isObject(value) ? null : 'Must be an object');

export function createTextRule({ maxLength, allowEmpty, validate }: TextOptions): Rule {
  return (value) => {
    if (typeof value !== 'string') return 'Must be text';
    if (value === '') return allowEmpty ? null : REQUIRED_MESSAGE;
    if (Array.from(value).length > maxLength)
      return `Use at most ${formatNumber(maxLength)} characters`;
    // PostgreSQL can store neither of these.
    if (value.includes('\0') || UNPAIRED_SURROGATE_PATTERN.test(value)) {
      return 'This has a character that can’t be saved. Try typing it instead of pasting.';
    }
    return validate?.(value) ?? null;
  };
}

export function createNumberRule({ min, max, isInteger }: NumberOptions): Rule {
  return (value) => {
    const isInRange = typeof value === 'number' && value >= min && value <= max;
    if (isInRange && (!isInteger || Number.isInteger(value))) return null;
    return `Enter a ${isInteger ? 'whole number' : 'number'} from ${formatNumber(min)} to ${formatNumber(max)}`;
  };
}

export function createListRule(validateItem: Rule, options: ListOptions): Rule {
  const { itemName, isRequired, maxItems, uniqueItems } = options;
  return (value) => {
    if (!Array.isArray(value)) return 'Must be a list';
    if (isRequired && value.length === 0) return `Add at least one ${itemName}`;
    if (value.length > maxItems) return `Add at most ${formatNumber(maxItems)} ${itemName}s`;
    const hasDuplicate = uniqueItems && new Set(value).size < value.length;
    if (hasDuplicate) return `Add each ${itemName} only once`;
    return value.map(validateItem).find((message) => message !== null) ?? null;
  };
}
