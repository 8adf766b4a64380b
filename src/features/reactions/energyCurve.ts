import { SAMPLE_INTERVAL_STEPS, type SampleBlock } from '@/src/engine/analysis/types';
import { computeMean } from '@/src/simulation/statistics';
import { convertStepsToPs } from '@/src/simulation/units';

/** The reactants' energy is the mean of this many first samples (0.2 ps). */
const BASELINE_SAMPLE_COUNT = 40;

/** A point is the mean over this many samples on each side (±50 fs), which removes vibrations. */
const SMOOTHING_RADIUS = 10;
const SAMPLES_PER_POINT = 4;

export interface EnergyPoint {
  timePs: number;
  /** Relative to the reactants. */
  energyEv: number;
}

/** A run reports the sample at its start again, so `samples` replaces those that it overlaps. */
export function appendEnergies(
  energiesEv: readonly number[],
  samples: SampleBlock | null
): readonly number[] {
  if (samples === null) {
    return energiesEv;
  }
  return energiesEv
    .slice(0, samples.firstStep / SAMPLE_INTERVAL_STEPS)
    .concat(Array.from(samples.potentialEnergiesEv));
}

/** Returns the smoothed curve of potential energies that were sampled from time 0. */
export function computeEnergyCurve(energiesEv: readonly number[]): EnergyPoint[] {
  const baselineEv = computeMean(energiesEv.slice(0, BASELINE_SAMPLE_COUNT));
  const curve: EnergyPoint[] = [];
  for (let index = 0; index < energiesEv.length; index += SAMPLES_PER_POINT) {
    const start = Math.max(0, index - SMOOTHING_RADIUS);
    curve.push({
      timePs: convertStepsToPs(index * SAMPLE_INTERVAL_STEPS),
      energyEv: computeMean(energiesEv.slice(start, index + SMOOTHING_RADIUS + 1)) - baselineEv,
    });
  }
  return curve;
}
