import { CHANNEL_COUNT } from './architecture';
import { FLOAT_BYTES } from './simd';

export const enum Degree {
  Scalar,
  Dipole,
  Quadrupole,
}

/** The real spherical harmonics, in the order of a row of moments. Degree l starts at index l². */
export const enum Component {
  Scalar,
  X,
  Y,
  Z,
  Xy,
  Yz,
  Xz,
  XxMinusYy,
  Zz,
}

/** The size of one component in a row of moments, and of one degree in a row of filters. */
export const CHANNEL_BYTES = CHANNEL_COUNT * FLOAT_BYTES;

/** Loads four channels of `component`, given the `address` of the same channels of the scalar. */
export function loadComponent(address: usize, component: Component): v128 {
  return v128.load(address + component * CHANNEL_BYTES);
}
