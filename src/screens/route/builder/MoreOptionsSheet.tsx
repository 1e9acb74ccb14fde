import { useState } from 'react';

import type { Exhibition } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { FieldError, FieldLabel } from '../../../components/FieldGroup';
import { Sheet } from '../../../components/sheet/Sheet';
import { Text } from '../../../components/Text';
import { getStopOptionLabels, getStopOptions } from '../stopOptions';
import { StopOptionsCard } from '../StopOptionsCard';
import { OptionalTimeRow } from '../TimeRow';
import { BreakCard } from './BreakCard';
import type { DaySettings } from './useDaySettings';

const INITIAL_FINISH_TIME = '17:00';

interface MoreOptionsSheetProps {
  isVisible: boolean;
  settings: DaySettings;
  selected: Exhibition[];
  onClose: () => void;
}

export function MoreOptionsSheet({ settings, selected, ...sheetProps }: MoreOptionsSheetProps) {
  const { options, errors, changeSettings } = settings;
  const [expandedId, setExpandedId] = useState<string | null>(null);
  return (
    <Sheet
      {...sheetProps}
      title="More options"
      actions={<Button label="Done" onPress={sheetProps.onClose} />}
    >
      <Card>
        <OptionalTimeRow
          icon="flag-checkered"
          label="Finish time"
          time={options.finishTime}
          initialTime={INITIAL_FINISH_TIME}
          emptyText="Any"
          onChange={(finishTime) => changeSettings({ finishTime })}
        />
      </Card>
      <FieldError message={errors.finishTime} />
      <BreakCard
        breakOptions={options.breakOptions}
        onChange={(breakOptions) => changeSettings({ breakOptions })}
      />
      <FieldError message={errors.breakOptions} />
      <FieldLabel label="Your stops" />
      {selected.length === 0 && (
        <Text color="textSecondary">
          Select an exhibition to give it its own visit length, a booked entry or “Must see”.
        </Text>
      )}
      {selected.map(({ id, title }) => (
        <Card key={id}>
          <DetailRow
            label={title}
            value={getStopOptionLabels(getStopOptions(options.stopOptions, id)).join(' · ')}
            actionIcon={id === expandedId ? 'chevron-up' : 'chevron-down'}
            onPress={() => setExpandedId(id === expandedId ? null : id)}
          />
          {id === expandedId && (
            <StopOptionsCard
              exhibitionId={id}
              options={options}
              onChange={(stopOptions) => changeSettings({ stopOptions })}
            />
          )}
        </Card>
      ))}
    </Sheet>
  );
}
