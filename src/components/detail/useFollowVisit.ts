import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Exhibition, FollowTarget } from '../../api/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFollow } from '../../store/userData/selectors';
import { markFollowSeen } from '../../store/userData/writeThunks';

/** Marks the follow as seen, and keeps what was new before that for as long as it is mounted. */
export function useFollowVisit({ targetType, targetId }: FollowTarget) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const follow = useAppSelector((state) => selectFollow(state, targetType, targetId));
  const hasNewExhibition = follow?.hasNewExhibition ?? false;

  const [previousSeenAt, setPreviousSeenAt] = useState<string | null>(null);
  if (follow?.hasNewExhibition && previousSeenAt === null) {
    setPreviousSeenAt(follow.lastSeenAt);
  }

  useEffect(() => {
    if (hasNewExhibition && isFocused) {
      dispatch(markFollowSeen({ targetType, targetId }));
    }
  }, [dispatch, hasNewExhibition, isFocused, targetType, targetId]);

  const isNewExhibition = ({ publishedAt }: Exhibition) =>
    previousSeenAt !== null &&
    publishedAt !== null &&
    Date.parse(publishedAt) > Date.parse(previousSeenAt);
  return { isNewExhibition };
}
