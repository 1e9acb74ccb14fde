import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

interface PromptCardProps {
  icon: IconName;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

/** One sentence and the action that follows from it. */
export function PromptCard({ icon, message, actionLabel, onPress }: PromptCardProps) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Card>
      <Touchable onPress={onPress} style={styles.content}>
        {!isCompact && (
          <View style={styles.badge}>
            <Icon name={icon} size={24} color="onPrimaryContainer" />
          </View>
        )}
        <View style={styles.text}>
          <Text color="textSecondary">{message}</Text>
          <Text variant="bodyStrong" color="primary">
            {actionLabel}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  badge: { padding: 14, borderRadius: RADII.medium, backgroundColor: colors.primaryContainer },
  text: { flex: 1, gap: 2 },
}));
