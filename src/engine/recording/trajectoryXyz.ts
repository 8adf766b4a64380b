import { range } from 'd3-array';

import type { ElementSymbol } from '@/src/chemistry/elements';
import type { SystemSettings } from '@/src/chemistry/system';
import { formatXyz } from '@/src/chemistry/xyz';
import { computeTemperature } from '@/src/simulation/kinetics';
import { convertStepsToPs } from '@/src/simulation/units';

import { SAMPLE_INTERVAL_STEPS } from '../analysis/types';
import type { Recording } from './recording';
import type { SampleEnergies } from './sample';
import { getSample } from './sampleChunks';

/** About 4 MB, which mail accepts and the XYZ sheet can read back. */
export const MAX_ATOM_LINE_COUNT = 50_000;

interface TrajectoryFrame extends SampleEnergies {
  step: number;
  positions: Float64Array;
  velocities: Float64Array;
}

/** Returns the steps of evenly spaced samples that end with the newest and fit in MAX_ATOM_LINE_COUNT lines. */
export function selectExportSteps({ firstStep, lastStep, elements }: Recording): number[] {
  const sampleCount = (lastStep - firstStep) / SAMPLE_INTERVAL_STEPS + 1;
  const maxFrameCount = Math.floor(MAX_ATOM_LINE_COUNT / elements.length);
  const intervalSteps = Math.ceil(sampleCount / maxFrameCount) * SAMPLE_INTERVAL_STEPS;
  return range(lastStep, firstStep - 1, -intervalSteps).reverse();
}

/** Returns the sample at `step` as a frame, with the settings that it was recorded with. */
export function formatSample({ elements, chunks }: Recording, step: number): string {
  const { summary, positions, velocities } = getSample(chunks, step);
  const frame = {
    ...summary,
    positions: new Float64Array(positions),
    velocities: new Float64Array(velocities),
  };
  return formatTrajectoryFrame(elements, frame, summary.settings);
}

/**
 * Returns one frame of extended XYZ. `energy` is the potential energy in eV, as ASE expects, and
 * the `velo` columns are in Å/ps.
 */
export function formatTrajectoryFrame(
  elements: readonly ElementSymbol[],
  { step, positions, velocities, potentialEnergyEv, kineticEnergyEv }: TrajectoryFrame,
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
