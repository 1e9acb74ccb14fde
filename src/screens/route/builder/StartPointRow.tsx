import type { StartPoint } from '@hallway/core';

import type { Exhibition } from '../../../api/types';
import { DetailRow } from '../../../components/DetailRow';
import { ActionSheet, type SheetAction } from '../../../components/sheet/ActionSheet';
import { useOpenSettings } from '../../../hooks/useOpenSettings';
import { useSheetState } from '../../../hooks/useSheetState';
import type { UserLocation } from '../../../hooks/useUserLocation';
import { CURRENT_LOCATION_LABEL, getHallStartPoint } from '../startPoint';
import type { StartChoice } from './dayDefaults';

const MAX_HALL_COUNT = 20;

interface StartPointRowProps {
  startPoint: StartPoint | null;
  /** Their halls are offered in this order. */
  exhibitions: Exhibition[];
  location: UserLocation;
  onRetryLocation: () => void;
  onChange: (choice: StartChoice) => void;
}

export function StartPointRow({
  startPoint,
  exhibitions,
  location,
  onRetryLocation,
  onChange,
}: StartPointRowProps) {
  const openSettings = useOpenSettings();
  const { openSheet, sheetProps } = useSheetState();
  const halls = [...new Map(exhibitions.map(({ hall }) => [hall.id, hall])).values()];

  const locationAction: SheetAction = {
    label: location.status === 'denied' ? 'Turn on location in Settings' : CURRENT_LOCATION_LABEL,
    icon: 'crosshairs-gps',
    isSelected: startPoint?.label === CURRENT_LOCATION_LABEL,
    onPress: () => {
      onChange('currentLocation');
      if (location.status === 'denied') {
        openSettings();
      } else if (location.status === 'timedOut') {
        onRetryLocation();
      }
    },
  };
  const hallActions = halls.slice(0, MAX_HALL_COUNT).map<SheetAction>((hall) => ({
    label: hall.name,
    icon: 'bank-outline',
    isSelected: startPoint?.label === hall.name,
    onPress: () => onChange(getHallStartPoint(hall)),
  }));
  return (
    <>
      <DetailRow
        icon="crosshairs-gps"
        label="Start from"
        value={startPoint?.label ?? (location.status === 'pending' ? 'Locating…' : 'First stop')}
        onPress={openSheet}
      />
      <ActionSheet {...sheetProps} title="Start from" actions={[locationAction, ...hallActions]} />
    </>
  );
}
