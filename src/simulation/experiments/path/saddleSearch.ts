import type { Mode } from '../../lowestModes';
import { scaleProgress, type Task } from '../../task';
import {
  addScaledArray,
  combineArrays,
  computeArrayNorm,
  computeInnerProduct,
  computeMaxNorm,
} from '../../vectorArrays';
import type { EnergySurface, SurfacePoint } from '../EnergySurface';
import {
  addOuterProduct,
  computeSecondDerivatives,
  diagonalizeHessian,
  type Hessian,
} from '../hessian';
import { computeNormalModes, listRigidMotions } from '../vibrations/normalModes';

/** In eV/Å. */
const FORCE_TOLERANCE = 0.01;
/** Each round starts from an exact Hessian, and updates it after every step. */
const MAX_ROUND_COUNT = 6;
const MAX_STEPS_PER_ROUND = 12;
/** A search that falls this far below its start has lost the barrier. */
const MAX_ENERGY_DROP_EV = 0.6;
/** In Å, for the whole 3N-vector. */
const TRUST_RADIUS = { min: 0.03, initial: 0.15, max: 0.4 };
/** In eV/Å. The trust radius grows after a step whose forces were predicted this well. */
const MAX_TRUSTED_ERROR = 0.3;
/** In Å²/eV. It makes a mode of negative curvature win over one that overlaps a little more. */
const NEGATIVE_CURVATURE_WEIGHT = 20;
/** In eV/Å², for the step length along a flat mode. */
const MIN_CURVATURE = 0.005;
/** In cm⁻¹. A free rotor's mode can be this far imaginary from numerical noise. */
const IMAGINARY_WAVENUMBER_TOLERANCE = 50;

/** A stationary point with exactly one imaginary mode. */
export interface SaddlePoint extends SurfacePoint {
  /** The unit 3N-vector of negative curvature. */
  direction: Float64Array;
  /** The magnitude, in cm⁻¹. */
  imaginaryWavenumber: number;
}

/**
 * Climbs along the mode that resembles the reaction's direction and descends along all others
 * (eigenvector following). Returns null when that does not end on a saddle point.
 */
export function* findSaddlePoint(
  surface: EnergySurface,
  initialPositions: Float64Array,
  computeReactionDirection: (positions: Float64Array) => Float64Array
): Task<SaddlePoint | null> {
  const minEnergyEv = surface.evaluatePositions(initialPositions).energy - MAX_ENERGY_DROP_EV;
  let positions = initialPositions;
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
    const { hessian } = yield* scaleProgress(
      computeSecondDerivatives(surface, positions),
      roundIndex / MAX_ROUND_COUNT,
      (roundIndex + 1) / MAX_ROUND_COUNT
    );
    const { energy, forces } = surface.evaluatePositions(positions);
    if (computeMaxNorm(forces) < FORCE_TOLERANCE) {
      const [first, second] = diagonalizeHessian(hessian, listRigidMotions(positions));
      const imaginaryModes = computeNormalModes(
        { elements: surface.elements, positions },
        hessian
      ).filter(mode => mode.harmonicWavenumber < -IMAGINARY_WAVENUMBER_TOLERANCE);
      if (imaginaryModes.length === 0) {
        return null;
      }
      if (imaginaryModes.length === 1) {
        const imaginaryWavenumber = -imaginaryModes[0].harmonicWavenumber;
        return { positions, energyEv: energy, direction: first.direction, imaginaryWavenumber };
      }
      positions = combineArrays([positions, second.direction], [1, TRUST_RADIUS.initial]);
    }
    positions = yield* followEigenvector(surface, positions, hessian, computeReactionDirection);
    if (surface.evaluatePositions(positions).energy < minEnergyEv) {
      return null;
    }
  }
  return null;
}

/** Takes the steps of one round. It modifies `hessian`. */
function* followEigenvector(
  surface: EnergySurface,
  initialPositions: Float64Array,
  hessian: Hessian,
  computeReactionDirection: (positions: Float64Array) => Float64Array
): Task<Float64Array> {
  const positions = initialPositions.slice();
  let { forces } = surface.evaluatePositions(positions);
  let trustRadius = TRUST_RADIUS.initial;
  for (let stepIndex = 0; stepIndex < MAX_STEPS_PER_ROUND; stepIndex++) {
    const modes = diagonalizeHessian(hessian, listRigidMotions(positions));
    const reactionMode = selectReactionMode(modes, computeReactionDirection(positions));
    const step = computeStep(modes, reactionMode, forces, trustRadius);
    addScaledArray(positions, step, 1);
    const nextForces = surface.evaluatePositions(positions).forces;
    if (computeMaxNorm(nextForces) < FORCE_TOLERANCE) {
      break;
    }
    // The change of the gradient that the Hessian did not predict.
    const error = combineArrays(
      [forces, nextForces, combineArrays(hessian, [...step])],
      [1, -1, -1]
    );
    updateHessian(hessian, step, error);
    trustRadius =
      computeArrayNorm(error) < MAX_TRUSTED_ERROR
        ? Math.min(TRUST_RADIUS.max, 1.5 * trustRadius)
        : Math.max(TRUST_RADIUS.min, 0.6 * trustRadius);
    forces = nextForces;
    yield;
  }
  return positions;
}

function selectReactionMode(modes: Mode[], reactionDirection: Float64Array): Mode {
  const scores = modes.map(({ curvature, direction }) => {
    const squaredOverlap = computeInnerProduct(direction, reactionDirection) ** 2;
    return curvature < 0
      ? squaredOverlap * (1 - NEGATIVE_CURVATURE_WEIGHT * curvature)
      : squaredOverlap / (1 + curvature);
  });
  return modes[scores.indexOf(Math.max(...scores))];
}

/** Returns Newton's step with every curvature given its required sign, damped to `trustRadius`. */
function computeStep(
  modes: Mode[],
  reactionMode: Mode,
  forces: Float64Array,
  trustRadius: number
): Float64Array {
  const directions = modes.map(mode => mode.direction);
  const modeForces = modes.map(
    mode => (mode === reactionMode ? -1 : 1) * computeInnerProduct(mode.direction, forces)
  );
  let lengths: number[];
  let damping = MIN_CURVATURE;
  do {
    lengths = modes.map((mode, index) => modeForces[index] / (Math.abs(mode.curvature) + damping));
    damping *= 1.3;
  } while (Math.hypot(...lengths) > trustRadius);
  return combineArrays(directions, lengths);
}

/** Bofill's update: a mix of the rank-one and Powell updates, which allows negative curvature. */
function updateHessian(hessian: Hessian, step: Float64Array, error: Float64Array): void {
  const squaredStep = computeInnerProduct(step, step);
  const overlap = computeInnerProduct(step, error);
  const rankOneFactor = overlap / (squaredStep * computeInnerProduct(error, error));
  const powellFactor = (1 - rankOneFactor * overlap) / squaredStep;
  addOuterProduct(hessian, error, error, rankOneFactor);
  addOuterProduct(hessian, error, step, powellFactor);
  addOuterProduct(hessian, step, error, powellFactor);
  addOuterProduct(hessian, step, step, (-powellFactor * overlap) / squaredStep);
}
