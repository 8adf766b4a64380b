import { countSpecies } from '@/src/chemistry/species';
import {
  extractStructure,
  extractVelocities,
  updateAtoms,
  type SystemState,
} from '@/src/chemistry/system';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import type { Potential } from '@/src/potential/potential';
import { applySpark, selectSparkedMolecules } from '@/src/simulation/spark';
import { runTask } from '@/src/simulation/task';
import { convertPsToSteps } from '@/src/simulation/units';
import { findWeakestBonds } from '@/src/simulation/weakestBonds';

import { createRunConfig } from '../cli/runConfig';

/** The molecules start parallel on a grid, where their fragments would meet head on. */
const MIXING_TIME_PS = 0.5;
const TIME_LIMIT_PS = 50;
const SAMPLE_INTERVAL_STEPS = 200;

/** Returns the ps from one spark until half of the hydrogen is in water, or null after the limit. */
export function measureIgnitionTime(
  potential: Potential,
  system: SystemState,
  seed: number
): number | null {
  const config = { ...createRunConfig(system), seed };
  const mixed = new SimulationDriver(potential, config).advance(convertPsToSteps(MIXING_TIME_PS));
  const atoms = updateAtoms(system.atoms, mixed.positions, mixed.velocities);
  const structure = extractStructure(atoms);
  const molecules = selectSparkedMolecules(mixed.topology.molecules);
  const splits = runTask(findWeakestBonds(potential, { structure, molecules }));
  const driver = new SimulationDriver(potential, {
    ...config,
    structure,
    velocities: extractVelocities(applySpark({ ...system, atoms }, splits).atoms),
    endStep: convertPsToSteps(TIME_LIMIT_PS),
  });

  const hydrogenCount = structure.elements.filter(element => element === 'H').length;
  let frame = driver.advance(0);
  while (frame.status === 'running') {
    frame = driver.advance(SAMPLE_INTERVAL_STEPS);
    const waterCount = countSpecies(frame.topology.molecules).H2O ?? 0;
    if (2 * waterCount >= hydrogenCount / 2) {
      return frame.timePs;
    }
  }
  return null;
}
