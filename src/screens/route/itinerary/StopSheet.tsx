import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ExhibitionRow } from '../../../components/exhibition/ExhibitionRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { useActionAfterClose } from '../../../components/sheet/useActionAfterClose';
import { formatHours } from '../../../lib/format';
import { StopOptionsCard } from '../StopOptionsCard';
import type { TimelineEntry } from './timelineEntries';
import type { Itinerary } from './useItinerary';

interface StopSheetProps {
  isVisible: boolean;
  entry: TimelineEntry;
  itinerary: Itinerary;
  onRemove: () => void;
  onClose: () => void;
}

export function StopSheet({ entry, itinerary, onRemove, ...sheetProps }: StopSheetProps) {
  const navigation = useNavigation();
  const { closeAndRun, runPendingAction } = useActionAfterClose(sheetProps.onClose);
  const { exhibition } = entry;
  const { date } = itinerary.options;
  const title =
    entry.type === 'visit'
      ? `Stop ${entry.stopNumber}, ${formatHours([entry.stop.arrive, entry.stop.departureTime])}`
      : entry.reason;

  const openExhibition = () =>
    navigation.navigate('Exhibition', { exhibitionId: exhibition.id, date });
  const openHall = () => navigation.navigate('Hall', { hallId: exhibition.hallId });
  return (
    <Sheet
      {...sheetProps}
      title={title}
      onHidden={runPendingAction}
      actions={[
        <Button
          key="remove"
          variant="secondary"
          label="Remove from route"
          isDisabled={itinerary.entries.length === 1}
          onPress={() => closeAndRun(onRemove)}
        />,
        <Button key="done" label="Done" onPress={sheetProps.onClose} />,
      ]}
    >
      <CardList>
        <ExhibitionRow
          exhibition={exhibition}
          date={date}
          onPress={() => closeAndRun(openExhibition)}
        />
        <DetailRow
          icon="bank-outline"
          label={exhibition.hall.name}
          onPress={() => closeAndRun(openHall)}
        />
      </CardList>
      <StopOptionsCard
        exhibitionId={exhibition.id}
        options={itinerary.options}
        onChange={(stopOptions) => itinerary.changeOptions({ stopOptions })}
      />
    </Sheet>
  );
}
