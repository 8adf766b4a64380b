import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { addHydrogens } from '@/src/store/edits';
import { pauseRun, startRelax, startRun } from '@/src/store/run';
import { useWorkspaceStore } from '@/src/store/workspace';

export function RunActions() {
  const status = useWorkspaceStore(state => state.run.status);
  const hasAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);
  const canSimulate = useEngineStatus().state !== 'unavailable' && hasAtoms;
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
      <Button
        label={isRunning ? 'Pause' : 'Run MD'}
        icon={isRunning ? 'pause' : 'play'}
        disabled={!canSimulate || isRelaxing}
        onPress={isRunning ? pauseRun : startRun}
        style={styles.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondary: { flex: 2 },
  primary: { flex: 3 },
});
