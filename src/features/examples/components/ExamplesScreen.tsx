import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { SearchField } from '@/src/components/ui/SearchField';
import { useListPadding } from '@/src/components/ui/useListPadding';

import { EXAMPLES } from '../catalog';
import type { Example, ExampleGroup } from '../example';
import { useReplaceConfirmation } from '../hooks/useReplaceConfirmation';
import { loadExample } from '../loadExample';
import { searchExamples } from '../search';
import { ExampleCard } from './ExampleCard';
import { GroupFilter } from './GroupFilter';

interface ExamplesScreenProps {
  /** Maps the id of each example that has a guided reaction to its number of steps. */
  guidedStepCounts: Readonly<Partial<Record<string, number>>>;
}

export function ExamplesScreen({ guidedStepCounts }: ExamplesScreenProps) {
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<ExampleGroup | null>(null);
  const { requestReplace, replaceDialog } = useReplaceConfirmation();
  const padding = useListPadding();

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
      <FlashList
        data={searchExamples(EXAMPLES, query, group)}
        keyExtractor={example => example.id}
        renderItem={({ item }) => (
          <ExampleCard
            example={item}
            guidedStepCount={guidedStepCounts[item.id]}
            onSelect={selectExample}
          />
        )}
        contentContainerStyle={padding}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <SearchField value={query} onChangeText={setQuery} placeholder="Search examples" />
            <GroupFilter value={group} onChange={setGroup} />
          </>
        }
        ListEmptyComponent={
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
