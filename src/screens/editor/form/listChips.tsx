import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';

/** Opens the picker of a list field. */
export function AddChip({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Button
      isCompact
      variant="tonal"
      icon="plus"
      label={label}
      style={styles.chip}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    />
  );
}

/** One item of a list field. */
export function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  return (
    <Chip label={label} aria-label={`Remove ${label}`} trailingIcon="close" onPress={onRemove} />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
