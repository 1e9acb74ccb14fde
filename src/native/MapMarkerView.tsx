import { Marker, ViewAnnotation } from '@maplibre/maplibre-react-native';
import { type NativeSyntheticEvent, View } from 'react-native';

import type { MapMarker } from '../services/map';
import { toCoordinates, toLngLat } from './mapConversions';

export function MapMarkerView({ marker }: { marker: MapMarker }) {
  const { id, coordinates, element, onPress, onDragEnd } = marker;

  // The map hit-tests its markers natively, so a Pressable inside one is unreliable.
  function handlePress(event: NativeSyntheticEvent<unknown>) {
    // The event would otherwise bubble to the map's onPress.
    event.stopPropagation();
    onPress?.();
  }

  // The native marker takes its size from one child, which view flattening must not remove.
  const content = <View collapsable={false}>{element}</View>;

  // Only ViewAnnotation is draggable, but Android draws it as a bitmap that does not update.
  if (onDragEnd) {
    return (
      <ViewAnnotation
        id={id}
        lngLat={toLngLat(coordinates)}
        draggable
        onPress={handlePress}
        onDragEnd={({ nativeEvent }) => onDragEnd(toCoordinates(nativeEvent.lngLat))}
      >
        {content}
      </ViewAnnotation>
    );
  }
  return (
    <Marker id={id} lngLat={toLngLat(coordinates)} onPress={handlePress}>
      {content}
    </Marker>
  );
}
