import type { Hours } from '@hallway/core';
import { Keyboard, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { MIN_TARGET_SIZE, RADII } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import type { InputProps } from '../form/FormField';

// Time pickers have no 24:00, so midnight stands for it as a closing time.
const MIDNIGHT = '00:00';
const END_OF_DAY = '24:00';

/** `label` names the day, in the accessible names of the two times. */
export function HoursInput({ label, value, onChange }: InputProps<Hours> & { label: string }) {
  const styles = useStyles();
  const [openingTime, closingTime] = value;
  return (
    <View style={styles.hours}>
      <TimeInput
        label={`${label} opens`}
        value={openingTime}
        onChange={(time) => onChange([time, closingTime])}
      />
      <Text aria-hidden>–</Text>
      <TimeInput
        label={`${label} closes`}
        value={closingTime}
        onChange={(time) => onChange([openingTime, time === MIDNIGHT ? END_OF_DAY : time])}
      />
    </View>
  );
}

function TimeInput({ label, value, onChange }: InputProps<string> & { label: string }) {
  const styles = useStyles();
  const { openPicker, picker } = useDateTimePicker({
    mode: 'time',
    value: value === END_OF_DAY ? MIDNIGHT : value,
    onConfirm: onChange,
  });
  return (
    <View>
      <Touchable
        aria-label={`${label} ${value}`}
        style={styles.target}
        onPress={() => {
          Keyboard.dismiss();
          openPicker();
        }}
      >
        <View style={styles.pill}>
          <Text variant="label" align="center">
            {value}
          </Text>
        </View>
      </Touchable>
      {picker}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hours: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto' },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    minWidth: 62,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
