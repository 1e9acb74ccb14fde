import type { Coordinates } from '@hallway/core';
import { StyleSheet } from 'react-native';

import type { DistrictWithCount } from '../../api/types';
import { Banner } from '../../components/Banner';
import { useTabBarPadding } from '../../hooks/useBottomPadding';
import { rankDistricts } from '../../lib/districts';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { DistrictsButton } from './DistrictsButton';
import { LocationBanner } from './LocationBanner';
import { NearbyList } from './NearbyList';
import { PanelFallback } from './PanelFallback';
import { PanelHeader } from './PanelHeader';
import type { PanelSummary } from './panelSummary';
import type { NearbySearch } from './useNearbySearch';

interface ResultListProps {
  search: NearbySearch;
  summary: PanelSummary;
  /** Decides which city's districts come first. */
  mapCenter: Coordinates | undefined;
  onSelectDistrict: (districtId: string) => void;
}

/** The docked panel's content. Its header scrolls with the rows, which large text needs. */
export function ResultList({ search, summary, mapCenter, onSelectDistrict }: ResultListProps) {
  const paddingBottom = useTabBarPadding();
  const { exhibitions, date, origin, isOffline, error } = search;
  const { status, title, subtitle } = summary;
  const cities = rankDistricts(search.districts, mapCenter ?? origin);
  const hasDistrictsButton = status !== 'empty' && !isOffline && cities.length > 0;
  const selectDistrict = ({ id }: DistrictWithCount) => onSelectDistrict(id);

  const header = (
    <>
      <PanelHeader
        title={title}
        subtitle={subtitle}
        isRefreshing={status === 'loaded' && search.isFetching && !isOffline}
        action={
          hasDistrictsButton && (
            <DistrictsButton cities={cities} date={date} onSelect={selectDistrict} />
          )
        }
      />
      <LocationBanner
        location={search.location}
        onRetry={search.retryLocation}
        style={styles.banner}
      />
      {status === 'loaded' && error && !isOffline && (
        <Banner
          title="Couldn’t refresh"
          message={error.message}
          action={{ label: 'Retry', onPress: search.refetch }}
          style={styles.banner}
        />
      )}
    </>
  );
  const footer =
    status === 'loaded' ? undefined : (
      <PanelFallback
        status={status}
        search={search}
        cities={cities}
        onSelectDistrict={selectDistrict}
      />
    );
  return (
    <NearbyList
      exhibitions={exhibitions}
      date={date}
      origin={origin}
      header={header}
      footer={footer}
      paddingBottom={paddingBottom}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 6 },
});
