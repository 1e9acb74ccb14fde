import { useNavigation } from '@react-navigation/native';

import type { Follow } from '../api/types';
import { showToast } from '../lib/toast';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsFollowing } from '../store/userData/selectors';
import { followTarget, unfollowTarget } from '../store/userData/writeThunks';

export type NamedFollowTarget = Pick<Follow, 'targetType' | 'targetId' | 'name' | 'region'>;

/** Following sends a guest to sign-in first; unfollowing offers Undo. */
export function useFollowToggle({ targetType, targetId, name, region }: NamedFollowTarget) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFollowing = useAppSelector((state) => selectIsFollowing(state, targetType, targetId));

  const addFollow = () => {
    if (dispatch(followTarget({ targetType, targetId, name, region })) === 'signInRequired') {
      navigation.navigate('SignIn');
    }
  };
  const removeFollow = () => {
    dispatch(unfollowTarget({ targetType, targetId }));
    showToast({ message: `Unfollowed ${name}`, action: { label: 'Undo', onPress: addFollow } });
  };
  return { isFollowing, toggleFollowing: isFollowing ? removeFollow : addFollow };
}
