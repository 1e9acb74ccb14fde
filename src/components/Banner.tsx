import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ title, message, tone = 'warning', icon, action, style }: BannerProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[container] }, style]}>
      <View style={[styles.content, isCompact && styles.fullWidth]}>
        {icon && <Icon name={icon} color={content} />}
        <View style={styles.text}>
          {title !== undefined && (
            <Text variant="label" color={content}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text variant="caption" color={content}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button variant="secondary" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.medium,
  },
  content: { flexGrow: 1, flexBasis: 110, flexDirection: 'row', alignItems: 'center', gap: 10 },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1 },
  action: { maxWidth: '100%' },
});
