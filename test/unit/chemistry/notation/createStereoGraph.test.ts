import type { ElementSymbol } from '@/src/chemistry/elements';
import type { ConnectionTable, TableBond } from '@/src/chemistry/formats/types';
import { getLibraryStructure, listLibraryEntries } from '@/src/chemistry/library';
import { createStereoGraph } from '@/src/chemistry/notation/createStereoGraph';
import { matchesGraph } from '@/src/simulation/conformer/matchesGraph';

/** Returns a ring of aromatic bonds, with a carbonyl oxygen on each of `carbonylIndices`. */
function createAromaticRing(symbols: string, carbonylIndices: number[] = []): ConnectionTable {
  const ringSize = symbols.length;
  const elements = [...symbols, ...carbonylIndices.map(() => 'O')] as ElementSymbol[];
  const ringBonds = [...symbols].map((_, index): TableBond => ({
    atomIndices: [index, (index + 1) % ringSize],
    type: 'aromatic',
  }));
  const carbonylBonds = carbonylIndices.map((carbonIndex, index): TableBond => ({
    atomIndices: [carbonIndex, ringSize + index],
    type: 'double',
  }));
  return {
    atoms: elements.map((element, index) => ({
      line: index + 1,
      element,
      position: [Math.cos(index), Math.sin(index), 0],
      formalCharge: 0,
      radicalCode: 0,
      valence: null,
    })),
    bonds: [...ringBonds, ...carbonylBonds],
    is3d: false,
  };
}

it('reads from each stereo SMILES of the library the configuration that RDKit built', () => {
  const entries = listLibraryEntries().filter(entry => /[@/]/.test(entry.smiles));

  const matchingEntries = entries.filter(entry => {
    const result = createStereoGraph({ smiles: entry.smiles });
    return result.ok && matchesGraph(getLibraryStructure(entry).positions, result.graph);
  });

  expect(matchingEntries.map(entry => entry.name)).toEqual(entries.map(entry => entry.name));
});

it.each([
  ['pyridinium', 'c1cc[nH+]cc1', 3],
  ['imidazolium', 'c1c[nH+]c[nH]1', 2],
  ['cyclopentadienide', 'c1cc[cH-]c1', 2],
  ['benzene with atom classes', '[cH:1]1[cH:2][cH:3][cH:4][cH:5][cH:6]1', 3],
])('finds the double bonds of %s', (_name, smiles, expectedCount) => {
  const result = createStereoGraph({ smiles });

  const bonds = result.ok ? result.graph.bonds : [];
  expect(bonds.filter(bond => bond.order === 2)).toHaveLength(expectedCount);
});

describe('a ring of aromatic bonds', () => {
  it.each([
    ['pyrazine', createAromaticRing('NCCNCC'), 'NCCNCCHHHH'],
    ['imidazole', createAromaticRing('NCNCC'), 'NCNCCHHHH'],
    ['uracil', createAromaticRing('NCNCCC', [1, 3]), 'NCNCCCOOHHHH'],
  ])('gets the hydrogens of %s', (_name, table, expectedSymbols) => {
    expect(createStereoGraph(table)).toMatchObject({ graph: { elements: [...expectedSymbols] } });
  });

  it('is refused when two N–H would become N=N, as in maleic hydrazide', () => {
    expect(createStereoGraph(createAromaticRing('NNCCCC', [2, 5]))).toMatchObject({
      errors: [{ code: 'ambiguousAromaticRing', line: 1 }],
    });
  });
});
