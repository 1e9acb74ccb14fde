import { MAX_SEARCH_QUERY_LENGTH } from '@hallway/core';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/sheet/Sheet';
import { SCREEN_MARGIN } from '../../../theme/metrics';

interface PickerSheetProps extends ComponentProps<typeof Sheet> {
  searchLabel: string;
  searchText: string;
  onSearchTextChange: (text: string) => void;
}

/** A full-height sheet with a search field above its list. */
export function PickerSheet({
  searchLabel,
  searchText,
  onSearchTextChange,
  children,
  ...sheetProps
}: PickerSheetProps) {
  return (
    <Sheet isFullHeight {...sheetProps}>
      <SearchField
        autoFocus
        autoCapitalize="words"
        label={searchLabel}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        value={searchText}
        onChangeText={onSearchTextChange}
        style={styles.search}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12 },
});
