import { useNavigation } from '@react-navigation/native';

import type { SavedExhibition } from '../../api/types';
import { ActionSheet, type SheetAction } from '../../components/sheet/ActionSheet';
import { useSaveToggle } from '../../hooks/useSaveToggle';
import { showToast } from '../../lib/toast';
import { useAppDispatch } from '../../store/hooks';
import { markVisited, unmarkVisited } from '../../store/userData/writeThunks';

interface SavedRowMenuProps {
  saved: SavedExhibition;
  isVisible: boolean;
  onClose: () => void;
}

export function SavedRowMenu({ saved, ...sheetProps }: SavedRowMenuProps) {
  const { exhibition } = saved;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { toggleSaved: removeExhibition } = useSaveToggle(exhibition);

  const removeVisit = () => {
    dispatch(unmarkVisited(exhibition.id));
  };
  const addVisit = () => {
    dispatch(markVisited(exhibition));
    showToast({
      message: `Marked “${exhibition.title}” as visited`,
      action: { label: 'Undo', onPress: removeVisit },
    });
  };
  const actions: SheetAction[] = [
    saved.visitedAt === null
      ? { label: 'Mark as visited', icon: 'check-circle-outline', onPress: addVisit }
      : { label: 'Mark as not visited', icon: 'undo', onPress: removeVisit },
    {
      label: `View ${exhibition.hall.name}`,
      icon: 'bank-outline',
      onPress: () => navigation.navigate('Hall', { hallId: exhibition.hallId }),
    },
    { label: 'Remove', icon: 'trash-can-outline', isDestructive: true, onPress: removeExhibition },
  ];
  return <ActionSheet {...sheetProps} title={exhibition.title} actions={actions} />;
}
