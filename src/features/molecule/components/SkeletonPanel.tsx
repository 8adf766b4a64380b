import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/Layout';
import type { SkeletalDrawing } from '@/src/chemistry/notation/skeletalDrawing';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useTheme } from '@/src/context/theme';
import type { TaskState } from '@/src/context/useEngineTask';

import { SkeletalFormula } from './SkeletalFormula';

export function SkeletonPanel({ task }: { task: TaskState<SkeletalDrawing> }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.panel, { backgroundColor: colors.raised }]}>
      {task.status === 'running' && (
        <ActivityIndicator accessibilityLabel="Drawing the molecule" color={colors.accent} />
      )}
      {task.status === 'succeeded' && <SkeletalFormula drawing={task.result} />}
      {task.status === 'failed' && (
        <EmptyState
          title="No drawing"
          action={{ label: 'Draw again', variant: 'tinted', size: 'small', onPress: task.retry }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 110,
    maxHeight: 360,
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
});
