import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { Exhibition } from '../api/types';
import { showToast } from '../lib/toast';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSavedExhibition } from '../store/userData/selectors';
import {
  restoreSavedExhibition,
  saveExhibition,
  unsaveExhibition,
} from '../store/userData/writeThunks';

/** Adding sends a guest to sign-in first; removing offers Undo. */
export function useSaveToggle(exhibition: Exhibition) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const saved = useAppSelector((state) => selectSavedExhibition(state, exhibition.id));

  const toggleSaved = () => {
    if (saved) {
      dispatch(unsaveExhibition(exhibition.id));
      showToast({
        message: `Removed “${exhibition.title}”`,
        action: {
          label: 'Undo',
          onPress: () => {
            dispatch(restoreSavedExhibition(saved));
          },
        },
      });
    } else if (dispatch(saveExhibition(exhibition)) === 'signInRequired') {
      // A screen that mounts under an open keyboard does not learn its height on Android.
      Keyboard.dismiss();
      navigation.navigate('SignIn');
    }
  };
  return { isSaved: saved !== undefined, toggleSaved };
}
