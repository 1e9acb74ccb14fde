import { fireEventAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/services';

export function TestDateTimePicker({ isVisible, mode }: DateTimePickerProps) {
  return isVisible ? <View testID={`${mode}-picker`} /> : null;
}

// fireEvent finds `onConfirm` on the nearest ancestor, which is TestDateTimePicker itself.
async function confirmPicker(mode: DateTimePickerProps['mode'], value: string): Promise<void> {
  const picker = await screen.findByTestId(`${mode}-picker`, { includeHiddenElements: true });
  await fireEventAsync(picker, 'confirm', value);
}

/** Confirms `date` (`YYYY-MM-DD`) in the open date picker. */
export function pickDate(date: string): Promise<void> {
  return confirmPicker('date', date);
}

/** Confirms `time` (`HH:mm`) in the open time picker. */
export function pickTime(time: string): Promise<void> {
  return confirmPicker('time', time);
}
