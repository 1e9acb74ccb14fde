import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '../../../components/sheet/ConfirmSheet';

/** Asks before the screen closes, whether by its button, the back gesture or Android's back key. */
export function LeaveGuard({ noun, isActive }: { noun: string; isActive: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message={`Your changes to this ${noun} haven’t been saved.`}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
