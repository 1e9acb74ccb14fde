import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import moment from 'moment';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useTheme } from '../../../src/theme/theme';
import { PickerCell } from './PickerCell';
import { usePickerStyles } from './pickerStyles';

const COLUMN_COUNT = 7;
const MONTH_BUTTONS = [
  { label: 'Previous month', icon: 'chevron-left', monthOffset: -1 },
  { label: 'Next month', icon: 'chevron-right', monthOffset: 1 },
] as const;

interface MonthCalendarProps {
  value: string;
  minimumDate?: string;
  onChange: (date: string) => void;
}

export function MonthCalendar({ value, minimumDate = '', onChange }: MonthCalendarProps) {
  const { colors } = useTheme();
  const pickerStyles = usePickerStyles();
  const [month, setMonth] = useState(() => moment.utc(value).startOf('month'));
  const dates = Array.from({ length: month.daysInMonth() }, (_, index) =>
    month.clone().add(index, 'days').format('YYYY-MM-DD'),
  );
  return (
    <View>
      <View style={pickerStyles.header}>
        <Text role="heading" style={pickerStyles.title}>
          {month.format('MMMM YYYY')}
        </Text>
        {MONTH_BUTTONS.map(({ label, icon, monthOffset }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            style={styles.monthButton}
            onPress={() => setMonth(month.clone().add(monthOffset, 'months'))}
          >
            <MaterialDesignIcons name={icon} size={24} color={colors.text} />
          </Pressable>
        ))}
      </View>
      <View style={pickerStyles.grid}>
        {moment.weekdaysShort().map((weekday) => (
          <Text key={weekday} style={[pickerStyles.overline, styles.weekday]}>
            {weekday.toLowerCase()}
          </Text>
        ))}
      </View>
      <View style={[pickerStyles.grid, styles.days]}>
        <View style={{ width: `${(100 * month.day()) / COLUMN_COUNT}%` }} />
        {dates.map((date, index) => (
          <PickerCell
            key={date}
            text={String(index + 1)}
            label={date}
            columnCount={COLUMN_COUNT}
            isSelected={date === value}
            isDisabled={date < minimumDate}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  monthButton: { padding: 10 },
  weekday: { flex: 1, textAlign: 'center' },
  // Six rows, so that the month buttons stay in position from month to month.
  days: { height: 6 * 44, alignContent: 'flex-start' },
});
