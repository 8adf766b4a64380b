import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/Layout';
import { Chip } from '@/src/components/ui/Chip';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { SpeciesChips } from '@/src/features/timeline/components/SpeciesChips';

import { useIsCompact } from '../hooks/useIsCompact';
import { useOverlayNotice } from '../hooks/useOverlayNotice';
import { AutosaveChip } from './AutosaveChip';
import { HighChargeNotice, OpenShellNotice } from './ChargeNotices';
import { MeasurementChip } from './MeasurementChip';
import { NoteChip } from './NoteChip';
import { OverlayNotice } from './OverlayNotice';
import { StatusLine } from './StatusLine';
import { ToolHint } from './ToolHint';

interface SystemSummaryProps {
  measuredAtoms: readonly number[];
  /** Shown in place of the status. */
  toolHint: string | null;
  isSheetOpen: boolean;
  onShowUnavailableNotice: () => void;
  onOpenCard: (atomIndex: number) => void;
}

/** The status and species at the top of the 3D view. On a short phone, a notice replaces them. */
export function SystemSummary({
  measuredAtoms,
  toolHint,
  isSheetOpen,
  onShowUnavailableNotice,
  onOpenCard,
}: SystemSummaryProps) {
  const { isShort, isPhoneLandscape, hasSidePanel } = useScreenLayout();
  // Without a side panel, a sheet covers the lower half of the 3D view.
  const hasRoomForNote = hasSidePanel || !isSheetOpen;
  const notice = useOverlayNotice(hasRoomForNote);
  const isCompact = useIsCompact();
  const isEngineUnavailable = useEngineStatus().state === 'unavailable';

  if (notice && isShort) {
    return <OverlayNotice {...notice} />;
  }
  return (
    <>
      <View style={[styles.status, toolHint !== null && styles.transparent]}>
        <StatusLine />
        <OpenShellNotice />
        {!isCompact && <HighChargeNotice />}
      </View>
      {toolHint !== null && <ToolHint text={toolHint} style={styles.toolHint} />}
      <View style={[styles.chips, isPhoneLandscape && styles.wrapping]}>
        <View style={styles.species}>
          <SpeciesChips onOpenCard={onOpenCard}>
            {isEngineUnavailable && (
              <Chip
                label="Simulation unavailable"
                icon="alert-triangle"
                variant="overlay"
                color="warningText"
                onPress={onShowUnavailableNotice}
              />
            )}
            <AutosaveChip />
          </SpeciesChips>
        </View>
        <MeasurementChip atomIndices={measuredAtoms} />
        {hasRoomForNote && measuredAtoms.length === 0 && <NoteChip />}
      </View>
      {notice && <OverlayNotice {...notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
    paddingLeft: SPACING.xxs,
    pointerEvents: 'none',
  },
  transparent: { opacity: 0 },
  toolHint: { top: SPACING.xxs, left: 6 },
  // The height is kept without chips, so that the first atom does not move the camera. The
  // negative margin takes back the part of the chips' touch targets that is not drawn.
  chips: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
    marginVertical: -SPACING.sm,
    pointerEvents: 'box-none',
  },
  wrapping: { flexWrap: 'wrap' },
  species: { flexGrow: 1, flexBasis: 130, maxWidth: '100%', pointerEvents: 'box-none' },
});
