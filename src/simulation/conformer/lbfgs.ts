import type { Task } from '../task';
import { addScaledArray, computeInnerProduct, scaleArray } from '../vectorArrays';

const HISTORY_LENGTH = 5;
const INITIAL_STEP_SCALE = 0.01;
const ARMIJO_FACTOR = 1e-4;
const BACKTRACKING_FACTOR = 0.3;
const MIN_STEP_LENGTH = 1e-6;

/** Returns the value at `point` and writes its `gradient`. */
export type Objective = (point: Float64Array, gradient: Float64Array) => number;

interface Correction {
  step: Float64Array;
  gradientChange: Float64Array;
  /** step · gradientChange */
  curvature: number;
}

/**
 * Moves `point` downhill by limited-memory BFGS, until an iteration gains less than `tolerance`.
 * Returns the objective's last value.
 */
export function* minimizeObjective(
  objective: Objective,
  point: Float64Array,
  { maxIterationCount, tolerance }: { maxIterationCount: number; tolerance: number }
): Task<number> {
  const createVector = () => new Float64Array(point.length);
  const [gradient, direction, trialPoint, trialGradient] = Array.from({ length: 4 }, createVector);
  const history: Correction[] = [];
  let value = objective(point, gradient);

  for (let iteration = 0; iteration < maxIterationCount; iteration++) {
    computeDirection(gradient, history, direction);
    const slope = computeInnerProduct(gradient, direction);
    let stepLength = 1;
    let gain = 0;
    for (; stepLength > MIN_STEP_LENGTH; stepLength *= BACKTRACKING_FACTOR) {
      trialPoint.set(point);
      addScaledArray(trialPoint, direction, stepLength);
      gain = value - objective(trialPoint, trialGradient);
      if (gain >= -ARMIJO_FACTOR * stepLength * slope) {
        break;
      }
    }
    if (stepLength <= MIN_STEP_LENGTH) {
      break;
    }

    const oldest = history.length === HISTORY_LENGTH ? history.shift() : undefined;
    const step = subtractArrays(trialPoint, point, oldest?.step ?? createVector());
    const gradientChange = subtractArrays(
      trialGradient,
      gradient,
      oldest?.gradientChange ?? createVector()
    );
    const curvature = computeInnerProduct(step, gradientChange);
    if (curvature > 0) {
      history.push({ step, gradientChange, curvature });
    }
    point.set(trialPoint);
    gradient.set(trialGradient);
    value -= gain;
    if (gain < tolerance) {
      break;
    }
    yield;
  }
  return value;
}

/** The two-loop recursion: direction = −H⁻¹ · gradient. */
function computeDirection(
  gradient: Float64Array,
  history: readonly Correction[],
  direction: Float64Array
): void {
  direction.set(gradient);
  const coefficients = history.map(() => 0);
  for (let index = history.length - 1; index >= 0; index--) {
    const { step, gradientChange, curvature } = history[index];
    coefficients[index] = computeInnerProduct(step, direction) / curvature;
    addScaledArray(direction, gradientChange, -coefficients[index]);
  }
  const newest: Correction | undefined = history[history.length - 1];
  const scale = newest
    ? newest.curvature / computeInnerProduct(newest.gradientChange, newest.gradientChange)
    : INITIAL_STEP_SCALE;
  scaleArray(direction, scale);
  history.forEach(({ step, gradientChange, curvature }, index) => {
    const projection = computeInnerProduct(gradientChange, direction) / curvature;
    addScaledArray(direction, step, coefficients[index] - projection);
  });
  scaleArray(direction, -1);
}

/** Writes first − second to `output`, and returns it. */
function subtractArrays(
  first: Float64Array,
  second: Float64Array,
  output: Float64Array
): Float64Array {
  output.set(first);
  addScaledArray(output, second, -1);
  return output;
}
