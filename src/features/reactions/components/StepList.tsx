import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Icon } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';

import type { ReactionStep } from '../guidedReaction';

interface StepListProps {
  steps: readonly ReactionStep[];
  currentIndex: number;
}

export function StepList({ steps, currentIndex }: StepListProps) {
  return (
    <View style={styles.list}>
      {steps.map(({ title }, index) => (
        <ListRow
          key={title}
          title={`${index + 1}. ${title}`}
          isAccented={index === currentIndex}
          trailing={index < currentIndex && <Icon name="check" color="successText" />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: SPACING.lg },
});
