import type { Bounds } from '@hallway/core';
import { Transform } from 'class-transformer';

import { DateQuery } from '../../common/common.dto';
import { Field, LatitudeField, LongitudeField, ParseNumber } from '../../common/fields';
import { Exhibition } from '../../exhibitions/dto/exhibition.dto';

/** Returns null unless `text` is `west,south,east,north` in degrees. */
function parseBounds(text: unknown): Bounds | null {
  const parts = typeof text === 'string' ? text.split(',') : [];
  if (parts.length !== 4 || parts.some((part) => !part.trim())) return null;
  const [west, south, east, north] = parts.map(Number);
  const areLongitudesValid = Math.abs(west) <= 180 && Math.abs(east) <= 180;
  const areLatitudesValid = -90 <= south && south <= north && north <= 90;
  return areLongitudesValid && areLatitudesValid ? { west, south, east, north } : null;
}

export class NearbyQuery extends DateQuery {
  @ParseNumber()
  @LatitudeField()
  lat!: number;

  @ParseNumber()
  @LongitudeField()
  lng!: number;
}

export class BoundsQuery extends DateQuery {
  @Transform(({ value }) => parseBounds(value))
  @Field((bounds) => (bounds ? null : 'Must be west,south,east,north in degrees'), {
    type: String,
    description: '`west,south,east,north`. West greater than east crosses the antimeridian.',
    example: '126.97,37.57,126.99,37.59',
  })
  bounds!: Bounds;
}

export class NearbyExhibition extends Exhibition {
  distanceMeters!: number;
}

export class NearbyExhibitionList {
  items!: NearbyExhibition[];
}

export class BoundsResult {
  items!: Exhibition[];
  /** More exhibitions are open in the bounds. The items are those nearest to the center. */
  isTruncated!: boolean;
}
