import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
import { addHydrogens } from '@/src/store/edits';
import { pauseRun, startRelax } from '@/src/store/run';
import { useWorkspaceStore } from '@/src/store/workspace';

import { useCanSimulate, useRunAction } from '../hooks/useRunAction';

export function RunActions() {
  const status = useWorkspaceStore(state => state.run.status);
  const hasAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);
  const canSimulate = useCanSimulate();
  const runAction = useRunAction();
  const isRunning = status === 'running';
  const isRelaxing = status === 'relaxing';

  return (
    <View style={styles.row}>
      <Button
        label="Add H"
        icon="plus"
        variant="secondary"
        disabled={!hasAtoms}
        onPress={addHydrogens}
        style={styles.secondary}
      />
      <Button
        label={isRelaxing ? 'Cancel' : 'Relax'}
        accessibilityLabel={isRelaxing ? 'Cancel relax' : 'Relax'}
        icon={isRelaxing ? 'x' : 'trending-down'}
        variant={isRelaxing ? 'tinted' : 'secondary'}
        disabled={!canSimulate || isRunning}
        onPress={isRelaxing ? pauseRun : startRelax}
        style={styles.secondary}
      />
      <Button {...runAction} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondary: { flex: 2 },
  primary: { flex: 3 },
});
