import { type BreakOptions, MAX_BREAK_MINUTES, MIN_BREAK_MINUTES } from '@hallway/core';

import { CardList } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { MinutesStepper } from '../../../components/MinutesStepper';
import { Toggle } from '../../../components/Toggle';
import { TimeRow } from '../TimeRow';

const DEFAULT_BREAK_OPTIONS: BreakOptions = {
  durationMinutes: 60,
  earliestStartTime: '12:00',
  latestStartTime: '14:00',
};

interface BreakCardProps {
  breakOptions: BreakOptions | null | undefined;
  onChange: (breakOptions: BreakOptions | null) => void;
}

export function BreakCard({ breakOptions, onChange }: BreakCardProps) {
  return (
    <CardList>
      <DetailRow icon="coffee-outline" label="Take a break">
        <Toggle
          label="Take a break"
          isOn={Boolean(breakOptions)}
          onChange={(isOn) => onChange(isOn ? DEFAULT_BREAK_OPTIONS : null)}
        />
      </DetailRow>
      {breakOptions && (
        <DetailRow icon="timer-sand" label="Length">
          <MinutesStepper
            label="break length"
            value={breakOptions.durationMinutes}
            min={MIN_BREAK_MINUTES}
            max={MAX_BREAK_MINUTES}
            onChange={(durationMinutes) => onChange({ ...breakOptions, durationMinutes })}
          />
        </DetailRow>
      )}
      {breakOptions && (
        <TimeRow
          icon="clock-start"
          label="Earliest start"
          time={breakOptions.earliestStartTime}
          onChange={(earliestStartTime) => onChange({ ...breakOptions, earliestStartTime })}
        />
      )}
      {breakOptions && (
        <TimeRow
          icon="clock-end"
          label="Latest start"
          time={breakOptions.latestStartTime}
          onChange={(latestStartTime) => onChange({ ...breakOptions, latestStartTime })}
        />
      )}
    </CardList>
  );
}
