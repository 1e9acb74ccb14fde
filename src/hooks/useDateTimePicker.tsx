import { useState } from 'react';

import { type DateTimePickerProps, useServices } from '../services/services';

type PickerOptions = Omit<DateTimePickerProps, 'isVisible' | 'onCancel'>;

/** The caller renders `picker`; inside a sheet, it must be rendered within that sheet. */
export function useDateTimePicker({ onConfirm, ...options }: PickerOptions) {
  const { DateTimePicker } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  return {
    openPicker: () => {
      setIsVisible(true);
    },
    picker: (
      <DateTimePicker
        {...options}
        isVisible={isVisible}
        onConfirm={(value) => {
          setIsVisible(false);
          onConfirm(value);
        }}
        onCancel={() => {
          setIsVisible(false);
        }}
      />
    ),
  };
}
