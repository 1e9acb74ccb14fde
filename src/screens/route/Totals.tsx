import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';

export function Totals({ totals }: { totals: { label: string; value: string }[] }) {
  return (
    <View style={styles.totals}>
      {totals.map(({ label, value }) => (
        <View key={label} accessible style={styles.total}>
          <Text variant="section" maxFontSizeMultiplier={1.3}>
            {value}
          </Text>
          <Text variant="meta" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 8 },
  total: { flexGrow: 1 },
});
