import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { TabScreenProps } from '../../navigation/types';
import { RADII, SCREEN_MARGIN, SHADOWS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { MapStatus } from './MapStatus';
import { NearbyMap } from './NearbyMap';
import { NearbyPanel } from './NearbyPanel';
import { SEARCH_BAR_HEIGHT, SearchBar } from './SearchBar';
import { useMapState } from './useMapState';
import { useNearbySearch } from './useNearbySearch';

const SEARCH_BAR_MARGIN = 8;
/** The map ends just behind the panel's corners, so that its bounds are what the user sees. */
const PANEL_OVERLAP = RADII.extraLarge;

export function NearbyScreen({ route }: TabScreenProps<'Nearby'>) {
  const styles = useStyles();
  const statusBarHeight = useSafeAreaInsets().top;
  const searchBarTop = statusBarHeight + SEARCH_BAR_MARGIN;
  const { selection, canSearchViewport, pickedDate, ...mapState } = useMapState(route.params);
  const { viewport, selectedHallIds, actions } = mapState;
  const search = useNearbySearch(selection, pickedDate);

  const searchViewport =
    canSearchViewport && viewport ? () => actions.selectBounds(viewport.bounds) : undefined;
  const recenterMap = () => {
    actions.selectNearby();
    if (search.location.status === 'timedOut') {
      search.retryLocation();
    }
  };
  return (
    <Screen isFullBleed>
      <View style={styles.mapArea}>
        <NearbyMap
          {...mapState}
          search={search}
          topInset={searchBarTop + SEARCH_BAR_HEIGHT}
          bottomInset={PANEL_OVERLAP}
        />
        <View style={[styles.statusBarScrim, { height: statusBarHeight }]} />
        <View style={[styles.topControls, { top: searchBarTop }]}>
          <SearchBar today={search.today} date={search.date} onDateChange={actions.setPickedDate} />
          <MapStatus
            isOffline={search.isOffline}
            isTruncated={search.isTruncated}
            onSearchViewport={searchViewport}
          />
        </View>
        {search.location.status !== 'denied' && (
          <IconButton
            icon="crosshairs-gps"
            label="Recenter on my location"
            onPress={recenterMap}
            style={styles.recenterButton}
          />
        )}
      </View>
      <NearbyPanel
        search={search}
        selection={selection}
        mapCenter={viewport?.center}
        selectedHallIds={selectedHallIds}
        actions={actions}
      />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  mapArea: { flex: 1, marginBottom: -PANEL_OVERLAP },
  // Keeps the clock legible over pins. The shadow fades its lower edge.
  statusBarScrim: {
    backgroundColor: colors.background,
    boxShadow: `0 0 12px 8px ${colors.background}`,
    opacity: 0.85,
    pointerEvents: 'none',
  },
  topControls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    gap: 10,
    pointerEvents: 'box-none',
  },
  // Above the attribution, which spans the width of a narrow phone.
  recenterButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: PANEL_OVERLAP + 32,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: SHADOWS.floating,
  },
}));
