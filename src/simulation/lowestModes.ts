import { EigenvalueDecomposition, Matrix } from 'ml-matrix';

import type { Structure } from '@/src/chemistry/structure';
import type { Potential } from '@/src/potential/potential';

import { removeFrozenComponents, type FrozenSpace } from './frozenSpace';
import { ModelHessian } from './ModelHessian';
import { RandomGenerator } from './random';
import { createRigidMotionFilter } from './rigidMotions';
import {
  combineArrays,
  computeArrayNorm,
  computeInnerProduct,
  computeMaxNorm,
  orthonormalizeVector,
} from './vectorArrays';

/** In Å, for the atom that moves farthest. The model's float32 noise dominates a shorter step. */
const DIFFERENCE_STEP = 0.002;
/**
 * In eV/Å². The search ends when |H·v − λ·v| of the lowest mode is below it. It must be far below a
 * methyl torsion's curvature, or the search stops at a staggered group beside an eclipsed one.
 */
const RESIDUAL_TOLERANCE = 0.01;
const DEFAULT_MAX_ITERATION_COUNT = 40;

/** An approximate eigenvector of the Hessian, without mass weighting. */
export interface Mode {
  /** In eV/Å². */
  curvature: number;
  /** A unit 3N-vector. */
  direction: Float64Array;
}

export interface ModeSearchOptions extends FrozenSpace {
  charge: number;
  /** Groups of atom indices whose rigid motions are no modes. By default all atoms are one group. */
  fragments?: readonly (readonly number[])[];
  /** Each iteration evaluates the potential once. */
  maxIterationCount?: number;
}

/**
 * Searches for the lowest mode by Davidson's method, with the model Hessian as the preconditioner.
 * Returns every mode of the searched subspace by ascending curvature. Each curvature is an upper
 * bound of the true one. The list is empty when nothing can move.
 */
export function findLowestModes(
  potential: Potential,
  structure: Structure,
  options: ModeSearchOptions
): Mode[] {
  const {
    fragments = [[...structure.elements.keys()]],
    maxIterationCount = DEFAULT_MAX_ITERATION_COUNT,
  } = options;
  const preconditioner = new ModelHessian(structure);
  const multiplyHessian = createHessianProduct(potential, structure, options);
  const removeRigidMotions = createRigidMotionFilter(structure.positions, fragments);
  const projectVector = (vector: Float64Array): Float64Array => {
    removeRigidMotions(vector);
    removeFrozenComponents(vector, options);
    return vector;
  };

  const subspace = new Subspace(maxIterationCount);
  const startVector = projectVector(drawVector(structure.positions.length));
  let candidate = preconditioner.solveSystem(startVector, options);
  while (subspace.basis.length < maxIterationCount) {
    if (!orthonormalizeVector(projectVector(candidate), subspace.basis)) {
      break;
    }
    subspace.addVector(candidate, projectVector(multiplyHessian(candidate)));
    const residual = subspace.computeLowestResidual();
    if (computeArrayNorm(residual) < RESIDUAL_TOLERANCE) {
      break;
    }
    candidate = preconditioner.solveSystem(residual, options);
  }
  return subspace.listModes();
}

/** The Hessian's eigenproblem in the span of a growing orthonormal basis (Rayleigh–Ritz). */
class Subspace {
  readonly basis: Float64Array[] = [];
  private readonly products: Float64Array[] = [];
  private readonly matrix: Matrix;
  private curvatures: number[] = [];
  private eigenvectors = Matrix.zeros(0, 0);

  constructor(capacity: number) {
    this.matrix = Matrix.zeros(capacity, capacity);
  }

  /** `product` is the Hessian times `vector`. */
  addVector(vector: Float64Array, product: Float64Array): void {
    const { basis, products, matrix } = this;
    const lastIndex = basis.length;
    basis.push(vector);
    products.push(product);
    for (let index = 0; index <= lastIndex; index++) {
      const element =
        (computeInnerProduct(basis[index], product) +
          computeInnerProduct(products[index], vector)) /
        2;
      matrix.set(index, lastIndex, element).set(lastIndex, index, element);
    }
    const decomposition = new EigenvalueDecomposition(
      matrix.subMatrix(0, lastIndex, 0, lastIndex),
      {
        assumeSymmetric: true,
      }
    );
    this.curvatures = decomposition.realEigenvalues;
    this.eigenvectors = decomposition.eigenvectorMatrix;
  }

  /** Returns H·v − λ·v for the lowest mode. */
  computeLowestResidual(): Float64Array {
    const weights = this.eigenvectors.getColumn(0);
    return combineArrays(
      [combineArrays(this.products, weights), combineArrays(this.basis, weights)],
      [1, -this.curvatures[0]]
    );
  }

  listModes(): Mode[] {
    return this.curvatures.map((curvature, index) => ({
      curvature,
      direction: combineArrays(this.basis, this.eigenvectors.getColumn(index)),
    }));
  }
}

/** Returns a function for H·v ≈ (F(x) − F(x + h·v)) / h. */
function createHessianProduct(
  potential: Potential,
  { elements, positions }: Structure,
  { charge }: ModeSearchOptions
): (vector: Float64Array) => Float64Array {
  const { forces } = potential.evaluate(elements, positions, charge);
  return vector => {
    const step = DIFFERENCE_STEP / computeMaxNorm(vector);
    const displaced = combineArrays([positions, vector], [1, step]);
    const displacedForces = potential.evaluate(elements, displaced, charge).forces;
    return combineArrays([forces, displacedForces], [1 / step, -1 / step]);
  };
}

function drawVector(length: number): Float64Array {
  const vector = new Float64Array(length);
  new RandomGenerator(0).fillNormal(vector);
  return vector;
}
