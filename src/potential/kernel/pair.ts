import { CONTROL_POINT_COUNT, ELEMENT_COUNT, SPLINE_INTERVAL_COUNT } from './architecture';
import { addForce, elements, positions } from './atoms';
import { Component } from './harmonics';
import { FLOAT_BYTES, multiplyAdd } from './simd';
import { Weights } from './weights';

const ROOT_3: f32 = 1.7320508075688772;

/** Two atoms within their cutoff: their geometry, and the energy's gradient with respect to it. */
@unmanaged
export class Pair {
  first: i32;
  second: i32;
  distance: f32;
  /** The sum of the covalent radii. */
  bondLength: f32;
  /** t = r / (r + bondLength), scaled to 1 at the cutoff, and dt/dr. */
  reducedDistance: f32;
  reducedDistanceSlope: f32;
  /** The first of the four control points around t, as a row of the filter splines. */
  splineRow: i32;
  /** The cubic B-spline weights of those control points, and their derivatives by r. */
  splineWeights: v128;
  splineSlopes: v128;
  /** The unit vector from the first atom to the second: the harmonics of degree 1. */
  x: f32;
  y: f32;
  z: f32;
  /** The harmonics of degree 2. */
  xy: f32;
  yz: f32;
  xz: f32;
  xxMinusYy: f32;
  zz: f32;
  /** ∂E/∂(x, y, z, xy) and ∂E/∂(yz, xz, xxMinusYy, zz). */
  lowHarmonicGradients: v128;
  highHarmonicGradients: v128;
  /** ∂E/∂r */
  distanceGradient: f32;

  /** Returns one of the fields `x` to `zz` in every lane. */
  loadHarmonic(component: Component): v128 {
    const address = changetype<usize>(this) + offsetof<Pair>('x');
    return v128.load32_splat(address + (component - Component.X) * FLOAT_BYTES);
  }
}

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
  pair.reducedDistance = distance * scale;
  pair.reducedDistanceSlope = (bondLength * scale) / (distance + bondLength);
  setSplineWeights(pair, firstElement * ELEMENT_COUNT + secondElement);

  pair.lowHarmonicGradients = f32x4.splat(0);
  pair.highHarmonicGradients = f32x4.splat(0);
  pair.distanceGradient = 0;
}

function setHarmonics(pair: Pair, x: f32, y: f32, z: f32): void {
  pair.x = x;
  pair.y = y;
  pair.z = z;
  pair.xy = ROOT_3 * x * y;
  pair.yz = ROOT_3 * y * z;
  pair.xz = ROOT_3 * x * z;
  pair.xxMinusYy = (ROOT_3 / 2) * (x * x - y * y);
  pair.zz = 1.5 * z * z - 0.5;
}

/** Each weight is a cubic polynomial in the position s within the spline interval. */
function setSplineWeights(pair: Pair, elementPair: i32): void {
  const constant = f32x4(1.0 / 6, 4.0 / 6, 1.0 / 6, 0);
  const linear = f32x4(-0.5, 0, 0.5, 0);
  const quadratic = f32x4(0.5, -1, 0.5, 0);
  const cubic = f32x4(-1.0 / 6, 0.5, -0.5, 1.0 / 6);

  const knotPosition = pair.reducedDistance * f32(SPLINE_INTERVAL_COUNT);
  const interval = min(i32(knotPosition), SPLINE_INTERVAL_COUNT - 1);
  const s = f32x4.splat(knotPosition - f32(interval));
  // Horner's method, whose intermediate values give the derivative.
  const inner = multiplyAdd(cubic, s, quadratic);
  const outer = multiplyAdd(inner, s, linear);
  const derivative = multiplyAdd(multiplyAdd(cubic, s, inner), s, outer);
  const knotSlope = pair.reducedDistanceSlope * f32(SPLINE_INTERVAL_COUNT);
  pair.splineRow = elementPair * CONTROL_POINT_COUNT + interval;
  pair.splineWeights = multiplyAdd(outer, s, constant);
  pair.splineSlopes = f32x4.mul(derivative, f32x4.splat(knotSlope));
}

/**
 * Turns the gradients of `pair` into forces on its atoms. With unit vector u and g = ∂E/∂u,
 * ∂E/∂(second − first) = u ∂E/∂r + (g − u (u·g)) / r.
 */
export function applyPairForces(pair: Pair): void {
  const x = pair.x;
  const y = pair.y;
  const z = pair.z;
  const low = pair.lowHarmonicGradients;
  const high = pair.highHarmonicGradients;
  const byXy = ROOT_3 * f32x4.extract_lane(low, 3);
  const byYz = ROOT_3 * f32x4.extract_lane(high, 0);
  const byXz = ROOT_3 * f32x4.extract_lane(high, 1);
  const byXxMinusYy = ROOT_3 * f32x4.extract_lane(high, 2);
  const byZz: f32 = 3 * f32x4.extract_lane(high, 3);
  const byX = f32x4.extract_lane(low, 0) + byXy * y + byXz * z + byXxMinusYy * x;
  const byY = f32x4.extract_lane(low, 1) + byXy * x + byYz * z - byXxMinusYy * y;
  const byZ = f32x4.extract_lane(low, 2) + byYz * y + byXz * x + byZz * z;

  const inverseDistance: f32 = 1 / pair.distance;
  const radial = pair.distanceGradient - (byX * x + byY * y + byZ * z) * inverseDistance;
  const gradient = f32x4(
    radial * x + byX * inverseDistance,
    radial * y + byY * inverseDistance,
    radial * z + byZ * inverseDistance,
    0
  );
  addForce(pair.first, gradient);
  addForce(pair.second, f32x4.neg(gradient));
}
