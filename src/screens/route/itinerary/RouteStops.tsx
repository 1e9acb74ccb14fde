import { useState } from 'react';

import { useSheetState } from '../../../hooks/useSheetState';
import { showToast } from '../../../lib/toast';
import { OrderEditor } from './OrderEditor';
import { StopSheet } from './StopSheet';
import { Timeline } from './Timeline';
import type { TimelineEntry } from './timelineEntries';
import type { Itinerary } from './useItinerary';

interface RouteStopsProps {
  itinerary: Itinerary;
  isEditingOrder: boolean;
}

export function RouteStops({ itinerary, isEditingOrder }: RouteStopsProps) {
  const { openSheet, sheetProps } = useSheetState();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedEntry = itinerary.entries.find(({ exhibition }) => exhibition.id === selectedId);

  const openStop = ({ exhibition }: TimelineEntry) => {
    setSelectedId(exhibition.id);
    openSheet();
  };
  const removeStop = ({ exhibition }: TimelineEntry) => {
    itinerary.removeStop(exhibition.id);
    showToast({
      message: `Removed “${exhibition.title}” from the route`,
      action: { label: 'Undo', onPress: () => itinerary.setDraft(itinerary.draft) },
    });
  };
  return (
    <>
      {isEditingOrder ? (
        <OrderEditor
          entries={itinerary.entries}
          onMove={itinerary.moveStop}
          onRemove={removeStop}
        />
      ) : (
        <Timeline itinerary={itinerary} onPressStop={openStop} />
      )}
      {selectedEntry && (
        <StopSheet
          {...sheetProps}
          entry={selectedEntry}
          itinerary={itinerary}
          onRemove={() => removeStop(selectedEntry)}
        />
      )}
    </>
  );
}
