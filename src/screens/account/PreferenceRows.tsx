import { DetailRow } from '../../components/DetailRow';
import type { IconName } from '../../components/Icon';
import { MapAppSheet } from '../../components/MapAppSheet';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { useSheetState } from '../../hooks/useSheetState';
import { getMapAppLabel } from '../../lib/mapApps';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  preferredMapAppChanged,
  selectPreferredMapApp,
  selectThemePreference,
  type ThemePreference,
  themePreferenceChanged,
} from '../../store/preferences/preferencesSlice';

const THEME_OPTIONS: { value: ThemePreference; label: string; icon: IconName }[] = [
  { value: 'system', label: 'System', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function ThemeRow() {
  const dispatch = useAppDispatch();
  const themePreference = useAppSelector(selectThemePreference);
  const { openSheet, sheetProps } = useSheetState();
  return (
    <>
      <DetailRow
        icon="theme-light-dark"
        label="Theme"
        value={THEME_OPTIONS.find(({ value }) => value === themePreference)?.label}
        onPress={openSheet}
      />
      <ActionSheet
        {...sheetProps}
        title="Theme"
        actions={THEME_OPTIONS.map(({ value, label, icon }) => ({
          label,
          icon,
          isSelected: value === themePreference,
          onPress: () => {
            dispatch(themePreferenceChanged(value));
          },
        }))}
      />
    </>
  );
}

export function MapAppRow() {
  const dispatch = useAppDispatch();
  const mapApp = useAppSelector(selectPreferredMapApp);
  const { openSheet, sheetProps } = useSheetState();
  return (
    <>
      <DetailRow
        icon="map-outline"
        label="Map app"
        value={mapApp ? getMapAppLabel(mapApp) : 'Ask in Korea'}
        onPress={openSheet}
      />
      <MapAppSheet
        {...sheetProps}
        message={`Used for directions in Korea. Elsewhere Hallway opens ${getMapAppLabel('platform')}.`}
        onSelect={(selectedMapApp) => {
          dispatch(preferredMapAppChanged(selectedMapApp));
        }}
      />
    </>
  );
}
