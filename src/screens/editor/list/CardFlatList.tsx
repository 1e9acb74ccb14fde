import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { CardListItem } from '../../../components/Card';
import { SCREEN_MARGIN } from '../../../theme/metrics';

interface CardFlatListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  items: Item[];
  /** A change scrolls the list back to its first row. */
  searchText: string;
  renderRow: (item: Item) => ReactElement;
}

/** A virtualized card of rows, below a search field. */
export function CardFlatList<Item>({
  items,
  searchText,
  renderRow,
  ...props
}: CardFlatListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardListItem>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 20 },
});
