import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '@/src/components/ui/CardList';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { SearchField } from '@/src/components/ui/SearchField';
import { CELL_PADDING } from '@/src/components/ui/useListLayout';
import type { SavedStructure } from '@/src/storage/savedStructures';

import { useFocusDate } from '../hooks/useFocusDate';
import { SavedCard } from './SavedCard';

/** A shorter list fits on one screen and gets no search field. */
const MIN_SEARCHABLE_COUNT = 8;

interface SavedListProps {
  structures: readonly SavedStructure[];
  onLoad: (saved: SavedStructure) => void;
  onOpenMenu: (saved: SavedStructure) => void;
}

export function SavedList({ structures, onLoad, onOpenMenu }: SavedListProps) {
  const [query, setQuery] = useState('');
  const now = useFocusDate();
  const searchText = query.trim().toLowerCase();
  const matches = structures.filter(saved => saved.name.toLowerCase().includes(searchText));
  const isSearchable = structures.length >= MIN_SEARCHABLE_COUNT || query !== '';

  return (
    <CardList
      items={matches}
      renderCard={saved => (
        <SavedCard saved={saved} now={now} onLoad={onLoad} onOpenMenu={onOpenMenu} />
      )}
      header={
        isSearchable ? (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder="Search saved"
            style={styles.search}
          />
        ) : null
      }
      emptyState={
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
  search: { marginBottom: CELL_PADDING },
});
