import { NEAR_INTERVAL_COUNT, SPLINE_INTERVAL_COUNT } from './architecture';
import { addForce, elements, positions } from './atoms';
import { INTERVAL_BYTES } from './filters';
import { Degree } from './harmonics';
import { Pair } from './pair';
import { backpropagateHigherHarmonics, setHigherHarmonics } from './pairHarmonics';
import { PairList, farPairs, nearPairs } from './pairList';
import { multiplyAdd, sumLanes } from './simd';
import { Weights } from './weights';

/** Appends the atoms `first` > `second` to the near or the far pairs, with degree 1 only. */
export function addPair(first: i32, second: i32, weights: Weights): void {
  const dx = f32(positions[3 * second] - positions[3 * first]);
  const dy = f32(positions[3 * second + 1] - positions[3 * first + 1]);
  const dz = f32(positions[3 * second + 2] - positions[3 * first + 2]);
  const distance = sqrt(dx * dx + dy * dy + dz * dz);
  const firstElement = elements[first];
  const secondElement = elements[second];
  const radii = weights.cutoffRadii;
  const inverseCutoff: f32 = 1 / (radii.getValue(firstElement) + radii.getValue(secondElement));
  const reducedDistance = distance * inverseCutoff;
  const knotPosition = reducedDistance * f32(SPLINE_INTERVAL_COUNT);
  const interval = min(i32(knotPosition), SPLINE_INTERVAL_COUNT - 1);
  // Atoms are sorted by element, so this indexes a lower triangle.
  const elementPair = (firstElement * (firstElement + 1)) / 2 + secondElement;

  const pair = select<PairList>(nearPairs, farPairs, interval < NEAR_INTERVAL_COUNT).appendPair();
  pair.first = first;
  pair.second = second;
  pair.intervalOffset = (elementPair * SPLINE_INTERVAL_COUNT + interval) * INTERVAL_BYTES;
  pair.intervalPosition = f32x4.splat(knotPosition - f32(interval));
  pair.distance = distance;
  pair.inverseCutoff = inverseCutoff;
  pair.reducedDistance = reducedDistance;
  pair.distanceGradient = 0;
  const direction = f32x4.div(f32x4(dx, dy, dz, 0), f32x4.splat(distance));
  v128.store(pair.getHarmonicAddress(Degree.Dipole), direction);
  pair.clearGradients(0);
}

/** Gives each near pair degrees 2 and 3. */
export function completeNearPairs(): void {
  for (let pair = nearPairs.start; pair !== nearPairs.end; pair = nearPairs.getNext(pair)) {
    setHigherHarmonics(pair);
    pair.clearGradients(1);
    pair.clearGradients(2);
    pair.clearGradients(3);
  }
}

/** Turns the gradients of every pair into forces on its atoms. */
export function applyPairForces(): void {
  for (let pair = nearPairs.start; pair !== nearPairs.end; pair = nearPairs.getNext(pair)) {
    pair.addGradients(0, backpropagateHigherHarmonics(pair));
    applyForce(pair);
  }
  for (let pair = farPairs.start; pair !== farPairs.end; pair = farPairs.getNext(pair)) {
    applyForce(pair);
  }
}

/** With unit vector u and g = (∂E/∂u) / r: ∂E/∂(second − first) = u (∂E/∂r − u·g) + g. */
function applyForce(pair: Pair): void {
  const direction = v128.load(pair.getHarmonicAddress(Degree.Dipole));
  const gradients = v128.load(pair.getGradientAddress(Degree.Dipole));
  const angular = f32x4.div(gradients, f32x4.splat(pair.distance));
  const positionSlope = pair.inverseCutoff * f32(SPLINE_INTERVAL_COUNT);
  const distanceGradient = pair.distanceGradient + pair.getPositionGradient() * positionSlope;
  const radial = distanceGradient - sumLanes(f32x4.mul(angular, direction));
  const gradient = multiplyAdd(f32x4.splat(radial), direction, angular);
  addForce(pair.first, gradient);
  addForce(pair.second, f32x4.neg(gradient));
}
