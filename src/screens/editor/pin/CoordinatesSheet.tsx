import type { Coordinates } from '@hallway/core';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { TextField } from '../../../components/TextField';
import { formatCoordinates, parseCoordinates } from './coordinates';

interface CoordinatesSheetProps {
  isVisible: boolean;
  coordinates: Coordinates | null;
  onSubmit: (coordinates: Coordinates) => void;
  /** Offers to remove the pin. */
  onRemove?: () => void;
  onClose: () => void;
}

const INVALID_MESSAGE = 'Enter a latitude (−90 to 90), a comma and a longitude (−180 to 180)';

/** Places the pin without a gesture: for screen readers, and for pasting from a map app. */
export function CoordinatesSheet({
  coordinates,
  onSubmit,
  onRemove,
  ...sheetProps
}: CoordinatesSheetProps) {
  const [editedText, setEditedText] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);
  const text = editedText ?? (coordinates ? formatCoordinates(coordinates) : '');

  const changeText = (nextText: string | null) => {
    setEditedText(nextText);
    setIsInvalid(false);
  };
  const submitText = () => {
    const parsedCoordinates = parseCoordinates(text);
    setIsInvalid(!parsedCoordinates);
    if (parsedCoordinates) {
      onSubmit(parsedCoordinates);
      sheetProps.onClose();
    }
  };
  const removePin = () => {
    onRemove?.();
    sheetProps.onClose();
  };

  return (
    <Sheet
      {...sheetProps}
      title="Enter coordinates"
      onHidden={() => changeText(null)}
      actions={[
        onRemove && coordinates && (
          <Button key="remove" variant="secondary" label="Remove pin" onPress={removePin} />
        ),
        <Button key="place" label="Place pin" onPress={submitText} />,
      ]}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label="Latitude, longitude"
        placeholder="37.57960, 126.98100"
        hint="Type them, or paste them from a map app."
        // The decimal keypad lacks the minus sign and the comma.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        enterKeyHint="done"
        value={text}
        error={isInvalid ? INVALID_MESSAGE : undefined}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
