// The real spherical harmonics of degree 2 and 3 of the unit vector (x, y, z), each degree of unit
// norm, and the gradient ∂E/∂(x, y, z) that comes through them.

import { Pair } from './pair';

const ROOT_3: f32 = 1.7320508075688772;
const ROOT_15: f32 = 3.872983346207417;

export function setHigherHarmonics(pair: Pair, x: f32, y: f32, z: f32): void {
  pair.setHarmonic(4, ROOT_3 * x * y);
  pair.setHarmonic(5, ROOT_3 * y * z);
  pair.setHarmonic(6, ROOT_3 * x * z);
  pair.setHarmonic(7, (ROOT_3 / 2) * (x * x - y * y));
  pair.setHarmonic(8, 1.5 * z * z - 0.5);
  pair.setHarmonic(9, ROOT_15 * x * y * z);
  setAxisOctupoles(pair, 0, x, y, z);
  setAxisOctupoles(pair, 1, y, z, x);
  setAxisOctupoles(pair, 2, z, x, y);
}

/** `a` is the coordinate along `axis`, and `b` and `c` follow it cyclically. */
function setAxisOctupoles(pair: Pair, axis: i32, a: f32, b: f32, c: f32): void {
  pair.setHarmonic(10 + axis, a * (2.5 * a * a - 1.5));
  pair.setHarmonic(13 + axis, (ROOT_15 / 2) * a * (b * b - c * c));
}

export function backpropagateHigherHarmonics(pair: Pair, x: f32, y: f32, z: f32): v128 {
  const xy = ROOT_3 * pair.getHarmonicGradient(4);
  const yz = ROOT_3 * pair.getHarmonicGradient(5);
  const xz = ROOT_3 * pair.getHarmonicGradient(6);
  const xxMinusYy = ROOT_3 * pair.getHarmonicGradient(7);
  const zz: f32 = 3 * pair.getHarmonicGradient(8);
  return f32x4(
    xy * y + xz * z + xxMinusYy * x + backpropagateOctupoles(pair, 0, x, y, z),
    xy * x + yz * z - xxMinusYy * y + backpropagateOctupoles(pair, 1, y, z, x),
    yz * y + xz * x + zz * z + backpropagateOctupoles(pair, 2, z, x, y),
    0
  );
}

/** Returns ∂E/∂a, for the coordinates of `setAxisOctupoles`. */
function backpropagateOctupoles(pair: Pair, axis: i32, a: f32, b: f32, c: f32): f32 {
  const mixedTerms =
    pair.getHarmonicGradient(9) * b * c +
    pair.getHarmonicGradient(13 + axis) * 0.5 * (b * b - c * c) -
    pair.getHarmonicGradient(13 + ((axis + 1) % 3)) * a * b +
    pair.getHarmonicGradient(13 + ((axis + 2) % 3)) * a * c;
  return ROOT_15 * mixedTerms + pair.getHarmonicGradient(10 + axis) * (7.5 * a * a - 1.5);
}
