import { EMPTY_TOPOLOGY } from '@/src/chemistry/topology';
import { interpolateProfile, snapToPoint } from '@/src/features/experiments/profile';

const POINTS = [
  { value: 0, energyKjPerMol: 0 },
  { value: 0.2, energyKjPerMol: 100 },
  { value: 1, energyKjPerMol: -20 },
].map((point, index) => ({
  ...point,
  positions: Float64Array.of(index, 0, 0),
  topology: EMPTY_TOPOLOGY,
}));

it.each(POINTS)('returns the computed point at the value $value', point => {
  expect(interpolateProfile(POINTS, point.value)).toEqual(point);
});

it('interpolates between unevenly spaced points', () => {
  const { energyKjPerMol, positions } = interpolateProfile(POINTS, 0.6);

  expect([energyKjPerMol, positions[0]]).toEqual([expect.closeTo(40), expect.closeTo(1.5)]);
});

it('snaps only a value that is close to a computed point', () => {
  expect([0.21, 0.3].map(value => snapToPoint(POINTS, value))).toEqual([0.2, 0.3]);
});

it('snaps to the peak from farther away than to another point', () => {
  expect([snapToPoint(POINTS, 0.22), snapToPoint(POINTS, 0.22, POINTS[1])]).toEqual([0.22, 0.2]);
});
