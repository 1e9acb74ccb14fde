import { render, waitFor } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../services/services';
import { DateTimePicker } from './DateTimePicker';

// The library's test helpers have no type declarations.
const { mockAndroidDialogDateChange, mockAndroidDialogDismissal } = jest.requireActual<{
  mockAndroidDialogDateChange: (date: Date) => void;
  mockAndroidDialogDismissal: () => void;
}>('@react-native-community/datetimepicker/jest');

function renderPicker(overrides: Partial<DateTimePickerProps>) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimePicker isVisible mode="date" value="2027-03-14" {...callbacks} {...overrides} />);
  return callbacks;
}

it.each([0, 23])('confirms the local date of a value picked at hour %i', async (hour) => {
  mockAndroidDialogDateChange(new Date(2027, 4, 1, hour));

  const { onConfirm } = renderPicker({});

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith('2027-05-01'));
});

it('confirms a time on the 24-hour clock', async () => {
  mockAndroidDialogDateChange(new Date(2001, 0, 15, 17, 5));

  const { onConfirm } = renderPicker({ mode: 'time', value: '10:00' });

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith('17:05'));
});

it('reports a dismissal', async () => {
  mockAndroidDialogDismissal();

  const { onCancel } = renderPicker({});

  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
});
