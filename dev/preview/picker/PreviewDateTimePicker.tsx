import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import type { DateTimePickerProps } from '../../../src/services/services';
import { BUTTON_HEIGHT, RADII } from '../../../src/theme/metrics';
import { createStylesHook } from '../../../src/theme/theme';
import { TEXT_STYLES } from '../../../src/theme/typography';
import { MonthCalendar } from './MonthCalendar';
import { TimeGrid } from './TimeGrid';

function PickerDialog({ mode, value, minimumDate, onConfirm, onCancel }: DateTimePickerProps) {
  const styles = useStyles();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Pressable tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View testID="date-time-picker" style={styles.card}>
          {mode === 'date' ? (
            <MonthCalendar value={draftValue} minimumDate={minimumDate} onChange={setDraftValue} />
          ) : (
            <TimeGrid value={draftValue} onChange={setDraftValue} />
          )}
          <View style={styles.actions}>
            <Pressable role="button" style={styles.button} onPress={onCancel}>
              <Text style={styles.buttonText}>Cancel</Text>
            </Pressable>
            <Pressable
              role="button"
              style={[styles.button, styles.confirmButton]}
              onPress={() => onConfirm(draftValue)}
            >
              <Text style={[styles.buttonText, styles.confirmText]}>Confirm</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

/** Replaces the system's pickers. The dialog mounts on opening, which resets its draft. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  return props.isVisible ? <PickerDialog {...props} /> : null;
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: 12,
    paddingBottom: 34,
    backgroundColor: colors.scrim,
  },
  card: { gap: 12, padding: 16, borderRadius: RADII.extraLarge, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', gap: 10 },
  button: {
    flex: 1,
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  confirmButton: { backgroundColor: colors.primary },
  buttonText: { ...TEXT_STYLES.bodyStrong, color: colors.text },
  confirmText: { color: colors.onPrimary },
}));
