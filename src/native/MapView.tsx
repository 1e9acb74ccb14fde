import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ZOOM } from '../lib/mapScale';
import type { MapViewProps } from '../services/map';
import { toCameraStop, toCoordinates, toViewport } from './mapConversions';
import { MapMarkerView } from './MapMarkerView';

export function MapView({
  mapStyle,
  camera,
  cameraDurationMs,
  overlays,
  markers,
  isInteractive,
  onViewportChange,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const hasAppliedCameraRef = useRef(false);
  const [initialViewState] = useState(() => toCameraStop(camera));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  const applyCamera = useEffectEvent(async (target: MapViewProps['camera']) => {
    const isFirstCamera = !hasAppliedCameraRef.current;
    hasAppliedCameraRef.current = true;

    await cameraRef.current?.setStop({
      ...toCameraStop(target),
      duration: isFirstCamera ? 0 : cameraDurationMs,
      easing: 'ease',
    });

    // The first camera usually equals initialViewState, and then no region event follows.
    if (isFirstCamera && mapRef.current) {
      onViewportChange?.(toViewport(await mapRef.current.getViewState(), false));
    }
  });

  // Imperative, because Camera's props are compared by value and would not return a panned map to
  // an equal camera. Android drops camera commands until the style has loaded.
  useEffect(() => {
    if (isStyleLoaded) {
      applyCamera(camera).catch((error: unknown) => {
        console.warn('The native map rejected a camera command', error);
      });
    }
  }, [camera, isStyleLoaded]);

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <Map
        ref={mapRef}
        testID="map"
        mapStyle={mapStyle}
        // The default SurfaceView ignores rounded corners and screen transitions.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        dragPan={isInteractive}
        onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
        onRegionDidChange={({ nativeEvent }) => {
          // Earlier events describe the native default viewport, which is the whole world.
          if (isStyleLoaded) {
            onViewportChange?.(toViewport(nativeEvent, nativeEvent.userInteraction));
          }
        }}
        onPress={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.lngLat))}
      >
        <Camera
          ref={cameraRef}
          testID="map-camera"
          initialViewState={initialViewState}
          maxZoom={MAX_ZOOM}
        />
        {overlays.map((overlay) => (
          <GeoJSONSource key={overlay.id} id={overlay.id} data={overlay.data}>
            {overlay.layers.map((layer) => (
              <Layer key={layer.id} {...layer} />
            ))}
          </GeoJSONSource>
        ))}
        {markers.map((marker) => (
          <MapMarkerView key={marker.id} marker={marker} />
        ))}
      </Map>
    </View>
  );
}
