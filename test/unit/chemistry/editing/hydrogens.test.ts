import fc from 'fast-check';

import { findOverlaps } from '@/src/chemistry/contacts';
import { addHydrogens, describeAddedHydrogens } from '@/src/chemistry/editing';
import { ELEMENT_SYMBOLS, ELEMENTS } from '@/src/chemistry/elements';
import { computeAngleDegrees, computeDistance } from '@/src/chemistry/geometry';
import { getLibraryMolecule } from '@/src/chemistry/library';
import { findSpecies } from '@/src/chemistry/species';
import type { AtomRow } from '@/src/chemistry/structure';
import { createSystem, extractStructure, type SystemState } from '@/src/chemistry/system';
import {
  buildSystem,
  createLatticeRows,
  generateStructures,
  SEEDED,
  unwrapEdit,
} from '@/test/support/chemistry';
import { createLibrarySystem, perceiveSystem } from '@/test/support/librarySystem';

const HEAVY_ELEMENTS = ELEMENT_SYMBOLS.filter(element => element !== 'H');

function saturateRows(rows: AtomRow[]) {
  return extractStructure(unwrapEdit(addHydrogens(buildSystem(rows))).atoms);
}

it.each(HEAVY_ELEMENTS)('fills the valence of a lone %s at 1.0–1.1 Å', element => {
  const { elements, positions } = saturateRows([[element, 1, 2, 3]]);

  const lengths = elements.slice(1).map((_, index) => computeDistance(positions, 0, index + 1));
  expect(lengths).toEqual(Array(ELEMENTS[element].valence).fill(expect.closeTo(1.05, 1)));
});

it('gives methane 1.09 Å bonds', () => {
  expect(computeDistance(saturateRows([['C', 0, 0, 0]]).positions, 0, 4)).toBeCloseTo(1.09);
});

it.each([
  ['C', 109.47],
  ['N', 109.47],
  ['O', 109.47],
  ['B', 120],
] as const)('spreads the hydrogens of a lone %s at %d°', (element, expectedDegrees) => {
  const { elements, positions } = saturateRows([[element, 0, 0, 0]]);

  for (let first = 1; first < elements.length; first++) {
    for (let second = first + 1; second < elements.length; second++) {
      expect(computeAngleDegrees(positions, first, 0, second)).toBeCloseTo(expectedDegrees);
    }
  }
});

it('builds staggered ethane from two carbons', () => {
  const { positions } = saturateRows([
    ['C', 0, 0, 0],
    ['C', 1.54, 0, 0],
  ]);

  // The nearest hydrogen on the other carbon is 2.49 Å away when staggered, 2.27 Å when eclipsed.
  const distances = [5, 6, 7].map(atomIndex => computeDistance(positions, 2, atomIndex));
  expect(Math.min(...distances)).toBeCloseTo(2.49);
});

it.each([
  ['ethene', 'C2H6'],
  ['benzene', 'C6H12'],
  ['carbon-dioxide', 'CH4O2'],
  ['nitrogen', 'H4N2'],
])('saturates the multiple bonds of %s', (name, expectedFormula) => {
  const { atoms } = unwrapEdit(addHydrogens(createSystem(getLibraryMolecule(name).structure)));

  expect(findSpecies(extractStructure(atoms))).toEqual({ [expectedFormula]: 1 });
});

it('restores the hydrogen that was removed from methane', () => {
  const methane = createSystem(getLibraryMolecule('methane').structure);

  const { atoms } = unwrapEdit(addHydrogens({ ...methane, atoms: methane.atoms.slice(0, 4) }));

  const { positions } = extractStructure([atoms[4], methane.atoms[4]]);
  expect(computeDistance(positions, 0, 1)).toBeLessThan(0.01);
});

it('keeps the hydrogens of two facing radicals apart', () => {
  const createMethyl = (sign: number): AtomRow[] => [
    ['C', sign * 1.1, 0, 0],
    ['H', sign * 1.46, 1.03, 0],
    ['H', sign * 1.46, -0.51, 0.89],
    ['H', sign * 1.46, -0.51, -0.89],
  ];

  const { positions } = saturateRows([...createMethyl(1), ...createMethyl(-1)]);

  expect(computeDistance(positions, 8, 9)).toBeGreaterThan(0.5);
});

it('points hydrogens away from the walls of a box', () => {
  const rows: AtomRow[] = [
    ['Cl', 0, 5, 0],
    ['Cl', 0, -5, 0],
  ];

  const result = addHydrogens(buildSystem(rows, { boxEnabled: true, boxLength: 10 }));

  expect(unwrapEdit(result).atoms.map(atom => atom.y)).toEqual([5, -5, 3.91, -3.91]);
});

it('does not add to a lone hydrogen', () => {
  const result = addHydrogens(buildSystem([['H', 0, 0, 0]]));

  expect(result).toEqual({ ok: false, refusal: 'valencesFilled' });
});

it('refuses to exceed 300 atoms', () => {
  const system = buildSystem([['C', -5, 0, 0], ...createLatticeRows(296)]);

  expect(addHydrogens(system)).toEqual({ ok: false, refusal: 'tooManyAtoms' });
});

it('adds nothing on a second press, for any structure', () => {
  const property = fc.property(generateStructures(20, 3), structure => {
    fc.pre(findOverlaps(structure.positions).length === 0);
    const first = addHydrogens(createSystem(structure));

    const second = first.ok ? addHydrogens(first.system) : first;

    expect(second).toEqual({ ok: false, refusal: 'valencesFilled' });
  });

  fc.assert(property, SEEDED);
});

describe('describeAddedHydrogens', () => {
  function describeAddition(system: SystemState): string {
    return describeAddedHydrogens(
      perceiveSystem(system).topology.molecules,
      perceiveSystem(unwrapEdit(addHydrogens(system))).topology.molecules
    );
  }

  it('describes the change in formula', () => {
    expect(describeAddition(createLibrarySystem('benzene'))).toBe('Added 6 H: C₆H₆ → C₆H₁₂');
  });

  it('uses the labels of the species chips', () => {
    expect(describeAddition(createLibrarySystem('ethanal'))).toBe('Added 2 H: CH₃CHO → C₂H₅OH');
  });

  it('omits molecules that gained no hydrogen', () => {
    const system = createLibrarySystem('ethene', 'water', 'ethene');

    expect(describeAddition(system)).toBe('Added 4 H: 2 C₂H₄ → 2 C₂H₆');
  });

  it('counts the molecules when more than three species changed', () => {
    const system = createLibrarySystem('ethene', 'ethanal', 'oxygen', 'benzene');

    expect(describeAddition(system)).toBe('Added 12 H to 4 molecules');
  });
});
