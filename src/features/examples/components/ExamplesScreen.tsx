import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CardList } from '@/src/components/ui/CardList';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { FilterChips } from '@/src/components/ui/FilterChips';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { SearchField } from '@/src/components/ui/SearchField';

import { EXAMPLES } from '../catalog';
import { EXAMPLE_GROUPS, type Example, type ExampleGroup } from '../example';
import { useReplaceConfirmation } from '../hooks/useReplaceConfirmation';
import { loadExample } from '../loadExample';
import { searchExamples } from '../search';
import { ExampleCard } from './ExampleCard';

const GROUP_OPTIONS = EXAMPLE_GROUPS.map(group => ({ value: group, label: group }));

interface ExamplesScreenProps {
  /** Maps the id of each example that has a guided reaction to its number of steps. */
  guidedStepCounts: Readonly<Partial<Record<string, number>>>;
}

export function ExamplesScreen({ guidedStepCounts }: ExamplesScreenProps) {
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<ExampleGroup | null>(null);
  const { requestReplace, replaceDialog } = useReplaceConfirmation();

  function openExample(example: Example) {
    loadExample(example);
    router.navigate('/');
  }

  function selectExample(example: Example) {
    Keyboard.dismiss();
    requestReplace({ title: example.title, onReplace: () => openExample(example) });
  }

  function clearFilters() {
    setQuery('');
    setGroup(null);
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title="Examples" />
      <CardList
        items={searchExamples(EXAMPLES, query, group)}
        // Search results are ranked, which mixes the groups.
        getSectionTitle={
          group === null && query.trim() === '' ? example => example.group : undefined
        }
        renderCard={example => (
          <ExampleCard
            example={example}
            guidedStepCount={guidedStepCounts[example.id]}
            onSelect={selectExample}
          />
        )}
        header={
          <>
            <SearchField value={query} onChangeText={setQuery} placeholder="Search examples" />
            <FilterChips options={GROUP_OPTIONS} value={group} onChange={setGroup} />
          </>
        }
        emptyState={
          <EmptyState
            icon="search"
            title={group === null ? 'No examples found' : `No examples found in ${group}`}
            message="Try a name, an element or a formula, such as benzene, sodium or H2O."
            action={{ label: 'Show all examples', variant: 'tinted', onPress: clearFilters }}
          />
        }
      />
      {replaceDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
