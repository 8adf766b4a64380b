import { range } from 'd3-array';

import { sumValues } from '@/src/chemistry/sum';
import { SAMPLE_INTERVAL_STEPS } from '@/src/engine/analysis/types';
import { computeWindowStartStep } from '@/src/engine/recording/averages';
import type { Recording } from '@/src/engine/recording/recording';
import type { Sample } from '@/src/engine/recording/sample';
import { getSample } from '@/src/engine/recording/sampleChunks';
import { computeMoleculeSpeed, computeMostProbableSpeed } from '@/src/simulation/idealGas';
import { computeTemperature, createMasses } from '@/src/simulation/kinetics';
import { computeMean } from '@/src/simulation/statistics';

/** They limit the work of one survey. */
const MAX_SAMPLE_COUNT = 100;
const MAX_VELOCITY_COUNT = 4000;

/** In m/s. */
export interface SpeciesSpeeds {
  speeds: number[];
  /** Of the Maxwell–Boltzmann distribution at the survey's temperature. */
  mostProbableSpeed: number;
}

export interface SpeedSurvey {
  temperatureK: number;
  speedsByKey: Record<string, SpeciesSpeeds>;
}

/** Collects the speeds of all molecules in the averaging window that ends with `lastSample`. */
export function surveySpeeds(recording: Recording, lastSample: Sample): SpeedSurvey {
  const samples = selectSamples(recording, lastSample);
  const masses = createMasses(recording.elements);
  const kineticEnergyEv = computeMean(samples.map(sample => sample.summary.kineticEnergyEv));
  const temperatureK = computeTemperature(kineticEnergyEv, masses.length);

  const speedsByKey: Record<string, SpeciesSpeeds> = {};
  for (const { velocities, topology } of samples) {
    for (const { key, atomIndices } of topology.molecules) {
      if (!(key in speedsByKey)) {
        const mass = sumValues(atomIndices.map(atomIndex => masses[atomIndex]));
        const mostProbableSpeed = convertSpeed(computeMostProbableSpeed(mass, temperatureK));
        speedsByKey[key] = { speeds: [], mostProbableSpeed };
      }
      speedsByKey[key].speeds.push(
        convertSpeed(computeMoleculeSpeed(velocities, masses, atomIndices))
      );
    }
  }
  return { temperatureK, speedsByKey };
}

/** The earlier samples lie at multiples of a power of two, so consecutive surveys share most. */
function selectSamples({ chunks, firstStep, elements }: Recording, lastSample: Sample): Sample[] {
  const lastStep = lastSample.summary.step;
  const startStep = Math.max(firstStep, computeWindowStartStep(lastSample.summary));
  const maxSampleCount = Math.min(MAX_SAMPLE_COUNT, MAX_VELOCITY_COUNT / elements.length);
  let intervalSteps = SAMPLE_INTERVAL_STEPS;
  while ((lastStep - startStep) / intervalSteps > maxSampleCount) {
    intervalSteps *= 2;
  }
  const steps = range(
    Math.ceil(startStep / intervalSteps) * intervalSteps,
    lastStep,
    intervalSteps
  );
  return [...steps.map(step => getSample(chunks, step)), lastSample];
}

/** From Å/ps to m/s. */
function convertSpeed(speed: number): number {
  return 100 * speed;
}
