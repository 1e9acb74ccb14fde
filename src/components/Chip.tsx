import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: number;
  /** When set, the chip is one of several exclusive options. */
  isSelected?: boolean;
}

export function Chip({ label, icon, trailingIcon, count, isSelected, style, ...props }: ChipProps) {
  const styles = useStyles();
  const iconColor = isSelected ? 'onPrimaryContainer' : 'textMuted';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} color={iconColor} />}
      <Text
        variant="label"
        color={isSelected ? 'onPrimaryContainer' : 'text'}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="label" color="primary">
          {count}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={17} color={iconColor} />}
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.extraLarge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
