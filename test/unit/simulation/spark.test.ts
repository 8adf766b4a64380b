import { countSpecies, findSpecies } from '@/src/chemistry/species';
import {
  concatenateStructures,
  createStructure,
  translateStructure,
  type Structure,
} from '@/src/chemistry/structure';
import { createSystem, extractVelocities } from '@/src/chemistry/system';
import { perceiveTopology } from '@/src/chemistry/topology';
import { createMasses } from '@/src/simulation/kinetics';
import { Simulation } from '@/src/simulation/Simulation';
import { applySpark, selectSparkedMolecules } from '@/src/simulation/spark';
import { runTask } from '@/src/simulation/task';
import { findWeakestBonds } from '@/src/simulation/weakestBonds';
import { NEURAL_POTENTIAL } from '@/test/support/potential';
import { advanceSteps, createConfig, HYDROGEN, METHANE, WATER } from '@/test/support/simulation';

const HYDROGEN_PEROXIDE = createStructure([
  ['H', -0.9, 0.95, 0],
  ['O', -0.72, 0, 0],
  ['O', 0.72, 0, 0],
  ['H', 0.9, -0.4, 0.86],
]);

function computeSparkVelocities(structure: Structure): Float64Array {
  const { molecules } = perceiveTopology(structure, 0);
  const splits = runTask(findWeakestBonds(NEURAL_POTENTIAL, { structure, molecules }));
  return extractVelocities(applySpark(createSystem(structure), splits).atoms);
}

describe('a spark', () => {
  it.each([
    ['H–H', HYDROGEN, { H: 2 }],
    ['one C–H', METHANE, { CH3: 1, H: 1 }],
    ['O–O rather than O–H', HYDROGEN_PEROXIDE, { HO: 2 }],
  ])('splits %s at 300 K', (_name, structure, expectedSpecies) => {
    const config = createConfig(structure, { velocities: computeSparkVelocities(structure) });
    const simulation = new Simulation(NEURAL_POTENTIAL, config);

    advanceSteps(simulation, 300);

    expect(findSpecies({ ...structure, positions: simulation.state.positions })).toEqual(
      expectedSpecies
    );
  });

  it('adds no momentum', () => {
    const velocities = computeSparkVelocities(METHANE);

    const momentum = createMasses(METHANE.elements).reduce(
      (sum, mass, index) => sum + mass * velocities[3 * index],
      0
    );

    expect(momentum).toBeCloseTo(0, 12);
  });

  it('takes a few molecules, in proportion to each species', () => {
    const mixture = [...Array(20).fill(HYDROGEN), ...Array(10).fill(WATER)]
      .map((molecule, index) => translateStructure(molecule, [0, 5 * index, 0]))
      .reduce(concatenateStructures);

    const molecules = selectSparkedMolecules(perceiveTopology(mixture, 0).molecules);

    expect(countSpecies(molecules)).toEqual({ H2: 4, H2O: 2 });
  });
});
