import { SPLINE_INTERVAL_COUNT, SPLINE_ORDER, SPLINE_ROW_COUNT } from './architecture';
import { addForce, elements, positions } from './atoms';
import { Pair } from './pair';
import { sumLanes } from './simd';
import { Weights } from './weights';

const ROOT_3: f32 = 1.7320508075688772;

/** Computes the geometry of `pair` from its two atoms, and clears its gradients. */
export function computePairGeometry(pair: Pair, weights: Weights): void {
  const first = pair.first;
  const second = pair.second;
  const dx = f32(positions[3 * second] - positions[3 * first]);
  const dy = f32(positions[3 * second + 1] - positions[3 * first + 1]);
  const dz = f32(positions[3 * second + 2] - positions[3 * first + 2]);
  const distance = sqrt(dx * dx + dy * dy + dz * dz);
  pair.distance = distance;
  setHarmonics(pair, dx / distance, dy / distance, dz / distance);

  const firstElement = elements[first];
  const secondElement = elements[second];
  const bondLength =
    weights.covalentRadii.getValue(firstElement) + weights.covalentRadii.getValue(secondElement);
  const cutoff =
    weights.cutoffRadii.getValue(firstElement) + weights.cutoffRadii.getValue(secondElement);
  const scale: f32 = (1 + bondLength / cutoff) / (distance + bondLength);
  pair.bondLength = bondLength;
  const ratio = distance * scale;
  pair.reducedDistance = ratio * ratio;
  pair.reducedDistanceSlope = (2 * ratio * bondLength * scale) / (distance + bondLength);
  // Atoms are sorted by element and first > second, so this indexes a lower triangle.
  setSplinePosition(pair, (firstElement * (firstElement + 1)) / 2 + secondElement);
  pair.clearGradients();
}

function setHarmonics(pair: Pair, x: f32, y: f32, z: f32): void {
  pair.one = 1;
  pair.x = x;
  pair.y = y;
  pair.z = z;
  pair.xy = ROOT_3 * x * y;
  pair.yz = ROOT_3 * y * z;
  pair.xz = ROOT_3 * x * z;
  pair.xxMinusYy = (ROOT_3 / 2) * (x * x - y * y);
  pair.zz = 1.5 * z * z - 0.5;
}

function setSplinePosition(pair: Pair, elementPair: i32): void {
  const knotPosition = pair.reducedDistance * f32(SPLINE_INTERVAL_COUNT);
  const interval = min(i32(knotPosition), SPLINE_INTERVAL_COUNT - 1);
  pair.splineInterval = interval;
  pair.splineRow = elementPair * SPLINE_ROW_COUNT + interval * SPLINE_ORDER;
  pair.intervalPosition = f32x4.splat(knotPosition - f32(interval));
}

/**
 * Turns the gradients of `pair` into forces on its atoms. With unit vector u and g = ∂E/∂u,
 * ∂E/∂(second − first) = u ∂E/∂r + (g − u (u·g)) / r.
 */
export function applyPairForces(pair: Pair): void {
  const x = pair.x;
  const y = pair.y;
  const z = pair.z;
  const byXy = ROOT_3 * sumLanes(pair.byXy);
  const byYz = ROOT_3 * sumLanes(pair.byYz);
  const byXz = ROOT_3 * sumLanes(pair.byXz);
  const byXxMinusYy = ROOT_3 * sumLanes(pair.byXxMinusYy);
  const byZz: f32 = 3 * sumLanes(pair.byZz);
  const byX = sumLanes(pair.byX) + byXy * y + byXz * z + byXxMinusYy * x;
  const byY = sumLanes(pair.byY) + byXy * x + byYz * z - byXxMinusYy * y;
  const byZ = sumLanes(pair.byZ) + byYz * y + byXz * x + byZz * z;

  const inverseDistance: f32 = 1 / pair.distance;
  const positionSlope = pair.reducedDistanceSlope * f32(SPLINE_INTERVAL_COUNT);
  const byDistance = pair.distanceGradient + sumLanes(pair.byPosition) * positionSlope;
  const radial = byDistance - (byX * x + byY * y + byZ * z) * inverseDistance;
  const gradient = f32x4(
    radial * x + byX * inverseDistance,
    radial * y + byY * inverseDistance,
    radial * z + byZ * inverseDistance,
    0
  );
  addForce(pair.first, gradient);
  addForce(pair.second, f32x4.neg(gradient));
}
