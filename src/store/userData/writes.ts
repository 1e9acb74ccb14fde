import * as v from 'valibot';

import type { FollowTarget } from '../../api/types';
import {
  exhibitionSchema,
  followSchema,
  followTargetSchema,
  routeSchema,
} from '../persistence/recordSchemas';

/**
 * A write states an end state, so replaying it is harmless, and carries what the screens need to
 * render it offline.
 */
export const writeSchema = v.variant('type', [
  v.object({
    type: v.literal('saveExhibition'),
    exhibition: exhibitionSchema,
    savedAt: v.string(),
  }),
  v.object({ type: v.literal('unsaveExhibition'), exhibitionId: v.string() }),
  v.object({ type: v.literal('markVisited'), exhibition: exhibitionSchema, visitedAt: v.string() }),
  v.object({ type: v.literal('unmarkVisited'), exhibitionId: v.string() }),
  v.object({ type: v.literal('followTarget'), follow: followSchema }),
  v.object({ type: v.literal('unfollowTarget'), target: followTargetSchema }),
  v.object({ type: v.literal('markFollowSeen'), target: followTargetSchema, seenAt: v.string() }),
  v.object({ type: v.literal('markFeedItemRead'), exhibitionId: v.string() }),
  v.object({ type: v.literal('createRoute'), route: routeSchema }),
  v.object({ type: v.literal('updateRoute'), route: routeSchema }),
  v.object({ type: v.literal('renameRoute'), routeId: v.string(), name: v.string() }),
  v.object({ type: v.literal('deleteRoute'), routeId: v.string() }),
]);

export type Write = v.InferOutput<typeof writeSchema>;
export type PendingWrite = Write & { id: string };
export type GatedWrite = Extract<Write, { type: 'saveExhibition' | 'followTarget' }>;

export function getFollowKey({ targetType, targetId }: FollowTarget): string {
  return `${targetType}:${targetId}`;
}

/** The key of the record that `write` creates, if any. */
function getCreatedKey(write: Write): string | null {
  switch (write.type) {
    case 'saveExhibition':
      return write.exhibition.id;
    case 'followTarget':
      return getFollowKey(write.follow);
    case 'createRoute':
      return write.route.id;
    default:
      return null;
  }
}

/** The key of the record that `write` modifies, if any. */
function getModifiedKey(write: Write): string | null {
  switch (write.type) {
    case 'markVisited':
      return write.exhibition.id;
    case 'unmarkVisited':
      return write.exhibitionId;
    case 'markFollowSeen':
      return getFollowKey(write.target);
    case 'updateRoute':
      return write.route.id;
    case 'renameRoute':
    case 'deleteRoute':
      return write.routeId;
    default:
      return null;
  }
}

/** Returns `laterWrites` without those that modify the record that `rejectedWrite` would create. */
export function dropDependentWrites(
  rejectedWrite: Write,
  laterWrites: PendingWrite[],
): PendingWrite[] {
  const key = getCreatedKey(rejectedWrite);
  if (key === null) return laterWrites;
  // Writes after a second creation of the record depend on that one.
  const recreationIndex = laterWrites.findIndex((write) => getCreatedKey(write) === key);
  const endIndex = recreationIndex === -1 ? laterWrites.length : recreationIndex;
  return laterWrites.filter((write, index) => index >= endIndex || getModifiedKey(write) !== key);
}
