import { type ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { UserDataGate } from '../../components/UserDataGate';
import { useTabBarPadding } from '../../hooks/useBottomPadding';
import { SCREEN_MARGIN } from '../../theme/metrics';

interface CollectionListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'keyExtractor' | 'renderItem'
> {
  gap?: number;
  skeleton?: ReactNode;
  emptyState: EmptyStateProps;
}

export function CollectionList<Item>({
  gap,
  skeleton,
  emptyState,
  ...props
}: CollectionListProps<Item>) {
  const paddingBottom = useTabBarPadding();
  return (
    <FlatList
      {...props}
      // A row's sheet is inside this list, which would otherwise take the first tap on its buttons.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap, paddingBottom }]}
      refreshControl={<SyncRefreshControl />}
      ListEmptyComponent={
        <UserDataGate skeleton={skeleton}>
          <EmptyState {...emptyState} />
        </UserDataGate>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
});
