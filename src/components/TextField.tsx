import { type ReactNode, type Ref,useState } from 'react';
import { TextInput, type TextInputProps,View } from 'react-native';

import { RADII } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import { TEXT_STYLES } from '../theme/typography';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <FieldLabel label={label} />
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldLabel({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <Text variant="meta" style={styles.inset}>
      {label.toLowerCase()}
    </Text>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="error" style={styles.inset}>
      {message}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  inset: { paddingHorizontal: 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.medium,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // No lineHeight: on iOS it shifts the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
}));
