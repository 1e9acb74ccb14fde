import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { CELL_GAP, DateStrip, type DateStripProps } from './DateStrip';

/** The strip of upcoming dates, and a picker for any other. */
export function DateSelector(props: DateStripProps) {
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    value: props.selectedDate,
    minimumDate: props.today,
    onConfirm: props.onSelect,
  });
  return (
    <View style={styles.selector}>
      <DateStrip {...props} />
      <IconButton
        icon="calendar-blank-outline"
        label="Pick a date"
        color="primary"
        onPress={openPicker}
        style={styles.pickerButton}
      />
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    gap: CELL_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
  },
  pickerButton: { height: 'auto', borderRadius: RADII.medium },
});
