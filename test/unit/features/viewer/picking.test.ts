import { createStructure, type AtomRow } from '@/src/chemistry/structure';
import { WORLD_ORIENTATION } from '@/src/features/viewer/camera/orientation';
import { pickAtom } from '@/src/features/viewer/camera/picking';
import type { Projection } from '@/src/features/viewer/camera/projection';
import { getBallRadius } from '@/src/features/viewer/scene/radii';

/** 10 points per Å in the plane z = 0, with the world origin at the screen origin. */
const PROJECTION: Projection = {
  center: [0, 0, 0],
  origin: { x: 0, y: 0 },
  orientation: WORLD_ORIENTATION,
  distance: 100,
  focalLength: 1000,
};

const HYDROGEN: AtomRow = ['H', 0, 0, 0];

function pickAt(rows: AtomRow[], x: number, y: number, atomScale = 1) {
  return pickAtom(
    createStructure(rows),
    PROJECTION,
    { x, y },
    atomIndex => atomScale * getBallRadius(rows[atomIndex][0])
  );
}

it('gives a small atom a touch target of 44 pt', () => {
  expect(pickAt([HYDROGEN], 21.9, 0).atomIndex).toBe(0);
});

it('reports only the nearest atom outside every touch target', () => {
  expect(pickAt([['C', 20, 0, 0], HYDROGEN], 30, 0)).toMatchObject({
    atomIndex: null,
    nearestAtomIndex: 1,
  });
});

it('grows the touch target with the atom scale', () => {
  expect(pickAt([['Na', 0, 0, 0]], 25, 0, 3).atomIndex).toBe(0);
});

it('picks the front one of two overlapping atoms', () => {
  expect(pickAt([HYDROGEN, ['C', 0.2, 0, 2]], 0, 0).atomIndex).toBe(1);
});

it('prefers the atom under the finger to one in front beside it', () => {
  expect(pickAt([['C', 1.5, 0, 5], HYDROGEN], 0, 0).atomIndex).toBe(1);
});

it('ignores an atom behind the camera', () => {
  expect(pickAt([['C', 0, 0, 150]], 0, 0).nearestAtomIndex).toBeNull();
});

it('places a hit on the front surface of the atom', () => {
  expect(pickAt([HYDROGEN], 0, 0).position[2]).toBeCloseTo(getBallRadius('H'));
});

it('places a miss in the screen-parallel plane through the nearest atom', () => {
  expect(pickAt([['C', 0, 0, 50]], 100, -40).position).toEqual([5, 2, 50]);
});

it('places a tap on an empty scene in the plane through the view centre', () => {
  expect(pickAt([], 100, 40)).toMatchObject({
    atomIndex: null,
    nearestAtomIndex: null,
    position: [10, -4, 0],
  });
});

it('reports the direction from the tap toward the camera', () => {
  expect(pickAt([], 0, 0).viewDirection).toEqual([0, 0, 1]);
});
