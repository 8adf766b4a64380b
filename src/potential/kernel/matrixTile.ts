// One tile of output = input · weights + addend, with its sums in registers. Sum number n belongs to
// row n % rowCount and vector n / rowCount. Every caller passes a constant `rowCount` and
// `vectorCount`, so the compiler removes the unused sums and shares the loads between the others.

import { FLOAT_BYTES, loadVector, multiplyAdd, storeVector } from './simd';

/**
 * Each address is that of the tile's first value, and each stride is the bytes between two rows.
 * `weights` has `inputCount` rows. The tile has at most 12 vectors.
 */
export function multiplyTile(
  output: usize,
  outputStride: i32,
  input: usize,
  inputStride: i32,
  weights: usize,
  weightStride: i32,
  addend: usize,
  addendStride: i32,
  inputCount: i32,
  rowCount: i32,
  vectorCount: i32
): void {
  let sum0 = loadSum(addend, addendStride, rowCount, vectorCount, 0);
  let sum1 = loadSum(addend, addendStride, rowCount, vectorCount, 1);
  let sum2 = loadSum(addend, addendStride, rowCount, vectorCount, 2);
  let sum3 = loadSum(addend, addendStride, rowCount, vectorCount, 3);
  let sum4 = loadSum(addend, addendStride, rowCount, vectorCount, 4);
  let sum5 = loadSum(addend, addendStride, rowCount, vectorCount, 5);
  let sum6 = loadSum(addend, addendStride, rowCount, vectorCount, 6);
  let sum7 = loadSum(addend, addendStride, rowCount, vectorCount, 7);
  let sum8 = loadSum(addend, addendStride, rowCount, vectorCount, 8);
  let sum9 = loadSum(addend, addendStride, rowCount, vectorCount, 9);
  let sum10 = loadSum(addend, addendStride, rowCount, vectorCount, 10);
  let sum11 = loadSum(addend, addendStride, rowCount, vectorCount, 11);

  const inputEnd = input + inputCount * FLOAT_BYTES;
  do {
    sum0 = addTerm(sum0, input, inputStride, weights, rowCount, vectorCount, 0);
    sum1 = addTerm(sum1, input, inputStride, weights, rowCount, vectorCount, 1);
    sum2 = addTerm(sum2, input, inputStride, weights, rowCount, vectorCount, 2);
    sum3 = addTerm(sum3, input, inputStride, weights, rowCount, vectorCount, 3);
    sum4 = addTerm(sum4, input, inputStride, weights, rowCount, vectorCount, 4);
    sum5 = addTerm(sum5, input, inputStride, weights, rowCount, vectorCount, 5);
    sum6 = addTerm(sum6, input, inputStride, weights, rowCount, vectorCount, 6);
    sum7 = addTerm(sum7, input, inputStride, weights, rowCount, vectorCount, 7);
    sum8 = addTerm(sum8, input, inputStride, weights, rowCount, vectorCount, 8);
    sum9 = addTerm(sum9, input, inputStride, weights, rowCount, vectorCount, 9);
    sum10 = addTerm(sum10, input, inputStride, weights, rowCount, vectorCount, 10);
    sum11 = addTerm(sum11, input, inputStride, weights, rowCount, vectorCount, 11);
    input += FLOAT_BYTES;
    weights += weightStride;
  } while (input < inputEnd);

  storeSum(sum0, output, outputStride, rowCount, vectorCount, 0);
  storeSum(sum1, output, outputStride, rowCount, vectorCount, 1);
  storeSum(sum2, output, outputStride, rowCount, vectorCount, 2);
  storeSum(sum3, output, outputStride, rowCount, vectorCount, 3);
  storeSum(sum4, output, outputStride, rowCount, vectorCount, 4);
  storeSum(sum5, output, outputStride, rowCount, vectorCount, 5);
  storeSum(sum6, output, outputStride, rowCount, vectorCount, 6);
  storeSum(sum7, output, outputStride, rowCount, vectorCount, 7);
  storeSum(sum8, output, outputStride, rowCount, vectorCount, 8);
  storeSum(sum9, output, outputStride, rowCount, vectorCount, 9);
  storeSum(sum10, output, outputStride, rowCount, vectorCount, 10);
  storeSum(sum11, output, outputStride, rowCount, vectorCount, 11);
}

function loadSum(addend: usize, stride: i32, rowCount: i32, vectorCount: i32, index: i32): v128 {
  if (index >= rowCount * vectorCount) {
    return f32x4.splat(0);
  }
  return loadVector(addend + (index % rowCount) * stride, index / rowCount);
}

function addTerm(
  sum: v128,
  input: usize,
  stride: i32,
  weights: usize,
  rowCount: i32,
  vectorCount: i32,
  index: i32
): v128 {
  if (index >= rowCount * vectorCount) {
    return sum;
  }
  const value = v128.load32_splat(input + (index % rowCount) * stride);
  return multiplyAdd(value, loadVector(weights, index / rowCount), sum);
}

function storeSum(
  sum: v128,
  output: usize,
  stride: i32,
  rowCount: i32,
  vectorCount: i32,
  index: i32
): void {
  if (index < rowCount * vectorCount) {
    storeVector(output + (index % rowCount) * stride, index / rowCount, sum);
  }
}
