import moment from 'moment';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '../services/services';
import { useTheme } from '../theme/theme';

// The native pickers work in the device's time zone, so values are parsed and formatted in it too.
const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A day without a daylight saving transition, on which every time of day exists. */
const TIME_MODE_DATE = '2001-01-15';

/** iOS takes its hour cycle from the locale, and this one has the app's 24-hour clock. */
const TIME_MODE_LOCALE = 'en_GB';

function getInitialDate({ mode, value, minimumDate }: DateTimePickerProps): Date {
  if (mode === 'time') {
    return moment(`${TIME_MODE_DATE}T${value}`).toDate();
  }
  // iOS displays minimumDate for an earlier value, but would confirm the earlier value.
  const date = minimumDate && minimumDate > value ? minimumDate : value;
  return moment(`${date}T12:00`).toDate();
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { isVisible, mode, minimumDate, onConfirm, onCancel } = props;
  const { colorScheme, colors } = useTheme();

  return (
    <DateTimePickerModal
      testID="date-time-picker"
      isVisible={isVisible}
      mode={mode}
      date={getInitialDate(props)}
      minimumDate={minimumDate ? moment(minimumDate).toDate() : undefined}
      onConfirm={(date) => onConfirm(moment(date).format(FORMATS[mode]))}
      onCancel={onCancel}
      is24Hour
      locale={mode === 'time' ? TIME_MODE_LOCALE : undefined}
      display={Platform.OS === 'ios' && mode === 'date' ? 'inline' : undefined}
      isDarkModeEnabled={colorScheme === 'dark'}
      themeVariant={colorScheme}
      accentColor={colors.primary}
      buttonTextColorIOS={colors.primary}
      confirmTextIOS="Done"
    />
  );
}
