import { StyleSheet, Text, View } from 'react-native';

import { PickerCell } from './PickerCell';
import { usePickerStyles } from './pickerStyles';

function createOptions(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
}

const HOUR_OPTIONS = createOptions(24, 1);
const MINUTE_OPTIONS = createOptions(12, 5);

interface OptionGridProps {
  unit: 'hour' | 'minute';
  options: string[];
  value: string;
  onChange: (option: string) => void;
}

function OptionGrid({ unit, options, value, onChange }: OptionGridProps) {
  const pickerStyles = usePickerStyles();
  return (
    <>
      <Text style={[pickerStyles.overline, styles.unit]}>{unit}</Text>
      <View style={pickerStyles.grid}>
        {options.map((option) => (
          <PickerCell
            key={option}
            text={option}
            label={`${unit} ${option}`}
            columnCount={6}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </>
  );
}

export function TimeGrid({ value, onChange }: { value: string; onChange: (time: string) => void }) {
  const pickerStyles = usePickerStyles();
  const [hour = '00', minute = '00'] = value.split(':');
  return (
    <View>
      <View style={pickerStyles.header}>
        <Text role="heading" style={pickerStyles.title}>
          {value}
        </Text>
      </View>
      <OptionGrid
        unit="hour"
        options={HOUR_OPTIONS}
        value={hour}
        onChange={(option) => onChange(`${option}:${minute}`)}
      />
      <OptionGrid
        unit="minute"
        options={MINUTE_OPTIONS}
        value={minute}
        onChange={(option) => onChange(`${hour}:${option}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ unit: { paddingLeft: 10 } });
