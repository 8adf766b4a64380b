import { Matrix, solve } from 'ml-matrix';

import type { Structure } from '@/src/chemistry/structure';

import { computeCoordinateDeviation, computeCoordinateGradient } from './internalCoordinates';
import { ModelHessian } from './ModelHessian';
import { addScaledArray, combineArrays, computeInnerProduct, computeMaxNorm } from './vectorArrays';

/** In Å or degrees. */
const DEVIATION_TOLERANCE = 1e-7;
/** In Å, per atom and iteration. Short steps follow the arc of a rotation. */
const MAX_CORRECTION = 0.05;
const MAX_ITERATION_COUNT = 500;

/** Holds the distance of two atoms, the angle of three or the dihedral angle of four. */
export interface Constraint {
  atomIndices: readonly number[];
  /** In Å or degrees. */
  value: number;
}

export function computeConstraintGradients(
  positions: Float64Array,
  constraints: readonly Constraint[]
): Float64Array[] {
  return constraints.map(({ atomIndices }) => computeCoordinateGradient(positions, atomIndices));
}

/** Changes `structure.positions` to satisfy `constraints` with little strain, so bonded groups follow. */
export function moveOntoConstraints(
  structure: Structure,
  constraints: readonly Constraint[]
): void {
  enforceConstraints(structure.positions, constraints, gradients => {
    const hessian = new ModelHessian(structure);
    return gradients.map(gradient => hessian.solveSystem(gradient));
  });
}

/**
 * Satisfies `constraints` by Newton's method. `positions` move along the result of
 * `computeDirections`, which has one direction for each constraint's gradient.
 */
export function enforceConstraints(
  positions: Float64Array,
  constraints: readonly Constraint[],
  computeDirections: (gradients: Float64Array[]) => Float64Array[]
): void {
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const deviations = constraints.map(({ atomIndices, value }) =>
      computeCoordinateDeviation(positions, atomIndices, value)
    );
    if (!deviations.some(deviation => Math.abs(deviation) > DEVIATION_TOLERANCE)) {
      return;
    }
    const gradients = computeConstraintGradients(positions, constraints);
    const correction = computeCorrection(gradients, computeDirections(gradients), deviations);
    addScaledArray(positions, correction, Math.min(1, MAX_CORRECTION / computeMaxNorm(correction)));
  }
}

/** Returns the combination c of `directions` for which gradients[i]·c = −deviations[i]. */
export function computeCorrection(
  gradients: readonly Float64Array[],
  directions: readonly Float64Array[],
  deviations: number[]
): Float64Array {
  const jacobian = gradients.map(gradient =>
    directions.map(direction => computeInnerProduct(gradient, direction))
  );
  // The singular value decomposition accepts redundant constraints.
  const multipliers = solve(jacobian, Matrix.columnVector(deviations).neg(), true);
  return combineArrays(directions, multipliers.getColumn(0));
}
