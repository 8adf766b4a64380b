import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Chip } from '@/src/components/ui/Chip';
import { Notice } from '@/src/components/ui/Notice';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { SpeciesChips } from '@/src/features/timeline/components/SpeciesChips';
import { useWorkspaceStore } from '@/src/store/workspace';

import { ChargeNotices } from './ChargeNotices';
import { MeasurementChip } from './MeasurementChip';
import { StatusLine } from './StatusLine';

interface SystemSummaryProps {
  measuredAtoms: readonly number[];
  onShowUnavailableNotice: () => void;
}

/** The status, notices and species at the top of the 3D view, or else the run's error. */
export function SystemSummary({ measuredAtoms, onShowUnavailableNotice }: SystemSummaryProps) {
  const errorMessage = useWorkspaceStore(state => state.run.errorMessage);
  const isEngineUnavailable = useEngineStatus().state === 'unavailable';

  if (errorMessage !== null) {
    return <Notice tone="error" title={errorMessage} />;
  }
  return (
    <>
      <View style={styles.status}>
        <StatusLine />
        <ChargeNotices />
      </View>
      <SpeciesChips>
        <MeasurementChip atomIndices={measuredAtoms} />
        {isEngineUnavailable && (
          <Chip
            label="Simulation unavailable"
            icon="alert-triangle"
            variant="overlay"
            color="warningText"
            onPress={onShowUnavailableNotice}
          />
        )}
      </SpeciesChips>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    pointerEvents: 'none',
  },
});
