import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
import { ProgressRing } from '@/src/components/ui/ProgressRing';
import { Text } from '@/src/components/ui/Text';

import type { ExperimentProgress } from '../hooks/useExperiment';
import { FailureNotice } from './FailureNotice';

interface ExperimentStatusProps {
  state: ExperimentProgress;
  /** What is being computed, such as `Finding the path…`. */
  activity: string;
  /** Cancels the experiment, or leaves its failure. */
  onCancel?: () => void;
}

/** The progress or the failure of an experiment that has no result. */
export function ExperimentStatus({ state, activity, onCancel }: ExperimentStatusProps) {
  const { progress, failure } = state;

  return (
    <>
      <View style={styles.status}>
        {failure ? (
          <FailureNotice {...failure} />
        ) : (
          <View style={styles.progress}>
            <ProgressRing
              progress={progress}
              label={`${Math.round(100 * progress)}%`}
              size={56}
              accessibilityLabel={activity}
            />
            <Text color="textMuted">{activity}</Text>
          </View>
        )}
      </View>
      {onCancel && (
        <Button
          variant="secondary"
          label={failure ? 'Choose again' : 'Cancel'}
          onPress={onCancel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center' },
  progress: { alignItems: 'center', gap: SPACING.sm },
});
