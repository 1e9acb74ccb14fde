import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../theme/metrics';
import { BackButton } from './BackButton';
import { Text } from './Text';
import { Title } from './Title';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  actions?: ReactNode;
}

/** It does not scroll, so its text grows little: large text needs the height for the content. */
export function ScreenHeader({ title, subtitle, hasBackButton, actions }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {hasBackButton && <BackButton />}
      <View style={styles.text}>
        <Title numberOfLines={2} maxFontSizeMultiplier={1.15}>
          {title}
        </Title>
        {subtitle !== undefined && (
          <Text variant="meta" maxFontSizeMultiplier={1.25}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
    paddingBottom: 12,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
