import { Degree } from './harmonics';
import { FLOAT_BYTES, VECTOR_BYTES, accumulateVector, multiplyAdd } from './simd';

/** Two atoms within their cutoff: their geometry, and the energy's gradient with respect to it. */
@unmanaged
export class Pair {
  first: i32;
  second: i32;
  distance: f32;
  /** The sum of the covalent radii. */
  bondLength: f32;
  /** t = (r / (r + bondLength))², scaled to 1 at the cutoff, and dt/dr. */
  reducedDistance: f32;
  reducedDistanceSlope: f32;
  splineInterval: i32;
  /** The first row of that interval in the filter splines. */
  splineRow: i32;
  /** The position s within the interval, from 0 to 1, in every lane. */
  intervalPosition: v128;
  /** The harmonic of degree 0. */
  one: f32;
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
  /** ∂E/∂r at fixed filters. */
  distanceGradient: f32;
  /** The lanes of each sum to the derivative by s, or by one harmonic. */
  byPosition: v128;
  byX: v128;
  byY: v128;
  byZ: v128;
  byXy: v128;
  byYz: v128;
  byXz: v128;
  byXxMinusYy: v128;
  byZz: v128;

  /** Returns one of the fields `one` to `zz` in every lane. */
  loadHarmonic(degree: Degree, component: i32): v128 {
    const field = offsetof<Pair>('one') + (degree * degree + component) * FLOAT_BYTES;
    return v128.load32_splat(changetype<usize>(this) + field);
  }

  addHarmonicGradient(degree: Degree, component: i32, lanes: v128): void {
    const field = offsetof<Pair>('byX') + (degree * degree + component - 1) * VECTOR_BYTES;
    accumulateVector(changetype<usize>(this), field, lanes);
  }

  addFilterGradient(byFilter: v128, filterSlope: v128): void {
    this.byPosition = multiplyAdd(byFilter, filterSlope, this.byPosition);
  }

  clearGradients(): void {
    const zero = f32x4.splat(0);
    this.distanceGradient = 0;
    this.byPosition = this.byX = this.byY = this.byZ = zero;
    this.byXy = this.byYz = this.byXz = this.byXxMinusYy = this.byZz = zero;
  }
}
