import { type Coordinates, getDistanceMeters } from '@hallway/core';
import { StyleSheet, View } from 'react-native';

import type { GeocodeResult } from '../../../api/types';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { formatDistance } from '../../../lib/format';
import { isSamePoint } from './coordinates';
import type { PinPlacement } from './usePinPlacement';

const MAX_VISIBLE_RESULTS = 3;

const PRECISION_LABELS: Record<GeocodeResult['precision'], string> = {
  address: 'exact address',
  street: 'street only',
  district: 'district only',
  city: 'city only',
};

interface LocateResultsProps {
  placement: PinPlacement;
  coordinates: Coordinates | null;
}

/** The outcome of Locate, except for the result that the pin is already on. */
export function LocateResults({ placement, coordinates }: LocateResultsProps) {
  const { results, errorMessage, appliedResult } = placement;
  if (errorMessage !== undefined) {
    return <Banner icon="alert-outline" title="Couldn’t look that up" message={errorMessage} />;
  }
  if (!results) return null;
  if (results.length === 0) {
    return (
      <Banner
        icon="map-marker-question-outline"
        title="No match found"
        message="Try adding the city. You can also tap the map, or enter coordinates."
      />
    );
  }

  const otherResults = results.filter((result) => !isSamePoint(result, coordinates));
  const isAtAppliedResult = isSamePoint(appliedResult, coordinates);
  if (otherResults.length === 0) {
    return (
      !isAtAppliedResult && <Banner tone="positive" icon="check" title="The pin is already there" />
    );
  }
  return (
    <CardList aria-live="polite">
      <View style={styles.header}>
        <Text variant="label" style={styles.title}>
          {isAtAppliedResult ? 'Other matches' : 'The pin hasn’t moved'}
        </Text>
        <IconButton
          variant="plain"
          icon="close"
          label="Hide matches"
          onPress={placement.dismissResults}
        />
      </View>
      {otherResults.slice(0, MAX_VISIBLE_RESULTS).map((result, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.text}>
            <Text variant="bodyStrong">{result.label}</Text>
            <Text variant="meta">
              {PRECISION_LABELS[result.precision]}
              {coordinates && ` · ${formatDistance(getDistanceMeters(coordinates, result))} away`}
            </Text>
          </View>
          <Button
            isCompact
            variant="tonal"
            label="Move pin"
            aria-label={`Move pin to ${result.label}`}
            onPress={() => placement.applyResult(result)}
          />
        </View>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4 },
  title: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    paddingLeft: 16,
  },
  text: { flexGrow: 1, flexBasis: 140 },
});
