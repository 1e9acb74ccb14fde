import { StyleSheet, View } from 'react-native';

import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { useSheetState } from '../../hooks/useSheetState';

const CREDITS = [
  { subject: 'Maps', credit: '© Mapbox, © OpenStreetMap contributors. Drawn with MapLibre.' },
  { subject: 'Place names', credit: 'GeoNames, under CC BY 4.0.' },
  { subject: 'Time zones', credit: 'The IANA Time Zone Database.' },
  {
    subject: 'Type',
    credit: 'Bricolage Grotesque and JetBrains Mono, under the SIL Open Font License.',
  },
  { subject: 'Icons', credit: 'Material Design Icons by Pictogrammers, under Apache 2.0.' },
];

export function CreditsRow() {
  const { openSheet, sheetProps } = useSheetState();
  return (
    <>
      <DetailRow icon="book-open-outline" label="Data credits" onPress={openSheet} />
      <Sheet {...sheetProps} title="Data credits">
        <CardList>
          {CREDITS.map(({ subject, credit }) => (
            <View key={subject} style={styles.credit}>
              <Text variant="bodyStrong">{subject}</Text>
              <Text color="textSecondary">{credit}</Text>
            </View>
          ))}
        </CardList>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  credit: { paddingHorizontal: 16, paddingVertical: 12 },
});
