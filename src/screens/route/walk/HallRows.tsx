import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Exhibition } from '../../../api/types';
import { DetailRow } from '../../../components/DetailRow';
import { useMapHandoff } from '../../../hooks/useMapHandoff';
import { getLegDirections } from '../directions';
import { getHallStartPoint } from '../startPoint';
import type { WalkProgress } from './walkProgress';

export function HallRows({
  exhibition,
  progress,
}: {
  exhibition: Exhibition;
  progress: WalkProgress;
}) {
  const navigation = useNavigation();
  const { openInMapApp, mapAppSheet } = useMapHandoff();
  const { hall } = exhibition;
  return (
    <View style={styles.hallRows}>
      <DetailRow
        icon="near-me"
        label="Open in map app"
        onPress={() =>
          openInMapApp(getLegDirections(progress.origin.point, getHallStartPoint(hall)))
        }
      />
      <DetailRow
        icon="bank-outline"
        label={hall.address}
        onPress={() => navigation.navigate('Hall', { hallId: hall.id })}
      />
      {mapAppSheet}
    </View>
  );
}

const styles = StyleSheet.create({ hallRows: { marginHorizontal: -4, marginVertical: -6 } });
