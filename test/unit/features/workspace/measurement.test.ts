import { describeMeasurement, toggleMeasuredAtom } from '@/src/features/workspace/measurement';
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

it('deselects an atom that is tapped again', () => {
  expect(toggleMeasuredAtom(['a', 'b'], 'a')).toEqual(['b']);
});

it('starts a new measurement at the fourth atom', () => {
  expect(toggleMeasuredAtom(['a', 'b', 'c'], 'd')).toEqual(['d']);
});
