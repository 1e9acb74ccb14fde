import { EnumField, IdField } from '../../common/fields';

const TARGET_TYPES = ['artist', 'hall'] as const;

export type TargetType = (typeof TARGET_TYPES)[number];

export const TargetTypeField = () => EnumField('TargetType', TARGET_TYPES);

export class FollowTarget {
  @TargetTypeField()
  targetType!: TargetType;

  @IdField()
  targetId!: string;
}

export class Follow extends FollowTarget {
  name!: string;
  /** Null for an artist. */
  region!: string | null;
  followedAt!: string;
  lastSeenAt!: string;
  /** A current or upcoming exhibition was published after `lastSeenAt`. */
  hasNewExhibition!: boolean;
}

export class FollowList {
  items!: Follow[];
}
