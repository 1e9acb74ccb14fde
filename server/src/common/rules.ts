import { isCalendarDate, isTime } from '@hallway/core';
import { isObject } from 'class-validator';

/** Returns the message for an invalid value, or null for a valid one. */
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
  minItems?: number;
  maxItems: number;
  uniqueItems?: boolean;
}

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,6})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const UNPAIRED_SURROGATE_PATTERN = /\p{Surrogate}/u;

function createFormatRule(isValid: (text: string) => boolean, message: string): Rule {
  return (value) => (typeof value === 'string' && isValid(value) ? null : message);
}

export const validateId = createFormatRule((text) => UUID_PATTERN.test(text), 'Must be a UUID');

export const validateDate = createFormatRule(isCalendarDate, 'Must be a date, as YYYY-MM-DD');

export const validateTime = createFormatRule(isTime, 'Must be a time, as HH:mm');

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
    if (value === '') return allowEmpty ? null : 'Must not be empty';
    if (Array.from(value).length > maxLength) return `Use at most ${maxLength} characters`;
    // PostgreSQL can store neither of these.
    if (value.includes('\0') || UNPAIRED_SURROGATE_PATTERN.test(value)) {
      return 'Contains a character that cannot be stored';
    }
    return validate?.(value) ?? null;
  };
}

export function createNumberRule({ min, max, isInteger }: NumberOptions): Rule {
  return (value) => {
    const isInRange = typeof value === 'number' && value >= min && value <= max;
    if (isInRange && (!isInteger || Number.isInteger(value))) return null;
    return `Must be a ${isInteger ? 'whole number' : 'number'} from ${min} to ${max}`;
  };
}

export function createListRule(validateItem: Rule, options: ListOptions): Rule {
  const { minItems = 0, maxItems, uniqueItems } = options;
  return (value) => {
    if (!Array.isArray(value)) return 'Must be a list';
    if (value.length < minItems) return `Add at least ${minItems}`;
    if (value.length > maxItems) return `Use at most ${maxItems}`;
    for (const [index, item] of value.entries()) {
      const message = validateItem(item);
      if (message) return `Item ${index + 1}: ${message}`;
    }
    return uniqueItems && new Set(value).size < value.length ? 'Must not repeat an item' : null;
  };
}
