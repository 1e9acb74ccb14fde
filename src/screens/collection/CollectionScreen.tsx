import { StyleSheet, View } from 'react-native';

import type { Follow } from '../../api/types';
import { GuestPrompt } from '../../components/GuestPrompt';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SyncStatus } from '../../components/SyncStatus';
import { useTabBarPadding } from '../../hooks/useBottomPadding';
import { formatCount } from '../../lib/format';
import type { TabScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/session/sessionSlice';
import { selectFollows, selectLoadStatus, selectRoutes } from '../../store/userData/selectors';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { FollowList } from './FollowList';
import { RouteList } from './RouteList';

const TITLE = 'My collection';
const SUBTITLE_WITHOUT_COUNTS = 'routes · artists · halls';

export function CollectionScreen(props: TabScreenProps<'Collection'>) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return <Screen>{isSignedIn ? <UserCollection {...props} /> : <GuestCollection />}</Screen>;
}

function GuestCollection() {
  return (
    <>
      <ScreenHeader title={TITLE} subtitle={SUBTITLE_WITHOUT_COUNTS} />
      <ScreenScrollView paddingBottom={useTabBarPadding()}>
        <GuestPrompt
          title="Keep what you love"
          message="Sign in to keep your routes, and to follow artists and halls."
        />
      </ScreenScrollView>
    </>
  );
}

function hasNewExhibitions(follows: Follow[]): boolean {
  return follows.some((follow) => follow.hasNewExhibition);
}

function UserCollection({ navigation, route }: TabScreenProps<'Collection'>) {
  const segment = route.params?.segment ?? 'routes';
  const isLoaded = useAppSelector(selectLoadStatus) === 'loaded';
  const routeCount = useAppSelector((state) => selectRoutes(state).length);
  const follows = useAppSelector(selectFollows);
  const artists = follows.filter(({ targetType }) => targetType === 'artist');
  const halls = follows.filter(({ targetType }) => targetType === 'hall');
  const counts = [
    formatCount(routeCount, 'route'),
    formatCount(artists.length, 'artist'),
    formatCount(halls.length, 'hall'),
  ];
  return (
    <>
      <ScreenHeader
        title={TITLE}
        subtitle={isLoaded ? counts.join(' · ') : SUBTITLE_WITHOUT_COUNTS}
      />
      <SyncStatus />
      <View style={styles.segments}>
        <SegmentedControl
          value={segment}
          onChange={(value) => {
            navigation.setParams({ segment: value });
          }}
          segments={[
            { value: 'routes', label: 'My routes' },
            { value: 'artists', label: 'Artists', hasNewItems: hasNewExhibitions(artists) },
            { value: 'halls', label: 'Halls', hasNewItems: hasNewExhibitions(halls) },
          ]}
        />
      </View>
      {segment === 'routes' && <RouteList />}
      {segment === 'artists' && <FollowList follows={artists} pluralNoun="artists" />}
      {segment === 'halls' && <FollowList follows={halls} pluralNoun="halls" />}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
