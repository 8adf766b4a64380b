import { BondTracker } from '@/src/engine/analysis/BondTracker';

/** Moves two H atoms symmetrically through `distances`, and returns whether each has a bond. */
function trackBond(distances: number[]): boolean[] {
  const tracker = new BondTracker(['H', 'H']);
  return distances.map(distance => {
    tracker.updateBonds(Float64Array.of(-distance / 2, 0, 0, distance / 2, 0, 0));
    return tracker.listBonds().length > 0;
  });
}

describe('BondTracker', () => {
  it.each([30, 32, 37, 45, 100])('finds the bond at once after %i steps of 0.1 Å', stepCount => {
    const distances = Array.from({ length: stepCount }, (_, index) => 0.1 * (stepCount - index));

    expect(trackBond(distances)).toEqual(distances.map(distance => distance < 1.2 * 0.74));
  });

  it('breaks a bond whose atoms jump far apart', () => {
    expect(trackBond([0.74, 20, 1])).toEqual([true, false, false]);
  });
});
