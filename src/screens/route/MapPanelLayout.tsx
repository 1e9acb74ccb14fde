import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '../../components/ActionBar';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Touchable } from '../../components/Touchable';
import { DURATIONS_MS, MIN_TARGET_SIZE, RADII, SCREEN_MARGIN, SHADOWS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { RouteMap, type RouteMapContent } from './RouteMap';

const HEADER_MARGIN = 10;
/** The half of the handle's touch target that lies above the panel. */
const HANDLE_OVERHANG = MIN_TARGET_SIZE / 2;
const MIN_MAP_HEIGHT = 110;
/** The panel's height when the map is enlarged: its heading and its buttons. */
const SMALL_PANEL_HEIGHT = 230;

type PanelSize = 'small' | 'default' | 'large';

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
  const [panelSize, setPanelSize] = useState<PanelSize>('default');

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
        <ActionBar>{actions}</ActionBar>
      </View>
    </Screen>
  );
}

interface PanelHandleProps {
  panelSize: PanelSize;
  onChange: (panelSize: PanelSize) => void;
}

function PanelHandle({ panelSize, onChange }: PanelHandleProps) {
  const styles = useStyles();
  const dragGesture = usePanGesture({
    runOnJS: true,
    onDeactivate: ({ translationY }) => {
      const extremeSize = translationY < 0 ? 'large' : 'small';
      const isReturning = panelSize !== 'default' && panelSize !== extremeSize;
      onChange(isReturning ? 'default' : extremeSize);
    },
  });
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.handleArea}>
        <Touchable
          aria-label={panelSize === 'default' ? 'Enlarge map' : 'Show map and details'}
          onPress={() => onChange(panelSize === 'default' ? 'small' : 'default')}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 12,
    pointerEvents: 'box-none',
  },
  spacer: { pointerEvents: 'none' },
  handleArea: { zIndex: 1, alignSelf: 'center', marginBottom: -HANDLE_OVERHANG },
  handle: {
    width: 180,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    paddingTop: HANDLE_OVERHANG + 9,
  },
  grip: { width: 44, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  panel: {
    flex: 1,
    paddingTop: HANDLE_OVERHANG,
    borderTopLeftRadius: RADII.extraLarge,
    borderTopRightRadius: RADII.extraLarge,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.panel,
  },
}));
