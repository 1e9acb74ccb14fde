import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MIN_TARGET_SIZE, RADII, SHADOWS } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `raised` is a disc for headers and maps; `plain` is the bare icon, for rows. */
  variant?: 'raised' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'raised',
  color = variant === 'raised' ? 'text' : 'textMuted',
  isDisabled = false,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        variant === 'raised' && styles.raised,
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={variant === 'raised' ? 22 : 24} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  raised: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  disabled: { opacity: 0.35 },
}));
