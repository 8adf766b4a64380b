// The layout of the rows that hold one block per degree l of the spherical harmonics. A row of
// filters or invariants has the degree's channels once, and a row of moments or tensors has them
// for each of the 2l + 1 components. The compiler folds these functions for a constant `degree`.

import {
  DEGREE_0_CHANNEL_COUNT,
  DEGREE_1_CHANNEL_COUNT,
  DEGREE_2_CHANNEL_COUNT,
  DEGREE_3_CHANNEL_COUNT,
} from './architecture';
import { FLOAT_BYTES, LANE_COUNT, accumulateProduct, multiplyAdd, multiplySubtract } from './simd';

export const enum Degree {
  Scalar,
  Dipole,
  Quadrupole,
  Octupole,
}

export function getComponentCount(degree: Degree): i32 {
  return 2 * degree + 1;
}

export function getChannelCount(degree: Degree): i32 {
  if (degree <= Degree.Dipole) {
    return degree === Degree.Scalar ? DEGREE_0_CHANNEL_COUNT : DEGREE_1_CHANNEL_COUNT;
  }
  return degree === Degree.Quadrupole ? DEGREE_2_CHANNEL_COUNT : DEGREE_3_CHANNEL_COUNT;
}

export function getChannelBytes(degree: Degree): i32 {
  return getChannelCount(degree) * FLOAT_BYTES;
}

/** Returns the number of vectors that the channels of `degree` fill, at most four. */
export function getVectorCount(degree: Degree): i32 {
  return getChannelCount(degree) / LANE_COUNT;
}

/** Returns the bytes of one component of `lowerDegree`, or 0 unless it precedes `degree`. */
function getPrecedingBytes(lowerDegree: Degree, degree: Degree): i32 {
  return lowerDegree < degree ? getChannelBytes(lowerDegree) : 0;
}

/** Returns the byte offset of `degree` in a row of filters or invariants. */
export function getDegreeOffset(degree: Degree): i32 {
  return (
    getPrecedingBytes(Degree.Scalar, degree) +
    getPrecedingBytes(Degree.Dipole, degree) +
    getPrecedingBytes(Degree.Quadrupole, degree)
  );
}

/** Returns the byte offset of `component` of `degree` in a row of moments or tensors. */
export function getComponentOffset(degree: Degree, component: i32): i32 {
  return (
    getPrecedingBytes(Degree.Scalar, degree) +
    3 * getPrecedingBytes(Degree.Dipole, degree) +
    5 * getPrecedingBytes(Degree.Quadrupole, degree) +
    component * getChannelBytes(degree)
  );
}

/** Returns c + (−1)^l a·b. A harmonic changes by that factor when its direction reverses. */
export function multiplyAddReversed(a: v128, b: v128, c: v128, degree: Degree): v128 {
  return degree % 2 === 1 ? multiplySubtract(a, b, c) : multiplyAdd(a, b, c);
}

// The functions below handle four channels of `degree`. Each address is that of the same channels
// of degree 0, in a row of moments or tensors.

export function loadComponent(address: usize, degree: Degree, component: i32): v128 {
  return v128.load(address + getComponentOffset(degree, component));
}

/** Returns Σ_m left[m] · right[m], for a degree from 1. */
export function contractComponents(left: usize, right: usize, degree: Degree): v128 {
  let sum = f32x4.mul(loadComponent(left, degree, 0), loadComponent(right, degree, 0));
  sum = multiplyAdd(loadComponent(left, degree, 1), loadComponent(right, degree, 1), sum);
  sum = multiplyAdd(loadComponent(left, degree, 2), loadComponent(right, degree, 2), sum);
  if (degree >= Degree.Quadrupole) {
    sum = multiplyAdd(loadComponent(left, degree, 3), loadComponent(right, degree, 3), sum);
    sum = multiplyAdd(loadComponent(left, degree, 4), loadComponent(right, degree, 4), sum);
  }
  if (degree === Degree.Octupole) {
    sum = multiplyAdd(loadComponent(left, degree, 5), loadComponent(right, degree, 5), sum);
    sum = multiplyAdd(loadComponent(left, degree, 6), loadComponent(right, degree, 6), sum);
  }
  return sum;
}

/** target[m] += factors · source[m], for a degree from 1. */
export function addComponents(target: usize, source: usize, factors: v128, degree: Degree): void {
  addComponent(target, source, factors, getComponentOffset(degree, 0));
  addComponent(target, source, factors, getComponentOffset(degree, 1));
  addComponent(target, source, factors, getComponentOffset(degree, 2));
  if (degree >= Degree.Quadrupole) {
    addComponent(target, source, factors, getComponentOffset(degree, 3));
    addComponent(target, source, factors, getComponentOffset(degree, 4));
  }
  if (degree === Degree.Octupole) {
    addComponent(target, source, factors, getComponentOffset(degree, 5));
    addComponent(target, source, factors, getComponentOffset(degree, 6));
  }
}

function addComponent(target: usize, source: usize, factors: v128, offset: i32): void {
  accumulateProduct(target + offset, factors, v128.load(source + offset));
}
