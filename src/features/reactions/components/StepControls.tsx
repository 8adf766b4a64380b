import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';

import { useStepActions } from '../hooks/useStepActions';
import type { ReactionPlayer } from '../ReactionPlayer';

interface StepControlsProps {
  player: ReactionPlayer;
  onDone: () => void;
}

export function StepControls({ player, onDone }: StepControlsProps) {
  const { backAction, repeatAction, mainAction } = useStepActions(player, onDone);

  return (
    <View style={styles.row}>
      <Button variant="secondary" isRepeatable style={styles.action} {...backAction} />
      <Button variant="secondary" style={styles.action} {...repeatAction} />
      <Button style={styles.mainAction} {...mainAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: 10 },
  action: { flex: 1 },
  mainAction: { flex: 1.2 },
});
