import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/Layout';
import { insertNoBreakSpaces } from '@/src/chemistry/labels';
import { Chip } from '@/src/components/ui/Chip';
import { Notice } from '@/src/components/ui/Notice';
import { ControlText } from '@/src/components/ui/Text';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useEngineStatus } from '@/src/context/useEngineStatus';

import { formatBondLabels } from '../bondLabels';
import { useFailureNotice } from '../hooks/useFailureNotice';
import type { ReactionPlayer } from '../ReactionPlayer';
import { BOND_SPRING } from '../restraints';

/** In pt. A second chip overflows it, beside the molecule, so the camera stays between steps. */
const BONDS_HEIGHT = 52;

/** The lengths of the step's bonds, or else why the reaction has stopped. */
export function StepStatus({ player }: { player: ReactionPlayer }) {
  const { stepIndex, status, reactionState } = useStore(player.store);
  const isEngineStarting = useEngineStatus().state === 'starting';
  const failureNotice = useFailureNotice(player);
  const { isShort } = useScreenLayout();
  const { steps, equation } = player.reaction;

  if (status === 'reactionComplete') {
    return (
      <Notice
        tone="success"
        title="Guided reaction complete"
        message={insertNoBreakSpaces(equation)}
      />
    );
  }
  if (failureNotice) {
    return <Notice {...failureNotice} />;
  }

  const bondLabels = formatBondLabels(steps[stepIndex].changes, reactionState.structure);
  // On a short screen, a third row would cover the molecule.
  const hasCaption = !isShort || bondLabels.length < 2;
  return (
    <View style={styles.bonds}>
      <View style={styles.labels}>
        {hasCaption && (
          <ControlText numberOfLines={2} variant="caption" color="textMuted">
            {isEngineStarting
              ? 'Starting the simulation…'
              : `Guided: springs of up to ${BOND_SPRING.maxForce} eV/Å steer reacting bonds`}
          </ControlText>
        )}
        {bondLabels.map((label, index) => (
          <Chip key={index} variant="overlay" color="warningText" label={label} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bonds: { height: BONDS_HEIGHT, pointerEvents: 'none' },
  labels: { position: 'absolute', width: '100%', alignItems: 'flex-start', gap: SPACING.xs },
});
