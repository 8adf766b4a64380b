import {
  EMPTY_BOND_SELECTION,
  selectBondAtom,
  sortAlongChain,
} from '@/src/features/experiments/selection';
import { createLibrarySystem, perceiveSystem } from '@/test/support/librarySystem';

const { topology } = perceiveSystem(createLibrarySystem('Hydrogen', 'Ethene'));

function selectAtoms(atomIndices: number[]) {
  return atomIndices.reduce(
    (selection, atomIndex) => selectBondAtom(selection, atomIndex, topology),
    EMPTY_BOND_SELECTION
  );
}

it('breaks a bonded pair', () => {
  expect(selectAtoms([1, 0]).bonds).toEqual([{ kind: 'break', atoms: [1, 0] }]);
});

it('forms a pair that has no bond', () => {
  expect(selectAtoms([0, 2]).bonds).toEqual([{ kind: 'form', atoms: [0, 2] }]);
});

it('deselects an atom at its second tap', () => {
  expect(selectAtoms([0, 0])).toEqual(EMPTY_BOND_SELECTION);
});

it('removes a pair that is chosen again in either order', () => {
  expect(selectAtoms([0, 2, 2, 0])).toEqual(EMPTY_BOND_SELECTION);
});

it('ignores a seventh pair', () => {
  const taps = [1, 2, 3, 4, 5, 6, 7].flatMap(atomIndex => [0, atomIndex]);

  expect(selectAtoms(taps).bonds).toHaveLength(6);
});

describe('sortAlongChain', () => {
  const butane = perceiveSystem(createLibrarySystem('Butane')).topology;

  it('makes the central atom the vertex of an angle', () => {
    expect(sortAlongChain([1, 0, 2], butane)).toEqual([0, 1, 2]);
  });

  it('makes the central bond the axis of a dihedral', () => {
    expect(sortAlongChain([1, 2, 3, 0], butane)).toEqual([3, 2, 1, 0]);
  });

  it('keeps the order of atoms that form no chain', () => {
    expect(sortAlongChain([3, 0, 1], butane)).toEqual([3, 0, 1]);
  });
});
