import { computeLength } from '@/src/chemistry/vector';
import { computePrincipalOrientation } from '@/src/features/viewer/camera/principalOrientation';

const RECTANGLE_IN_YZ_PLANE = Float64Array.of(0, -1, -3, 0, 1, -3, 0, -1, 3, 0, 1, 3);

it('looks at a planar structure from its face', () => {
  const { back } = computePrincipalOrientation(RECTANGLE_IN_YZ_PLANE);

  expect(Math.abs(back[0])).toBeGreaterThan(0.8);
});

it('lays the longest axis across the screen', () => {
  const { right } = computePrincipalOrientation(RECTANGLE_IN_YZ_PLANE);

  expect(Math.abs(right[2])).toBeGreaterThan(0.8);
});

it.each([
  { name: 'no atoms', positions: [] },
  { name: 'one atom', positions: [1, 2, 3] },
  { name: 'a linear molecule', positions: [0, -1.2, 0, 0, 0, 0, 0, 1.2, 0] },
])('returns orthonormal axes for $name', ({ positions }) => {
  const { right, up, back } = computePrincipalOrientation(Float64Array.from(positions));

  expect([right, up, back].map(computeLength)).toEqual(Array(3).fill(expect.closeTo(1, 6)));
});
