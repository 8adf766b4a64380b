// The radial filters: cubic splines, one set for each pair of elements. Each interval has four rows,
// the coefficients of 1, s, s² and s³ for the position s within it. Both passes evaluate the filters
// where they use them, because storing them for every pair would overflow the cache.

import { FILTER_COUNT } from './architecture';
import { Degree, getDegreeOffset } from './harmonics';
import { Pair } from './pair';
import { FLOAT_BYTES, multiplyAdd } from './simd';

const ROW_BYTES = FILTER_COUNT * FLOAT_BYTES;

/** Returns f of four channels. `spline` addresses the same channels of degree 0. */
export function computeFilter(pair: Pair, spline: usize, degree: Degree): v128 {
  const s = pair.intervalPosition;
  const inner = multiplyAdd(loadTerm(spline, degree, 3), s, loadTerm(spline, degree, 2));
  const outer = multiplyAdd(inner, s, loadTerm(spline, degree, 1));
  return multiplyAdd(outer, s, loadTerm(spline, degree, 0));
}

/** Returns df/ds. Directly after `computeFilter`, the compiler reuses `inner` and `outer`. */
export function computeFilterSlope(pair: Pair, spline: usize, degree: Degree): v128 {
  const s = pair.intervalPosition;
  const inner = multiplyAdd(loadTerm(spline, degree, 3), s, loadTerm(spline, degree, 2));
  const outer = multiplyAdd(inner, s, loadTerm(spline, degree, 1));
  return multiplyAdd(multiplyAdd(loadTerm(spline, degree, 3), s, inner), s, outer);
}

function loadTerm(spline: usize, degree: Degree, power: i32): v128 {
  return v128.load(spline + (power * ROW_BYTES + getDegreeOffset(degree)));
}
