import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADII, SHADOWS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface MapPinProps {
  accessibilityLabel: string;
  /** A count or a stop number. Without it the pin shows a picture frame. */
  text?: string;
  isSelected?: boolean;
  /** Adds a ring: the pin stands for several halls. */
  isCluster?: boolean;
}

export function MapPin({
  accessibilityLabel,
  text,
  isSelected = false,
  isCluster = false,
}: MapPinProps) {
  const styles = useStyles();
  const color = isSelected ? 'onInverseSurface' : 'onPrimary';
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.target}>
      {isCluster && <View style={styles.ring} />}
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        {text === undefined ? (
          <Icon name="image-frame" size={16} color={color} />
        ) : (
          <Text variant="label" color={color} maxFontSizeMultiplier={1}>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}

export function PositionDot({ accessibilityLabel }: { accessibilityLabel: string }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.target}>
      <View style={styles.halo} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    minWidth: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderColor: colors.markerBorder,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.card,
  },
  selectedPin: { minWidth: 40, height: 40, backgroundColor: colors.inverseSurface },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    opacity: 0.3,
  },
  halo: {
    position: 'absolute',
    width: 38,
    height: 38,
    borderRadius: RADII.pill,
    backgroundColor: colors.userPosition,
    opacity: 0.2,
  },
  dot: {
    width: 19,
    height: 19,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.markerBorder,
    backgroundColor: colors.userPosition,
  },
}));
