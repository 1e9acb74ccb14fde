import { type Coordinates, getBoundsAround } from '@hallway/core';
import { act, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

import type { MapCamera, MapViewport, MapViewProps } from '../../src/services/map';

const DEFAULT_ZOOM = 15;
/** Half the width of a phone's map at zoom 0. */
const WORLD_VIEW_RADIUS_METERS = 2 ** 24;

function getViewport(camera: MapCamera): Omit<MapViewport, 'isUserInteraction'> {
  if ('center' in camera) {
    const { center, zoom } = camera;
    return { center, zoom, bounds: getBoundsAround(center, WORLD_VIEW_RADIUS_METERS / 2 ** zoom) };
  }
  const { west, south, east, north } = camera.bounds;
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return { center, zoom: DEFAULT_ZOOM, bounds: camera.bounds };
}

/** Renders the markers as plain views, and completes each camera movement at once. */
export function TestMapView({ camera, markers, onViewportChange }: MapViewProps) {
  const reportViewport = useEffectEvent((viewport: MapViewport) => onViewportChange?.(viewport));
  useEffect(() => reportViewport({ ...getViewport(camera), isUserInteraction: false }), [camera]);
  return (
    <View testID="map">
      {markers.map(({ id, element, onPress }) => (
        <Pressable key={id} testID={`marker-${id}`} accessible={false} onPress={onPress}>
          {element}
        </Pressable>
      ))}
    </View>
  );
}

/** The props of the most recently mounted map. */
export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getAllByType(TestMapView).at(-1)?.props as MapViewProps;
}

export async function panMap(center: Coordinates, zoom = DEFAULT_ZOOM): Promise<void> {
  const viewport = { ...getViewport({ center, zoom }), isUserInteraction: true };
  await act(async () => getMapProps().onViewportChange?.(viewport));
}

export async function pressMap(coordinates: Coordinates): Promise<void> {
  await act(async () => getMapProps().onPress?.(coordinates));
}

export async function dragMarker(coordinates: Coordinates): Promise<void> {
  const onDragEnd = getMapProps().markers.find((marker) => marker.onDragEnd)?.onDragEnd;
  if (!onDragEnd) {
    throw new Error('The map has no draggable marker');
  }
  await act(async () => onDragEnd(coordinates));
}
