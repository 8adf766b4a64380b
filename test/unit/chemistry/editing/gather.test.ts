import { gatherInBox, isDispersed } from '@/src/chemistry/editing';
import { computeDistance } from '@/src/chemistry/geometry';
import { findSpecies } from '@/src/chemistry/species';
import { concatenateStructures, translateStructure } from '@/src/chemistry/structure';
import { createSystem, extractStructure } from '@/src/chemistry/system';
import { perceiveTopology } from '@/src/chemistry/topology';
import { unwrapEdit } from '@/test/support/chemistry';
import { WATER } from '@/test/support/simulation';

/** Returns water molecules at `offsets` Å along x. */
function createWaterRow(offsets: number[]) {
  const structure = offsets
    .map(x => translateStructure(WATER, [x, 0, 0]))
    .reduce(concatenateStructures);
  return [createSystem(structure), perceiveTopology(structure, 0).molecules] as const;
}

function gatherWaterRow(offsets: number[]) {
  const { atoms, ...box } = unwrapEdit(gatherInBox(...createWaterRow(offsets)));
  return { ...box, ...extractStructure(atoms) };
}

it.each([
  [8, false],
  [16, true],
])('reports two molecules %i Å apart as dispersed: %s', (distance, expected) => {
  expect(isDispersed(...createWaterRow([0, distance]))).toBe(expected);
});

describe('gatherInBox', () => {
  it('brings distant molecules into a 10 Å box', () => {
    const { boxEnabled, boxLength, positions } = gatherWaterRow([500, 20, -300]);

    expect([boxEnabled, boxLength]).toEqual([true, 10]);
    expect(Math.max(...positions.map(Math.abs))).toBeLessThanOrEqual(5);
  });

  it('keeps 100 molecules from one direction intact and separate', () => {
    const offsets = Array.from({ length: 100 }, (_, index) => 20 * index);

    expect(findSpecies(gatherWaterRow(offsets))).toEqual({ H2O: 100 });
  });

  it('keeps the arrangement of molecules that are already close', () => {
    expect(computeDistance(gatherWaterRow([0, 2.8, 60]).positions, 0, 3)).toBeCloseTo(2.8);
  });
});
