import { computeExtent } from '../geometry';
import { BOX_LENGTH_RANGE, clampToRange, isInRange } from '../limits';
import { extractStructure, getAtomPosition, type Box, type SystemState } from '../system';
import { subtractVectors, ZERO_VECTOR, type Vector3 } from '../vector';
import { computeLiquidVolume } from './clearance';
import { acceptEdit, refuseEdit, type EditResult } from './result';

/** Every position is inside a box that is off. */
export function isInsideBox(position: Vector3, box: Box): boolean {
  return !box.boxEnabled || position.every(coordinate => Math.abs(coordinate) <= box.boxLength / 2);
}

/** Returns the point nearest to `center` at which an object of `size` lies inside the box. */
export function clampToBox(center: Vector3, box: Box, size: Vector3 = ZERO_VECTOR): Vector3 {
  if (!box.boxEnabled) {
    return center;
  }
  const [x, y, z] = center.map((coordinate, axis) => {
    const limit = Math.max(0, box.boxLength - size[axis]) / 2;
    return clampToRange(coordinate, { min: -limit, max: limit });
  });
  return [x, y, z];
}

/** Recentres a system that has atoms outside its box, or refuses one that is wider than the box. */
export function fitInBox(system: SystemState): EditResult {
  const extent = computeExtent(extractStructure(system.atoms).positions);
  if (isInsideBox(extent.min, system) && isInsideBox(extent.max, system)) {
    return acceptEdit(system);
  }
  if (Math.max(...extent.size) > system.boxLength) {
    return refuseEdit('largerThanBox');
  }
  const atoms = system.atoms.map(atom => {
    // The clamp only removes rounding error when the structure is exactly as wide as the box.
    const [x, y, z] = clampToBox(subtractVectors(getAtomPosition(atom), extent.center), system);
    return { ...atom, x, y, z };
  });
  return acceptEdit({ ...system, atoms });
}

/** Switches or resizes the box; `boxLength` is in Å. */
export function setBox(system: SystemState, boxEnabled: boolean, boxLength: number): EditResult {
  if (!isInRange(boxLength, BOX_LENGTH_RANGE)) {
    return refuseEdit('boxLengthOutOfRange');
  }
  return fitInBox({ ...system, boxEnabled, boxLength });
}

/** Returns where walls that move toward `boxLength` Å stop: at most at about the density of a liquid. */
export function limitCompression(system: SystemState, boxLength: number): number {
  const liquidLength = Math.cbrt(computeLiquidVolume(system.atoms.map(atom => atom.element)));
  return Math.max(boxLength, Math.min(system.boxLength, Math.ceil(10 * liquidLength) / 10));
}
