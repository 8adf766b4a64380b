import { describeMeasurement } from '@/src/chemistry/measurement';
import { Chip } from '@/src/components/ui/Chip';
import { useWorkspaceStore } from '@/src/store/workspace';

export function MeasurementChip({ atomIndices }: { atomIndices: readonly number[] }) {
  const atoms = useWorkspaceStore(state => (atomIndices.length > 0 ? state.system.atoms : null));

  if (atoms === null) {
    return null;
  }
  return (
    <Chip
      testID="measurement"
      variant="overlay"
      color="accentText"
      label={describeMeasurement(atomIndices.map(atomIndex => atoms[atomIndex]))}
    />
  );
}
