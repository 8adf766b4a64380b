// The radial filters f[l, c](r): cubic B-splines, one set for each pair of elements. Both passes
// evaluate them for one pair at a time, because storing them for every pair would overflow the cache.

import { FILTER_COUNT } from './architecture';
import { CHANNEL_BYTES, Degree } from './harmonics';
import { Matrix } from './matrix';
import { Pair } from './pair';
import { FLOAT_BYTES, VECTOR_BYTES, multiplyAdd } from './simd';

const ROW_BYTES = FILTER_COUNT * FLOAT_BYTES;

/** f(r) and df/dr of the current pair. */
export const FILTER_VALUES = memory.data(ROW_BYTES, VECTOR_BYTES);
export const FILTER_SLOPES = memory.data(ROW_BYTES, VECTOR_BYTES);

/** Loads four channels of `degree`, given the `address` of the same channels of degree 0. */
export function loadFilter(address: usize, degree: Degree): v128 {
  return v128.load(address + degree * CHANNEL_BYTES);
}

export function computeFilters(splines: Matrix, pair: Pair, includeSlopes: bool): void {
  const points = splines.getAddress(pair.splineRow);
  const weights = pair.splineWeights;
  const slopes = pair.splineSlopes;
  let offset = 0;
  do {
    const point0 = v128.load(points + offset);
    const point1 = v128.load(points + offset, ROW_BYTES);
    const point2 = v128.load(points + offset, 2 * ROW_BYTES);
    const point3 = v128.load(points + offset, 3 * ROW_BYTES);
    v128.store(offset, combinePoints(weights, point0, point1, point2, point3), FILTER_VALUES);
    if (includeSlopes) {
      v128.store(offset, combinePoints(slopes, point0, point1, point2, point3), FILTER_SLOPES);
    }
    offset += VECTOR_BYTES;
  } while (offset < ROW_BYTES);
}

/** Returns the sum of a, b, c and d, each scaled by one lane of `factors`. */
function combinePoints(factors: v128, a: v128, b: v128, c: v128, d: v128): v128 {
  let sum = f32x4.mul(a, v128.shuffle<f32>(factors, factors, 0, 0, 0, 0));
  sum = multiplyAdd(b, v128.shuffle<f32>(factors, factors, 1, 1, 1, 1), sum);
  sum = multiplyAdd(c, v128.shuffle<f32>(factors, factors, 2, 2, 2, 2), sum);
  return multiplyAdd(d, v128.shuffle<f32>(factors, factors, 3, 3, 3, 3), sum);
}
