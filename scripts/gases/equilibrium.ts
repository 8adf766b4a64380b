import { getLibraryMolecule } from '@/src/chemistry/library';
import type { SystemState } from '@/src/chemistry/system';
import { perceiveTopology, type Molecule } from '@/src/chemistry/topology';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import type { Potential } from '@/src/potential/potential';
import { computeMean } from '@/src/simulation/statistics';
import { convertPsToSteps } from '@/src/simulation/units';

import { createRunConfig } from '../cli/runConfig';

const SAMPLES_PER_STAGE = 80;
/** The first samples of a stage still have the composition of the previous one. */
const SKIPPED_SAMPLE_COUNT = 20;
/** Of O₂N–NO₂. A hot, dense gas also has isomers such as ONO–NO₂, which are not counted. */
const DIMER_KEY = perceiveTopology(getLibraryMolecule('Dinitrogen tetroxide').structure, 0)
  .molecules[0].key;

export interface Stage extends Pick<SystemState, 'boxLength' | 'targetTemperature'> {
  durationPs: number;
}

export interface EquilibriumRun {
  /** The mean number of N₂O₄ in each stage. */
  dimerCounts: number[];
  /** The equations that the run logs. */
  equations: Set<string>;
}

export function countDimers(molecules: readonly Molecule[]): number {
  return molecules.filter(molecule => molecule.key === DIMER_KEY).length;
}

/** Runs `system` through `stages` in turn, with the piston and the thermostat. */
export function runEquilibriumStages(
  potential: Potential,
  system: SystemState,
  stages: readonly Stage[],
  seed: number
): EquilibriumRun {
  const config = createRunConfig({ ...system, ...stages[0] });
  const driver = new SimulationDriver(potential, { ...config, seed });
  const equations = new Set<string>();
  const dimerCounts = stages.map(({ boxLength, targetTemperature, durationPs }) => {
    driver.applyCommand({ type: 'setTargetBoxLength', boxLength });
    driver.applyCommand({
      type: 'setThermostat',
      settings: { targetTemperature, thermostatEnabled: true },
    });
    const counts = Array.from({ length: SAMPLES_PER_STAGE }, () => {
      const frame = driver.advance(convertPsToSteps(durationPs / SAMPLES_PER_STAGE));
      if (frame.status === 'unstable') {
        throw new Error(`The run with seed ${seed} became unstable at step ${frame.step}`);
      }
      frame.analysis.events.forEach(event => equations.add(event.equation));
      return countDimers(frame.topology.molecules);
    });
    return computeMean(counts.slice(SKIPPED_SAMPLE_COUNT));
  });
  return { dimerCounts, equations };
}
