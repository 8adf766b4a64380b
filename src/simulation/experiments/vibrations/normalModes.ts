import { ELEMENTS, type ElementSymbol } from '@/src/chemistry/elements';
import { computeCentroid } from '@/src/chemistry/geometry';
import { getPosition, type Structure } from '@/src/chemistry/structure';
import {
  computeDotProduct,
  computeLength,
  computeSquaredDistance,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '@/src/chemistry/vector';

import { createRigidMotionBasis } from '../../rigidMotions';
import { createOrthonormalBasis } from '../../vectorArrays';
import { diagonalizeHessian, type Hessian } from '../hessian';

/** The wavenumber in cm⁻¹ of a mode whose curvature is 1 eV/(Å²·u). */
const WAVENUMBER_OF_UNIT_CURVATURE = 521.47;
/** In Å. A molecule whose atoms all lie this close to one line is linear. */
const LINEARITY_TOLERANCE = 0.03;

export interface NormalMode {
  /** In cm⁻¹, without scaling. It is negative for an imaginary mode. */
  harmonicWavenumber: number;
  /** The 3N Cartesian displacements per unit of the mass-weighted coordinate, in 1/√u. */
  displacements: Float64Array;
}

/** Returns the 3N − 6 modes, or 3N − 5 of a linear molecule, by ascending wavenumber. */
export function computeNormalModes(structure: Structure, hessian: Hessian): NormalMode[] {
  const rootMasses = listRootMasses(structure.elements);
  const weightedHessian = hessian.map((row, rowIndex) =>
    row.map((value, columnIndex) => value / (rootMasses[rowIndex] * rootMasses[columnIndex]))
  );
  return diagonalizeHessian(weightedHessian, createWeightedRigidBasis(structure)).map(
    ({ curvature, direction }) => ({
      harmonicWavenumber:
        WAVENUMBER_OF_UNIT_CURVATURE * Math.sign(curvature) * Math.sqrt(Math.abs(curvature)),
      displacements: direction.map((value, index) => value / rootMasses[index]),
    })
  );
}

/** Returns the square root of the atomic mass in u for each of the 3N coordinates. */
export function listRootMasses(elements: readonly ElementSymbol[]): number[] {
  return elements.flatMap(element => Array(3).fill(Math.sqrt(ELEMENTS[element].mass)));
}

/** Returns the translations and rotations, orthonormal in mass-weighted coordinates. */
export function createWeightedRigidBasis({ elements, positions }: Structure): Float64Array[] {
  const rootMasses = listRootMasses(elements);
  return createOrthonormalBasis(
    listRigidMotions(positions).map(motion =>
      motion.map((value, index) => value * rootMasses[index])
    )
  );
}

/** Like `createRigidMotionBasis`, but rotation about the axis of a nearly linear molecule is a bend. */
export function listRigidMotions(positions: Float64Array): Float64Array[] {
  const centroid = computeCentroid(positions);
  const offsets = Array.from({ length: positions.length / 3 }, (_, atomIndex) =>
    subtractVectors(getPosition(positions, atomIndex), centroid)
  );
  const axis = normalizeVector(
    offsets.reduce((a, b) => (computeLength(b) > computeLength(a) ? b : a))
  );
  const axialOffsets = offsets.map(offset => scaleVector(axis, computeDotProduct(offset, axis)));
  const isLinear = offsets.every(
    (offset, index) =>
      computeSquaredDistance(offset, axialOffsets[index]) < LINEARITY_TOLERANCE ** 2
  );
  return createRigidMotionBasis(isLinear ? Float64Array.from(axialOffsets.flat()) : positions);
}
