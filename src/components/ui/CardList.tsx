import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';

import { Text } from './Text';
import { CELL_PADDING, useListLayout } from './useListLayout';

interface CardListProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  /** Each run of items with the same title gets it as a heading. */
  getSectionTitle?: (item: Item) => string;
  /** Scrolls with the cards, and may hold a search field. */
  header: ReactElement | null;
  emptyState: ReactElement;
}

/** Returns `items` with a title before the first item of each section. */
function insertSectionTitles<Item>(
  items: readonly Item[],
  getSectionTitle: (item: Item) => string
): (Item | string)[] {
  const titles = items.map(getSectionTitle);
  return items.flatMap((item, index) =>
    titles[index] === titles[index - 1] ? [item] : [titles[index], item]
  );
}

/** A screen's virtualised list of cards, in two columns where there is room. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  getSectionTitle,
  header,
  emptyState,
}: CardListProps<Item>) {
  const { columnCount, padding } = useListLayout();

  return (
    <FlashList<Item | string>
      // Otherwise FlashList keeps the row heights of two columns in one.
      key={columnCount}
      data={getSectionTitle ? insertSectionTitles(items, getSectionTitle) : items}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => (typeof item === 'string' ? 'title' : 'card')}
      overrideItemLayout={(layout, item) => {
        layout.span = typeof item === 'string' ? columnCount : 1;
      }}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text role="heading" variant="heading" style={styles.sectionTitle}>
            {item}
          </Text>
        ) : (
          <View style={styles.cell}>{renderCard(item)}</View>
        )
      }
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
  sectionTitle: { paddingHorizontal: CELL_PADDING, paddingTop: SPACING.md },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
