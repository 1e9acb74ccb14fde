import type { Coordinates } from '@hallway/core';
import { StyleSheet, View } from 'react-native';

import type { GeocodeResult } from '../../../api/types';
import { FieldError } from '../../../components/FieldGroup';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useSheetState } from '../../../hooks/useSheetState';
import type { InputProps } from '../form/FormField';
import { formatCoordinates, isSamePoint } from './coordinates';
import { CoordinatesSheet } from './CoordinatesSheet';
import { LocateResults } from './LocateResults';
import { PinMap, type PinMapProps } from './PinMap';
import type { PinPlacement } from './usePinPlacement';

interface PinInputProps extends InputProps<Coordinates | null>, Pick<PinMapProps, 'overlays'> {
  placement: PinPlacement;
  /** The notice on the map while the pin is where geocoding put it. */
  getMatchNotice: (result: GeocodeResult) => PinMapProps['notice'];
  /** Replaces the placement's camera. */
  camera?: PinMapProps['camera'];
  isRemovable?: boolean;
}

const UNPLACED_NOTICE = {
  label: 'No pin yet. Tap Locate, or tap the map.',
  tone: 'neutral',
} as const;

export function PinInput({
  value,
  error,
  placement,
  camera = placement.camera,
  overlays,
  isRemovable = false,
  getMatchNotice,
  onChange,
}: PinInputProps) {
  const { openSheet, sheetProps } = useSheetState();
  const { appliedResult } = placement;
  const isAtAppliedResult = appliedResult !== null && isSamePoint(appliedResult, value);
  const matchNotice = isAtAppliedResult ? getMatchNotice(appliedResult) : null;
  const results = <LocateResults placement={placement} coordinates={value} />;

  const movePin = (coordinates: Coordinates) => {
    placement.dismissResults();
    // The first tap is usually on a wide view, so the camera closes in on it.
    if (value === null) placement.movePinAndCamera(coordinates);
    else onChange(coordinates);
  };

  return (
    <View style={styles.input}>
      {/* An outcome that left the pin alone stays beside Locate, where the editor is looking. */}
      {!isAtAppliedResult && results}
      <PinMap
        coordinates={value}
        camera={camera}
        overlays={overlays}
        notice={value ? matchNotice : UNPLACED_NOTICE}
        onMove={movePin}
      />
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted">
          {value && 'Hold the pin to drag it'}
        </Text>
        <TextButton
          label={value ? formatCoordinates(value) : 'enter coordinates'}
          aria-label={value ? `Edit coordinates, ${formatCoordinates(value)}` : 'Enter coordinates'}
          onPress={openSheet}
        />
      </View>
      <FieldError message={error} />
      {isAtAppliedResult && results}
      <CoordinatesSheet
        {...sheetProps}
        coordinates={value}
        onSubmit={(coordinates) => {
          placement.dismissResults();
          placement.movePinAndCamera(coordinates);
        }}
        onRemove={isRemovable ? () => onChange(null) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: 10 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginVertical: -8,
    paddingHorizontal: 2,
  },
});
