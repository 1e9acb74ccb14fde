import type { Coordinates } from '@hallway/core';
import { StackActions, useNavigation } from '@react-navigation/native';

import { useGetDistrictsQuery } from '../../api/catalogApi';
import type { DistrictWithCount } from '../../api/types';
import { CardList } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { DistrictChips } from '../../components/DistrictChips';
import { EmptyState } from '../../components/EmptyState';
import { ExhibitionRow } from '../../components/exhibition/ExhibitionRow';
import { SaveButton } from '../../components/exhibition/SaveButton';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { findTimeZoneCityCenter, rankDistricts } from '../../lib/districts';
import { useServices } from '../../services/services';
import { selectRecentlyViewedExhibitions } from '../../store/catalog/selectors';
import { selectIsOffline } from '../../store/connectivity/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  recentSearchesCleared,
  selectRecentSearches,
} from '../../store/preferences/preferencesSlice';

const MAX_VIEWED_COUNT = 5;
const MAX_CITY_COUNT = 3;

/** What the screen offers before anything is typed. */
export function SearchSuggestions({ onSelectQuery }: { onSelectQuery: (query: string) => void }) {
  const paddingBottom = useBottomPadding();
  const isOffline = useAppSelector(selectIsOffline);
  const recentSearches = useAppSelector(selectRecentSearches);
  const viewedExhibitions = useAppSelector(selectRecentlyViewedExhibitions);
  return (
    <ScreenScrollView paddingBottom={paddingBottom} keyboardDismissMode="on-drag">
      {recentSearches.length === 0 && viewedExhibitions.length === 0 && (
        <EmptyState
          title="Find your next show"
          message={
            isOffline
              ? 'You’re offline, so search covers what’s stored on this phone.'
              : 'Search by title, artist or hall. Part of a word is enough.'
          }
        />
      )}
      {recentSearches.length > 0 && (
        <RecentSearches queries={recentSearches} onSelect={onSelectQuery} />
      )}
      {viewedExhibitions.length > 0 && (
        <>
          <SectionHeader title="Recently viewed" />
          <CardList>
            {viewedExhibitions.slice(0, MAX_VIEWED_COUNT).map((exhibition) => (
              <ExhibitionRow
                key={exhibition.id}
                exhibition={exhibition}
                trailing={<SaveButton exhibition={exhibition} />}
              />
            ))}
          </CardList>
        </>
      )}
      {!isOffline && <DistrictSection origin={viewedExhibitions[0]?.hall ?? null} />}
    </ScreenScrollView>
  );
}

interface RecentSearchesProps {
  queries: string[];
  onSelect: (query: string) => void;
}

function RecentSearches({ queries, onSelect }: RecentSearchesProps) {
  const dispatch = useAppDispatch();
  return (
    <>
      <SectionHeader
        title="Recent searches"
        action={
          <TextButton
            label="clear"
            aria-label="Clear recent searches"
            onPress={() => dispatch(recentSearchesCleared())}
          />
        }
      />
      <ChipGroup>
        {queries.map((query) => (
          <Chip key={query} icon="history" label={query} onPress={() => onSelect(query)} />
        ))}
      </ChipGroup>
    </>
  );
}

function DistrictSection({ origin }: { origin: Coordinates | null }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { data: districts = [] } = useGetDistrictsQuery({});
  if (districts.length === 0) {
    return null;
  }
  const cities = rankDistricts(
    districts,
    origin ?? findTimeZoneCityCenter(districts, clock.getTimeZone()),
  );
  const openDistrict = ({ id }: DistrictWithCount) =>
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Nearby', params: { districtId: id } }),
    );
  return (
    <>
      <SectionHeader title="Browse by district" meta="open today" />
      <DistrictChips cities={cities.slice(0, MAX_CITY_COUNT)} onSelect={openDistrict} />
    </>
  );
}
