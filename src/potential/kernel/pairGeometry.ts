import {
  NEAR_INTERVAL_COUNT,
  SPLINE_INTERVAL_COUNT,
  SPLINE_ORDER,
  SPLINE_ROW_COUNT,
} from './architecture';
import { addForce, elements, positions } from './atoms';
import { Pair } from './pair';
import { backpropagateHigherHarmonics, setHigherHarmonics } from './pairHarmonics';
import { multiplyAdd, sumLanes } from './simd';
import { Weights } from './weights';

/** Computes the geometry of `pair` from its two atoms, and clears its gradients. */
export function computePairGeometry(pair: Pair, weights: Weights): void {
  const first = pair.first;
  const second = pair.second;
  const dx = f32(positions[3 * second] - positions[3 * first]);
  const dy = f32(positions[3 * second + 1] - positions[3 * first + 1]);
  const dz = f32(positions[3 * second + 2] - positions[3 * first + 2]);
  const distance = sqrt(dx * dx + dy * dy + dz * dz);
  pair.distance = distance;
  pair.distanceGradient = 0;

  const firstElement = elements[first];
  const secondElement = elements[second];
  const radii = weights.cutoffRadii;
  pair.inverseCutoff = 1 / (radii.getValue(firstElement) + radii.getValue(secondElement));
  pair.reducedDistance = distance * pair.inverseCutoff;
  // Atoms are sorted by element and first > second, so this indexes a lower triangle.
  setSplinePosition(pair, (firstElement * (firstElement + 1)) / 2 + secondElement);
  const inverseDistance: f32 = 1 / distance;
  setHarmonics(pair, dx * inverseDistance, dy * inverseDistance, dz * inverseDistance);
}

function setHarmonics(pair: Pair, x: f32, y: f32, z: f32): void {
  pair.setHarmonic(0, 1);
  pair.setHarmonic(1, x);
  pair.setHarmonic(2, y);
  pair.setHarmonic(3, z);
  if (pair.isNear) {
    setHigherHarmonics(pair, x, y, z);
  }
}

function setSplinePosition(pair: Pair, elementPair: i32): void {
  const knotPosition = pair.reducedDistance * f32(SPLINE_INTERVAL_COUNT);
  const interval = min(i32(knotPosition), SPLINE_INTERVAL_COUNT - 1);
  pair.isNear = interval < NEAR_INTERVAL_COUNT;
  pair.splineRow = elementPair * SPLINE_ROW_COUNT + interval * SPLINE_ORDER;
  pair.intervalPosition = f32x4.splat(knotPosition - f32(interval));
  pair.positionGradient = f32x4.splat(0);
}

/**
 * Turns the gradients of `pair` into forces on its atoms. With unit vector u and g = (∂E/∂u) / r,
 * ∂E/∂(second − first) = u (∂E/∂r − u·g) + g.
 */
export function applyPairForces(pair: Pair): void {
  const x = pair.getHarmonic(1);
  const y = pair.getHarmonic(2);
  const z = pair.getHarmonic(3);
  let angular = f32x4(
    pair.getHarmonicGradient(1),
    pair.getHarmonicGradient(2),
    pair.getHarmonicGradient(3),
    0
  );
  if (pair.isNear) {
    angular = f32x4.add(angular, backpropagateHigherHarmonics(pair, x, y, z));
  }
  angular = f32x4.mul(angular, f32x4.splat(1 / pair.distance));

  const direction = f32x4(x, y, z, 0);
  const positionSlope = pair.inverseCutoff * f32(SPLINE_INTERVAL_COUNT);
  const distanceGradient = pair.distanceGradient + sumLanes(pair.positionGradient) * positionSlope;
  const radial = distanceGradient - sumLanes(f32x4.mul(angular, direction));
  const gradient = multiplyAdd(f32x4.splat(radial), direction, angular);
  addForce(pair.first, gradient);
  addForce(pair.second, f32x4.neg(gradient));
}
