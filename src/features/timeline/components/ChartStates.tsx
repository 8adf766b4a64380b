import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/Layout';
import { setBox } from '@/src/chemistry/editing';
import { useTheme } from '@/src/context/theme';
import { gatherInBox, setBoxEnabled } from '@/src/store/settings';
import { getSystem, useWorkspaceStore } from '@/src/store/workspace';

import type { ChartName } from '../charts/createChart';
import { MIN_MOLECULE_COUNT } from '../charts/speedsChart';
import { EmptySection, type EmptySectionProps } from './EmptySection';

/** Says why the run has no data for the chart `name`. */
export function MissingChartState({ name }: { name: ChartName }) {
  return name === 'Pressure' ? <NoPressureState /> : <TooFewMoleculesState />;
}

function NoPressureState() {
  const boxEnabled = useWorkspaceStore(state => state.system.boxEnabled);

  if (boxEnabled) {
    return (
      <EmptyChart
        title="No pressure yet"
        message="It appears after half a picosecond of running in the box."
      />
    );
  }
  return (
    <EmptyChart
      title="No box, no pressure"
      message="Pressure is the push of molecules on walls."
      action={{ label: 'Add a box', icon: 'box', onPress: addBox }}
    />
  );
}

function TooFewMoleculesState() {
  return (
    <EmptyChart
      title="Too few molecules"
      message={`This chart needs at least ${MIN_MOLECULE_COUNT} of one kind.`}
      action={{
        label: 'Add molecules',
        icon: 'search',
        onPress: () => router.navigate('/library'),
      }}
    />
  );
}

function EmptyChart(props: EmptySectionProps) {
  return (
    <EmptySection {...props} style={[styles.card, { backgroundColor: useTheme().colors.raised }]} />
  );
}

/** Molecules that have drifted farther apart than the box is wide are gathered. */
function addBox(): void {
  const system = getSystem();
  if (setBox(system, true, system.boxLength).ok) {
    setBoxEnabled(true);
  } else {
    gatherInBox();
  }
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADII.tile },
});
