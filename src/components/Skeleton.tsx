import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { CardList } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses the `SkeletonBlock`s inside it, and reads as one loading indicator. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label="Loading"
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({ borderRadius = RADII.small, ...size }: SkeletonBlockProps) {
  const styles = useStyles();
  return <View style={[styles.block, size, { borderRadius }]} />;
}

/** In the layout of `SectionHeader`. */
export function SkeletonHeading() {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <SkeletonBlock width="50%" height={20} />
    </View>
  );
}

/** A loading list, in the layout of `ExhibitionRow`. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <Skeleton>
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={56} height={70} />
            <View style={styles.lines}>
              <SkeletonBlock width="70%" height={16} />
              <SkeletonBlock width="45%" height={12} />
              <SkeletonBlock width={110} height={22} />
            </View>
          </View>
        ))}
      </CardList>
    </Skeleton>
  );
}

const useStyles = createStylesHook((colors) => ({
  block: { backgroundColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  heading: { marginTop: 24, marginBottom: 14 },
  lines: { flex: 1, gap: 8 },
}));
