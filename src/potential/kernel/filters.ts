// The radial filters f[l, c](r): cubic B-splines, one set for each pair of elements. Both passes
// evaluate them, which is faster than storing them for every pair.

import { FILTER_COUNT } from './architecture';
import { CHANNEL_BYTES, Degree } from './harmonics';
import { Pair } from './pair';
import { FLOAT_BYTES, multiplyAdd } from './simd';

const ROW_BYTES = FILTER_COUNT * FLOAT_BYTES;

/** Returns f(r) for four channels, whose first control point of degree 0 is at `spline`. */
export function computeFilter(spline: usize, degree: Degree, pair: Pair): v128 {
  const weights = changetype<usize>(pair) + offsetof<Pair>('splineWeights');
  return combineControlPoints(spline + degree * CHANNEL_BYTES, weights);
}

/** Returns df/dr for the same channels. */
export function computeFilterSlope(spline: usize, degree: Degree, pair: Pair): v128 {
  const slopes = changetype<usize>(pair) + offsetof<Pair>('splineSlopes');
  return combineControlPoints(spline + degree * CHANNEL_BYTES, slopes);
}

function combineControlPoints(points: usize, factors: usize): v128 {
  let sum = f32x4.mul(v128.load32_splat(factors), v128.load(points));
  sum = addControlPoint(sum, points, factors, 1);
  sum = addControlPoint(sum, points, factors, 2);
  return addControlPoint(sum, points, factors, 3);
}

function addControlPoint(sum: v128, points: usize, factors: usize, index: i32): v128 {
  const factor = v128.load32_splat(factors + index * FLOAT_BYTES);
  return multiplyAdd(factor, v128.load(points + index * ROW_BYTES), sum);
}
