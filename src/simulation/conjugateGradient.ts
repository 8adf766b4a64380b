import { addScaledArray, computeInnerProduct, scaleArray } from './vectorArrays';

/** The residual's norm relative to that of the right-hand side. */
const RELATIVE_TOLERANCE = 0.1;
const MAX_ITERATION_COUNT = 30;

/** Writes A·`vector` to `product`, for a symmetric positive definite matrix A. */
type MatrixProduct = (vector: Float64Array, product: Float64Array) => void;

/** Solves A·x = b approximately, which is enough for a preconditioner. */
export function solveByConjugateGradient(
  multiplyMatrix: MatrixProduct,
  rightHandSide: Float64Array
): Float64Array {
  const solution = new Float64Array(rightHandSide.length);
  const product = new Float64Array(rightHandSide.length);
  const residual = rightHandSide.slice();
  const direction = rightHandSide.slice();
  let squaredResidual = computeInnerProduct(residual, residual);
  const threshold = RELATIVE_TOLERANCE ** 2 * squaredResidual;
  for (let index = 0; index < MAX_ITERATION_COUNT && squaredResidual > threshold; index++) {
    multiplyMatrix(direction, product);
    const stepLength = squaredResidual / computeInnerProduct(direction, product);
    addScaledArray(solution, direction, stepLength);
    addScaledArray(residual, product, -stepLength);

    const previousSquaredResidual = squaredResidual;
    squaredResidual = computeInnerProduct(residual, residual);
    scaleArray(direction, squaredResidual / previousSquaredResidual);
    addScaledArray(direction, residual, 1);
  }
  return solution;
}
