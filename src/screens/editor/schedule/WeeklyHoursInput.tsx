import {
  type Hours,
  validateHours,
  validateWeeklyHours,
  type Weekday,
  WEEKDAY_NAMES,
  type WeeklyHours,
} from '@hallway/core';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CardList } from '../../../components/Card';
import { FieldGroup } from '../../../components/FieldGroup';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { Toggle } from '../../../components/Toggle';
import { formatHours } from '../../../lib/format';
import { MONDAY_FIRST_WEEKDAYS } from '../../../lib/openingHours';
import { showToast } from '../../../lib/toast';
import type { InputProps } from '../form/FormField';
import { FormSection } from '../form/FormSection';
import { HoursInput } from './HoursInput';
import { ScheduleRow } from './ScheduleRow';
import { createWeeklyHours, getTemplateHours } from './weeklyHours';

const WEEKDAY_LABEL_WIDTH = 40;

export function WeeklyHoursInput({ value, error, onChange }: InputProps<WeeklyHours>) {
  const [lastEditedWeekday, setLastEditedWeekday] = useState<Weekday>();
  const templateHours = getTemplateHours(value, lastEditedWeekday);

  const copyToAllDays = () => {
    onChange(createWeeklyHours(templateHours));
    showToast({
      message: `Open ${formatHours(templateHours)} every day`,
      action: { label: 'Undo', onPress: () => onChange(value) },
    });
  };

  return (
    <FormSection
      title="Weekly hours"
      action={<TextButton label="copy to all days" onPress={copyToAllDays} />}
    >
      {/* Each row shows its own error, which leaves only a server error for the card. */}
      <FieldGroup
        error={validateWeeklyHours(value) ? undefined : error}
        hint="To close at midnight, choose 00:00."
      >
        <CardList>
          {MONDAY_FIRST_WEEKDAYS.map((weekday) => (
            <WeekdayRow
              key={weekday}
              weekday={weekday}
              value={value[weekday]}
              templateHours={templateHours}
              onChange={(hours) => {
                if (hours) setLastEditedWeekday(weekday);
                onChange({ ...value, [weekday]: hours });
              }}
            />
          ))}
        </CardList>
      </FieldGroup>
    </FormSection>
  );
}

interface WeekdayRowProps extends InputProps<Hours | null> {
  weekday: Weekday;
  /** The hours that a closed day gets when it is switched on. */
  templateHours: Hours;
}

function WeekdayRow({ weekday, value, templateHours, onChange }: WeekdayRowProps) {
  const { fontScale } = useWindowDimensions();
  const weekdayName = WEEKDAY_NAMES[weekday];
  return (
    <ScheduleRow error={value && validateHours(value)}>
      <Text aria-hidden variant="bodyStrong" style={{ minWidth: WEEKDAY_LABEL_WIDTH * fontScale }}>
        {weekdayName.slice(0, 3)}
      </Text>
      <Toggle
        label={`Open on ${weekdayName}`}
        isOn={value !== null}
        onChange={(isOpen) => onChange(isOpen ? templateHours : null)}
      />
      {value ? (
        <HoursInput label={weekdayName} value={value} onChange={onChange} />
      ) : (
        <Text color="textSecondary" style={styles.closed}>
          Closed
        </Text>
      )}
    </ScheduleRow>
  );
}

const styles = StyleSheet.create({
  closed: { marginLeft: 'auto' },
});
