import {
  MAX_ADDRESS_LENGTH,
  MAX_CLOSED_DATES,
  MAX_DESCRIPTION_LENGTH,
  MAX_LAST_ADMISSION_MINUTES,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_SPECIAL_HOURS,
  MAX_URL_LENGTH,
  validateWebUrl,
  type WeeklyHours,
} from '@hallway/core';
import { IntersectionType, PartialType } from '@nestjs/swagger';

import { VersionCheck } from '../../common/common.dto';
import {
  DateListField,
  LatitudeField,
  LongitudeField,
  Nullable,
  NumberField,
  ObjectListField,
  Optional,
  TextField,
} from '../../common/fields';
import { SpecialHours, WeeklyHoursField } from '../../common/hours.dto';

export class CreateHall {
  @TextField({ maxLength: MAX_NAME_LENGTH })
  name!: string;

  @TextField({ maxLength: MAX_NAME_LENGTH })
  region!: string;

  @TextField({ maxLength: MAX_ADDRESS_LENGTH })
  address!: string;

  @Nullable()
  @LatitudeField()
  lat?: number | null;

  @Nullable()
  @LongitudeField()
  lng?: number | null;

  /** An IANA name. Defaults to the zone of the coordinates, or to UTC without them. */
  @Optional()
  @TextField({ maxLength: MAX_NAME_LENGTH })
  timeZone?: string;

  @WeeklyHoursField()
  weeklyHours!: WeeklyHours;

  @Optional()
  @DateListField({ itemName: 'closed date', maxItems: MAX_CLOSED_DATES })
  closedDates?: string[];

  @Optional()
  @ObjectListField(SpecialHours, { itemName: 'special date', maxItems: MAX_SPECIAL_HOURS })
  specialHours?: SpecialHours[];

  @Optional()
  @NumberField({ min: 0, max: MAX_LAST_ADMISSION_MINUTES, isInteger: true })
  lastAdmissionMinutes?: number;

  @Optional()
  @TextField({ maxLength: MAX_DESCRIPTION_LENGTH, allowEmpty: true })
  description?: string;

  @Nullable()
  @TextField({ maxLength: MAX_PHONE_LENGTH })
  phone?: string | null;

  @Nullable()
  @TextField({ maxLength: MAX_URL_LENGTH, validate: validateWebUrl })
  websiteUrl?: string | null;
}

export class UpdateHall extends IntersectionType(
  PartialType(CreateHall, { skipNullProperties: false }),
  VersionCheck,
) {}
