import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { container: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { container: 'surface', border: 'border', content: 'text' },
  tonal: {
    container: 'primaryContainer',
    border: 'primaryContainer',
    content: 'onPrimaryContainer',
  },
  inverse: { container: 'inverseSurface', border: 'inverseSurface', content: 'onInverseSurface' },
  destructive: { container: 'error', border: 'error', content: 'onError' },
} satisfies Record<string, Record<'container' | 'border' | 'content', ColorName>>;

const DISABLED_COLORS = { container: 'border', border: 'border', content: 'textMuted' } as const;

/** Buttons are often pinned, where a label of two lines would cover the content. */
const MAX_LABEL_SCALE = 1.5;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { container, border, content } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[container], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading && <Spinner color={content} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={content}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.extraLarge,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TARGET_SIZE, gap: 6 },
  label: { flexShrink: 1 },
});
