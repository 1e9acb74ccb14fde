import { useState } from 'react';

import { useListEditorArtistsInfiniteQuery } from '../../../api/editorApi';
import type { ArtistSummary } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { FieldGroup } from '../../../components/FieldGroup';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSheetState } from '../../../hooks/useSheetState';
import { formatArtistNames } from '../../../lib/format';
import { CreateArtistPrompt } from '../artist/CreateArtistPrompt';
import type { InputProps } from '../form/FormField';
import { AddChip, RemovableChip } from '../form/listChips';
import { PickerSheet } from '../form/PickerSheet';
import { PagedList } from '../list/PagedList';
import { ArtistRow } from '../list/rows';
import { getArtistIds } from './exhibitionValues';

export function ArtistsInput({ value, error, onChange }: InputProps<ArtistSummary[]>) {
  const { openSheet, sheetProps } = useSheetState();
  const [searchText, setSearchText] = useState('');
  const selectedIds = getArtistIds(value);

  const toggleArtist = ({ id, name }: ArtistSummary) => {
    onChange(
      selectedIds.includes(id)
        ? value.filter((artist) => artist.id !== id)
        : [...value, { id, name }],
    );
    setSearchText('');
  };

  return (
    <FieldGroup label="Artists" error={error}>
      <ChipGroup>
        {value.map((artist) => (
          <RemovableChip
            key={artist.id}
            label={artist.name}
            onRemove={() => toggleArtist(artist)}
          />
        ))}
        <AddChip label="Add artist" onPress={openSheet} />
      </ChipGroup>
      <PickerSheet
        {...sheetProps}
        title="Choose artists"
        searchLabel="Search, or type a new name"
        searchText={searchText}
        onSearchTextChange={setSearchText}
        onHidden={() => setSearchText('')}
        actions={
          <Button
            label={value.length === 0 ? 'Done' : `Done · ${formatArtistNames(value)}`}
            onPress={sheetProps.onClose}
          />
        }
      >
        <ArtistOptions
          searchText={searchText.trim()}
          selectedIds={selectedIds}
          onToggle={toggleArtist}
        />
      </PickerSheet>
    </FieldGroup>
  );
}

interface ArtistOptionsProps {
  searchText: string;
  selectedIds: string[];
  onToggle: (artist: ArtistSummary) => void;
}

function ArtistOptions({ searchText, selectedIds, onToggle }: ArtistOptionsProps) {
  const debouncedText = useDebouncedValue(searchText);
  return (
    <PagedList
      query={useListEditorArtistsInfiniteQuery({ q: debouncedText })}
      pluralNoun="artists"
      searchText={debouncedText}
      emptyMessage="Type a name above to create the first one."
      footer={
        searchText ? <CreateArtistPrompt name={searchText} onCreated={onToggle} /> : undefined
      }
      renderRow={(artist) => (
        <ArtistRow
          role="checkbox"
          artist={artist}
          isSelected={selectedIds.includes(artist.id)}
          onPress={() => onToggle(artist)}
        />
      )}
    />
  );
}
