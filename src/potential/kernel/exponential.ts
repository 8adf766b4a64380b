import { multiplyAdd } from './simd';

/** Beyond this a sigmoid is exactly 0 or 1, which keeps slow subnormal numbers out of its products. */
const MAX_LOGIT: f32 = 20;
const MANTISSA_BIT_COUNT = 23;

/** Returns exp(x) = 2^n exp(y) for |x| < 87, with a Taylor series in |y| < 0.35. */
export function computeExponential(x: v128): v128 {
  const one = f32x4.splat(1);
  const n = f32x4.nearest(f32x4.mul(x, f32x4.splat(Mathf.LOG2E)));
  const y = multiplyAdd(n, f32x4.splat(-Mathf.LN2), x);
  let series = multiplyAdd(y, f32x4.splat(1.0 / 720), f32x4.splat(1.0 / 120));
  series = multiplyAdd(y, series, f32x4.splat(1.0 / 24));
  series = multiplyAdd(y, series, f32x4.splat(1.0 / 6));
  series = multiplyAdd(y, series, f32x4.splat(0.5));
  series = multiplyAdd(y, multiplyAdd(y, series, one), one);
  const powerOfTwo = i32x4.add(one, i32x4.shl(i32x4.trunc_sat_f32x4_s(n), MANTISSA_BIT_COUNT));
  return f32x4.mul(powerOfTwo, series);
}

/** Returns 1 / (1 + exp(−x)). */
export function computeSigmoid(x: v128): v128 {
  const one = f32x4.splat(1);
  const lowerLimit = f32x4.splat(-MAX_LOGIT);
  const exponent = f32x4.pmin(f32x4.pmax(f32x4.neg(x), lowerLimit), f32x4.splat(MAX_LOGIT));
  const sigmoid = f32x4.div(one, f32x4.add(computeExponential(exponent), one));
  return v128.andnot(sigmoid, f32x4.lt(x, lowerLimit));
}
