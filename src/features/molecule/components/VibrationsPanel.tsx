import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
import { findPointAt } from '@/src/components/ui/chartData';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { IconButton } from '@/src/components/ui/IconButton';
import { useAnnouncement } from '@/src/components/ui/useAnnouncement';
import { WAVENUMBER_SCALE_FACTOR } from '@/src/simulation/experiments/limits';
import type { VibrationAnalysis } from '@/src/simulation/experiments/vibrations/analyzeVibrations';

import type { ExperimentState } from '../hooks/useExperiment';
import { useModeAnimation } from '../hooks/useModeAnimation';
import { getMoleculeName } from '../labels';
import {
  createSpectrumChart,
  findStrongestPeakIndex,
  findTappedPeakIndex,
  isInfraredActive,
} from '../spectrum';
import { ExperimentStatus } from './ExperimentStatus';
import { ResultChart } from './ResultChart';

const LEGEND = [{ label: `% transmitted · gas · wavenumbers × ${WAVENUMBER_SCALE_FACTOR}` }];

/** The characters that fit between the arrows on a 360 pt screen. */
const MAX_BUTTON_LABEL_LENGTH = 21;

interface VibrationsPanelProps {
  state: ExperimentState<VibrationAnalysis>;
  onCancel?: () => void;
}

/** The spectrum of the molecule in the mounted `SheetScene`, which it animates. */
export function VibrationsPanel({ state, onCancel }: VibrationsPanelProps) {
  if (!state.result) {
    return (
      <ExperimentStatus state={state} activity="Finding its vibrations…" onCancel={onCancel} />
    );
  }
  if (state.result.modes.length === 0) {
    return <EmptyState title="No vibrations" message="A single atom has no bonds to shake." />;
  }
  return <Spectrum analysis={state.result} />;
}

function Spectrum({ analysis }: { analysis: VibrationAnalysis }) {
  const { modes, topology } = analysis;
  const chart = useMemo(() => createSpectrumChart(modes), [modes]);
  const [modeIndex, setModeIndex] = useState(() => findStrongestPeakIndex(modes));
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const mode = modes[modeIndex];
  const name = mode.name ?? 'Mixed motion';
  const wavenumber = Math.round(mode.wavenumber);
  const modeNumber = modes.length - modeIndex;
  const numberedName = `${name} · ${modeNumber}/${modes.length}`;
  useModeAnimation(analysis, mode, isPlaying);
  useAnnouncement(`${name}, ${wavenumber} per centimetre`);

  function playMode(index: number): void {
    setModeIndex(index);
    setIsPlaying(true);
  }

  // The wavenumber axis descends, and the numbering and the buttons follow it.
  return (
    <>
      <ResultChart
        chart={chart}
        title={isInfraredActive(mode) ? 'Infrared spectrum · tap a peak' : 'Absorbs no infrared'}
        valueText={`${wavenumber} cm⁻¹`}
        marker={findPointAt(chart.series[0], wavenumber)}
        legend={LEGEND}
        onSelectX={x => playMode(findTappedPeakIndex(modes, x))}
        caption={topology.molecules.map(getMoleculeName).join(' + ')}
        baseName="bondfire-spectrum"
      />
      <View style={styles.modeRow}>
        <IconButton
          icon="chevron-left"
          variant="secondary"
          accessibilityLabel="Faster vibration"
          disabled={modeIndex === modes.length - 1}
          onPress={() => playMode(modeIndex + 1)}
        />
        <Button
          variant="secondary"
          icon={isPlaying ? 'pause' : 'play'}
          label={numberedName.length > MAX_BUTTON_LABEL_LENGTH ? name : numberedName}
          accessibilityLabel={`${isPlaying ? 'Pause' : 'Play'} ${name} · ${modeNumber} of ${modes.length}`}
          onPress={() => setIsPlaying(!isPlaying)}
          style={styles.modeButton}
        />
        <IconButton
          icon="chevron-right"
          variant="secondary"
          accessibilityLabel="Slower vibration"
          disabled={modeIndex === 0}
          onPress={() => playMode(modeIndex - 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  modeRow: { flexDirection: 'row', gap: SPACING.sm },
  modeButton: { flex: 1, paddingHorizontal: SPACING.xs },
});
