import { useMemo } from 'react';

import type { PlacedHall } from '../../api/types';
import { MapCanvas } from '../../components/map/MapCanvas';
import { MapPin } from '../../components/map/MapPin';

const STREET_ZOOM = 15;

export function HallMap({ hall: { id, name, lat, lng } }: { hall: PlacedHall }) {
  const camera = useMemo(() => ({ center: { lat, lng }, zoom: STREET_ZOOM }), [lat, lng]);
  const marker = {
    id,
    coordinates: camera.center,
    element: <MapPin accessibilityLabel={`${name} on the map`} />,
  };
  return <MapCanvas camera={camera} markers={[marker]} isInteractive={false} />;
}
