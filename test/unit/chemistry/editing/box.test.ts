import { addAtom, describeRefusal, setBox } from '@/src/chemistry/editing';
import { EMPTY_SYSTEM } from '@/src/chemistry/system';
import { buildSystem, unwrapEdit } from '@/test/support/chemistry';

function buildRow(xCoordinates: number[]) {
  return buildSystem(xCoordinates.map(x => ['H', x, 0, 0]));
}

it('does not move atoms that are inside the box', () => {
  const system = buildRow([3, 5]);

  expect(unwrapEdit(setBox(system, true, 10))).toEqual({
    ...system,
    boxEnabled: true,
    boxLength: 10,
  });
});

it('centres the bounding box, so that an asymmetric structure fits', () => {
  const { atoms } = unwrapEdit(setBox(buildRow([20, 21, 22, 30]), true, 10));

  expect(atoms.map(atom => atom.x)).toEqual([-5, -4, -3, 5]);
});

it('refuses a box that is narrower than the structure', () => {
  const result = setBox(buildRow([0, 10.1]), true, 10);

  expect(!result.ok && describeRefusal(result.refusal)).toBe('Structure larger than box');
});

it('accepts any length in range while the box is off', () => {
  expect(unwrapEdit(setBox(buildRow([0, 50]), false, 5)).boxLength).toBe(5);
});

it.each([4.9, 101, NaN])('refuses a length of %d Å', boxLength => {
  expect(setBox(EMPTY_SYSTEM, true, boxLength)).toEqual({
    ok: false,
    refusal: 'boxLengthOutOfRange',
  });
});

it('recentres the system when an atom is added outside the box', () => {
  const system = buildSystem([['C', 4.5, 0, 0]], { boxEnabled: true, boxLength: 10 });

  const result = addAtom(system, 'C', { nearestAtomIndex: 0, position: [9, 0, 0] });

  expect(unwrapEdit(result).atoms.map(atom => atom.x)).toEqual([-0.75, 0.75]);
});
