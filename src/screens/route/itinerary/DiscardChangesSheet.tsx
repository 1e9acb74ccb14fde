import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '../../../components/sheet/ConfirmSheet';
import { useSheetState } from '../../../hooks/useSheetState';

/** Asks before the screen closes while `hasChanges` is true. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const { openSheet, sheetProps } = useSheetState();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => {
    setBlockedAction(data.action);
    openSheet();
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Discard your changes?"
      message="The saved route stays as it was."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
