import { IdField } from '../../common/fields';
import { Exhibition } from '../../exhibitions/dto/exhibition.dto';
import { type TargetType, TargetTypeField } from '../../follows/dto/follow.dto';

export class FeedItem {
  exhibitionId!: string;

  @TargetTypeField()
  reason!: TargetType;

  targetId!: string;
  /** When the exhibition entered this user's feed. */
  publishedAt!: string;
  read!: boolean;
  exhibition!: Exhibition;
}

export class FeedItemList {
  items!: FeedItem[];
}

export class FeedItemParams {
  @IdField()
  exhibitionId!: string;
}
