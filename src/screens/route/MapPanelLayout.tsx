import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '../../components/ActionBar';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { DURATIONS_MS, MIN_TARGET_SIZE, RADII, SCREEN_MARGIN, SHADOWS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { HANDLE_OVERHANG, PanelHandle, type PanelSize } from './PanelHandle';
import { RouteMap, type RouteMapContent } from './RouteMap';

const HEADER_MARGIN = 10;
const MIN_MAP_HEIGHT = 110;
/** In points of unscaled text. On a shorter screen, the panel starts at its full height. */
const MIN_SPLIT_HEIGHT = 380;
/** The panel's height when the map is enlarged: its heading and its buttons. */
const SMALL_PANEL_HEIGHT = 230;

interface MapPanelLayoutProps {
  map: RouteMapContent;
  /** The height that the panel's content and buttons need. The map gets the rest. */
  defaultPanelHeight: number;
  /** Controls over the top of the map. */
  header: ReactNode;
  /** Buttons, as an `ActionBar` takes them. */
  actions: ReactNode;
  children: ReactNode;
}

/** A route's map under a scrolling panel, whose handle trades map for panel. */
export function MapPanelLayout({
  map,
  defaultPanelHeight,
  header,
  actions,
  children,
}: MapPanelLayoutProps) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const headerTop = useSafeAreaInsets().top + HEADER_MARGIN;
  const headerBottom = headerTop + MIN_TARGET_SIZE;
  const [chosenSize, setPanelSize] = useState<PanelSize>();
  const panelSize = chosenSize ?? (height / fontScale < MIN_SPLIT_HEIGHT ? 'large' : 'default');

  const getPanelTop = (panelHeight: number) =>
    Math.max(height - panelHeight * fontScale, headerBottom + MIN_MAP_HEIGHT);
  const mapBottom = getPanelTop(panelSize === 'small' ? SMALL_PANEL_HEIGHT : defaultPanelHeight);
  const panelTop = panelSize === 'large' ? headerBottom + HEADER_MARGIN : mapBottom;
  const spacerStyle = useAnimatedStyle(() => ({
    height: withTiming(panelTop - HANDLE_OVERHANG, {
      duration: DURATIONS_MS.standard,
      easing: Easing.out(Easing.cubic),
    }),
  }));

  return (
    <Screen isFullBleed>
      <RouteMap {...map} topInset={headerBottom} bottomInset={height - mapBottom} />
      <View style={[styles.header, { top: headerTop }]}>{header}</View>
      <Animated.View style={[styles.spacer, spacerStyle]} />
      <PanelHandle panelSize={panelSize} onChange={setPanelSize} />
      <View style={styles.panel}>
        <ScreenScrollView>{children}</ScreenScrollView>
        <ActionBar color="surface">{actions}</ActionBar>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    pointerEvents: 'box-none',
  },
  spacer: { pointerEvents: 'none' },
  panel: {
    flex: 1,
    paddingTop: HANDLE_OVERHANG,
    borderTopLeftRadius: RADII.extraLarge,
    borderTopRightRadius: RADII.extraLarge,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.panel,
  },
}));
