import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import { isSmiles } from '@/src/chemistry/formats';
import {
  LIBRARY_CATEGORIES,
  type LibraryCategory,
  type LibraryEntry,
} from '@/src/chemistry/library';
import { searchLibrary } from '@/src/chemistry/library/search';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { FilterChips } from '@/src/components/ui/FilterChips';
import { SearchField } from '@/src/components/ui/SearchField';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useTheme } from '@/src/context/theme';

import { CATEGORY_LABELS } from '../labels';
import { createPickedMolecule, type PickedMolecule } from '../pickedMolecule';
import { useRecentEntries } from '../recents';
import { EntryRow } from './EntryRow';
import type { SelectionProps } from './MoleculeRow';
import { SmilesResult } from './SmilesResult';

/** `null` lists every entry. */
type Filter = LibraryCategory | 'recent' | null;

const FILTER_OPTIONS: readonly { value: Filter; label: string }[] = [
  { value: 'recent', label: 'Recent' },
  ...LIBRARY_CATEGORIES.map(value => ({ value, label: CATEGORY_LABELS[value] })),
];

const NO_RESULTS_MESSAGE =
  'Try another name, a formula such as C2H6O, or a SMILES such as CCOC=O. ' +
  `Molecules can contain only these elements: ${ELEMENT_SYMBOLS.join(', ')}.`;

interface MoleculePickerProps extends SelectionProps {
  /** Called when the user focuses the search field, or changes the query or the filter. */
  onSearch?: () => void;
}

/** The library's search field, filters and results. It fills a sheet's content, inside its gutters. */
export function MoleculePicker({ selectedName, onSelect, onSearch }: MoleculePickerProps) {
  const { colors } = useTheme();
  const { isPhoneLandscape } = useScreenLayout();
  const listRef = useRef<FlashListRef<LibraryEntry>>(null);
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<Filter>(null);
  const query = useDeferredValue(text).trim();
  const entries = useFilteredEntries(query, filter);
  const isNewSmiles = isSmiles(query) && !entries.some(entry => entry.smiles === query);

  // A query searches the whole library, and a filter lists its whole category.
  function changeSearch(nextText: string, nextFilter: Filter): void {
    setText(nextText);
    setFilter(nextFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onSearch?.();
  }

  function selectMolecule(molecule: PickedMolecule): void {
    Keyboard.dismiss();
    onSelect(molecule);
  }

  function selectBestMatch(): void {
    const [entry] = text.trim() === '' ? [] : searchLibrary(text);
    if (entry) {
      onSelect(createPickedMolecule(entry));
    }
  }

  // The controls that a selection brings up make the list shorter.
  function scrollToSelection(): void {
    const index = entries.findIndex(entry => entry.name === selectedName);
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
  }

  const selectionProps = { selectedName, onSelect: selectMolecule };
  return (
    <View style={styles.picker}>
      <SearchField
        autoFocus={!isPhoneLandscape}
        value={text}
        placeholder="Name, formula or SMILES"
        onChangeText={nextText => changeSearch(nextText, null)}
        onFocus={onSearch}
        onSubmitEditing={selectBestMatch}
        style={{ backgroundColor: colors.raised }}
      />
      <FilterChips
        options={FILTER_OPTIONS}
        value={filter}
        onChange={nextFilter => changeSearch('', nextFilter)}
      />
      <View style={styles.list} onLayout={scrollToSelection}>
        <FlashList
          ref={listRef}
          data={entries}
          keyExtractor={entry => entry.name}
          renderItem={({ item }) => <EntryRow entry={item} query={query} {...selectionProps} />}
          contentContainerStyle={styles.listContent}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            isNewSmiles ? <SmilesResult smiles={query} {...selectionProps} /> : null
          }
          ListEmptyComponent={
            isNewSmiles ? null : (
              <EmptyState
                title="No molecule found"
                message={NO_RESULTS_MESSAGE}
                action={{
                  label: 'Show all',
                  variant: 'tinted',
                  onPress: () => changeSearch('', null),
                }}
              />
            )
          }
        />
      </View>
    </View>
  );
}

function useFilteredEntries(query: string, filter: Filter): readonly LibraryEntry[] {
  const recentEntries = useRecentEntries();
  return useMemo(() => {
    if (filter === 'recent') {
      return recentEntries;
    }
    const matches = searchLibrary(query);
    return filter === null ? matches : matches.filter(entry => entry.categories.includes(filter));
  }, [query, filter, recentEntries]);
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  list: { flex: 1, marginTop: SPACING.xs, marginHorizontal: -SPACING.lg },
  listContent: { paddingHorizontal: SPACING.lg },
});
