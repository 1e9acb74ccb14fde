import type { PlacedHall } from '../../api/types';
import { useMapHandoff } from '../../hooks/useMapHandoff';

/** Walking directions from the device's position to `hall`. The caller renders `mapAppSheet`. */
export function useHallDirections({ lat, lng, name }: PlacedHall) {
  const { openInMapApp, mapAppSheet } = useMapHandoff();
  return {
    openDirections: () => openInMapApp({ destination: { lat, lng, label: name }, mode: 'walking' }),
    mapAppSheet,
  };
}
