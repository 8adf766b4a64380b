import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/Layout';
import { Button, type ButtonProps } from '@/src/components/ui/Button';
import type { IconName } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { Notice } from '@/src/components/ui/Notice';
import {
  PresentationChips,
  type ChipContent,
} from '@/src/features/presentation/components/PresentationChips';
import { PresentationFrame } from '@/src/features/presentation/components/PresentationFrame';
import { PresentationHeadline } from '@/src/features/presentation/components/PresentationHeadline';
import { PresentationReadout } from '@/src/features/presentation/components/PresentationReadout';
import { PresentationText } from '@/src/features/presentation/components/PresentationText';
import type { ViewInsets } from '@/src/features/viewer/types';
import { convertStepsToPs } from '@/src/simulation/units';

import { formatBondLabels, formatBondSymbols } from '../bondLabels';
import { useFailureNotice } from '../hooks/useFailureNotice';
import { useStepActions } from '../hooks/useStepActions';
import type { ReactionPlayer } from '../ReactionPlayer';

interface ReactionPresentationProps {
  player: ReactionPlayer;
  onExit: () => void;
  onInsetsChange: (changes: Partial<ViewInsets>) => void;
}

/** What lies over a guided reaction's 3D view in Present. */
export function ReactionPresentation({ player, ...frameProps }: ReactionPresentationProps) {
  const { backAction, repeatAction, mainAction } = useStepActions(player, frameProps.onExit);

  return (
    <PresentationFrame
      {...frameProps}
      summary={<Summary player={player} />}
      headline={<Headline player={player} />}
      controls={
        <>
          <IconAction {...backAction} icon="arrow-left" />
          <IconAction {...repeatAction} icon="rotate-ccw" />
          <Button {...mainAction} shape="pill" style={styles.mainAction} />
        </>
      }
    />
  );
}

function Summary({ player }: { player: ReactionPlayer }) {
  const { stepIndex, status, reactionState, totalEnergyEv, temperatureK } = useStore(player.store);
  const changes = status === 'reactionComplete' ? [] : player.reaction.steps[stepIndex].changes;
  const chips = formatBondLabels(changes, reactionState.structure, formatBondSymbols).map(
    (label): ChipContent => ({ label, color: 'warningText' })
  );

  return (
    <>
      <PresentationReadout
        energyEv={totalEnergyEv}
        timePs={convertStepsToPs(reactionState.timestepCount)}
        temperatureK={temperatureK}
      />
      <PresentationChips chips={chips} />
    </>
  );
}

function Headline({ player }: { player: ReactionPlayer }) {
  const { stepIndex, status } = useStore(player.store);
  const failureNotice = useFailureNotice(player);
  const { steps, equation } = player.reaction;
  const isComplete = status === 'reactionComplete';

  if (failureNotice && !isComplete) {
    return <Notice tone={failureNotice.tone} title={failureNotice.title} />;
  }
  return (
    <>
      <PresentationText size={16} font="medium" color="textMuted" style={styles.progress}>
        {isComplete
          ? 'Guided reaction complete'
          : `Guided · Step ${stepIndex + 1} of ${steps.length}`}
      </PresentationText>
      <PresentationHeadline text={isComplete ? equation : steps[stepIndex].title} />
    </>
  );
}

function IconAction({ label, icon, disabled, onPress }: ButtonProps & { icon: IconName }) {
  return (
    <IconButton icon={icon} accessibilityLabel={label} disabled={disabled} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  mainAction: { flex: 1 },
  progress: { marginBottom: SPACING.xs, textAlign: 'center', pointerEvents: 'none' },
});
