import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
}

export const Tag = memo(function Tag({ label, tone = 'neutral' }: TagProps) {
  const { colors } = useTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[container] }]}>
      <Text variant="tag" color={content}>
        {label}
      </Text>
    </View>
  );
});

export function TagGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  tag: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADII.small },
});
