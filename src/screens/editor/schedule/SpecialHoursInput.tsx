import {
  type Hours,
  MAX_SPECIAL_HOURS,
  type SpecialHours,
  validateHours,
  validateSpecialHours,
} from '@hallway/core';
import { StyleSheet } from 'react-native';

import { CardList } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { FieldGroup } from '../../../components/FieldGroup';
import { IconButton } from '../../../components/IconButton';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useLocalNow } from '../../../hooks/useNow';
import { formatShortDate } from '../../../lib/dates';
import type { InputProps } from '../form/FormField';
import { AddDateChip } from './AddDateChip';
import { HoursInput } from './HoursInput';
import { ScheduleRow } from './ScheduleRow';

interface SpecialHoursInputProps extends InputProps<SpecialHours[]> {
  initialHours: Hours;
  /** A closed date takes precedence, so special hours on one are flagged. */
  closedDates: string[];
}

export function SpecialHoursInput({
  value,
  error,
  initialHours,
  closedDates,
  onChange,
}: SpecialHoursInputProps) {
  const today = useLocalNow().date;
  const omitDate = (date: string) => value.filter((entry) => entry.date !== date);
  const setHours = (date: string, hours: Hours) => {
    onChange([...omitDate(date), { date, hours }].sort((a, b) => a.date.localeCompare(b.date)));
  };
  const addDate = (date: string) => {
    if (!value.some((entry) => entry.date === date)) setHours(date, initialHours);
  };

  return (
    <FieldGroup
      label="Special hours"
      hint="For a late night, or to open on a day that is usually closed."
      error={validateSpecialHours(value) ? undefined : error}
    >
      {value.length > 0 && (
        <CardList>
          {value.map(({ date, hours }) => {
            const label = formatShortDate(date, today);
            return (
              <ScheduleRow key={date} error={validateHours(hours)}>
                <IconButton
                  variant="plain"
                  icon="close"
                  label={`Remove special hours on ${label}`}
                  style={styles.remove}
                  onPress={() => onChange(omitDate(date))}
                />
                <Text variant="bodyStrong">{label}</Text>
                {closedDates.includes(date) && (
                  <Tag tone="warning" label="Also closed, so ignored" />
                )}
                <HoursInput label={label} value={hours} onChange={(next) => setHours(date, next)} />
              </ScheduleRow>
            );
          })}
        </CardList>
      )}
      {value.length < MAX_SPECIAL_HOURS && (
        <ChipGroup>
          <AddDateChip label="Add special hours" initialDate={today} onAdd={addDate} />
        </ChipGroup>
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  remove: { marginHorizontal: -10 },
});
