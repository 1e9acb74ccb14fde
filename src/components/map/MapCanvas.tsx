import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createMapStyle } from '../../lib/mapStyle';
import type { MapOverlay, MapViewProps } from '../../services/map';
import { useServices } from '../../services/services';
import { useTheme } from '../../theme/theme';
import { MapAttribution } from './MapAttribution';

interface MapCanvasProps extends Pick<
  MapViewProps,
  'camera' | 'markers' | 'onViewportChange' | 'onPress'
> {
  overlays?: MapOverlay[];
  isInteractive?: boolean;
  /** How much of the map's bottom edge a panel covers; the attribution sits above it. */
  bottomInset?: number;
}

const CAMERA_DURATION_MS = 450;
const NO_OVERLAYS: MapOverlay[] = [];

/** The themed map with its attribution. It fills its parent. */
export function MapCanvas({
  overlays = NO_OVERLAYS,
  isInteractive = true,
  bottomInset = 0,
  ...props
}: MapCanvasProps) {
  const { MapView, createBasemap } = useServices().map;
  const { mapPalette, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const basemap = useMemo(
    () => createBasemap(mapPalette, colorScheme),
    [createBasemap, mapPalette, colorScheme],
  );
  const mapStyle = useMemo(() => createMapStyle(basemap, mapPalette), [basemap, mapPalette]);
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: mapPalette.land }]}>
      <MapView
        {...props}
        mapStyle={mapStyle}
        overlays={overlays}
        isInteractive={isInteractive}
        cameraDurationMs={isMotionReduced ? 0 : CAMERA_DURATION_MS}
      />
      {basemap.credits.length > 0 && (
        <MapAttribution credits={basemap.credits} bottomInset={bottomInset} />
      )}
    </View>
  );
}
