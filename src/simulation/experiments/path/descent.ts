import { solveByConjugateGradient } from '../../conjugateGradient';
import { ModelHessian } from '../../ModelHessian';
import type { Task } from '../../task';
import { addScaledArray, combineArrays, computeArrayNorm } from '../../vectorArrays';
import type { EnergySurface, SurfacePoint } from '../EnergySurface';

/** In Å, for the whole 3N-vector. */
export const DESCENT_STEP_LENGTH = 0.08;
const MIN_STEP_LENGTH = 0.005;
const MAX_STEP_COUNT = 50;

/** Returns points of falling energy from `positions` to a minimum, along the steepest descent. */
export function* descendToMinimum(
  surface: EnergySurface,
  positions: Float64Array
): Task<SurfacePoint[]> {
  let current = { positions, ...surface.evaluatePositions(positions) };
  const points: SurfacePoint[] = [{ positions, energyEv: current.energy }];
  let stepLength = DESCENT_STEP_LENGTH;
  for (let index = 0; index < MAX_STEP_COUNT && stepLength > MIN_STEP_LENGTH; index++) {
    const hessian = new ModelHessian({ elements: surface.elements, positions: current.positions });
    const direction = computeImplicitStep(hessian, current.forces, stepLength);
    const trialPositions = combineArrays(
      [current.positions, direction],
      [1, stepLength / computeArrayNorm(direction)]
    );
    const trial = { positions: trialPositions, ...surface.evaluatePositions(trialPositions) };
    if (trial.energy < current.energy) {
      current = trial;
      points.push({ positions: trial.positions, energyEv: trial.energy });
      stepLength = Math.min(DESCENT_STEP_LENGTH, 1.5 * stepLength);
    } else {
      stepLength /= 2;
    }
    yield;
  }
  // Only soft motions remain, which a relaxation settles in far fewer steps.
  yield* surface.findMinimum(current.positions, {
    onStep: point => {
      if (point.energyEv < points[points.length - 1].energyEv) {
        points.push(point);
      }
    },
  });
  return points;
}

/** Solves (H + |F|/s)·x = F. An explicit step of length s would zigzag across the stiff bonds. */
function computeImplicitStep(
  hessian: ModelHessian,
  forces: Float64Array,
  stepLength: number
): Float64Array {
  const damping = computeArrayNorm(forces) / stepLength;
  return solveByConjugateGradient((vectors, product) => {
    hessian.multiplyVectors(vectors, product);
    addScaledArray(product, vectors, damping);
  }, forces);
}
