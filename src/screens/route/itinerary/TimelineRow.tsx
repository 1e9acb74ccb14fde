import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { type Tone, TONE_COLORS } from '../../../theme/colors';
import { RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';

const TIME_WIDTH = 46;
const BADGE_SIZE = 30;
/** Keeps the time column from taking the width that large titles need. */
const MAX_TIME_FONT_SCALE = 1.2;

interface TimelineRowProps {
  time?: string;
  badge?: ReactNode;
  /** Ends the dotted line at the badge. */
  isLast?: boolean;
  children: ReactNode;
}

/** A time, a stretch of the dotted line with an optional badge on it, and content. */
export function TimelineRow({ time, badge, isLast = false, children }: TimelineRowProps) {
  const { colors } = useTheme();
  const timeWidth = TIME_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TIME_FONT_SCALE);
  return (
    <View style={styles.row}>
      <View style={[styles.time, { width: timeWidth }]}>
        {time !== undefined && (
          <Text variant="label" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
            {time}
          </Text>
        )}
      </View>
      <View style={styles.rail}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Line
              x1="50%"
              x2="50%"
              y1={2}
              y2={isLast ? '50%' : '100%'}
              stroke={colors.outline}
              strokeWidth={2}
              strokeDasharray="0.1 5"
              strokeLinecap="round"
            />
          </Svg>
        </View>
        {badge}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export function NumberBadge({ stopNumber }: { stopNumber: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }]}>
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1}>
        {stopNumber}
      </Text>
    </View>
  );
}

export function IconBadge({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={17} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  time: { justifyContent: 'center' },
  rail: { width: BADGE_SIZE, justifyContent: 'center', marginLeft: 2, marginRight: 10 },
  content: { flex: 1, justifyContent: 'center' },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
