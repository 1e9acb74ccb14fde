import { MAX_VISIT_MINUTES, MIN_VISIT_MINUTES } from '@hallway/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { CardList } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { MinutesStepper } from '../../../components/MinutesStepper';
import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { formatDate } from '../../../lib/dates';
import { TimeRow } from '../TimeRow';
import type { DaySettings } from './useDaySettings';
import type { StopSelection } from './useStopSelection';

interface DayCardProps {
  selection: StopSelection;
  settings: DaySettings;
  startPointRow: ReactNode;
  onOpenMoreOptions: () => void;
}

export function DayCard({ selection, settings, startPointRow, onOpenMoreOptions }: DayCardProps) {
  const { options, changeSettings } = settings;
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    value: options.date,
    minimumDate: selection.minimumDate,
    onConfirm: selection.changeDate,
  });
  const notices = [...selection.notices, ...settings.notices].filter((notice) => notice !== null);
  const optionSummaries = [
    options.finishTime && `Until ${options.finishTime}`,
    options.breakOptions && 'Break',
  ].filter(Boolean);

  return (
    <View style={styles.container}>
      <CardList>
        <DetailRow
          icon="calendar-blank-outline"
          label="Date"
          value={formatDate(options.date)}
          onPress={openPicker}
        />
        <TimeRow
          icon="clock-outline"
          label="Start time"
          time={options.startTime}
          onChange={(startTime) => changeSettings({ startTime })}
        />
        {startPointRow}
        <DetailRow icon="timer-sand" label="Each visit">
          <MinutesStepper
            label="each visit"
            value={options.visitMinutes}
            min={MIN_VISIT_MINUTES}
            max={MAX_VISIT_MINUTES}
            onChange={(visitMinutes) => changeSettings({ visitMinutes })}
          />
        </DetailRow>
        <DetailRow
          icon="tune-variant"
          label="More options"
          value={optionSummaries.join(' · ')}
          onPress={onOpenMoreOptions}
        />
      </CardList>
      {notices.length > 0 && <Banner icon="information-outline" message={notices.join(' ')} />}
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 10 } });
