import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../theme/metrics';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  meta?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, meta, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {meta !== undefined && (
        <Text variant="meta" maxFontSizeMultiplier={1.5}>
          {meta}
        </Text>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 12,
    marginBottom: 2,
    paddingHorizontal: 2,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140, marginVertical: 4 },
});
