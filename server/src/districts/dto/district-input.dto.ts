import {
  MAX_DISTRICT_RADIUS_METERS,
  MAX_DISTRICT_ZOOM,
  MAX_NAME_LENGTH,
  MIN_DISTRICT_RADIUS_METERS,
  MIN_DISTRICT_ZOOM,
} from '@hallway/core';
import { IntersectionType, PartialType } from '@nestjs/swagger';

import { VersionCheck } from '../../common/common.dto';
import {
  LatitudeField,
  LongitudeField,
  NumberField,
  Optional,
  TextField,
} from '../../common/fields';

export class CreateDistrict {
  @TextField({ maxLength: MAX_NAME_LENGTH })
  label!: string;

  @TextField({ maxLength: MAX_NAME_LENGTH })
  city!: string;

  @LatitudeField()
  centerLat!: number;

  @LongitudeField()
  centerLng!: number;

  @NumberField({ min: MIN_DISTRICT_ZOOM, max: MAX_DISTRICT_ZOOM })
  zoom!: number;

  @Optional()
  @NumberField({
    min: MIN_DISTRICT_RADIUS_METERS,
    max: MAX_DISTRICT_RADIUS_METERS,
    isInteger: true,
  })
  radiusMeters?: number;
}

export class UpdateDistrict extends IntersectionType(
  PartialType(CreateDistrict, { skipNullProperties: false }),
  VersionCheck,
) {}
