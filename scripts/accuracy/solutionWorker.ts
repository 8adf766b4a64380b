import { createSystem } from '@/src/chemistry/system';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import { convertPsToSteps } from '@/src/simulation/units';

import { createRunConfig } from '../cli/runConfig';
import { hydrateFragment, readFragment } from './fragments';
import { SOLUTION_CASES } from './solutionCases';

const WATER_COUNT = 32;
const DURATION_PS = 20;
const SAMPLES_PER_PS = 20;
const SAMPLE_COUNT = DURATION_PS * SAMPLES_PER_PS;
const MAX_LOST_FRACTION = 0.1;

const potential = createNeuralPotential();

/** Returns whether one run of SOLUTION_CASES[caseIndex] meets its expectation. */
export function runSolution(caseIndex: number, seed: number): boolean {
  const {
    solute,
    soluteCount,
    temperatureK = 300,
    boxLength,
    expectation,
    isInState,
  } = SOLUTION_CASES[caseIndex];
  const box = boxLength === undefined ? {} : { boxEnabled: true, boxLength };
  const drop = hydrateFragment(potential, readFragment(solute), WATER_COUNT, soluteCount, box);
  const settings = { charge: drop.charge, targetTemperature: temperatureK, ...box };
  const config = createRunConfig(createSystem(drop.structure, settings));
  const driver = new SimulationDriver(potential, { ...config, seed });

  const states: boolean[] = [];
  while (states.length < SAMPLE_COUNT) {
    const { status, topology } = driver.advance(convertPsToSteps(1 / SAMPLES_PER_PS));
    if (status === 'unstable') {
      return false;
    }
    states.push(isInState(topology.molecules));
    const hasHeldState = states.length - states.lastIndexOf(false) > SAMPLES_PER_PS;
    if (expectation === 'reached' && hasHeldState) {
      return true;
    }
    const lostCount = states.filter(isKept => !isKept).length;
    if (expectation === 'kept' && lostCount > MAX_LOST_FRACTION * SAMPLE_COUNT) {
      return false;
    }
  }
  return expectation === 'kept';
}
