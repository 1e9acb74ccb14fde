import type { Bounds } from '@hallway/core';
import { useMemo, useState } from 'react';

import type { MapCamera, MapViewport } from '../../services/map';
import { normalizeBounds } from './mapGeometry';
import type { AreaSelection } from './searchArea';

interface MapState {
  selection: AreaSelection;
  /** Replaces the area's camera once the user has moved the map, so nothing moves it back. */
  manualCamera: MapCamera | null;
  /** The user has moved the map since the last search. */
  canSearchViewport: boolean;
  /** The halls of the selected pin. */
  selectedHallIds: string[];
}

export type MapActions = ReturnType<typeof useMapState>['actions'];

function createMapState(selection: AreaSelection): MapState {
  return { selection, manualCamera: null, canSearchViewport: false, selectedHallIds: [] };
}

/** What the user has done with the map. Each new `params` object selects its district, for today. */
export function useMapState(params: { districtId: string } | undefined) {
  const [state, setState] = useState(() => createMapState({ kind: 'nearby' }));
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  const [pickedDate, setPickedDate] = useState<string | null>(null);

  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setPickedDate(null);
    setState(createMapState({ kind: 'district', districtId: params.districtId }));
  }

  const actions = useMemo(() => {
    const updateState = (changes: Partial<MapState>) =>
      setState((previous) => ({ ...previous, ...changes }));
    return {
      setViewport,
      setPickedDate,
      selectNearby: () => setState(createMapState({ kind: 'nearby' })),
      selectDistrict: (districtId: string) =>
        setState(createMapState({ kind: 'district', districtId })),
      selectBounds: (bounds: Bounds) =>
        updateState({
          selection: { kind: 'bounds', bounds: normalizeBounds(bounds) },
          canSearchViewport: false,
          selectedHallIds: [],
        }),
      selectHalls: (selectedHallIds: string[]) => updateState({ selectedHallIds }),
      setManualCamera: (manualCamera: MapCamera) => updateState({ manualCamera }),
      enableViewportSearch: () => updateState({ canSearchViewport: true }),
    };
  }, []);
  return { ...state, viewport, pickedDate, actions };
}
