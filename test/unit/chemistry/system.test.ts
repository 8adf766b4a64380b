import { getLibraryMolecule } from '@/src/chemistry/library';
import {
  createAtoms,
  extractStructure,
  extractVelocities,
  updateAtoms,
} from '@/src/chemistry/system';

const { structure } = getLibraryMolecule('hydrogen');
const velocities = Float64Array.of(1, 2, 3, 4, 5, 6);

it('converts a structure and velocities to atoms and back', () => {
  const atoms = createAtoms(structure, velocities);

  expect(extractStructure(atoms)).toEqual(structure);
  expect(extractVelocities(atoms)).toEqual(velocities);
});

it('gives every new atom a distinct id', () => {
  const atoms = [...createAtoms(structure), ...createAtoms(structure)];

  expect(new Set(atoms.map(atom => atom.id)).size).toBe(4);
});

it('keeps the ids of updated atoms', () => {
  const atoms = createAtoms(structure);

  expect(updateAtoms(atoms, structure.positions, velocities)[1].id).toBe(atoms[1].id);
});

it('rejects coordinates for another atom count', () => {
  expect(() => updateAtoms(createAtoms(structure), [0, 0, 0], velocities)).toThrow('got 3 and 6');
});
