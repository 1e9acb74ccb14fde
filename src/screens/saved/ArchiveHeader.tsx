import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

interface ArchiveHeaderProps {
  count: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function ArchiveHeader({ count, isExpanded, onPress }: ArchiveHeaderProps) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.header}>
      <Text variant="section" color="textSecondary" style={styles.title}>
        Visited and ended
      </Text>
      <Text variant="meta">{count}</Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: 12,
    marginBottom: 2,
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
});
