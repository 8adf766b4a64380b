import {
  computeAngleDegrees,
  computeCentroid,
  computeDihedralDegrees,
  computeDistance,
  computeExtent,
} from '@/src/chemistry/geometry';

const RIGHT_TRIANGLE = [0, 0, 0, 3, 0, 0, 0, 0, -4];

it('computes a dihedral angle', () => {
  const positions = [1, 0, 0, 0, 0, 0, 0, 0, 1, 1, -1, 1];

  expect(computeDihedralDegrees(positions, [0, 1, 2, 3])).toBeCloseTo(-45);
});

it('computes a distance', () => {
  expect(computeDistance(RIGHT_TRIANGLE, 1, 2)).toBe(5);
});

it('computes the angle at the middle atom', () => {
  expect(computeAngleDegrees(RIGHT_TRIANGLE, 0, 1, 2)).toBeCloseTo(53.13);
});

it('computes the centroid', () => {
  expect(computeCentroid(RIGHT_TRIANGLE)).toEqual([1, 0, expect.closeTo(-4 / 3)]);
});

it('computes the bounding box', () => {
  expect(computeExtent(RIGHT_TRIANGLE)).toEqual({
    min: [0, 0, -4],
    max: [3, 0, 0],
    center: [1.5, 0, -2],
    size: [3, 0, 4],
  });
});

it('centres an empty structure on the origin', () => {
  expect(computeCentroid([])).toEqual([0, 0, 0]);
  expect(computeExtent([]).center).toEqual([0, 0, 0]);
});
