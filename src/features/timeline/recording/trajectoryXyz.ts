import type { ElementSymbol } from '@/src/chemistry/elements';
import type { SystemSettings } from '@/src/chemistry/system';
import { formatXyz } from '@/src/chemistry/xyz';
import { SAMPLE_INTERVAL_STEPS } from '@/src/engine/analysis/types';
import { computeTemperature } from '@/src/simulation/kinetics';
import { convertStepsToPs } from '@/src/simulation/units';

import type { Recording } from './Recording';
import type { Sample } from './SampleBuffer';

/** About 4 MB, which mail accepts and the XYZ sheet can read back. */
export const MAX_ATOM_LINE_COUNT = 50_000;

/** Returns evenly spaced samples that end with the newest and fit in MAX_ATOM_LINE_COUNT lines. */
export function selectExportSamples({ samples, elements }: Recording): Sample[] {
  const maxFrameCount = Math.floor(MAX_ATOM_LINE_COUNT / elements.length);
  const intervalSteps = Math.ceil(samples.sampleCount / maxFrameCount) * SAMPLE_INTERVAL_STEPS;
  const selection: Sample[] = [];
  for (let step = samples.lastStep; step >= samples.firstStep; step -= intervalSteps) {
    selection.push(samples.getSample(step));
  }
  return selection.reverse();
}

/**
 * Returns one frame of extended XYZ. `energy` is the potential energy in eV, as ASE expects, and
 * the `velo` columns are in Å/ps.
 */
export function formatTrajectoryFrame(
  elements: readonly ElementSymbol[],
  { step, positions, velocities, potentialEnergyEv, kineticEnergyEv }: Sample,
  { charge, boxEnabled, boxLength }: SystemSettings
): string {
  const fields = [
    ...(boxEnabled ? formatBoxFields(boxLength) : []),
    'Properties=species:S:1:pos:R:3:velo:R:3',
    'pbc="F F F"',
    `time_ps=${convertStepsToPs(step).toFixed(3)}`,
    `energy=${potentialEnergyEv.toFixed(6)}`,
    `kinetic_energy=${kineticEnergyEv.toFixed(6)}`,
    `temperature=${computeTemperature(kineticEnergyEv, elements.length).toFixed(1)}`,
  ];
  return formatXyz(
    { elements, positions },
    { comment: fields.join(' '), charge, extraVectors: [velocities] }
  );
}

function formatBoxFields(length: number): string[] {
  const corner = -length / 2;
  return [
    `Lattice="${length} 0 0 0 ${length} 0 0 0 ${length}"`,
    `Origin="${corner} ${corner} ${corner}"`,
  ];
}
