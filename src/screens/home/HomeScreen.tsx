import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SkeletonHeading, SkeletonRows } from '../../components/Skeleton';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { SyncStatus } from '../../components/SyncStatus';
import { UserDataGate } from '../../components/UserDataGate';
import { useTabBarPadding } from '../../hooks/useBottomPadding';
import { useLocalNow } from '../../hooks/useNow';
import { formatDate } from '../../lib/dates';
import type { TabScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsHomeVisitUnrecorded } from '../../store/session/sessionSlice';
import { selectHomeFeed, selectSavedExhibitions } from '../../store/userData/selectors';
import { recordHomeVisit } from '../../store/userData/syncThunks';
import { DistrictsSection, OnNowSection } from './DiscoverySections';
import { FeedSection } from './FeedSection';
import { getGreeting } from './homeSections';
import { PosterStripSkeleton } from './PosterStrip';
import { NextRouteSection, WalkSection } from './RouteSections';
import { SavedSections } from './SavedSections';
import { useDiscovery } from './useDiscovery';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const dispatch = useAppDispatch();
  const { date, time } = useLocalNow();
  const discovery = useDiscovery();
  const hasPersonalContent = useAppSelector(
    (state) => selectSavedExhibitions(state).length > 0 || selectHomeFeed(state).length > 0,
  );
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  const isVisitUnrecorded = useAppSelector(selectIsHomeVisitUnrecorded);
  useFocusEffect(
    useCallback(() => {
      if (isVisitUnrecorded) dispatch(recordHomeVisit());
    }, [dispatch, isVisitUnrecorded]),
  );

  return (
    <Screen>
      <ScreenHeader
        title={getGreeting(time)}
        subtitle={formatDate(date, 'long').toLowerCase()}
        actions={
          <IconButton
            icon="magnify"
            label="Search"
            onPress={() => {
              navigation.navigate('Search');
            }}
          />
        }
      />
      <SyncStatus />
      <ScreenScrollView
        ref={scrollViewRef}
        paddingBottom={useTabBarPadding()}
        refreshControl={<SyncRefreshControl onRefresh={discovery.refetchDiscovery} />}
      >
        <UserDataGate skeleton={<HomeSkeleton />}>
          <WalkSection />
          {!hasPersonalContent && <OnNowSection discovery={discovery} />}
          <FeedSection />
          <SavedSections />
          <NextRouteSection />
          {hasPersonalContent && <OnNowSection discovery={discovery} />}
          <DistrictsSection discovery={discovery} />
        </UserDataGate>
      </ScreenScrollView>
    </Screen>
  );
}

function HomeSkeleton() {
  return (
    <>
      <SkeletonHeading />
      <PosterStripSkeleton />
      <SkeletonHeading />
      <SkeletonRows rowCount={2} />
    </>
  );
}
