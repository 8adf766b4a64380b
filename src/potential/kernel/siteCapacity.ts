// c = x³ (10 − 15 x + 6 x²), where x goes from 0 to 1 as the logit crosses ±SITE_LOGIT_RANGE.

import { SITE_LOGIT_RANGE } from './architecture';
import { multiplyAdd, multiplySubtract } from './simd';

const LOGIT_SCALE: f32 = 0.5 / SITE_LOGIT_RANGE;

export function computeCapacities(logits: v128): v128 {
  const x = scaleLogits(logits);
  const factor = multiplyAdd(multiplyAdd(x, f32x4.splat(6), f32x4.splat(-15)), x, f32x4.splat(10));
  return f32x4.mul(f32x4.mul(x, x), f32x4.mul(x, factor));
}

/** Returns dc/dlogit, from dc/dx = 30 x² (1 − x)². */
export function computeCapacitySlopes(logits: v128): v128 {
  const x = scaleLogits(logits);
  const parabola = multiplySubtract(x, x, x);
  return f32x4.mul(f32x4.mul(parabola, parabola), f32x4.splat(30 * LOGIT_SCALE));
}

function scaleLogits(logits: v128): v128 {
  const x = multiplyAdd(logits, f32x4.splat(LOGIT_SCALE), f32x4.splat(0.5));
  return f32x4.pmin(f32x4.pmax(x, f32x4.splat(0)), f32x4.splat(1));
}
