import { clampToBox } from '@/src/chemistry/editing/box';
import { computeCentroid, computeExtent } from '@/src/chemistry/geometry';
import { getPosition, type Structure } from '@/src/chemistry/structure';
import type { Box } from '@/src/chemistry/system';
import {
  addScaledVector,
  addVectors,
  computeCrossProduct,
  computeLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector3,
} from '@/src/chemistry/vector';

/** The fraction of a step that carries over to the next one. */
const MOMENTUM = 0.85;
/** In Å²/eV. The descent is stable for stiffnesses up to 12 eV/Å² per atom. */
const STEP_SIZE = 0.3;
/** In Å per step, for the translation and for the rotation of the outermost atom. */
const MAX_DISPLACEMENT = 0.2;

/** In Å, the space that stays free at two opposite walls together. */
export const WALL_CLEARANCE: Vector3 = [0.5, 0.5, 0.5];

/** One molecule that moves without changing shape. All its atoms have unit mass. */
export class RigidBody {
  readonly atomIndices: readonly number[];
  center: Vector3 = ZERO_VECTOR;

  private offsets: Vector3[];
  private readonly radius: number;
  private readonly inertia: number;
  private translation = ZERO_VECTOR;
  private rotation = ZERO_VECTOR;

  /** The body writes its atoms to `positions`, from `firstAtomIndex` on. */
  constructor(
    structure: Structure,
    private readonly positions: Float64Array,
    firstAtomIndex: number
  ) {
    const centroid = computeCentroid(structure.positions);
    this.atomIndices = structure.elements.map((_, index) => firstAtomIndex + index);
    this.offsets = structure.elements.map((_, index) =>
      subtractVectors(getPosition(structure.positions, index), centroid)
    );
    const distances = this.offsets.map(computeLength);
    const squaredDistanceSum = distances.reduce((sum, distance) => sum + distance ** 2, 0);
    this.radius = Math.max(1, ...distances);
    this.inertia = Math.max(1, squaredDistanceSum);
  }

  setCenter(center: Vector3): void {
    this.center = center;
    this.offsets.forEach((offset, index) =>
      this.positions.set(addVectors(center, offset), 3 * this.atomIndices[index])
    );
  }

  /** Turns the body about `rotation` by its length in radians. `setCenter` writes the result. */
  rotateOffsets(rotation: Vector3): void {
    const axis = normalizeVector(rotation);
    const angle = computeLength(rotation);
    this.offsets = this.offsets.map(offset => rotateVector(offset, axis, angle));
  }

  moveIntoBox(box: Box): void {
    const extent = computeExtent(this.offsets.flat());
    const size = addVectors(extent.size, WALL_CLEARANCE);
    const extentCenter = clampToBox(addVectors(this.center, extent.center), box, size);
    this.setCenter(subtractVectors(extentCenter, extent.center));
  }

  /**
   * Takes one step of gradient descent with momentum. `forces` act on the atoms and have the layout
   * of `positions`. `centerForce` acts on the body as a whole.
   */
  advanceStep(forces: Float64Array, centerForce: Vector3): void {
    let netForce = centerForce;
    let torque = ZERO_VECTOR;
    this.offsets.forEach((offset, index) => {
      const force = getPosition(forces, this.atomIndices[index]);
      netForce = addVectors(netForce, force);
      torque = addVectors(torque, computeCrossProduct(offset, force));
    });
    const mass = this.offsets.length;
    const maxAngle = MAX_DISPLACEMENT / this.radius;
    this.translation = computeStep(this.translation, netForce, mass, MAX_DISPLACEMENT);
    this.rotation = computeStep(this.rotation, torque, this.inertia, maxAngle);
    this.rotateOffsets(this.rotation);
    this.setCenter(addVectors(this.center, this.translation));
  }
}

function computeStep(previous: Vector3, force: Vector3, mass: number, maxLength: number): Vector3 {
  const step = addScaledVector(scaleVector(previous, MOMENTUM), force, STEP_SIZE / mass);
  return scaleVector(step, Math.min(1, maxLength / computeLength(step)));
}

/** Rodrigues' formula: v + sin θ · k × v + (1 − cos θ) · k × (k × v) */
function rotateVector(vector: Vector3, axis: Vector3, angle: number): Vector3 {
  const tangent = computeCrossProduct(axis, vector);
  const normal = computeCrossProduct(axis, tangent);
  const turned = addScaledVector(vector, tangent, Math.sin(angle));
  return addScaledVector(turned, normal, 1 - Math.cos(angle));
}
