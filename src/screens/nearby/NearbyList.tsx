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
        subtitle={
          <>
            {distanceMeters <= SAME_CITY_METERS && (
              <>
                <Text variant="meta" color="primary">
                  {formatDistance(distanceMeters)}
                </Text>
                {' · '}
              </>
            )}
            {exhibition.hall.name}
          </>
        }
        trailing={
          <SaveButton exhibition={exhibition} onPress={isSignedIn ? undefined : runNavigation} />
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 6 },
});
