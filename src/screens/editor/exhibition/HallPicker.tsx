import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useListEditorHallsInfiniteQuery } from '../../../api/editorApi';
import type { Hall } from '../../../api/types';
import { Button } from '../../../components/Button';
import { useActionAfterClose } from '../../../components/sheet/useActionAfterClose';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSheetState } from '../../../hooks/useSheetState';
import { PickerSheet } from '../form/PickerSheet';
import { SelectInput } from '../form/SelectInput';
import { PagedList } from '../list/PagedList';
import { HallRow } from '../list/rows';

interface HallPickerProps {
  hall: Hall | undefined;
  onSelect: (hall: Hall) => void;
}

export function HallPicker({ hall, error, onSelect }: HallPickerProps & { error?: string }) {
  const navigation = useNavigation();
  const { openSheet, sheetProps } = useSheetState();
  const { closeAndRun, runPendingAction } = useActionAfterClose(sheetProps.onClose);
  const [searchText, setSearchText] = useState('');
  const openHallForm = () => navigation.navigate('HallForm', { isForExhibition: true });
  return (
    <>
      <SelectInput
        label="Hall"
        text={hall?.name}
        detail={hall && `${hall.region} · ${hall.address}`}
        placeholder="Choose a hall"
        error={error}
        onPress={openSheet}
      />
      <PickerSheet
        {...sheetProps}
        title="Choose a hall"
        searchLabel="Search halls"
        searchText={searchText}
        onSearchTextChange={setSearchText}
        onHidden={() => {
          setSearchText('');
          runPendingAction();
        }}
        actions={
          <Button
            variant="secondary"
            icon="plus"
            label="New hall"
            onPress={() => closeAndRun(openHallForm)}
          />
        }
      >
        <HallOptions
          searchText={searchText}
          hall={hall}
          onSelect={(selectedHall) => {
            onSelect(selectedHall);
            sheetProps.onClose();
          }}
        />
      </PickerSheet>
    </>
  );
}

function HallOptions({ searchText, hall, onSelect }: HallPickerProps & { searchText: string }) {
  const debouncedText = useDebouncedValue(searchText.trim());
  return (
    <PagedList
      query={useListEditorHallsInfiniteQuery({ q: debouncedText })}
      pluralNoun="halls"
      searchText={debouncedText}
      emptyMessage="Add the first one. What you typed for this exhibition is kept."
      renderRow={(option) => (
        <HallRow
          role="radio"
          hall={option}
          isSelected={option.id === hall?.id}
          onPress={() => onSelect(option)}
        />
      )}
    />
  );
}
