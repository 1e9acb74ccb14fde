import type { Coordinates } from '@hallway/core';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useGetDistrictsQuery } from '../../../api/catalogApi';
import { MapCanvas } from '../../../components/map/MapCanvas';
import { MapPin } from '../../../components/map/MapPin';
import { Tag } from '../../../components/Tag';
import { WORLD_CAMERA } from '../../../lib/mapScale';
import type { MapCamera, MapOverlay } from '../../../services/map';
import type { Tone } from '../../../theme/colors';
import { RADII } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { roundCoordinates } from './coordinates';

export interface PinMapProps {
  coordinates: Coordinates | null;
  camera: MapCamera | null;
  notice: { label: string; tone: Tone } | null;
  overlays?: MapOverlay[];
  onMove: (coordinates: Coordinates) => void;
}

const CITY_ZOOM = 12;
const PIN_RING_SIZE = 68;

/** Before there is a pin, the map opens on the city of the catalog's first district. */
function useDefaultCamera(): MapCamera {
  const { centerLat: lat, centerLng: lng } = useGetDistrictsQuery({}).data?.[0] ?? {};
  return useMemo(
    () =>
      lat === undefined || lng === undefined
        ? WORLD_CAMERA
        : { center: { lat, lng }, zoom: CITY_ZOOM },
    [lat, lng],
  );
}

export function PinMap({ coordinates, camera, notice, overlays, onMove }: PinMapProps) {
  const styles = useStyles();
  const defaultCamera = useDefaultCamera();
  const movePin = (point: Coordinates) => onMove(roundCoordinates(point));
  const element = (
    <View style={styles.target}>
      {/* Beside a circle overlay, the ring would read as a second radius. */}
      {!overlays && (
        <>
          <View style={[styles.ring, styles.ringFill]} />
          <View style={styles.ring} />
        </>
      )}
      <MapPin accessibilityLabel="Pin" />
    </View>
  );
  return (
    <View style={styles.frame}>
      <MapCanvas
        camera={camera ?? defaultCamera}
        overlays={overlays}
        markers={coordinates ? [{ id: 'pin', coordinates, element, onDragEnd: movePin }] : []}
        onPress={movePin}
      />
      {/* At the top, because the bottom edge holds the map's attribution. */}
      <View aria-live="polite" style={styles.notice}>
        {notice && <Tag {...notice} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { height: 220, overflow: 'hidden', borderRadius: RADII.large },
  notice: { alignItems: 'flex-start', padding: 10, pointerEvents: 'none' },
  target: {
    width: PIN_RING_SIZE,
    height: PIN_RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
  ringFill: { backgroundColor: colors.primary, opacity: 0.12 },
}));
