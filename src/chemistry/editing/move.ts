import { MIN_ATOM_DISTANCE } from '../limits';
import { getAtomPosition, type SystemState } from '../system';
import {
  addScaledVector,
  computeDotProduct,
  computeLength,
  computeSquaredDistance,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '../vector';
import { clampToBox } from './box';

/** The margin keeps the pair above MIN_ATOM_DISTANCE after XYZ output rounds the coordinates. */
const STOP_DISTANCE = MIN_ATOM_DISTANCE + 0.001;

/**
 * Moves an atom of a paused system to `target` (Å), kept inside the box. When another atom occupies
 * the target, the atom stops at the first contact along its path.
 */
export function moveAtom(system: SystemState, atomIndex: number, target: Vector3): SystemState {
  const start = getAtomPosition(system.atoms[atomIndex]);
  const end = clampToBox(target, system);
  const obstacles = system.atoms.filter((_, index) => index !== atomIndex).map(getAtomPosition);
  const isOccupied = obstacles.some(
    obstacle => computeSquaredDistance(obstacle, end) < STOP_DISTANCE ** 2
  );
  const [x, y, z] = isOccupied ? findFirstContact(start, end, obstacles) : end;
  const atoms = system.atoms.map((atom, index) =>
    index === atomIndex ? { ...atom, x, y, z, anchorId: undefined } : atom
  );
  return { ...system, atoms };
}

/** Intersects the segment with a sphere of radius STOP_DISTANCE around each obstacle. */
function findFirstContact(start: Vector3, end: Vector3, obstacles: readonly Vector3[]): Vector3 {
  const segment = subtractVectors(end, start);
  const direction = normalizeVector(segment);
  let freeLength = computeLength(segment);
  for (const obstacle of obstacles) {
    const projection = computeDotProduct(subtractVectors(obstacle, start), direction);
    const squaredOffset = computeSquaredDistance(obstacle, start) - projection ** 2;
    if (projection > 0 && squaredOffset < STOP_DISTANCE ** 2) {
      freeLength = Math.min(freeLength, projection - Math.sqrt(STOP_DISTANCE ** 2 - squaredOffset));
    }
  }
  return addScaledVector(start, direction, Math.max(0, freeLength));
}
