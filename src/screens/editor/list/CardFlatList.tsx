import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { CardListItem } from '../../../components/Card';
import { SCREEN_MARGIN } from '../../../theme/metrics';

interface CardFlatListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
}

/** A virtualized card of rows, below a search field. */
export function CardFlatList<Item>({ items, renderRow, ...props }: CardFlatListProps<Item>) {
  return (
    <FlatList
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
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
