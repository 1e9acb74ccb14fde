import { useState } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { useNow } from '../../../hooks/useNow';
import { useSheetState } from '../../../hooks/useSheetState';
import { getLocalDateTime, getTimeZoneNames } from '../../../lib/dates';
import { matchesSearchQuery } from '../../../lib/searchText';
import type { InputProps } from '../form/FormField';
import { PickerSheet } from '../form/PickerSheet';
import { SelectInput } from '../form/SelectInput';
import { CardFlatList } from '../list/CardFlatList';
import { RecordRow } from '../list/RecordRow';

interface TimeZoneInputProps extends InputProps<string | null> {
  /** The zone of the geocoded address, while the pin is near it. */
  locatedTimeZone: string | undefined;
}

function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

export function TimeZoneInput({ value, error, locatedTimeZone, onChange }: TimeZoneInputProps) {
  const { openSheet, sheetProps } = useSheetState();
  const [searchText, setSearchText] = useState('');
  const timeZone = value ?? locatedTimeZone;
  return (
    <>
      <SelectInput
        label="Time zone"
        text={timeZone && formatTimeZone(timeZone)}
        placeholder="From the pin"
        hint={
          locatedTimeZone && locatedTimeZone !== timeZone
            ? `The located address is in ${formatTimeZone(locatedTimeZone)}.`
            : 'Follows the pin, unless you choose another.'
        }
        error={error}
        onPress={openSheet}
      />
      <PickerSheet
        {...sheetProps}
        title="Time zone"
        searchLabel="Search by city"
        searchText={searchText}
        onSearchTextChange={setSearchText}
        onHidden={() => setSearchText('')}
      >
        <TimeZoneList
          searchText={searchText}
          selectedTimeZone={timeZone}
          onSelect={(selectedTimeZone) => {
            onChange(selectedTimeZone);
            sheetProps.onClose();
          }}
        />
      </PickerSheet>
    </>
  );
}

interface TimeZoneListProps {
  searchText: string;
  selectedTimeZone: string | undefined;
  onSelect: (timeZone: string) => void;
}

function TimeZoneList({ searchText, selectedTimeZone, onSelect }: TimeZoneListProps) {
  const nowMs = useNow();
  // Names without an area, such as "EST" or "ROK", are legacy aliases.
  const timeZones = getTimeZoneNames().filter(
    (name) => name.includes('/') && matchesSearchQuery(formatTimeZone(name), searchText),
  );
  return (
    <CardFlatList
      items={timeZones}
      searchText={searchText}
      keyExtractor={(timeZone) => timeZone}
      renderRow={(timeZone) => (
        <RecordRow
          role="radio"
          title={formatTimeZone(timeZone)}
          subtitle={`now ${getLocalDateTime(nowMs, timeZone).time}`}
          isSelected={timeZone === selectedTimeZone}
          onPress={() => onSelect(timeZone)}
        />
      )}
      ListEmptyComponent={
        <EmptyState title="No time zone matches" message="Try the country’s largest city." />
      }
    />
  );
}
