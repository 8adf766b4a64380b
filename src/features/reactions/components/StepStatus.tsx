import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/Layout';
import { Chip } from '@/src/components/ui/Chip';
import { Notice } from '@/src/components/ui/Notice';
import { ControlText } from '@/src/components/ui/Text';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { describeUnavailableCause } from '@/src/engine/engineStatus';

import { formatBondLabels } from '../bondLabels';
import type { ReactionPlayer } from '../ReactionPlayer';
import type { StepFailure } from '../stepOutcome';

const FAILURE_MESSAGES: Record<StepFailure, string> = {
  incomplete: 'The marked bonds didn’t get there.',
  sideReaction: 'The atoms reacted in another way.',
  unstable: 'The simulation became unstable.',
};

/** The lengths of the step's bonds, or else why the reaction has stopped. */
export function StepStatus({ player }: { player: ReactionPlayer }) {
  const { stepIndex, status, failure, reactionState } = useStore(player.store);
  const engineStatus = useEngineStatus();
  const { steps, equation } = player.reaction;

  if (status === 'reactionComplete') {
    return (
      <Notice
        tone="success"
        title="Guided reaction complete"
        message={equation}
        style={styles.notice}
      />
    );
  }
  if (engineStatus.state === 'unavailable') {
    const message = describeUnavailableCause(engineStatus.cause);
    return (
      <Notice
        tone="warning"
        title="Simulation unavailable"
        message={message}
        style={styles.notice}
      />
    );
  }
  if (failure !== null) {
    const message = `${FAILURE_MESSAGES[failure]} Atoms move at random, so a retry can go differently.`;
    return (
      <Notice
        tone="error"
        title="This step didn’t finish"
        message={message}
        style={styles.notice}
      />
    );
  }

  const { changes } = steps[stepIndex];
  const maxForce = Math.max(...changes.map(change => change.maxForce));
  return (
    <View style={styles.bonds}>
      <ControlText numberOfLines={2} variant="caption" color="textMuted">
        {engineStatus.state === 'starting'
          ? 'Starting the simulation…'
          : `Guided: springs of up to ${maxForce} eV/Å steer reacting bonds`}
      </ControlText>
      {formatBondLabels(changes, reactionState.structure).map((label, index) => (
        <Chip key={index} variant="overlay" color="warningText" label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 10 },
  bonds: {
    alignItems: 'flex-start',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    pointerEvents: 'none',
  },
});
