import fc from 'fast-check';

import { readText } from '@/scripts/cli/xyzInput';
import { describeFormatError, type TextContent } from '@/src/chemistry/formats';
import { formatHillFormula } from '@/src/chemistry/formula';
import {
  computeAngleDegrees,
  computeDihedralDegrees,
  computeDistance,
} from '@/src/chemistry/geometry';
import { LACTATE_MOL, METHYLPYRROLE_MOL } from '@/test/fixtures/formats';
import { SEEDED } from '@/test/support/chemistry';

function buildContent(text: string): TextContent {
  const result = readText(text);
  if (!result.ok) {
    throw new Error(describeFormatError(result.errors[0]).message);
  }
  return result;
}

function buildPositions(text: string): Float64Array {
  return buildContent(text).structure.positions;
}

it.each([
  ['CC(=O)Oc1ccccc1C(=O)O', 'C9H8O4', 0],
  ['c1cc[nH]c1', 'C4H5N', 0],
  ['[NH4+]', 'H4N', 1],
  ['[CH3]', 'CH3', 0],
  ['O=[N]=O', 'NO2', 0],
  ['[H][H]', 'H2', 0],
  ['[Cl-]', 'Cl', -1],
  [LACTATE_MOL, 'C3H5O3', -1],
  [METHYLPYRROLE_MOL, 'C5H7N', 0],
])('gives input %# its hydrogens and its charge', (text, formula, charge) => {
  const content = buildContent(text);

  expect([formatHillFormula(content.structure.elements), content.charge]).toEqual([
    formula,
    charge,
  ]);
});

// The atoms are a stereocentre's three highest substituents in CIP order, and then the centre.
it.each([
  ['(S)-alanine', 'N[C@@H](C)C(=O)O', [0, 3, 2, 1], 'S'],
  ['(R)-alanine', 'N[C@H](C)C(=O)O', [0, 3, 2, 1], 'R'],
  ['a solid wedge', LACTATE_MOL, [2, 3, 0, 1], 'R'],
  ['a hashed wedge', LACTATE_MOL.replace('3  1  1', '3  1  6'), [2, 3, 0, 1], 'S'],
])('builds the stereocentre of %s', (_name, text, atomIndices, descriptor) => {
  const degrees = computeDihedralDegrees(buildPositions(text), atomIndices);

  expect(degrees > 0 ? 'R' : 'S').toBe(descriptor);
});

it.each([
  ['trans-but-2-ene', 'C/C=C/C', 180],
  ['cis-but-2-ene', 'C/C=C\\C', 0],
  ['an (E)-imine', '[H]/N=C/C', 180],
  ['a (Z)-imine', '[H]/N=C\\C', 0],
  ['anti butane', 'CCCC', 180],
  ['a trans amide', 'CNC(C)=O', 180],
])('builds %s', (_name, smiles, expectedDegrees) => {
  const degrees = Math.abs(computeDihedralDegrees(buildPositions(smiles), [0, 1, 2, 3]));

  expect(Math.abs(degrees - expectedDegrees)).toBeLessThan(15);
});

it('gives an allene’s substituents the handedness of a stereocentre with the same mark', () => {
  const allene = computeDihedralDegrees(buildPositions('FC(Cl)=[C@]=C(Br)I'), [0, 2, 5, 6]);
  const center = computeDihedralDegrees(buildPositions('F[C@](Cl)(Br)I'), [0, 2, 3, 4]);

  expect(Math.sign(allene)).toBe(Math.sign(center));
});

it('builds cyclohexane as a chair', () => {
  const positions = buildPositions('C1CCCCC1');

  const torsions = [0, 1, 2].map(start =>
    Math.abs(computeDihedralDegrees(positions, [start, start + 1, start + 2, start + 3]))
  );

  expect(Math.min(...torsions)).toBeGreaterThan(45);
});

it('gives a hypervalent atom its VSEPR shape', () => {
  expect(computeAngleDegrees(buildPositions('I[I-]I'), 0, 1, 2)).toBeGreaterThan(170);
});

it('puts a counter-ion beside the charged atom', () => {
  expect(computeDistance(buildPositions('CCCC(=O)[O-].[Na+]'), 5, 6)).toBeLessThan(2.6);
});

it('keeps a zwitterion’s protons on its nitrogen', () => {
  const positions = buildPositions('[NH3+]CC(=O)[O-]');

  const distances = [5, 6, 7].map(hydrogenIndex => computeDistance(positions, 0, hydrogenIndex));

  expect(Math.max(...distances)).toBeLessThan(1.15);
});

describe('a 3D file with implicit hydrogens', () => {
  const METHANOL_MOL = '\n\n\n2 1 V2000\n1 2 3 C\n1 2 4.43 O\n1 2 1\nM  END';

  it('keeps the positions that it has', () => {
    expect([...buildPositions(METHANOL_MOL).slice(0, 6)]).toEqual([1, 2, 3, 1, 2, 4.43]);
  });

  it('gets tetrahedral hydrogens', () => {
    expect(computeAngleDegrees(buildPositions(METHANOL_MOL), 2, 0, 3)).toBeCloseTo(109.5, -1);
  });
});

it.each([
  ['C(C)(C)(C)(C)C', 'Line 1: carbon has too many bonds'],
  ['[K+].[Cl-]', 'Line 1: unknown element “K”'],
  ['c1ccnc1', 'do not form an aromatic ring'],
  ['C'.repeat(100), 'more than 300 atoms (302)'],
  ['[O-2].[O-2].[O-2]', 'The charges add up to −6'],
])('refuses SMILES %# with its cause', (smiles, message) => {
  expect(() => buildContent(smiles)).toThrow(message);
});

it('returns finite positions or an error for any small SMILES', () => {
  const unit = fc.constantFrom(
    'C',
    '=C',
    '#N',
    'O',
    '(F)',
    'S',
    'C1',
    '[C@H]',
    '.[Na+]',
    '[H]',
    'B'
  );
  const property = fc.property(fc.string({ unit, maxLength: 5 }), suffix => {
    const result = readText(`SMILES: C${suffix}`);

    expect(
      result.ok ? result.structure.positions.every(Number.isFinite) : result.errors.length > 0
    ).toBe(true);
  });

  fc.assert(property, { ...SEEDED, numRuns: 40 });
});
