import { Chip, ChipGroup } from '../../../components/Chip';
import { FieldGroup } from '../../../components/FieldGroup';
import { useLocalNow } from '../../../hooks/useNow';
import { useSheetState } from '../../../hooks/useSheetState';
import { formatDateRange } from '../../../lib/dates';
import { groupDateRanges } from '../../../lib/openingHours';
import type { InputProps } from '../form/FormField';
import { AddChip, RemovableChip } from '../form/listChips';
import { AddDateChip } from './AddDateChip';
import { ClosedRangeSheet } from './ClosedRangeSheet';
import { addDateRange, removeDateRange } from './dateRanges';

interface ClosedDatesInputProps extends InputProps<string[]> {
  label: string;
  hint?: string;
  /** The hall's zone, which decides the dates that are past. Defaults to the device's. */
  timeZone?: string;
}

export function ClosedDatesInput({
  value,
  timeZone,
  onChange,
  ...groupProps
}: ClosedDatesInputProps) {
  const today = useLocalNow(timeZone).date;
  const { openSheet, sheetProps } = useSheetState();
  const upcomingDates = value.filter((date) => date >= today);
  return (
    <FieldGroup {...groupProps}>
      {value.length > 0 && (
        <ChipGroup>
          {groupDateRanges(value).map((range) => (
            <RemovableChip
              key={range.startDate}
              label={formatDateRange(range.startDate, range.endDate, today)}
              onRemove={() => onChange(removeDateRange(value, range))}
            />
          ))}
        </ChipGroup>
      )}
      <ChipGroup>
        <AddDateChip
          label="Add date"
          initialDate={today}
          onAdd={(date) => onChange(addDateRange(value, { startDate: date, endDate: date }))}
        />
        <AddChip label="Add range" onPress={openSheet} />
        {upcomingDates.length < value.length && (
          <Chip icon="broom" label="Clear past dates" onPress={() => onChange(upcomingDates)} />
        )}
      </ChipGroup>
      <ClosedRangeSheet
        {...sheetProps}
        closedDates={value}
        onAdd={(range) => onChange(addDateRange(value, range))}
      />
    </FieldGroup>
  );
}
