import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A label wraps beside its control down to this width, and then the control moves below it. */
const MIN_LABEL_WIDTH = 66;

interface DetailRowProps {
  label: string;
  icon?: IconName;
  value?: string;
  /** A control that takes the position of `value`. Not for use together with `onPress`. */
  children?: ReactNode;
  onPress?: () => void;
  /** Shown when `onPress` is set. */
  actionIcon?: IconName | null;
  actionIconColor?: ColorName;
  /** Names the action of `onPress` when the label and the value do not. */
  accessibilityLabel?: string;
  isDestructive?: boolean;
}

/** A labeled value in a `CardList`. A value that does not fit wraps below its label. */
export function DetailRow({
  label,
  icon,
  value,
  children,
  onPress,
  actionIcon = 'chevron-right',
  actionIconColor,
  accessibilityLabel,
  isDestructive = false,
}: DetailRowProps) {
  const { fontScale } = useWindowDimensions();
  const labelColor = value === undefined && !children ? 'text' : 'textSecondary';
  const controlLabelStyle = [styles.controlLabel, { flexBasis: MIN_LABEL_WIDTH * fontScale }];
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'textMuted'} />}
      <View style={styles.body}>
        <Text
          color={isDestructive ? 'error' : labelColor}
          style={children ? controlLabelStyle : styles.text}
        >
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="bodyStrong" style={styles.text}>
            {value}
          </Text>
        )}
        {children}
      </View>
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, children ? styles.controlRow : null]}>{content}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
      {actionIcon && (
        <View style={styles.actionIcon}>
          <Icon name={actionIcon} size={18} color={actionIconColor} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  controlRow: { paddingVertical: 3 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { flexShrink: 1 },
  controlLabel: { flexGrow: 1, marginVertical: 6 },
  actionIcon: { marginHorizontal: -4 },
});
