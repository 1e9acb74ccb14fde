import { NEARBY_RADIUS_METERS } from '@hallway/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapCanvas } from '../../components/map/MapCanvas';
import { MapPin, PositionDot } from '../../components/map/MapPin';
import { createCircleOverlay } from '../../lib/circleOverlay';
import { formatCount } from '../../lib/format';
import { MAX_ZOOM } from '../../lib/mapScale';
import type { MapCamera, MapMarker, MapPadding, MapViewport } from '../../services/map';
import { useTheme } from '../../theme/theme';
import { createPinIndex, getPins, type Pin } from './pins';
import { useAreaCamera } from './useAreaCamera';
import type { MapActions } from './useMapState';
import type { NearbySearch } from './useNearbySearch';

const EDGE_PADDING = 16;
/** Lands inside the zoom level at which a cluster splits, whatever the map's rounding. */
const EXPANSION_ZOOM_MARGIN = 0.5;

interface NearbyMapProps {
  search: NearbySearch;
  manualCamera: MapCamera | null;
  viewport: MapViewport | null;
  selectedHallIds: string[];
  actions: MapActions;
  /** How much of the map the search bar and the panel cover. */
  topInset: number;
  bottomInset: number;
}

export function NearbyMap(props: NearbyMapProps) {
  const { search, manualCamera, viewport, selectedHallIds, actions, topInset, bottomInset } = props;
  const { exhibitions, origin, location } = search;
  const { colors } = useTheme();
  const padding = useMemo(() => getPadding(topInset, bottomInset), [topInset, bottomInset]);
  const areaCamera = useAreaCamera(search, padding);
  const camera = manualCamera ?? areaCamera;
  const overlays = useMemo(
    () => (origin ? [createCircleOverlay(origin, NEARBY_RADIUS_METERS, colors.primary)] : []),
    [origin, colors],
  );
  const pinIndex = useMemo(() => createPinIndex(exhibitions), [exhibitions]);
  const pins = useMemo(() => (viewport ? getPins(pinIndex, viewport) : []), [pinIndex, viewport]);

  const handlePinPress = ({ coordinates, expansionZoom, hallIds }: Pin) => {
    if (expansionZoom === null) {
      actions.selectHalls(hallIds);
      return;
    }
    const zoom = Math.min(expansionZoom + EXPANSION_ZOOM_MARGIN, MAX_ZOOM);
    actions.setManualCamera({ center: coordinates, zoom, padding });
    if (search.isTruncated) {
      actions.enableViewportSearch();
    }
  };
  const markers = pins.map((pin) => createPinMarker(pin, selectedHallIds, handlePinPress));
  if (location.status === 'available') {
    const element = <PositionDot accessibilityLabel="Your location" />;
    // Last, because Android gives a tap to the first marker under it, even one without onPress.
    markers.push({ id: 'position', coordinates: location.position, element });
  }

  // The map reports a gesture only when it ends, and a GPS update can arrive before that.
  const lockCamera = () => {
    if (!manualCamera) actions.setManualCamera(camera);
  };
  return (
    <View style={StyleSheet.absoluteFill} onTouchMove={lockCamera}>
      <MapCanvas
        camera={camera}
        overlays={overlays}
        markers={markers}
        bottomInset={bottomInset}
        onPress={() => actions.selectHalls([])}
        onViewportChange={(newViewport) => {
          actions.setViewport(newViewport);
          if (newViewport.isUserInteraction) {
            lockCamera();
            actions.enableViewportSearch();
          }
        }}
      />
    </View>
  );
}

function getPadding(topInset: number, bottomInset: number): MapPadding {
  return {
    top: topInset + EDGE_PADDING,
    right: EDGE_PADDING,
    bottom: bottomInset + EDGE_PADDING,
    left: EDGE_PADDING,
  };
}

function createPinMarker(
  pin: Pin,
  selectedHallIds: string[],
  onPress: (pin: Pin) => void,
): MapMarker {
  const { id, coordinates, hallIds, hallName, exhibitionCount } = pin;
  const name = hallName ?? formatCount(hallIds.length, 'hall');
  return {
    id,
    coordinates,
    onPress: () => onPress(pin),
    element: (
      <MapPin
        accessibilityLabel={`${name}, ${formatCount(exhibitionCount, 'exhibition')}`}
        text={exhibitionCount > 1 ? String(exhibitionCount) : undefined}
        isCluster={hallName === null}
        isSelected={selectedHallIds.some((hallId) => hallIds.includes(hallId))}
      />
    ),
  };
}
