import { NeighborList } from '@/src/engine/analysis/NeighborList';

/** Moves two atoms of radius 0.5 Å through `distances`, and returns whether each lists the pair. */
function trackPair(distances: number[]): boolean[] {
  const list = new NeighborList([0.5, 0.5]);
  return distances.map(
    distance => list.listPairs(Float64Array.of(-distance / 2, 0, 0, distance / 2, 0, 0)).length > 0
  );
}

describe('NeighborList', () => {
  it.each([30, 32, 37, 45, 100])('lists a pair in reach after %i steps of 0.1 Å', stepCount => {
    const distances = Array.from(
      { length: stepCount },
      (_, index) => 0.89 + 0.1 * (stepCount - index)
    );

    expect(trackPair(distances).at(-1)).toBe(true);
  });

  it('follows atoms that jump apart and back', () => {
    expect(trackPair([0.74, 20, 0.9])).toEqual([true, false, true]);
  });
});
