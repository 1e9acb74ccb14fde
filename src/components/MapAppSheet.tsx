import { getMapAppLabel, MAP_APPS, type MapApp } from '../lib/mapApps';
import { useAppSelector } from '../store/hooks';
import { selectPreferredMapApp } from '../store/preferences/preferencesSlice';
import { ActionSheet } from './sheet/ActionSheet';

interface MapAppSheetProps {
  isVisible: boolean;
  message: string;
  onSelect: (mapApp: MapApp) => void;
  onClose: () => void;
}

export function MapAppSheet({ onSelect, ...sheetProps }: MapAppSheetProps) {
  const preferredMapApp = useAppSelector(selectPreferredMapApp);
  return (
    <ActionSheet
      {...sheetProps}
      title="Choose a map app"
      actions={MAP_APPS.map((mapApp) => ({
        label: getMapAppLabel(mapApp),
        icon: 'map-outline',
        isSelected: mapApp === preferredMapApp,
        onPress: () => {
          onSelect(mapApp);
        },
      }))}
    />
  );
}
