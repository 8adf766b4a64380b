import { describeMeasurement, toggleMeasuredAtom } from '@/src/chemistry/measurement';
import { buildSystem } from '@/test/support/chemistry';

const { atoms } = buildSystem([
  ['H', 1.25, 0, 0],
  ['O', 0, 0, 0],
  ['Cl', 0, 2, 0],
]);

it('describes two atoms by their distance', () => {
  expect(describeMeasurement(atoms.slice(0, 2))).toBe('H–O 1.25 Å');
});

it('describes three atoms by the angle at the second', () => {
  expect(describeMeasurement(atoms)).toBe('H–O–Cl 90.0°');
});

it.each([
  { y: 1, z: Math.sqrt(3), expectedAngle: '60.0°' },
  { y: 1, z: -Math.sqrt(3), expectedAngle: '−60.0°' },
  { y: -1, z: -1e-6, expectedAngle: '180.0°' },
])('describes four atoms by their dihedral of $expectedAngle', ({ y, z, expectedAngle }) => {
  const peroxide = buildSystem([
    ['H', 0, 1, 0],
    ['O', 0, 0, 0],
    ['O', 1.5, 0, 0],
    ['H', 1.5, y, z],
  ]);

  expect(describeMeasurement(peroxide.atoms)).toBe(`H–O–O–H ${expectedAngle}`);
});

it('deselects an atom that is tapped again', () => {
  expect(toggleMeasuredAtom(['a', 'b'], 'a')).toEqual(['b']);
});

it('starts a new measurement at the fifth atom', () => {
  expect(toggleMeasuredAtom(['a', 'b', 'c', 'd'], 'e')).toEqual(['e']);
});
