import { MAX_URL_LENGTH } from '@hallway/core';
import { useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';

import { TextField, type TextFieldProps } from '../../../components/TextField';
import { useFieldScroll } from './useFieldScroll';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onFocus' | 'onBlur'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Checked as a rule: the native limit would silently cut pasted text. */
  maxLength: number;
  /** Makes the field required. */
  requiredMessage?: string;
  /** Receives trimmed, non-empty text. Returns the error message, or null for valid text. */
  validate?: (text: string) => string | null;
}

export const URL_INPUT_PROPS = {
  maxLength: MAX_URL_LENGTH,
  placeholder: 'https://',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  maxLength,
  requiredMessage,
  validate,
  ...props
}: FormTextFieldProps<Values>) {
  const [isFocused, setIsFocused] = useState(false);
  const viewRef = useFieldScroll(name, isFocused);

  const validateText = (value: string) => {
    const text = value.trim();
    if (text === '') return requiredMessage ?? true;
    if (Array.from(text).length > maxLength) return `Use at most ${maxLength} characters`;
    return validate?.(text) ?? true;
  };
  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });

  return (
    <View ref={viewRef} collapsable={false}>
      <TextField
        {...props}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          field.onBlur();
        }}
      />
    </View>
  );
}
