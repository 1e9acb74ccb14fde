import type { PlacedHall } from '../../api/types';
import { useMapHandoff } from '../../hooks/useMapHandoff';
import { Button } from '../Button';

/** Opens walking directions from the device's position to `hall`. */
export function MapAppButton({ hall: { lat, lng, name } }: { hall: PlacedHall }) {
  const { openInMapApp, mapAppSheet } = useMapHandoff();
  return (
    <>
      <Button
        variant="secondary"
        icon="near-me"
        label="Open in map app"
        onPress={() => openInMapApp({ destination: { lat, lng, label: name }, mode: 'walking' })}
      />
      {mapAppSheet}
    </>
  );
}
