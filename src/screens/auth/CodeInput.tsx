import { SIGN_IN_CODE_LENGTH } from '@hallway/core';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../components/Text';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input lies over the digit boxes, so that pasting and autofill work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={(text) => {
          onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH));
        }}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.medium,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
