import { StyleSheet, View } from 'react-native';

import { DetailRow } from '../../components/DetailRow';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';

interface TimeRowProps {
  label: string;
  icon: IconName;
  time: string;
  /** Defaults to `time`. */
  valueText?: string;
  onChange: (time: string) => void;
}

export function TimeRow({ time, valueText = time, onChange, ...rowProps }: TimeRowProps) {
  const { openPicker, picker } = useDateTimePicker({
    mode: 'time',
    value: time,
    onConfirm: onChange,
  });
  return (
    <>
      <DetailRow {...rowProps} value={valueText} onPress={openPicker} />
      {picker}
    </>
  );
}

interface OptionalTimeRowProps extends Pick<TimeRowProps, 'label' | 'icon'> {
  time: string | null | undefined;
  /** Where the picker starts while no time is set. */
  initialTime: string;
  emptyText: string;
  onChange: (time: string | null) => void;
}

export function OptionalTimeRow({ time, initialTime, emptyText, ...props }: OptionalTimeRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <TimeRow {...props} time={time ?? initialTime} valueText={time ?? emptyText} />
      </View>
      {time ? (
        <IconButton
          variant="plain"
          icon="close-circle-outline"
          label={`Clear ${props.label.toLowerCase()}`}
          onPress={() => props.onChange(null)}
          style={styles.clearButton}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  clearButton: { marginLeft: -8, marginRight: 6 },
});
