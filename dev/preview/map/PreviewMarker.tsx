import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../src/services/map';

interface PreviewMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  zIndex: number;
}

export function PreviewMarker({ map, marker, zIndex }: PreviewMarkerProps) {
  const { coordinates, element, onPress, onDragEnd } = marker;
  const { lat, lng } = coordinates;
  const [mapMarker] = useState(() =>
    new Marker({ element: document.createElement('div') }).setLngLat({ lat, lng }),
  );
  const isDraggable = onDragEnd !== undefined;
  const isInteractive = isDraggable || onPress !== undefined;

  useEffect(() => {
    mapMarker.addTo(map);
    // The marker's content has its own role and label.
    mapMarker.getElement().removeAttribute('role');
    mapMarker.getElement().removeAttribute('aria-label');
    return () => {
      mapMarker.remove();
    };
  }, [map, mapMarker]);

  useEffect(() => {
    mapMarker.setLngLat({ lat, lng }).setDraggable(isDraggable);
    const { style } = mapMarker.getElement();
    style.setProperty('z-index', String(zIndex));
    style.setProperty('pointer-events', isInteractive ? 'auto' : 'none');
  }, [mapMarker, lat, lng, zIndex, isDraggable, isInteractive]);

  useEffect(() => {
    const subscription = mapMarker.on('dragend', () => {
      const position = mapMarker.getLngLat().wrap();
      onDragEnd?.({ lat: position.lat, lng: position.lng });
    });
    return () => subscription.unsubscribe();
  }, [mapMarker, onDragEnd]);

  return createPortal(
    <div data-testid={`marker-${marker.id}`} style={{ cursor: 'pointer' }} onClick={onPress}>
      {element}
    </div>,
    mapMarker.getElement(),
  );
}
