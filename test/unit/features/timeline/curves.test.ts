import { computeCurves, MAX_CURVE_POINT_COUNT } from '@/src/features/timeline/recording/curves';
import { computeTemperature } from '@/src/simulation/kinetics';
import { recordHydrogenTransfer } from '@/test/support/trajectories';

describe('computeCurves', () => {
  it('gives the energies as changes since the start', () => {
    expect(computeCurves(recordHydrogenTransfer(100)).at(-1)).toEqual({
      timePs: 0.05,
      potentialEnergyEv: -100,
      kineticEnergyEv: 50,
      totalEnergyEv: -50,
      temperatureK: computeTemperature(51, 3),
    });
  });

  it('keeps its reference after the first sample is overwritten', () => {
    const point = computeCurves(recordHydrogenTransfer(1000, 10)).at(-1);

    expect(point?.potentialEnergyEv).toBe(-1000);
  });

  it('gives a short recording one point per sample', () => {
    const times = computeCurves(recordHydrogenTransfer(20)).map(point => point.timePs);

    expect(times).toEqual([0, 0.005, 0.01]);
  });

  it.each([1590, 1600, 6390])('limits the point count at step %d', lastStep => {
    const points = computeCurves(recordHydrogenTransfer(lastStep, 636));

    expect(points.length).toBeLessThanOrEqual(MAX_CURVE_POINT_COUNT);
  });

  it('keeps its inner points as the ring buffer advances', () => {
    const before = computeCurves(recordHydrogenTransfer(8000, 500));
    const after = computeCurves(recordHydrogenTransfer(8010, 500));

    expect(after.slice(1, -1)).toEqual(before.slice(1, -1));
  });
});
