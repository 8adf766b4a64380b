import { readText } from '@/scripts/cli/xyzInput';
import type { TextContent } from '@/src/chemistry/formats';
import { createSkeletalDrawing } from '@/src/chemistry/notation/skeletalDrawing';
import { perceiveTopology } from '@/src/chemistry/topology';

function drawLastMolecule(smiles: string) {
  const { structure, charge } = readText(`SMILES: ${smiles}`) as TextContent;
  const { molecules } = perceiveTopology(structure, charge);
  return createSkeletalDrawing(structure, molecules[molecules.length - 1]);
}

it('folds hydrogens into the atoms of one molecule among several', () => {
  expect(drawLastMolecule('O.CC[NH3+]').atoms).toMatchObject([
    { atomIndex: 1, element: 'C', hydrogenCount: 3 },
    { atomIndex: 2, element: 'C', hydrogenCount: 2 },
    { atomIndex: 3, element: 'N', hydrogenCount: 3, formalCharge: 1 },
  ]);
});

it('draws benzene as a ring of unit bonds', () => {
  const { atoms, bonds } = drawLastMolecule('c1ccccc1');

  const lengths = bonds.map(({ atoms: [a, b] }) =>
    Math.hypot(atoms[a].x - atoms[b].x, atoms[a].y - atoms[b].y)
  );

  expect(lengths).toEqual(new Array(6).fill(expect.closeTo(1)));
});

it.each([
  ['C/C=C\\C', 2],
  ['C/C=C/C', Math.sqrt(7)],
])('keeps the double bond geometry of %s', (smiles, endDistance) => {
  const [first, , , last] = drawLastMolecule(smiles).atoms;

  expect(Math.hypot(first.x - last.x, first.y - last.y)).toBeCloseTo(endDistance);
});

it('draws mirror images with opposite wedges', () => {
  const wedges = ['N[C@H](C)C(=O)O', 'N[C@@H](C)C(=O)O'].flatMap(smiles =>
    drawLastMolecule(smiles).bonds.flatMap(bond => bond.wedge ?? [])
  );

  expect(wedges.sort()).toEqual(['down', 'up']);
});

it.each([
  ['[H][H]', 2],
  ['[H]', 1],
  ['[Na+].[OH-]', 3],
])('accounts for every atom of %s', (smiles, atomCount) => {
  const { atoms } = drawLastMolecule(smiles);

  expect(atoms.reduce((sum, atom) => sum + 1 + atom.hydrogenCount, 0)).toBe(atomCount);
});
