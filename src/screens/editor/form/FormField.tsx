import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useFieldScroll } from './useFieldScroll';

/** The props of a controlled input. */
export interface InputProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  /** Returns the error message, or null for a valid value. */
  validate?: (value: FieldPathValue<Values, Name>, values: Values) => string | null;
  /** The fields to validate again when this one changes. */
  deps?: FieldPath<Values>[];
  render: (input: InputProps<FieldPathValue<Values, Name>>) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Connects a picker, a toggle or a list to the form. Text goes through `FormTextField`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  deps,
  render,
  style,
}: FormFieldProps<Values, Name>) {
  const viewRef = useFieldScroll(name);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps, validate: (value, values) => validate?.(value, values) ?? true },
  });
  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {render({
        value: field.value,
        error: fieldState.error?.message,
        onChange: (value) => {
          field.onChange(value);
          // These inputs take no focus, so each change is final and is validated at once.
          field.onBlur();
        },
      })}
    </View>
  );
}
