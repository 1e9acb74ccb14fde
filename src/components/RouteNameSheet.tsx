import { MAX_ROUTE_NAME_LENGTH } from '@hallway/core';
import { useState } from 'react';

import { Button } from './Button';
import { Sheet } from './sheet/Sheet';
import { TextField } from './TextField';

interface RouteNameSheetProps {
  isVisible: boolean;
  title: string;
  initialName: string;
  hint?: string;
  /** Receives the trimmed name, which is never empty. The sheet then calls `onClose`. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function RouteNameSheet({
  initialName,
  hint,
  onSubmit,
  ...sheetProps
}: RouteNameSheetProps) {
  const [typedName, setTypedName] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const name = typedName ?? initialName;

  const submitName = () => {
    // The sheet stays mounted while it fades out, so a double tap would submit twice.
    if (!sheetProps.isVisible) {
      return;
    }
    if (name.trim() === '') {
      setError('Give the route a name.');
      return;
    }
    onSubmit(name.trim());
    sheetProps.onClose();
  };
  const resetField = () => {
    setTypedName(null);
    setError(undefined);
  };
  return (
    <Sheet
      {...sheetProps}
      onHidden={resetField}
      actions={<Button label="Save" onPress={submitName} />}
    >
      <TextField
        label="Route name"
        value={name}
        error={error}
        hint={hint}
        maxLength={MAX_ROUTE_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={(text) => {
          setTypedName(text);
          setError(undefined);
        }}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
