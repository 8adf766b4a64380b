import { listLibraryMolecules } from '@/scripts/topology/referenceSets';
import { hasReferenceLewisStructure } from '@/scripts/topology/lewisScore';
import { getLibraryMolecule } from '@/src/chemistry/library';
import { perceiveGraph, perceiveSmiles } from '@/test/support/topology';

function listSorted(values: number[]) {
  return values.filter(value => value !== 0).sort((a, b) => a - b);
}

it.each([
  ['N#N', [3]],
  ['O=C=O', [2, 2]],
  ['[C-]#[O+]', [3]],
  ['[N-]=[N+]=[N-]', [2, 2]],
  ['O=S(=O)=O', [2, 2, 2]],
  ['[O-]P([O-])([O-])=O', [1, 1, 1, 2]],
  ['FB(F)F', [1, 1, 1]],
])('gives %s the bond orders %j', (smiles, expected) => {
  expect(listSorted(perceiveSmiles(smiles)[0].bonds.map(bond => bond.order))).toEqual(expected);
});

it.each([
  ['C[N+](=O)[O-]', [-1, 1]],
  ['CS(C)(=O)=O', []],
  ['[NH3+][BH3-]', [-1, 1]],
  ['[O-]c1ccc([O-])cc1', [-1, -1]],
])('gives %s the formal charges %j', (smiles, expected) => {
  expect(listSorted(perceiveSmiles(smiles)[0].formalCharges)).toEqual(expected);
});

it.each([
  ['c1ccccc1', 6],
  ['c1ccc2cc3ccccc3cc2c1', 16],
  ['CC(=O)[O-]', 2],
  ['[O-][N+](=O)[O-]', 3],
  ['CC(=O)O', 0],
  ['C=CC=C', 0],
  ['C1=CC=CC=CC=C1', 0],
])('finds in %s %i delocalised bonds', (smiles, expected) => {
  expect(perceiveSmiles(smiles)[0].bonds.filter(bond => bond.isDelocalized)).toHaveLength(expected);
});

it.each([
  ['O', 2],
  ['N', 1],
  ['[Cl-]', 4],
  ['S(F)(F)(F)F', 1],
  ['Cl(F)(F)F', 2],
  ['[I-](I)I', 3],
])('gives the first atom of %s %i lone pairs', (smiles, expected) => {
  expect(perceiveSmiles(smiles)[0].lonePairCounts[0]).toBe(expected);
});

it.each([
  ['[CH2]C', 1],
  ['[O]', 2],
  ['[CH3+]', 0],
])('gives the first atom of %s %i unpaired electrons', (smiles, expected) => {
  expect(perceiveSmiles(smiles)[0].unpairedElectronCounts[0]).toBe(expected);
});

it('gives a molecule without a Lewis structure single bonds', () => {
  const [complex] = perceiveGraph(['Cl', 'H', 'Cl'], [0, 1, 0, 2]);

  expect(complex).toMatchObject({ hasLewisStructure: false, bonds: [{ order: 1 }, { order: 1 }] });
});

describe('the comparison with a SMILES', () => {
  it('holds for 98% of the library', () => {
    const molecules = listLibraryMolecules();

    expect(molecules.filter(hasReferenceLewisStructure).length / molecules.length).toBeGreaterThan(
      0.98
    );
  });

  it.each(['C=CO', 'C[CH+][O-]'])('fails for ethanal against %s', smiles => {
    const structure = getLibraryMolecule('Ethanal').structure;

    expect(hasReferenceLewisStructure({ smiles, charge: 0, structure })).toBe(false);
  });
});
