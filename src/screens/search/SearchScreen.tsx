import { MAX_SEARCH_QUERY_LENGTH } from '@hallway/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAppDispatch } from '../../store/hooks';
import { searchRecorded } from '../../store/preferences/preferencesSlice';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { SearchOutcome } from './SearchOutcome';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen() {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const recordSearch = () => {
    dispatch(searchRecorded(text));
  };
  return (
    <Screen>
      <View style={styles.header}>
        <BackButton />
        <SearchField
          autoFocus
          label="Shows, artists, halls"
          value={text}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          onChangeText={setText}
          onSubmitEditing={recordSearch}
          style={styles.field}
        />
      </View>
      {text.trim() === '' ? (
        <SearchSuggestions onSelectQuery={setText} />
      ) : (
        <SearchOutcome text={text.trim()} onOpenResult={recordSearch} onClear={() => setText('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  field: { flex: 1 },
});
