// Each decorator declares a request field once, for both validation and the OpenAPI document.
import { applyDecorators, type Type as Class } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { Transform, Type } from 'class-transformer';
import { IsOptional, ValidateBy, ValidateIf, ValidateNested } from 'class-validator';

import {
  createListRule,
  createNumberRule,
  createTextRule,
  type ListOptions,
  type NumberOptions,
  REQUIRED_MESSAGE,
  type Rule,
  type TextOptions,
  validateBoolean,
  validateDate,
  validateId,
  validateObject,
  validateTime,
  validateTimestamp,
} from './rules';

/** A required field that satisfies `rule`. */
export function Field(rule: Rule, schema: ApiPropertyOptions = {}): PropertyDecorator {
  const validate: Rule = (value) => (value === undefined ? REQUIRED_MESSAGE : rule(value));
  return applyDecorators(
    ValidateBy({
      name: 'rule',
      validator: {
        validate: (value) => validate(value) === null,
        defaultMessage: (context) => validate(context?.value) ?? '',
      },
    }),
    ApiProperty(schema),
  );
}

/** The field may be absent, but not null. */
export const Optional = () => ValidateIf((_input, value) => value !== undefined);

/** The field may be absent or null. */
export const Nullable = () => IsOptional();

/** Converts a string value, or each string of a list, and leaves other types to the rule. */
export function TransformText(convert: (text: string) => unknown): PropertyDecorator {
  const convertItem = (item: unknown) => (typeof item === 'string' ? convert(item) : item);
  return Transform(({ value }) =>
    Array.isArray(value) ? value.map(convertItem) : convertItem(value),
  );
}

/** For a number in a query string. */
export const ParseNumber = () => TransformText((text) => (text.trim() ? Number(text) : NaN));

export const TextField = (options: TextOptions) =>
  applyDecorators(
    TransformText((text) => text.trim()),
    Field(createTextRule(options), { maxLength: options.maxLength }),
  );

export const NumberField = (options: NumberOptions) =>
  Field(createNumberRule(options), {
    type: options.isInteger ? 'integer' : 'number',
    minimum: options.min,
    maximum: options.max,
  });

export const LatitudeField = () => NumberField({ min: -90, max: 90 });

export const LongitudeField = () => NumberField({ min: -180, max: 180 });

export const BooleanField = () => Field(validateBoolean);

export const DateField = () => Field(validateDate, { format: 'date' });

export const TimeField = () => Field(validateTime, { example: '10:00' });

export const TimestampField = () => Field(validateTimestamp, { format: 'date-time' });

const LowerCase = () => TransformText((text) => text.toLowerCase());

export const IdField = () => applyDecorators(LowerCase(), Field(validateId, { format: 'uuid' }));

export const EnumField = (enumName: string, values: readonly string[]) =>
  Field(
    (value) =>
      values.some((allowed) => allowed === value) ? null : `Must be one of ${values.join(', ')}`,
    { enum: [...values], enumName },
  );

// List limits are described, because the type generator turns minItems and maxItems into tuples.
function describeLimits({ isRequired, maxItems }: ListOptions): ApiPropertyOptions {
  return { description: `${isRequired ? 1 : 0} to ${maxItems} items` };
}

export const IdListField = (options: ListOptions) =>
  applyDecorators(
    LowerCase(),
    Field(createListRule(validateId, { ...options, uniqueItems: true }), describeLimits(options)),
  );

export const DateListField = (options: ListOptions) =>
  Field(createListRule(validateDate, options), describeLimits(options));

export const ObjectField = (type: Class) =>
  applyDecorators(
    Type(() => type),
    Field(validateObject),
    ValidateNested(),
  );

export const ObjectListField = (type: Class, options: ListOptions) =>
  applyDecorators(
    Type(() => type),
    Field(createListRule(validateObject, options), describeLimits(options)),
    ValidateNested(),
  );
