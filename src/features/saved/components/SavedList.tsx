import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { SearchField } from '@/src/components/ui/SearchField';
import { useListPadding } from '@/src/components/ui/useListPadding';
import type { SavedStructure } from '@/src/storage/savedStructures';

import { useFocusDate } from '../hooks/useFocusDate';
import { SavedCard } from './SavedCard';

/** A shorter list fits on one screen and gets no search field. */
const MIN_SEARCHABLE_COUNT = 8;

interface SavedListProps {
  structures: readonly SavedStructure[];
  onOpenMenu: (saved: SavedStructure) => void;
}

export function SavedList({ structures, onOpenMenu }: SavedListProps) {
  const [query, setQuery] = useState('');
  const padding = useListPadding();
  const now = useFocusDate();
  const searchText = query.trim().toLowerCase();
  const matches = structures.filter(saved => saved.name.toLowerCase().includes(searchText));
  const isSearchable = structures.length >= MIN_SEARCHABLE_COUNT || query !== '';

  return (
    <FlashList
      data={matches}
      keyExtractor={saved => saved.id}
      renderItem={({ item }) => <SavedCard saved={item} now={now} onOpenMenu={onOpenMenu} />}
      contentContainerStyle={padding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        isSearchable ? (
          <View style={styles.search}>
            <SearchField value={query} onChangeText={setQuery} placeholder="Search saved" />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No saved structure has that name"
          action={{ label: 'Show all', variant: 'tinted', onPress: () => setQuery('') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: SPACING.md },
});
