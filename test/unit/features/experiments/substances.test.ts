import { getLibraryEntry } from '@/src/chemistry/library';
import {
  addSubstance,
  createSubstance,
  labelSubstance,
  listSubstances,
} from '@/src/features/experiments/substances';
import { createPickedMolecule } from '@/src/features/library/pickedMolecule';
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
