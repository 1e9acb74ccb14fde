import { StyleSheet, View } from 'react-native';

import type { DistrictWithCount } from '../../api/types';
import { Button } from '../../components/Button';
import { DistrictChips } from '../../components/DistrictChips';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { CityDistricts } from '../../lib/districts';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { formatDay, type PanelSummary } from './panelSummary';
import type { NearbySearch } from './useNearbySearch';

const OFFLINE_MESSAGE =
  'Exhibitions that you save stay on this map without a connection. There are none to show yet.';

interface PanelFallbackProps {
  status: PanelSummary['status'];
  search: NearbySearch;
  cities: CityDistricts<DistrictWithCount>[];
  onSelectDistrict: (district: DistrictWithCount) => void;
}

/** What the panel shows in the absence of rows. */
export function PanelFallback({ status, search, cities, onSelectDistrict }: PanelFallbackProps) {
  if (status === 'loading') {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={3} />
      </View>
    );
  }
  if (status === 'failed') {
    return (
      <View style={styles.content}>
        <Text color="textSecondary">
          {search.isOffline ? OFFLINE_MESSAGE : search.error?.message}
        </Text>
        <Button
          isCompact
          icon="refresh"
          label="Retry"
          onPress={search.refetch}
          style={styles.button}
        />
      </View>
    );
  }
  const hasOpenDistrict = search.districts.some(({ exhibitionCount }) => exhibitionCount > 0);
  return (
    <View style={styles.content}>
      <Text color="textSecondary">
        {hasOpenDistrict
          ? `These districts have shows open ${formatDay(search.date)}.`
          : 'Move the map to search another area, or pick another day.'}
      </Text>
      <DistrictChips cities={cities} onSelect={onSelectDistrict} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SCREEN_MARGIN },
  skeleton: { paddingHorizontal: 6 },
  button: { alignSelf: 'flex-start' },
});
