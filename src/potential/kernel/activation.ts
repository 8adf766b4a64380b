// a(x) = x · σ(x), with the algebraic sigmoid σ(x) = 1/2 + x / (2 √(2 + x²)).
// a′(x) = σ(x) + x / (2 + x²)^(3/2)

import { Matrix } from './matrix';
import { VECTOR_BYTES, multiplyAdd } from './simd';

/** Replaces each x of `values` with a(x), and writes a′(x) to `slopes`. */
export function applyActivation(values: Matrix, slopes: Matrix, startRow: i32, endRow: i32): void {
  const half = f32x4.splat(0.5);
  const one = f32x4.splat(1);
  const two = f32x4.splat(2);
  const valuesAddress = values.getAddress(startRow);
  const slopesAddress = slopes.getAddress(startRow);
  const byteCount = (endRow - startRow) * values.rowBytes;
  for (let offset = 0; offset < byteCount; offset += VECTOR_BYTES) {
    const x = v128.load(valuesAddress + offset);
    const inverse = f32x4.div(one, multiplyAdd(x, x, two));
    const ratio = f32x4.mul(x, f32x4.sqrt(inverse));
    const sigmoid = multiplyAdd(half, ratio, half);
    v128.store(valuesAddress + offset, f32x4.mul(x, sigmoid));
    v128.store(slopesAddress + offset, multiplyAdd(ratio, inverse, sigmoid));
  }
}

export function backpropagateActivation(
  gradients: Matrix,
  slopes: Matrix,
  startRow: i32,
  endRow: i32
): void {
  const gradientsAddress = gradients.getAddress(startRow);
  const slopesAddress = slopes.getAddress(startRow);
  const byteCount = (endRow - startRow) * gradients.rowBytes;
  for (let offset = 0; offset < byteCount; offset += VECTOR_BYTES) {
    const address = gradientsAddress + offset;
    v128.store(address, f32x4.mul(v128.load(address), v128.load(slopesAddress + offset)));
  }
}
