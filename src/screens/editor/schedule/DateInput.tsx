import { StyleSheet } from 'react-native';

import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { useLocalNow } from '../../../hooks/useNow';
import { formatDate } from '../../../lib/dates';
import type { InputProps } from '../form/FormField';
import { SelectInput } from '../form/SelectInput';

interface DateInputProps extends InputProps<string> {
  label: string;
  /** Where the picker opens while `value` is empty. Defaults to today. */
  initialDate?: string;
}

export function DateInput({ label, value, initialDate, error, onChange }: DateInputProps) {
  const today = useLocalNow().date;
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    value: value || initialDate || today,
    onConfirm: onChange,
  });
  return (
    <>
      <SelectInput
        label={label}
        text={value ? formatDate(value, 'withYear') : undefined}
        placeholder="Choose"
        icon="calendar-blank-outline"
        error={error}
        onPress={openPicker}
      />
      {picker}
    </>
  );
}

/** Two dates side by side, which stack on a narrow screen. */
export const DATE_PAIR_STYLES = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  column: { flexGrow: 1, flexBasis: 150 },
});
