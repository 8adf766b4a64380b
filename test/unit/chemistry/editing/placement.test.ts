import { findBonds } from '@/src/chemistry/bonds';
import { addMolecule, placeBeside, setBox } from '@/src/chemistry/editing';
import { formatHillFormula } from '@/src/chemistry/formula';
import { computeExtent } from '@/src/chemistry/geometry';
import { getLibraryMolecule } from '@/src/chemistry/library';
import { findSpecies } from '@/src/chemistry/species';
import { createSystem, EMPTY_SYSTEM, extractStructure } from '@/src/chemistry/system';
import { DEFAULT_PREFERENCES } from '@/src/storage/preferencesSchema';
import { buildSystem, createLatticeRows, unwrapEdit } from '@/test/support/chemistry';

const water = getLibraryMolecule('water');
const ORIGIN = [0, 0, 0] as const;

describe('addMolecule', () => {
  it('centres the molecule on a free target', () => {
    const { atoms } = unwrapEdit(addMolecule(EMPTY_SYSTEM, water, [1, 2, 3]));

    expect(computeExtent(extractStructure(atoms).positions).center).toEqual(
      [1, 2, 3].map(coordinate => expect.closeTo(coordinate))
    );
  });

  it.each(DEFAULT_PREFERENCES.recentMolecules)('adds a separate %s on an occupied target', name => {
    const molecule = getLibraryMolecule(name);

    const result = addMolecule(createSystem(molecule.structure), molecule, ORIGIN);

    const structure = extractStructure(unwrapEdit(result).atoms);
    expect(findSpecies(structure)).toEqual({ [formatHillFormula(molecule.structure.elements)]: 2 });
    expect(findBonds(structure).stretchedBonds).toHaveLength(0);
  });

  it('puts the molecule at the wall for a target outside the box', () => {
    const system = buildSystem([['C', -5, 0, 0]], { boxEnabled: true, boxLength: 10 });

    const { atoms } = unwrapEdit(addMolecule(system, water, [30, 0, 0]));

    expect(computeExtent(extractStructure(atoms).positions).max[0]).toBeCloseTo(5);
  });

  it('refuses when the box has no free space', () => {
    const fullBox = unwrapEdit(setBox(buildSystem(createLatticeRows(64, 1.5)), true, 5));

    expect(addMolecule(fullBox, water, ORIGIN)).toEqual({
      ok: false,
      refusal: 'noFreeSpace',
    });
  });

  it('refuses to exceed 300 atoms', () => {
    const result = addMolecule(buildSystem(createLatticeRows(298)), water, ORIGIN);

    expect(result).toEqual({ ok: false, refusal: 'tooManyAtoms' });
  });
});

describe('placeBeside', () => {
  it('appends an overlapping molecule as a separate one', () => {
    const { atoms } = unwrapEdit(placeBeside(createSystem(water.structure), water.structure));

    expect(findSpecies(extractStructure(atoms))).toEqual({ H2O: 2 });
  });

  it('stacks flat molecules when they do not fit side by side in the box', () => {
    const benzene = getLibraryMolecule('benzene').structure;
    const system = createSystem(benzene, { boxEnabled: true, boxLength: 5.5 });

    const { atoms } = unwrapEdit(placeBeside(system, benzene));

    expect(findSpecies(extractStructure(atoms))).toEqual({ C6H6: 2 });
  });

  it('uses the space between atoms that span the whole box', () => {
    const system = unwrapEdit(setBox(buildSystem(createLatticeRows(27, 5)), true, 10));

    const { atoms } = unwrapEdit(placeBeside(system, water.structure));

    expect(findSpecies(extractStructure(atoms))).toEqual({ H: 27, H2O: 1 });
  });
});
