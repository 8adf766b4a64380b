// The real spherical harmonics of degree 2 and 3 of the unit vector (x, y, z), each degree of unit
// norm, and the gradient ∂E/∂(x, y, z) that comes through them.

import { Degree } from './harmonics';
import { Pair } from './pair';

const ROOT_3: f32 = 1.7320508075688772;
const ROOT_15: f32 = 3.872983346207417;

export function setHigherHarmonics(pair: Pair): void {
  const x = pair.getHarmonic(Degree.Dipole, 0);
  const y = pair.getHarmonic(Degree.Dipole, 1);
  const z = pair.getHarmonic(Degree.Dipole, 2);
  pair.setHarmonic(Degree.Quadrupole, 0, ROOT_3 * x * y);
  pair.setHarmonic(Degree.Quadrupole, 1, ROOT_3 * y * z);
  pair.setHarmonic(Degree.Quadrupole, 2, ROOT_3 * x * z);
  pair.setHarmonic(Degree.Quadrupole, 3, (ROOT_3 / 2) * (x * x - y * y));
  pair.setHarmonic(Degree.Quadrupole, 4, 1.5 * z * z - 0.5);
  pair.setHarmonic(Degree.Octupole, 0, ROOT_15 * x * y * z);
  setAxisOctupoles(pair, 0, x, y, z);
  setAxisOctupoles(pair, 1, y, z, x);
  setAxisOctupoles(pair, 2, z, x, y);
}

/** `a` is the coordinate along `axis`, and `b` and `c` follow it cyclically. */
function setAxisOctupoles(pair: Pair, axis: i32, a: f32, b: f32, c: f32): void {
  pair.setHarmonic(Degree.Octupole, 1 + axis, a * (2.5 * a * a - 1.5));
  pair.setHarmonic(Degree.Octupole, 4 + axis, (ROOT_15 / 2) * a * (b * b - c * c));
}

export function backpropagateHigherHarmonics(pair: Pair): v128 {
  const x = pair.getHarmonic(Degree.Dipole, 0);
  const y = pair.getHarmonic(Degree.Dipole, 1);
  const z = pair.getHarmonic(Degree.Dipole, 2);
  const xy = ROOT_3 * pair.getHarmonicGradient(Degree.Quadrupole, 0);
  const yz = ROOT_3 * pair.getHarmonicGradient(Degree.Quadrupole, 1);
  const xz = ROOT_3 * pair.getHarmonicGradient(Degree.Quadrupole, 2);
  const xxMinusYy = ROOT_3 * pair.getHarmonicGradient(Degree.Quadrupole, 3);
  const zz: f32 = 3 * pair.getHarmonicGradient(Degree.Quadrupole, 4);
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
    pair.getHarmonicGradient(Degree.Octupole, 0) * b * c +
    pair.getHarmonicGradient(Degree.Octupole, 4 + axis) * 0.5 * (b * b - c * c) -
    pair.getHarmonicGradient(Degree.Octupole, 4 + ((axis + 1) % 3)) * a * b +
    pair.getHarmonicGradient(Degree.Octupole, 4 + ((axis + 2) % 3)) * a * c;
  return (
    ROOT_15 * mixedTerms + pair.getHarmonicGradient(Degree.Octupole, 1 + axis) * (7.5 * a * a - 1.5)
  );
}
