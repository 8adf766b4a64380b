import { SAMPLE_INTERVAL_STEPS } from '@/src/engine/analysis/types';
import { computeTemperature } from '@/src/simulation/kinetics';
import { convertStepsToPs } from '@/src/simulation/units';

import type { Recording } from './Recording';

export const MAX_CURVE_POINT_COUNT = 160;

/** Energies are changes since the start of the recording. */
export interface CurvePoint {
  timePs: number;
  potentialEnergyEv: number;
  kineticEnergyEv: number;
  totalEnergyEv: number;
  temperatureK: number;
}

/** Returns the sample nearest to `step`, or null when the recording no longer holds that time. */
export function computeCurvePoint(recording: Recording, step: number): CurvePoint | null {
  const { firstStep, lastStep } = recording.samples;
  const nearestStep = Math.round(step / SAMPLE_INTERVAL_STEPS) * SAMPLE_INTERVAL_STEPS;
  const sampleStep = Math.min(nearestStep, lastStep);
  return sampleStep < firstStep ? null : averageSamples(recording, sampleStep, sampleStep);
}

/** Returns the mean of the samples from `firstStep` to `lastStep`, both included. */
function averageSamples(
  { samples, start, elements }: Recording,
  firstStep: number,
  lastStep: number
): CurvePoint {
  const mean = samples.computeMeanEnergies(firstStep, lastStep);
  const potentialEnergyEv = mean.potentialEnergyEv - start.potentialEnergyEv;
  const kineticEnergyEv = mean.kineticEnergyEv - start.kineticEnergyEv;
  return {
    timePs: convertStepsToPs((firstStep + lastStep) / 2),
    potentialEnergyEv,
    kineticEnergyEv,
    totalEnergyEv: potentialEnergyEv + kineticEnergyEv,
    temperatureK: computeTemperature(mean.kineticEnergyEv, elements.length),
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
    points.push(averageSamples(recording, binFirstStep, binLastStep));
  }
  return points;
}
