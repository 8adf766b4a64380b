import fc from 'fast-check';

import { BOND_FACTOR, findBonds, sumCovalentRadii } from '@/src/chemistry/bonds';
import { findOverlaps } from '@/src/chemistry/contacts';
import { computeDistance } from '@/src/chemistry/geometry';
import { createStructure, EMPTY_STRUCTURE, type Structure } from '@/src/chemistry/structure';
import { formatPairs, generateStructures, SEEDED } from '@/test/support/chemistry';

function createCarbonPair(distance: number): Structure {
  return createStructure([
    ['C', 0, 0, 0],
    ['C', distance, 0, 0],
  ]);
}

function findBondsByBruteForce({ elements, positions }: Structure): number[] {
  return elements.flatMap((first, a) =>
    elements.flatMap((second, b) =>
      a < b && computeDistance(positions, a, b) < BOND_FACTOR * sumCovalentRadii(first, second)
        ? [a, b]
        : []
    )
  );
}

describe('findBonds', () => {
  it.each([
    { distance: 1.84, bonds: ['0-1'], stretchedBonds: [] },
    { distance: 1.85, bonds: [], stretchedBonds: ['0-1'] },
    { distance: 2.3, bonds: [], stretchedBonds: ['0-1'] },
    { distance: 2.32, bonds: [], stretchedBonds: [] },
  ])('classifies two carbons $distance Å apart', ({ distance, bonds, stretchedBonds }) => {
    const result = findBonds(createCarbonPair(distance));

    expect(formatPairs(result.bonds)).toEqual(bonds);
    expect(formatPairs(result.stretchedBonds)).toEqual(stretchedBonds);
  });

  it('finds no stretched bond between atoms that share a bonded neighbour', () => {
    const ozone = createStructure([
      ['O', 0, 0.67, 0],
      ['O', -1.08, 0, 0],
      ['O', 1.08, 0, 0],
    ]);

    expect(findBonds(ozone).stretchedBonds).toHaveLength(0);
  });

  it('finds no bonds in an empty structure', () => {
    expect(findBonds(EMPTY_STRUCTURE).bonds).toHaveLength(0);
  });

  it('agrees with a comparison of every pair', () => {
    const property = fc.property(generateStructures(60, 4), structure => {
      expect(formatPairs(findBonds(structure).bonds)).toEqual(
        formatPairs(findBondsByBruteForce(structure))
      );
    });

    fc.assert(property, SEEDED);
  });
});

describe('findOverlaps', () => {
  it('reports atoms closer than 0.5 Å', () => {
    expect(findOverlaps(createCarbonPair(0.499).positions)).toEqual([0, 1]);
  });

  it('allows atoms exactly 0.5 Å apart', () => {
    expect(findOverlaps(createCarbonPair(0.5).positions)).toEqual([]);
  });
});
