import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StepperProps {
  /** Completes the buttons' accessible names: "Decrease {label}", "Increase {label}". */
  label: string;
  value: number;
  /** The value as it is shown, with its unit. */
  text: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, text, min, max, step, onChange }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="plain"
        color="primary"
        icon="minus-circle-outline"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => {
          onChange(Math.max(min, value - step));
        }}
      />
      <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
        {text}
      </Text>
      <IconButton
        variant="plain"
        color="primary"
        icon="plus-circle-outline"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => {
          onChange(Math.min(max, value + step));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  value: { minWidth: 56 },
});
