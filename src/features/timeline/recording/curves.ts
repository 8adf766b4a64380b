import { SAMPLE_INTERVAL_STEPS } from '@/src/engine/analysis/types';
import { computeTemperature } from '@/src/simulation/kinetics';
import { convertStepsToPs } from '@/src/simulation/units';

import type { Recording } from './Recording';
import type { SampleEnergies } from './SampleBuffer';

export const MAX_CURVE_POINT_COUNT = 160;

/** Energies are changes since the start of the recording. */
export interface CurvePoint {
  timePs: number;
  potentialEnergyEv: number;
  kineticEnergyEv: number;
  totalEnergyEv: number;
  temperatureK: number;
}

export function createCurvePoint(
  { start, elements }: Recording,
  step: number,
  energies: SampleEnergies
): CurvePoint {
  const potentialEnergyEv = energies.potentialEnergyEv - start.potentialEnergyEv;
  const kineticEnergyEv = energies.kineticEnergyEv - start.kineticEnergyEv;
  return {
    timePs: convertStepsToPs(step),
    potentialEnergyEv,
    kineticEnergyEv,
    totalEnergyEv: potentialEnergyEv + kineticEnergyEv,
    temperatureK: computeTemperature(energies.kineticEnergyEv, elements.length),
  };
}

/**
 * Averages the samples in at most MAX_CURVE_POINT_COUNT bins. A bin holds a power of two of samples
 * and starts at a multiple of its length, so the curves keep their shape as the recording grows.
 */
export function computeCurves(recording: Recording): CurvePoint[] {
  const { firstStep, lastStep, sampleCount } = recording.samples;
  const minBinSize = Math.max(1, sampleCount / (MAX_CURVE_POINT_COUNT - 1));
  const binSteps = 2 ** Math.ceil(Math.log2(minBinSize)) * SAMPLE_INTERVAL_STEPS;

  const points: CurvePoint[] = [];
  for (let step = firstStep - (firstStep % binSteps); step <= lastStep; step += binSteps) {
    const binFirstStep = Math.max(step, firstStep);
    const binLastStep = Math.min(step + binSteps - SAMPLE_INTERVAL_STEPS, lastStep);
    const energies = recording.samples.computeMeanEnergies(binFirstStep, binLastStep);
    points.push(createCurvePoint(recording, (binFirstStep + binLastStep) / 2, energies));
  }
  return points;
}
