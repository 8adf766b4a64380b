import { useMemo } from 'react';

import type { Subsystem } from '@/src/chemistry/subsystem';
import { FactTiles, type Fact } from '@/src/features/molecule/components/FactTiles';
import { ResultChart } from '@/src/features/molecule/components/ResultChart';
import { SheetScene } from '@/src/features/molecule/components/SheetScene';
import { formatMolarEnergy, getMoleculeName } from '@/src/features/molecule/labels';
import type { Scan } from '@/src/simulation/experiments/scan/CoordinateScanner';

import { createScanChart, formatScanValue, SCAN_MARKER_LABELS } from '../charts';
import { useProfilePlayback } from '../hooks/useProfilePlayback';
import { keepDisplayedAtoms } from '../keepAtoms';
import { ButtonPair } from './ButtonPair';
import { ProfileSlider } from './ProfileSlider';

interface ScanResultProps {
  scan: Scan;
  subsystem: Subsystem;
  /** Indices into `subsystem`. */
  scannedAtoms: readonly number[];
  title: string;
  onNewScan: () => void;
}

export function ScanResult({ scan, subsystem, scannedAtoms, title, onNewScan }: ScanResultProps) {
  const { elements } = subsystem.structure;
  const minimum = scan.points[scan.minimumIndex];
  const scene = useMemo(
    () => ({ structure: { elements, positions: minimum.positions }, topology: minimum.topology }),
    [elements, minimum]
  );
  const chart = useMemo(() => createScanChart(scan), [scan]);
  const playback = useProfilePlayback(scan.points, { initialPoint: minimum });
  const { value, energyKjPerMol } = playback.point;
  const valueText = `${formatScanValue(scan.kind, value)} · ${formatMolarEnergy(energyKjPerMol)}`;

  return (
    <>
      <SheetScene scene={scene} ringedAtoms={scannedAtoms} />
      <ResultChart
        chart={chart}
        title="Energy"
        valueText={valueText}
        marker={{ x: value, y: energyKjPerMol }}
        onSelectX={playback.pauseAt}
        caption={`${title} · ${subsystem.topology.molecules.map(getMoleculeName).join(' + ')}`}
        baseName="bondfire-energy-curve"
      />
      <ProfileSlider playback={playback} valueText={valueText} />
      <FactTiles facts={listFacts(scan)} />
      <ButtonPair
        secondary={{ label: 'New curve', onPress: onNewScan }}
        primary={{
          label: 'Keep these atoms',
          onPress: () => keepDisplayedAtoms(subsystem.sourceIndices),
        }}
      />
    </>
  );
}

function listFacts({ kind, points, minimumIndex, marker }: Scan): Fact[] {
  const minimumFact = {
    label: 'Lowest energy at',
    value: formatScanValue(kind, points[minimumIndex].value),
  };
  if (!marker) {
    return [minimumFact];
  }
  const value = formatMolarEnergy(points[marker.pointIndex].energyKjPerMol);
  return [{ label: SCAN_MARKER_LABELS[marker.kind], value }, minimumFact];
}
