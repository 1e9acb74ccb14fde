import type { Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapCamera, MapOverlay, MapViewport, MapViewProps } from '../../../src/services/map';
import { PreviewMarker } from './PreviewMarker';
import { useMapLibreMap } from './useMapLibreMap';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function addOverlays(style: StyleSpecification, overlays: MapOverlay[]): StyleSpecification {
  const sources = overlays.map(({ id, data }) => [id, { type: 'geojson', data }] as const);
  return {
    ...style,
    sources: { ...style.sources, ...Object.fromEntries(sources) },
    layers: [...style.layers, ...overlays.flatMap((overlay) => overlay.layers)],
  };
}

function moveCamera(map: MapLibreMap, camera: MapCamera, duration: number): void {
  const padding = camera.padding ?? NO_PADDING;
  if ('center' in camera) {
    map.easeTo({ center: camera.center, zoom: camera.zoom, padding, duration });
    return;
  }
  // fitBounds adds its padding to the one that a previous easeTo left on the map.
  if (Object.values(map.getPadding()).some(Boolean)) {
    map.setPadding(NO_PADDING);
  }
  const { west, south, east, north } = camera.bounds;
  map.fitBounds([west, south, east, north], { padding, duration, linear: true });
}

function getViewport(map: MapLibreMap, isUserInteraction: boolean): MapViewport {
  const { lat, lng } = map.getCenter().wrap();
  const southWest = map.getBounds().getSouthWest();
  const northEast = map.getBounds().getNorthEast();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bounds: {
      west: southWest.lng,
      south: southWest.lat,
      east: northEast.lng,
      north: northEast.lat,
    },
    isUserInteraction,
  };
}

function useMapEvents(map: MapLibreMap | null, { onViewportChange, onPress }: MapViewProps): void {
  const reportViewport = useEffectEvent((viewport: MapViewport) => onViewportChange?.(viewport));
  const reportPress = useEffectEvent((lat: number, lng: number) => onPress?.({ lat, lng }));

  useEffect(() => {
    if (!map) {
      return;
    }
    const subscriptions = [
      map.on('moveend', (event) => reportViewport(getViewport(map, Boolean(event.originalEvent)))),
      map.on('click', ({ lngLat, originalEvent }) => {
        if (originalEvent.target === map.getCanvas()) {
          reportPress(lngLat.lat, lngLat.wrap().lng);
        }
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map]);
}

export function PreviewMapView(props: MapViewProps) {
  const { mapStyle, overlays, markers, camera, cameraDurationMs, isInteractive } = props;
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const map = useMapLibreMap(container, isInteractive);
  const lastMove = useRef<{ map: MapLibreMap; camera: MapCamera }>(null);

  useMapEvents(map, props);

  useEffect(() => {
    map?.setStyle(addOverlays(mapStyle, overlays));
  }, [map, mapStyle, overlays]);

  useEffect(() => {
    const isFirstMove = lastMove.current?.map !== map;
    if (map && (isFirstMove || lastMove.current?.camera !== camera)) {
      lastMove.current = { map, camera };
      moveCamera(map, camera, isFirstMove ? 0 : cameraDurationMs);
    }
  }, [map, camera, cameraDurationMs]);

  return (
    <>
      <div
        ref={setContainer}
        data-testid="map"
        style={{ position: 'absolute', inset: 0, zIndex: 0 }}
      />
      {map &&
        markers.map((marker, index) => (
          <PreviewMarker key={marker.id} map={map} marker={marker} zIndex={index} />
        ))}
    </>
  );
}
