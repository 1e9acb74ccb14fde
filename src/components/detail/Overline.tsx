import { StyleSheet, View } from 'react-native';

import { Spinner } from '../Spinner';
import { Text } from '../Text';

interface OverlineProps {
  text: string;
  /** Shows a spinner: the record on screen is a cached copy that is being refreshed. */
  isRefreshing: boolean;
}

export function Overline({ text, isRefreshing }: OverlineProps) {
  return (
    <View style={styles.row}>
      <Text variant="meta" color="primary" maxFontSizeMultiplier={1.6} style={styles.text}>
        {text.toLowerCase()}
      </Text>
      {isRefreshing && <Spinner label="Refreshing" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flexShrink: 1 },
});
