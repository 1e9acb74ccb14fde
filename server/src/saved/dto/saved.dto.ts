import { TimestampField } from '../../common/fields';
import { Exhibition } from '../../exhibitions/dto/exhibition.dto';

export class SavedExhibition {
  exhibitionId!: string;
  savedAt!: string;
  visitedAt!: string | null;
  exhibition!: Exhibition;
}

export class SavedExhibitionList {
  items!: SavedExhibition[];
}

export class VisitRequest {
  /** The device's time of the visit, which can precede a queued request by days. */
  @TimestampField()
  visitedAt!: string;
}
