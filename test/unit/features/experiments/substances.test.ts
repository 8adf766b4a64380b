import { getLibraryEntry } from '@/src/chemistry/library';
import {
  addSubstance,
  createSubstance,
  formatEnthalpyPerFuel,
  labelSubstance,
  listSubstances,
} from '@/src/features/experiments/substances';
import { createPickedMolecule } from '@/src/features/library/pickedMolecule';
import type { ReactionEnthalpy } from '@/src/simulation/experiments/vibrations/reactionEnthalpy';
import { createLibrarySystem, perceiveSystem } from '@/test/support/librarySystem';

const WORKSPACE = perceiveSystem(createLibrarySystem('Water', 'Water', 'Methane'));

const pickSubstance = (name: string) =>
  createSubstance(createPickedMolecule(getLibraryEntry(name)));

it('lists each species of the Workspace once', () => {
  expect(listSubstances(WORKSPACE).map(({ name }) => name)).toEqual(['Water', 'Methane']);
});

it("moves a Workspace species when the library's is added to the other side", () => {
  const sides = { reactants: listSubstances(WORKSPACE), products: [] };

  expect(addSubstance(sides, 'products', pickSubstance('Water'))).toMatchObject({
    reactants: [{ name: 'Methane' }],
    products: [{ name: 'Water' }],
  });
});

it('labels isomers that share a formula by name', () => {
  const [glucose, fructose] = ['Glucose', 'Fructose'].map(pickSubstance);

  expect(labelSubstance(glucose, { reactants: [glucose], products: [fructose] })).toBe(
    glucose.name
  );
});

describe('formatEnthalpyPerFuel', () => {
  function formatForReactants(coefficientsByName: Record<string, number>) {
    const sides = { reactants: Object.keys(coefficientsByName).map(pickSubstance), products: [] };
    const reactants = Object.values(coefficientsByName).map(coefficient => ({ coefficient }));
    return formatEnthalpyPerFuel(sides, { reactants, enthalpyKjPerMol: -484 } as ReactionEnthalpy);
  }

  it("divides ΔH by the fuel's coefficient", () => {
    expect(formatForReactants({ Oxygen: 1, Hydrogen: 2 })).toBe('−242 kJ/mol of H₂');
  });

  it('is null for one mole of fuel', () => {
    expect(formatForReactants({ Methane: 1, Oxygen: 2 })).toBeNull();
  });

  it('is null without oxygen', () => {
    expect(formatForReactants({ Hydrogen: 3, Nitrogen: 1 })).toBeNull();
  });
});
