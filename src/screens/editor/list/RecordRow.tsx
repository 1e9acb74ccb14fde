import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Tag, TagGroup } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

export interface RecordRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  warning?: string;
  /** Set in a picker, where it replaces the chevron with a selection mark. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
}

export function RecordRow({
  title,
  subtitle,
  leading,
  warning,
  isSelected,
  ...props
}: RecordRowProps) {
  const hasLeading = !useIsCompactLayout() && leading !== undefined;
  return (
    <Touchable aria-checked={isSelected} style={styles.row} {...props}>
      {hasLeading && leading}
      <View style={[styles.text, !hasLeading && styles.inset]}>
        <TagGroup>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          {warning !== undefined && <Tag label={warning} tone="warning" />}
        </TagGroup>
        {subtitle !== undefined && (
          <Text variant="meta" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {isSelected === undefined ? (
        <Icon name="chevron-right" />
      ) : (
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'primary' : 'outline'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  text: { flex: 1, gap: 1 },
  inset: { paddingLeft: 4 },
});
