import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CELL_PADDING, useListLayout } from './useListLayout';

interface CardListProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  /** Scrolls with the cards, and may hold a search field. */
  header: ReactElement | null;
  emptyState: ReactElement;
}

/** A screen's virtualised list of cards, in two columns where there is room. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  header,
  emptyState,
}: CardListProps<Item>) {
  const { columnCount, padding } = useListLayout();

  return (
    <FlashList
      // Otherwise FlashList keeps the row heights of two columns in one.
      key={columnCount}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      numColumns={columnCount}
      contentContainerStyle={padding}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CELL_PADDING, paddingTop: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
