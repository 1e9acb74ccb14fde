import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SCREEN_MARGIN } from '../../theme/metrics';

interface PanelHeaderProps {
  title: string;
  subtitle?: string;
  isRefreshing?: boolean;
  action?: ReactNode;
}

export function PanelHeader({ title, subtitle, isRefreshing, action }: PanelHeaderProps) {
  useAnnouncement(subtitle ?? title);
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Title variant="section">{title}</Title>
        {subtitle !== undefined && (
          <Text variant="meta" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {isRefreshing && <Spinner label="Refreshing" />}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 4,
  },
  text: { flexGrow: 1, flexBasis: 180 },
});
