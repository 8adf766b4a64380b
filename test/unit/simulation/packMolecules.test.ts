import { createRunConfig } from '@/scripts/cli/runConfig';
import { appendStructure, planAddition, type AdditionOptions } from '@/src/chemistry/editing';
import { computeDistance } from '@/src/chemistry/geometry';
import { getLibraryMolecule } from '@/src/chemistry/library';
import { findSpecies } from '@/src/chemistry/species';
import { EMPTY_SYSTEM, extractStructure } from '@/src/chemistry/system';
import { perceiveTopology } from '@/src/chemistry/topology';
import { createPackingInput } from '@/src/features/library/packingInput';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import { computeTemperature } from '@/src/simulation/kinetics';
import { packMolecules } from '@/src/simulation/packing/packMolecules';
import { Simulation } from '@/src/simulation/Simulation';
import { runTask } from '@/src/simulation/task';
import { unwrapEdit } from '@/test/support/chemistry';

const potential = createNeuralPotential();
const SMALL_BOX_SYSTEM = { ...EMPTY_SYSTEM, boxLength: 5 };

function addPacked(name: string, options: Partial<AdditionOptions>, initial = EMPTY_SYSTEM) {
  const molecule = getLibraryMolecule(name);
  const plan = planAddition(initial, molecule, {
    count: 1,
    isInBox: false,
    isInWater: false,
    ...options,
  });
  const prepared = unwrapEdit(plan.preparation);
  const input = createPackingInput(prepared, molecule.structure, plan);
  const added = runTask(packMolecules(potential, input))!;
  const system = unwrapEdit(appendStructure(prepared, added));
  return { input, added, system, structure: extractStructure(system.atoms) };
}

describe.each([
  ['Ethanol', 'C2H6O', 20],
  ['Water', 'H2O', 100],
  ['Hexadecane', 'C16H34', 6],
])('%s in the smallest box', (name, formula, count) => {
  const { added, system } = addPacked(name, { count, isInBox: true }, SMALL_BOX_SYSTEM);

  it(`is ${count} separate molecules`, () => {
    expect(findSpecies(added)).toEqual({ [formula]: count });
    expect(perceiveTopology(added, 0).stretchedBonds).toHaveLength(0);
  });

  it('lies between the walls', () => {
    expect(Math.max(...added.positions.map(Math.abs))).toBeLessThan(system.boxLength / 2);
  });
});

it('packs between existing molecules without moving them', () => {
  const oxygen = addPacked('Oxygen', { count: 20, isInBox: true }).system;

  const { system, structure } = addPacked('Hydrogen', { count: 40, isInBox: true }, oxygen);

  expect(findSpecies(structure)).toEqual({ O2: 20, H2: 40 });
  expect(system.atoms.slice(0, 40)).toEqual(oxygen.atoms);
});

it('returns null when the molecules do not fit', () => {
  const { input } = addPacked('Water', { isInBox: true }, SMALL_BOX_SYSTEM);

  expect(runTask(packMolecules(potential, { ...input, count: 20 }))).toBeNull();
});

describe('HCl in a drop of water', () => {
  const { system, structure } = addPacked('Hydrogen chloride', { isInWater: true });

  it('has not reacted yet', () => {
    expect(findSpecies(structure)).toEqual({ ClH: 1, H2O: 32 });
  });

  it('has the density of water within 5 Å of the chlorine', () => {
    const { elements, positions } = structure;
    const neighborCount = elements.filter(
      (element, index) =>
        element !== 'H' && computeDistance(positions, index, elements.indexOf('Cl')) < 5
    ).length;
    const waterVolume = 29.9;

    const gramsPerMillilitre = (neighborCount * waterVolume) / ((4 / 3) * Math.PI * 5 ** 3);

    expect(Math.abs(gramsPerMillilitre - 1)).toBeLessThan(0.25);
  });

  it('does not overheat when it runs at once', () => {
    const simulation = new Simulation(potential, createRunConfig(system));

    const temperaturesK = Array.from({ length: 300 }, () => {
      simulation.advanceStep();
      return computeTemperature(simulation.state.kineticEnergyEv, system.atoms.length);
    });

    expect(Math.max(...temperaturesK)).toBeLessThan(360);
  });
});
