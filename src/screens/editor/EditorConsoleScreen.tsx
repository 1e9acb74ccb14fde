import { MAX_SEARCH_QUERY_LENGTH } from '@hallway/core';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { StackScreenProps } from '../../navigation/types';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ExhibitionList } from './list/ExhibitionList';
import { ArtistList, DistrictList, HallList } from './list/RecordLists';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const SEGMENTS = [
  { value: 'exhibition', label: 'Exhibitions' },
  { value: 'artist', label: 'Artists' },
  { value: 'hall', label: 'Halls' },
  { value: 'district', label: 'Districts' },
] as const;

const SECTIONS = {
  exhibition: { List: ExhibitionList, formScreen: 'ExhibitionForm' },
  artist: { List: ArtistList, formScreen: 'ArtistForm' },
  hall: { List: HallList, formScreen: 'HallForm' },
  district: { List: DistrictList, formScreen: 'DistrictForm' },
} as const;

type RecordType = keyof typeof SECTIONS;

export function EditorConsoleScreen({ navigation }: StackScreenProps<'EditorConsole'>) {
  const [recordType, setRecordType] = useState<RecordType>('exhibition');
  // With the header and the action bar, the keyboard would leave room for one search result.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen>
      {!isKeyboardVisible && <ScreenHeader hasBackButton title="Editor console" />}
      <View>
        {/* Scrolls only with large text, where the four labels exceed a narrow screen. */}
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          <View style={[styles.control, styles.grow]}>
            <SegmentedControl segments={SEGMENTS} value={recordType} onChange={setRecordType} />
          </View>
        </ScrollView>
      </View>
      <SearchableList key={recordType} recordType={recordType} />
      {!isKeyboardVisible && (
        <ActionBar>
          <Button
            icon="plus"
            label={`New ${recordType}`}
            onPress={() => navigation.navigate(SECTIONS[recordType].formScreen)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

function SearchableList({ recordType }: { recordType: RecordType }) {
  const [searchText, setSearchText] = useState('');
  const debouncedSearchText = useDebouncedValue(searchText.trim());
  const { List } = SECTIONS[recordType];
  return (
    <>
      <SearchField
        label={`Search ${recordType}s`}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.control}
      />
      <List searchText={debouncedSearchText} />
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  control: { marginHorizontal: SCREEN_MARGIN, marginBottom: 10 },
});
