import type { Bounds, StartPoint } from '@hallway/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { MapCanvas } from '../../components/map/MapCanvas';
import { MapPin, PositionDot } from '../../components/map/MapPin';
import type { MapMarker } from '../../services/map';
import { useTheme } from '../../theme/theme';
import {
  createRouteOverlay,
  formatStopNumbers,
  getRouteBounds,
  getStopPins,
  isOverlapping,
  type MapStop,
} from './routeGeometry';
import { useRouteCamera } from './useRouteCamera';

/** Until the map reports its zoom, only stops in one hall share a pin. */
const INITIAL_ZOOM = 20;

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
  bounds,
  selectedStopNumber,
  topInset,
  bottomInset,
}: RouteMapProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { camera, focusBounds } = useRouteCamera(bounds, topInset, bottomInset);
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const overlays = useMemo(
    () => [createRouteOverlay([startPoint, ...stops.map(({ hall }) => hall)], colors)],
    [startPoint, stops, colors],
  );

  const startMarker: MapMarker = {
    id: 'start',
    coordinates: startPoint,
    element: <PositionDot accessibilityLabel={`Start: ${startPoint.label}`} />,
  };
  const hallMarkers = getStopPins(stops, zoom).map<MapMarker>((pin) => {
    const stopNumbers = pin.stops.map(({ stopNumber }) => stopNumber);
    const hallNames = [...new Set(pin.stops.map(({ hall }) => hall.name))];
    return {
      id: pin.hall.id,
      coordinates: pin.hall,
      onPress: () =>
        hallNames.length === 1
          ? navigation.navigate('Hall', { hallId: pin.hall.id })
          : focusBounds(getRouteBounds(pin.stops.map(({ hall }) => hall))),
      element: (
        <MapPin
          accessibilityLabel={`Stop ${stopNumbers.join(' and ')}: ${hallNames.join(', ')}`}
          text={formatStopNumbers(stopNumbers)}
          isSelected={stopNumbers.some((stopNumber) => stopNumber === selectedStopNumber)}
        />
      ),
    };
  });
  // On Android a start marker under a pin would take that pin's taps.
  const isStartCovered = stops.some(({ hall }) => isOverlapping(startPoint, hall, zoom));
  const markers = isStartCovered ? hallMarkers : [startMarker, ...hallMarkers];
  return (
    <MapCanvas
      camera={camera}
      overlays={overlays}
      markers={markers}
      bottomInset={bottomInset}
      onViewportChange={(viewport) => setZoom(viewport.zoom)}
    />
  );
}
