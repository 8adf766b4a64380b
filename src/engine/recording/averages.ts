import { clampToRange } from '@/src/chemistry/limits';
import { convertPsToSteps } from '@/src/simulation/units';

import { SAMPLE_INTERVAL_STEPS } from '../analysis/types';
import { findCheckpoint, listSummaries, type Recording } from './recording';
import type { SampleEnergies, SampleSummary } from './sample';

/** A dozen N₂ in a 20 Å box at 300 K hit its walls only about four times per ps. */
const WINDOW_STEPS = { min: convertPsToSteps(1), max: convertPsToSteps(10) };

const MIN_PRESSURE_SAMPLE_COUNT = convertPsToSteps(0.5) / SAMPLE_INTERVAL_STEPS;

export interface MeanEnergies extends SampleEnergies {
  step: number;
}

export interface MeanPressure {
  /** From the momentum that the walls received. */
  measuredBar: number;
  /** N·k·T/V, where N counts molecules. */
  idealBar: number;
}

/** Returns one entry per summary of `listSummaries`: the means since the previous one. */
export function listMeanEnergies(recording: Recording): MeanEnergies[] {
  return listSummaries(recording).map((summary, index, summaries) => {
    if (index === 0) {
      return summary;
    }
    const previous = summaries[index - 1];
    const sampleCount = (summary.step - previous.step) / SAMPLE_INTERVAL_STEPS;
    const computeMean = (name: keyof SampleEnergies) =>
      (summary.sums[name] - previous.sums[name]) / sampleCount;
    return {
      step: summary.step,
      potentialEnergyEv: computeMean('potentialEnergyEv'),
      kineticEnergyEv: computeMean('kineticEnergyEv'),
    };
  });
}

/** Gas statistics cover the time since the settings last changed, within WINDOW_STEPS. */
export function computeWindowStartStep({ step, settingsStep }: SampleSummary): number {
  return step - clampToRange(step - settingsStep, WINDOW_STEPS);
}

/** Returns the means over the window up to `summary`, or null without a box or just after its start. */
export function computeMeanPressure(
  recording: Recording,
  summary: SampleSummary
): MeanPressure | null {
  const startSums = findCheckpoint(recording, computeWindowStartStep(summary)).sums;
  const { sums, settings } = summary;
  const sampleCount = sums.boxedSampleCount - startSums.boxedSampleCount;
  if (!settings.boxEnabled || sampleCount < MIN_PRESSURE_SAMPLE_COUNT) {
    return null;
  }
  return {
    measuredBar: (sums.pressureBar - startSums.pressureBar) / sampleCount,
    idealBar: (sums.idealPressureBar - startSums.idealPressureBar) / sampleCount,
  };
}
