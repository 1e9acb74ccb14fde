import { formatCount } from '../../../lib/format';

export interface PublishState {
  isPublished: boolean;
  /** Whether the saved version is published. */
  wasPublished: boolean;
  hasEnded: boolean;
  /** Followers who have not been told yet. Undefined while unknown. */
  followerCount: number | undefined;
}

/** What saving does, with the Publish toggle in its current position. */
export function describePublishing(state: PublishState): string {
  const { isPublished, wasPublished, hasEnded, followerCount } = state;
  if (wasPublished && !isPublished) {
    return 'Saving takes it off the map. Visitors who saved it will see that it’s no longer listed.';
  }
  if (hasEnded) return 'It has already ended, so no one will be told.';
  if (wasPublished) {
    return followerCount
      ? `It’s live. ${formatCount(followerCount, 'more follower')} will be told when you save.`
      : 'It’s live. Visitors see your changes when you save.';
  }
  if (followerCount === 0)
    return 'There are no followers to tell. Visitors will find it on the map.';
  const audience =
    followerCount === undefined ? 'Followers' : formatCount(followerCount, 'follower');
  return `${audience} will be told when you ${isPublished ? 'save' : 'publish'}.`;
}
