import { getLibraryMolecule } from '@/src/chemistry/library';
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

/** At the distance at which Add places an atom. */
const ADDED_HYDROGEN = createStructure([
  ['H', 0, 0, 0],
  ['H', 1.5, 0, 0],
]);

function findSplits(structure: Structure, molecules = perceiveTopology(structure, 0).molecules) {
  return runTask(findWeakestBonds(NEURAL_POTENTIAL, { structure, molecules }));
}

function computeSparkVelocities(structure: Structure): Float64Array {
  return extractVelocities(applySpark(createSystem(structure), findSplits(structure)).atoms);
}

function arrangeInRow(molecules: Structure[]): Structure {
  return molecules
    .map((molecule, index) => translateStructure(molecule, [0, 5 * index, 0]))
    .reduce(concatenateStructures);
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

  it('stays stable in ethyne at 3000 K, whose C–H bond is among the strongest', () => {
    const structure = arrangeInRow(Array(10).fill(getLibraryMolecule('Ethyne').structure));
    const { atoms } = applySpark(createSystem(structure), findSplits(structure));

    const statuses = [0, 1, 2, 3, 4].map(seed => {
      const config = createConfig(structure, {
        seed,
        settings: { targetTemperature: 3000 },
        velocities: extractVelocities(atoms),
        pushedAtomIndices: [...atoms.keys()].filter(index => atoms[index].isPushedFromRest),
      });
      const simulation = new Simulation(NEURAL_POTENTIAL, config);
      advanceSteps(simulation, 10);
      return simulation.status;
    });

    expect(statuses).not.toContain('unstable');
  });

  it('takes the energy of a newly added bond at its relaxed length', () => {
    const [split] = findSplits(ADDED_HYDROGEN, perceiveTopology(HYDROGEN, 0).molecules);

    expect(split.energyEv).toBeCloseTo(findSplits(HYDROGEN)[0].energyEv, 2);
  });

  it('adds no momentum', () => {
    const velocities = computeSparkVelocities(METHANE);

    const momentum = createMasses(METHANE.elements).reduce(
      (sum, mass, index) => sum + mass * velocities[3 * index],
      0
    );

    expect(momentum).toBeCloseTo(0, 12);
  });

  it('takes a few molecules, including those of a rare species', () => {
    const mixture = arrangeInRow([...Array(30).fill(WATER), HYDROGEN]);

    const molecules = selectSparkedMolecules(perceiveTopology(mixture, 0).molecules);

    expect(countSpecies(molecules)).toEqual({ H2: 1, H2O: 9 });
  });
});
