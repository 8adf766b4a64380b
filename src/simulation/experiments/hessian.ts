import { EigenvalueDecomposition, Matrix } from 'ml-matrix';

import { getPosition } from '@/src/chemistry/structure';
import {
  addScaledVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector3,
} from '@/src/chemistry/vector';

import type { Mode } from '../lowestModes';
import type { Task } from '../task';
import { addScaledArray, combineArrays, removeProjections } from '../vectorArrays';
import type { EnergySurface } from './EnergySurface';

/** In Å. The model's float32 noise dominates a much shorter step. */
const DIFFERENCE_STEP = 0.005;
/** Above any eigenvalue of a molecule, so the excluded directions sort last. */
const EXCLUDED_EIGENVALUE = 1e4;

/** The rows of a symmetric 3N × 3N matrix. */
export type Hessian = Float64Array[];

export interface SecondDerivatives {
  /** In eV/Å². */
  hessian: Hessian;
  /** The dipole's derivative by each of the 3N coordinates, in e. */
  dipoleDerivatives: Vector3[];
}

/** Takes central differences of the forces and the dipole, with 6N evaluations. */
export function* computeSecondDerivatives(
  surface: EnergySurface,
  positions: Float64Array
): Task<SecondDerivatives> {
  const rows: Float64Array[] = [];
  const dipoleDerivatives: Vector3[] = [];
  const weight = 1 / (2 * DIFFERENCE_STEP);
  for (const index of positions.keys()) {
    const [lower, upper] = [-DIFFERENCE_STEP, DIFFERENCE_STEP].map(step => {
      const displaced = positions.slice();
      displaced[index] += step;
      const { forces, partialCharges } = surface.evaluatePositions(displaced);
      return { forces, dipole: computeDipole(displaced, partialCharges) };
    });
    rows.push(combineArrays([lower.forces, upper.forces], [weight, -weight]));
    dipoleDerivatives.push(scaleVector(subtractVectors(upper.dipole, lower.dipole), weight));
    yield (index + 1) / positions.length;
  }
  const hessian = transposeMatrix(rows).map((column, index) =>
    combineArrays([rows[index], column], [0.5, 0.5])
  );
  return { hessian, dipoleDerivatives };
}

/** Returns the modes orthogonal to the orthonormal `excludedBasis`, by ascending curvature. */
export function diagonalizeHessian(hessian: Hessian, excludedBasis: Float64Array[]): Mode[] {
  const projectColumns = (matrix: Hessian): Hessian => {
    const columns = transposeMatrix(matrix);
    columns.forEach(column => removeProjections(column, excludedBasis));
    return columns;
  };
  const projected = projectColumns(projectColumns(hessian));
  excludedBasis.forEach(vector => addOuterProduct(projected, vector, vector, EXCLUDED_EIGENVALUE));
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(
    new Matrix(projected),
    { assumeSymmetric: true }
  );
  return realEigenvalues
    .slice(0, hessian.length - excludedBasis.length)
    .map((curvature, index) => ({
      curvature,
      direction: Float64Array.from(eigenvectorMatrix.getColumn(index)),
    }));
}

/** matrix += factor·first·secondᵀ */
export function addOuterProduct(
  matrix: Hessian,
  first: Float64Array,
  second: Float64Array,
  factor: number
): void {
  matrix.forEach((row, index) => addScaledArray(row, second, factor * first[index]));
}

function transposeMatrix(rows: Hessian): Hessian {
  return rows.map((row, rowIndex) => row.map((_, columnIndex) => rows[columnIndex][rowIndex]));
}

export function computeDipole(positions: Float64Array, partialCharges: Float64Array): Vector3 {
  return partialCharges.reduce(
    (sum, charge, atomIndex) => addScaledVector(sum, getPosition(positions, atomIndex), charge),
    ZERO_VECTOR
  );
}
