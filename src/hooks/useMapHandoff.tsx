import { useState } from 'react';

import { MapAppSheet } from '../components/MapAppSheet';
import {
  buildDirectionsUrl,
  type Directions,
  getMapAppLabel,
  isInSouthKorea,
  type MapApp,
} from '../lib/mapApps';
import { showToast } from '../lib/toast';
import { type LinkService, useServices } from '../services/services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  preferredMapAppChanged,
  selectPreferredMapApp,
} from '../store/preferences/preferencesSlice';
import { useSheetState } from './useSheetState';

/** The caller renders `mapAppSheet`, which asks once which app to use in South Korea. */
export function useMapHandoff() {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const preferredMapApp = useAppSelector(selectPreferredMapApp);
  const [pendingDirections, setPendingDirections] = useState<Directions | null>(null);
  const { openSheet, sheetProps } = useSheetState();

  const openInMapApp = (directions: Directions) => {
    const mapApp = isInSouthKorea(directions.destination) ? preferredMapApp : 'platform';
    if (mapApp) {
      void openDirections(links, mapApp, directions);
    } else {
      setPendingDirections(directions);
      openSheet();
    }
  };

  const mapAppSheet = pendingDirections && (
    <MapAppSheet
      {...sheetProps}
      message="Naver Map and KakaoMap have the best directions in Korea. You can change your choice in Account."
      onSelect={(mapApp) => {
        dispatch(preferredMapAppChanged(mapApp));
        void openDirections(links, mapApp, pendingDirections);
      }}
    />
  );
  return { openInMapApp, mapAppSheet };
}

async function openDirections(links: LinkService, mapApp: MapApp, directions: Directions) {
  try {
    await links.openUrl(buildDirectionsUrl(mapApp, directions));
  } catch {
    showToast({ message: `${getMapAppLabel(mapApp)} could not be opened.`, isError: true });
    if (mapApp !== 'platform') {
      await openDirections(links, 'platform', directions);
    }
  }
}
