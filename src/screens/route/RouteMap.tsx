import type { Bounds, StartPoint } from '@hallway/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { MapCanvas } from '../../components/map/MapCanvas';
import { MapPin, PositionDot } from '../../components/map/MapPin';
import type { MapMarker } from '../../services/map';
import { useTheme } from '../../theme/theme';
import { createRouteOverlay, formatStopNumbers, getHallPins, type MapStop } from './routeGeometry';

const EDGE_PADDING = 26;
const SIDE_PADDING = 48;

export interface RouteMapContent {
  startPoint: StartPoint;
  stops: MapStop[];
  /** The camera moves only when these values change, not on every position update. */
  bounds: Bounds;
  selectedStopNumber?: number;
}

interface RouteMapProps extends RouteMapContent {
  /** How much of the map the header and the panel cover. */
  topInset: number;
  bottomInset: number;
}

export function RouteMap({
  startPoint,
  stops,
  bounds: { west, south, east, north },
  selectedStopNumber,
  topInset,
  bottomInset,
}: RouteMapProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const camera = useMemo(
    () => ({
      bounds: { west, south, east, north },
      padding: {
        top: topInset,
        right: SIDE_PADDING,
        bottom: bottomInset + EDGE_PADDING,
        left: SIDE_PADDING,
      },
    }),
    [west, south, east, north, topInset, bottomInset],
  );
  const overlays = useMemo(
    () => [createRouteOverlay([startPoint, ...stops.map(({ hall }) => hall)], colors)],
    [startPoint, stops, colors],
  );

  const startMarker: MapMarker = {
    id: 'start',
    coordinates: startPoint,
    element: <PositionDot accessibilityLabel={`Start: ${startPoint.label}`} />,
  };
  const hallMarkers = getHallPins(stops).map<MapMarker>(({ hall, stopNumbers }) => ({
    id: hall.id,
    coordinates: hall,
    onPress: () => navigation.navigate('Hall', { hallId: hall.id }),
    element: (
      <MapPin
        accessibilityLabel={`Stop ${stopNumbers.join(' and ')}: ${hall.name}`}
        text={formatStopNumbers(stopNumbers)}
        isSelected={stopNumbers.some((stopNumber) => stopNumber === selectedStopNumber)}
      />
    ),
  }));
  // Later markers are drawn on top, and the earlier stops matter more where pins overlap.
  const markers = [startMarker, ...hallMarkers.reverse()];
  return (
    <MapCanvas camera={camera} overlays={overlays} markers={markers} bottomInset={bottomInset} />
  );
}
