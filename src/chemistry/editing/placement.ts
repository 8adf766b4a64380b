import { computeExtent } from '../geometry';
import { MAX_ATOM_COUNT } from '../limits';
import { translateStructure, type Structure } from '../structure';
import { extractStructure, type Box, type SystemState } from '../system';
import { addScaledVector, normalizeVector, subtractVectors, type Vector3 } from '../vector';
import { appendStructure } from './atoms';
import { clampToBox } from './box';
import { getClearanceRadius } from './clearance';
import { refuseEdit, type EditResult } from './result';

const AXES: readonly Vector3[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** Toward the 6 faces and 8 corners of a cube. */
const SEARCH_DIRECTIONS: readonly Vector3[] = [
  ...AXES.flatMap(([x, y, z]): Vector3[] => [
    [x, y, z],
    [-x, -y, -z],
  ]),
  ...[1, -1].flatMap(x => [1, -1].flatMap(y => [1, -1].map(z => normalizeVector([x, y, z])))),
];

/** Distances in Å from the requested position at which free space is searched. */
const SEARCH_RADII = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 8, 10, 13, 16];

/**
 * Appends `addition` next to the existing atoms, along the first axis on which both fit in the box.
 * When they fit on none, it goes into free space between the existing atoms.
 */
export function placeBeside(system: SystemState, addition: Structure): EditResult {
  const existing = extractStructure(system.atoms);
  const existingExtent = computeExtent(existing.positions);
  const additionExtent = computeExtent(addition.positions);
  const centeringOffset = subtractVectors(existingExtent.center, additionExtent.center);
  const gap =
    Math.max(0, ...existing.elements.map(getClearanceRadius)) +
    Math.max(0, ...addition.elements.map(getClearanceRadius));

  for (let axis = 0; axis < AXES.length; axis++) {
    const distance = (existingExtent.size[axis] + additionExtent.size[axis]) / 2 + gap;
    const offset = addScaledVector(centeringOffset, AXES[axis], distance);
    const result = appendStructure(system, translateStructure(addition, offset));
    if (result.ok) {
      return result;
    }
  }
  return appendInFreeSpace(system, addition, existingExtent.center);
}

export function appendInFreeSpace(
  system: SystemState,
  addition: Structure,
  origin: Vector3
): EditResult {
  if (system.atoms.length + addition.elements.length > MAX_ATOM_COUNT) {
    return refuseEdit('tooManyAtoms');
  }
  const offset = findFreeOffset(extractStructure(system.atoms), addition, origin, system);
  return offset
    ? appendStructure(system, translateStructure(addition, offset))
    : refuseEdit('noFreeSpace');
}

/** Returns the translation that puts `addition` in free space near `origin` in the box, if any. */
export function findFreeOffset(
  existing: Structure,
  addition: Structure,
  origin: Vector3,
  box: Box
): Vector3 | null {
  const hasCollision = createCollisionTest(existing, addition);
  const extent = computeExtent(addition.positions);
  for (const radius of SEARCH_RADII) {
    for (const direction of SEARCH_DIRECTIONS) {
      const center = clampToBox(addScaledVector(origin, direction, radius), box, extent.size);
      const offset = subtractVectors(center, extent.center);
      if (!hasCollision(offset)) {
        return offset;
      }
    }
  }
  return null;
}

/** Returns a predicate: whether `addition`, translated by an offset, touches an existing atom. */
function createCollisionTest(existing: Structure, addition: Structure) {
  const { positions } = existing;
  const radii = existing.elements.map(getClearanceRadius);
  return (offset: Vector3): boolean =>
    addition.elements.some((element, addedIndex) => {
      const x = addition.positions[3 * addedIndex] + offset[0];
      const y = addition.positions[3 * addedIndex + 1] + offset[1];
      const z = addition.positions[3 * addedIndex + 2] + offset[2];
      const addedRadius = getClearanceRadius(element);
      for (let index = 0; index < radii.length; index++) {
        const dx = positions[3 * index] - x;
        const dy = positions[3 * index + 1] - y;
        const dz = positions[3 * index + 2] - z;
        const radiusSum = addedRadius + radii[index];
        if (dx * dx + dy * dy + dz * dz < radiusSum * radiusSum) {
          return true;
        }
      }
      return false;
    });
}
