// The radial filters: cubic splines, one set for each pair of elements. An interval holds, for each
// four filters in turn, the coefficients of 1, s, s² and s³ for the position s within it. Both passes
// evaluate the filters where they use them, because storing them would overflow the cache.

import { FILTER_COUNT, SPLINE_ORDER } from './architecture';
import { Degree, getDegreeOffset } from './harmonics';
import { Pair } from './pair';
import { FLOAT_BYTES, VECTOR_BYTES, multiplyAdd } from './simd';

export const INTERVAL_BYTES = SPLINE_ORDER * FILTER_COUNT * FLOAT_BYTES;

/** Returns where an interval has a coefficient of the filters at byte `filterOffset` of a row. */
export function getTermOffset(filterOffset: i32, power: i32): i32 {
  return SPLINE_ORDER * filterOffset + power * VECTOR_BYTES;
}

/** Returns the address of the coefficients of vector number `index` of the channels of `degree`. */
export function getSpline(interval: usize, degree: Degree, index: i32): usize {
  return interval + getTermOffset(getDegreeOffset(degree) + index * VECTOR_BYTES, 0);
}

/** Returns f of four channels. */
export function computeFilter(pair: Pair, spline: usize): v128 {
  const s = pair.intervalPosition;
  const inner = multiplyAdd(loadTerm(spline, 3), s, loadTerm(spline, 2));
  const outer = multiplyAdd(inner, s, loadTerm(spline, 1));
  return multiplyAdd(outer, s, loadTerm(spline, 0));
}

/** Returns df/ds. Directly after `computeFilter`, the compiler reuses `inner` and `outer`. */
export function computeFilterSlope(pair: Pair, spline: usize): v128 {
  const s = pair.intervalPosition;
  const inner = multiplyAdd(loadTerm(spline, 3), s, loadTerm(spline, 2));
  const outer = multiplyAdd(inner, s, loadTerm(spline, 1));
  return multiplyAdd(multiplyAdd(loadTerm(spline, 3), s, inner), s, outer);
}

function loadTerm(spline: usize, power: i32): v128 {
  return v128.load(spline + getTermOffset(0, power));
}
