import type { Coordinates } from '@hallway/core';
import { useRef } from 'react';

import { FullListSheet, type FullListSheetRef } from './FullListSheet';
import { PanelFrame } from './PanelFrame';
import { getPanelSummary } from './panelSummary';
import { ResultList } from './ResultList';
import type { AreaSelection } from './searchArea';
import { SelectionList } from './SelectionList';
import type { MapActions } from './useMapState';
import type { NearbySearch } from './useNearbySearch';

interface NearbyPanelProps {
  search: NearbySearch;
  selection: AreaSelection;
  mapCenter: Coordinates | undefined;
  selectedHallIds: string[];
  actions: MapActions;
}

/** Each list is keyed by what it shows, so that a new search or pin starts at the top. */
export function NearbyPanel(props: NearbyPanelProps) {
  const { search, selection, mapCenter, selectedHallIds, actions } = props;
  const summary = getPanelSummary(search);
  const hasRows = summary.status === 'loaded';
  const selectedExhibitions = search.exhibitions.filter(({ hallId }) =>
    selectedHallIds.includes(hallId),
  );

  const sheetRef = useRef<FullListSheetRef>(null);

  return (
    <>
      <PanelFrame onExpand={hasRows ? () => sheetRef.current?.open() : undefined}>
        {selectedExhibitions.length > 0 ? (
          <SelectionList
            key={selectedHallIds.join()}
            search={search}
            exhibitions={selectedExhibitions}
            onClear={() => actions.selectHalls([])}
          />
        ) : (
          <ResultList
            key={JSON.stringify(selection)}
            search={search}
            summary={summary}
            mapCenter={mapCenter}
            onSelectDistrict={actions.selectDistrict}
          />
        )}
      </PanelFrame>
      <FullListSheet
        sheetRef={sheetRef}
        onClose={() => sheetRef.current?.close()}
        search={search}
        summary={summary}
      />
    </>
  );
}
