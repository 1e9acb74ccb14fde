import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useListEditorExhibitionsInfiniteQuery } from '../../../api/editorApi';
import { Chip } from '../../../components/Chip';
import { useLocalNow } from '../../../hooks/useNow';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { EditorExhibitionRow } from './EditorExhibitionRow';
import { PagedList } from './PagedList';

const FILTERS = [
  {
    status: undefined,
    label: 'All',
    pluralNoun: 'exhibitions',
    emptyMessage: 'Add the first one. It stays a draft until you publish it.',
  },
  {
    status: 'draft',
    label: 'Draft',
    pluralNoun: 'drafts',
    emptyMessage: 'An exhibition waits here until you publish it.',
  },
  {
    status: 'published',
    label: 'Published',
    pluralNoun: 'published exhibitions',
    emptyMessage: 'Open a draft and turn on Publish to show it to visitors.',
  },
  {
    status: 'ended',
    label: 'Ended',
    pluralNoun: 'ended exhibitions',
    emptyMessage: 'An exhibition moves here after its last day.',
  },
] as const;

type Filter = (typeof FILTERS)[number];

export function ExhibitionList({ searchText }: { searchText: string }) {
  const [selectedFilter, setSelectedFilter] = useState<Filter>(FILTERS[0]);
  return (
    <>
      <View role="radiogroup" aria-label="Status">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          {FILTERS.map((filter) => (
            <Chip
              key={filter.label}
              label={filter.label}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ScrollView>
      </View>
      <FilteredList key={selectedFilter.label} filter={selectedFilter} searchText={searchText} />
    </>
  );
}

function FilteredList({ filter, searchText }: { filter: Filter; searchText: string }) {
  const today = useLocalNow().date;
  return (
    <PagedList
      query={useListEditorExhibitionsInfiniteQuery({ q: searchText, status: filter.status })}
      pluralNoun={filter.pluralNoun}
      searchText={searchText}
      emptyMessage={filter.emptyMessage}
      renderRow={(exhibition) => <EditorExhibitionRow exhibition={exhibition} today={today} />}
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
});
