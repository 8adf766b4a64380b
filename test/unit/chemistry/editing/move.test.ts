import fc from 'fast-check';

import { findOverlaps } from '@/src/chemistry/contacts';
import { moveAtom } from '@/src/chemistry/editing';
import { extractStructure } from '@/src/chemistry/system';
import { buildSystem, createLatticeRows, SEEDED } from '@/test/support/chemistry';

const pair = buildSystem([
  ['C', 0, 0, 0],
  ['O', 2, 0, 0],
]);

it('moves only the given atom to a free target', () => {
  expect(moveAtom(pair, 0, [4, 0, 0]).atoms).toEqual([{ ...pair.atoms[0], x: 4 }, pair.atoms[1]]);
});

it('stops just short of 0.5 Å from an atom that occupies the target', () => {
  expect(moveAtom(pair, 0, [2, 0, 0]).atoms[0].x).toBeCloseTo(1.499, 6);
});

it('slides along a wall of the box', () => {
  const boxed = { ...pair, boxEnabled: true, boxLength: 10 };

  expect(moveAtom(boxed, 0, [-9, 3, 0]).atoms[0]).toMatchObject({ x: -5, y: 3, z: 0 });
});

it('creates no overlap along any drag', () => {
  const lattice = buildSystem(createLatticeRows(27, 0.9));
  const coordinate = fc.integer({ min: 0, max: 180 }).map(value => value / 100);
  const targets = fc.array(fc.tuple(coordinate, coordinate, coordinate));

  const property = fc.property(targets, path => {
    const { atoms } = path.reduce((system, target) => moveAtom(system, 13, target), lattice);

    expect(findOverlaps(extractStructure(atoms).positions)).toEqual([]);
  });

  fc.assert(property, SEEDED);
});
