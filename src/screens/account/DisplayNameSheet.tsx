import { MAX_DISPLAY_NAME_LENGTH } from '@hallway/core';
import { useState } from 'react';

import { useUpdateProfileMutation } from '../../api/accountApi';
import { getFieldMessage } from '../../api/apiError';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { TextField } from '../../components/TextField';

interface DisplayNameSheetProps {
  isVisible: boolean;
  displayName: string;
  onClose: () => void;
}

/** The typed name outlives a closed sheet, so a save that needs a connection can be retried. */
export function DisplayNameSheet({ displayName, ...sheetProps }: DisplayNameSheetProps) {
  const [typedName, setTypedName] = useState<string | null>(null);
  const [updateProfile, { isLoading, error, reset }] = useUpdateProfileMutation();
  const name = typedName ?? displayName;

  const saveName = async () => {
    const result = await updateProfile({ displayName: name.trim() });
    if (!result.error) {
      setTypedName(null);
      sheetProps.onClose();
    }
  };
  return (
    <Sheet
      {...sheetProps}
      title="Your name"
      onHidden={reset}
      actions={<Button label="Save" isLoading={isLoading} onPress={() => void saveName()} />}
    >
      <TextField
        label="Display name"
        value={name}
        onChangeText={setTypedName}
        onSubmitEditing={() => void saveName()}
        error={error && getFieldMessage(error, 'displayName')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        enterKeyHint="done"
        autoFocus
      />
    </Sheet>
  );
}
