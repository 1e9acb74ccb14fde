import {
  MAX_ADMISSION_TEXT_LENGTH,
  MAX_ARTISTS_PER_EXHIBITION,
  MAX_CLOSED_DATES,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_URL_LENGTH,
  validatePosterUrl,
  validateWebUrl,
  type WeeklyHours,
} from '@hallway/core';
import { ApiPropertyOptional, IntersectionType, PartialType } from '@nestjs/swagger';
import { Transform } from 'class-transformer';

import { PageQuery, VersionCheck } from '../../common/common.dto';
import {
  BooleanField,
  DateField,
  DateListField,
  EnumField,
  IdField,
  IdListField,
  Nullable,
  Optional,
  TextField,
} from '../../common/fields';
import { WeeklyHoursField } from '../../common/hours.dto';

const EDITOR_STATUSES = ['draft', 'published', 'ended'] as const;

export type EditorStatus = (typeof EDITOR_STATUSES)[number];

export class CreateExhibition {
  @TextField({ maxLength: MAX_NAME_LENGTH })
  title!: string;

  @IdField()
  hallId!: string;

  @IdListField({ itemName: 'artist', maxItems: MAX_ARTISTS_PER_EXHIBITION })
  artistIds!: string[];

  @DateField()
  startDate!: string;

  @DateField()
  endDate!: string;

  @Nullable()
  @WeeklyHoursField()
  hoursOverride?: WeeklyHours | null;

  @Optional()
  @DateListField({ itemName: 'closed date', maxItems: MAX_CLOSED_DATES })
  extraClosedDates?: string[];

  @Nullable()
  @TextField({ maxLength: MAX_URL_LENGTH, validate: validatePosterUrl })
  posterUrl?: string | null;

  @Optional()
  @TextField({ maxLength: MAX_DESCRIPTION_LENGTH, allowEmpty: true })
  description?: string;

  @Nullable()
  @TextField({ maxLength: MAX_ADMISSION_TEXT_LENGTH })
  admissionText?: string | null;

  @Nullable()
  @TextField({ maxLength: MAX_URL_LENGTH, validate: validateWebUrl })
  bookingUrl?: string | null;

  @Optional()
  @BooleanField()
  isReservationRequired?: boolean;

  @Optional()
  @BooleanField()
  published?: boolean;
}

export class UpdateExhibition extends IntersectionType(
  PartialType(CreateExhibition, { skipNullProperties: false }),
  VersionCheck,
) {}

export class ExhibitionPageQuery extends PageQuery {
  /** `draft` is anything unpublished; `published` leaves out what has ended. */
  @Optional()
  @EnumField('EditorStatus', EDITOR_STATUSES)
  status?: EditorStatus;
}

export class FollowerCountQuery {
  @Optional()
  @IdField()
  hallId?: string;

  @ApiPropertyOptional({ type: String, description: 'Comma-separated IDs' })
  @Optional()
  @Transform(({ value }: { value: unknown }) =>
    typeof value === 'string' ? value.split(',').filter(Boolean) : value,
  )
  @IdListField({ itemName: 'artist', maxItems: MAX_ARTISTS_PER_EXHIBITION })
  artistIds?: string[];

  /** The exhibition being edited. Followers who already have it in their feed are not counted. */
  @Optional()
  @IdField()
  exhibitionId?: string;
}
