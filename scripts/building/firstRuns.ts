import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import { computeDistance } from '@/src/chemistry/geometry';
import { extractStructure, type SystemState } from '@/src/chemistry/system';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import type { Potential } from '@/src/potential/potential';
import { createPreRelaxationOptions } from '@/src/simulation/preRelaxation';
import { relaxStructure } from '@/src/simulation/relaxStructure';
import { convertPsToSteps } from '@/src/simulation/units';

import { createRunConfig } from '../cli/runConfig';
import { appendAddHydrogens, runBuild, tapChain } from './builds';

const DURATION_PS = 1;
const MIN_BINDING_ENERGY_EV = 1;
/** A bond has survived below this multiple of its relaxed length. */
const MAX_STRETCH = 1.3;

/** Returns the tapped pairs of elements that the potential binds by over MIN_BINDING_ENERGY_EV. */
export function buildBoundPairs(potential: Potential): SystemState[] {
  return ELEMENT_SYMBOLS.flatMap((first, index) =>
    ELEMENT_SYMBOLS.slice(index).map(second => runBuild(tapChain([first, second]), 0))
  ).filter(({ atoms }) => {
    const { state } = relaxStructure(potential, extractStructure(atoms), { charge: 0 });
    return -state.potentialEnergyEv > MIN_BINDING_ENERGY_EV;
  });
}

export function buildHydrides(): SystemState[] {
  return ELEMENT_SYMBOLS.filter(element => element !== 'H').map(element =>
    runBuild(appendAddHydrogens(tapChain([element])), 0)
  );
}

/** Returns whether every atom is still bonded to atom 0 after Run MD without Relax. */
export function survivesFirstRun(potential: Potential, system: SystemState): boolean {
  const config = createRunConfig(system);
  const { elements } = config.structure;
  const options = createPreRelaxationOptions(system.atoms);
  const { positions } = options
    ? new SimulationDriver(potential, { ...config, ...options, task: 'relaxation' }).advance(
        Infinity
      )
    : config.structure;
  const lastFrame = new SimulationDriver(potential, {
    ...config,
    structure: { elements, positions },
  }).advance(convertPsToSteps(DURATION_PS));

  const relaxed = relaxStructure(potential, config.structure, { charge: 0 }).state;
  return (
    lastFrame.status === 'running' &&
    elements.every(
      (_, index) =>
        computeDistance(lastFrame.positions, 0, index) <=
        MAX_STRETCH * computeDistance(relaxed.positions, 0, index)
    )
  );
}
