import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../services/services';
import { ThemeContext, THEMES } from '../theme/theme';
import { DateTimePicker } from './DateTimePicker';

function renderPicker(overrides: Partial<DateTimePickerProps>, theme = THEMES.light) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <ThemeContext value={theme}>
      <DateTimePicker isVisible mode="date" value="2027-03-14" {...callbacks} {...overrides} />
    </ThemeContext>,
  );
  return callbacks;
}

function pickDate(date: Date) {
  fireEvent(screen.getByTestId('date-time-picker'), 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
}

function pressDone() {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  ['date', '2027-03-14'],
  ['time', '02:30'],
] as const)('confirms an unchanged %s as it was passed', (mode, value) => {
  const { onConfirm } = renderPicker({ mode, value });

  pressDone();

  expect(onConfirm).toHaveBeenCalledWith(value);
});

it.each([0, 23])('confirms the local date of a value picked at hour %i', (hour) => {
  const { onConfirm } = renderPicker({});
  pickDate(new Date(2027, 4, 1, hour));

  pressDone();

  expect(onConfirm).toHaveBeenCalledWith('2027-05-01');
});

it('confirms minimumDate when the value is earlier', () => {
  const { onConfirm } = renderPicker({ minimumDate: '2027-04-01' });

  pressDone();

  expect(onConfirm).toHaveBeenCalledWith('2027-04-01');
});

it('reports a cancellation', () => {
  const { onCancel } = renderPicker({});

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it("follows the app's dark theme", () => {
  renderPicker({}, THEMES.dark);

  expect(screen.getByTestId('date-time-picker')).toHaveProp('themeVariant', 'dark');
});
