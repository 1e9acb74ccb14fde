import {
  type DayOptions,
  MAX_VISIT_MINUTES,
  MIN_VISIT_MINUTES,
  type StopOptions,
} from '@hallway/core';

import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { MinutesStepper } from '../../components/MinutesStepper';
import { Toggle } from '../../components/Toggle';
import { getStopOptions, upsertStopOptions } from './stopOptions';
import { OptionalTimeRow } from './TimeRow';

interface StopOptionsCardProps {
  exhibitionId: string;
  options: Pick<DayOptions, 'startTime' | 'visitMinutes' | 'stopOptions'>;
  onChange: (allStopOptions: StopOptions[]) => void;
}

export function StopOptionsCard({ exhibitionId, options, onChange }: StopOptionsCardProps) {
  const stopOptions = getStopOptions(options.stopOptions, exhibitionId);
  const changeOptions = (changes: Partial<StopOptions>) =>
    onChange(upsertStopOptions(options.stopOptions, { ...stopOptions, ...changes }));
  return (
    <CardList>
      <DetailRow icon="timer-sand" label="This visit">
        <MinutesStepper
          label="this visit"
          value={stopOptions.visitMinutes ?? options.visitMinutes}
          min={MIN_VISIT_MINUTES}
          max={MAX_VISIT_MINUTES}
          onChange={(minutes) =>
            changeOptions({ visitMinutes: minutes === options.visitMinutes ? undefined : minutes })
          }
        />
      </DetailRow>
      <DetailRow icon="star-outline" label="Must see">
        <Toggle
          label="Must see"
          isOn={stopOptions.isMustSee === true}
          onChange={(isMustSee) => changeOptions({ isMustSee })}
        />
      </DetailRow>
      <OptionalTimeRow
        icon="ticket-outline"
        label="Booked entry"
        time={stopOptions.entryTime}
        initialTime={options.startTime}
        emptyText="None"
        onChange={(entryTime) => changeOptions({ entryTime: entryTime ?? undefined })}
      />
    </CardList>
  );
}
