import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../theme/metrics';
import { Text, type TextProps } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps
  extends Omit<TouchableProps, 'children'>, Pick<TextProps, 'variant' | 'color'> {
  label: string;
  onPress: () => void;
}

export function TextButton({
  label,
  variant = 'meta',
  color = 'primary',
  style,
  ...props
}: TextButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text variant={variant} color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
