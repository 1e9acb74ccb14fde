import {
  AVAILABILITY_STATUSES,
  type AvailabilityStatus,
  type Hours,
  validateWeeklyHours,
  WEEKDAYS,
  type WeeklyHours,
} from '@hallway/core';
import { ApiProperty, getSchemaPath } from '@nestjs/swagger';
import { isObject } from 'class-validator';

import { DateField, Field } from './fields';

const HOURS_REFERENCE = { allOf: [{ $ref: getSchemaPath('Hours') }] };
const WEEKLY_HOURS_REFERENCE = { allOf: [{ $ref: getSchemaPath('WeeklyHours') }] };

/** OpenAPI schemas that a class cannot express. */
export const HOURS_SCHEMAS = {
  Hours: {
    type: 'array',
    description: "Opening and closing time in the hall's time zone. Closing time may be 24:00.",
    items: { type: 'string' },
    minItems: 2,
    maxItems: 2,
    example: ['10:00', '18:00'],
  },
  WeeklyHours: {
    type: 'object',
    description: 'Hours by weekday, where 0 is Sunday. A closed day is null.',
    required: WEEKDAYS.map(String),
    properties: Object.fromEntries(
      WEEKDAYS.map((weekday) => [weekday, { ...HOURS_REFERENCE, nullable: true }]),
    ),
  },
};

function isHours(value: unknown): value is Hours {
  return (
    Array.isArray(value) && value.length === 2 && value.every((time) => typeof time === 'string')
  );
}

function isWeeklyHours(value: unknown): value is WeeklyHours {
  return (
    isObject(value) &&
    Object.keys(value).join() === WEEKDAYS.join() &&
    Object.values(value).every((hours) => hours === null || isHours(hours))
  );
}

export const WeeklyHoursField = () =>
  Field(
    (value) =>
      isWeeklyHours(value)
        ? validateWeeklyHours(value)
        : 'Must have the keys 0 to 6, each with [open, close] or null',
    WEEKLY_HOURS_REFERENCE,
  );

export class SpecialHours {
  @DateField()
  date!: string;

  @Field((value) => (isHours(value) ? null : 'Must be [open, close]'), HOURS_REFERENCE)
  hours!: Hours;
}

export class Availability {
  @ApiProperty({ enum: AVAILABILITY_STATUSES, enumName: 'AvailabilityStatus' })
  status!: AvailabilityStatus;

  @ApiProperty(HOURS_REFERENCE)
  hours!: Hours | null;
}
