import { replaceAtoms } from '@/src/chemistry/editing/replacement';
import { getLibraryMolecule } from '@/src/chemistry/library';
import { findSpecies } from '@/src/chemistry/species';
import { extractStructure } from '@/src/chemistry/system';
import { unwrapEdit } from '@/test/support/chemistry';
import { createLibrarySystem } from '@/test/support/librarySystem';

const SYSTEM = createLibrarySystem('Water', 'Nitrogen');
const NITROGEN_INDICES = [3, 4];
/** Like the water, it lies at the origin. */
const OXYGEN = getLibraryMolecule('Oxygen').structure;

it('leaves the other atoms as they are', () => {
  const { atoms } = unwrapEdit(replaceAtoms(SYSTEM, NITROGEN_INDICES, OXYGEN));

  expect(atoms.slice(0, 3)).toEqual(SYSTEM.atoms.slice(0, 3));
});

it('moves a replacement that would overlap the other atoms', () => {
  const { atoms } = unwrapEdit(replaceAtoms(SYSTEM, NITROGEN_INDICES, OXYGEN));

  expect(findSpecies(extractStructure(atoms))).toEqual({ H2O: 1, O2: 1 });
});
