import { type Coordinates, getDistanceMeters } from '@hallway/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Exhibition } from '../../api/types';
import { Divider } from '../../components/Card';
import { ExhibitionRow } from '../../components/exhibition/ExhibitionRow';
import { SaveButton } from '../../components/exhibition/SaveButton';
import { Text } from '../../components/Text';
import { formatDistance } from '../../lib/format';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/session/sessionSlice';
import { SAME_CITY_METERS } from './searchArea';

interface RowContext {
  date: string | undefined;
  origin: Coordinates | null;
  /** Runs an action that opens another screen. A list inside a modal closes that first. */
  runNavigation?: (action: () => void) => void;
}

interface NearbyListProps extends RowContext {
  exhibitions: Exhibition[];
  header?: ReactElement;
  footer?: ReactElement;
  paddingBottom: number;
}

export function NearbyList({
  exhibitions,
  header,
  footer,
  paddingBottom,
  ...rowContext
}: NearbyListProps) {
  return (
    <FlatList
      data={exhibitions}
      renderItem={({ item }) => <NearbyRow exhibition={item} {...rowContext} />}
      windowSize={7}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const NearbyRow = memo(function NearbyRow({
  exhibition,
  date,
  origin,
  runNavigation = (action) => action(),
}: RowContext & { exhibition: Exhibition }) {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const distanceMeters = origin ? getDistanceMeters(origin, exhibition.hall) : Infinity;
  const openExhibition = () =>
    navigation.navigate('Exhibition', { exhibitionId: exhibition.id, date });
  return (
    <View style={styles.row}>
      <ExhibitionRow
        exhibition={exhibition}
        date={date}
        onPress={() => runNavigation(openExhibition)}
        trailing={
          <View style={styles.trailing}>
            {distanceMeters <= SAME_CITY_METERS && (
              <Text
                variant="tag"
                color="primary"
                maxFontSizeMultiplier={1.3}
                style={styles.distance}
              >
                {formatDistance(distanceMeters)}
              </Text>
            )}
            <SaveButton exhibition={exhibition} onPress={isSignedIn ? undefined : runNavigation} />
          </View>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: 6 },
  trailing: { alignItems: 'flex-end', marginLeft: 6 },
  distance: { marginTop: 10, marginRight: 12, marginBottom: -4 },
});
