// q[i] += Σ_j (χ[j] − χ[i]) w + 4 (χ′[j] − χ′[i]) w², with w = (1 − t)⁴ and the reduced distance t.
//
// Charge moves only along pairs, so the charge of a separate molecule stays whole.

import { Head } from './head';
import { Matrix } from './matrix';
import { Pair } from './pair';
import { PairList, farPairs, nearPairs } from './pairList';
import { FLOAT_BYTES } from './simd';

export function addChargeTransfer(head: Head, charges: Matrix): void {
  transferAlongPairs(nearPairs, head, charges.address);
  transferAlongPairs(farPairs, head, charges.address);
}

/** Adds to the gradients of the electronegativities and to each pair's ∂E/∂r. */
export function backpropagateChargeTransfer(head: Head, chargeGradients: Matrix): void {
  backpropagateAlongPairs(nearPairs, head, chargeGradients.address);
  backpropagateAlongPairs(farPairs, head, chargeGradients.address);
}

function transferAlongPairs(pairs: PairList, head: Head, charges: usize): void {
  const values = head.outputs.getAddress(0, head.outputs.columnCount - 2);
  const rowBytes = head.outputs.rowBytes;
  for (let pair = pairs.start; pair !== pairs.end; pair = pairs.getNext(pair)) {
    const overlap = computeCubedGap(pair) * (1 - pair.reducedDistance);
    const first = values + pair.first * rowBytes;
    const second = values + pair.second * rowBytes;
    const longRange = computeDifference(first, second, 0);
    const shortRange = computeDifference(first, second, 1);
    const amount = (longRange + 4 * shortRange * overlap) * overlap;
    transferToFirst(
      charges + pair.first * FLOAT_BYTES,
      charges + pair.second * FLOAT_BYTES,
      0,
      amount
    );
  }
}

function backpropagateAlongPairs(pairs: PairList, head: Head, chargeGradients: usize): void {
  const column = head.outputs.columnCount - 2;
  const values = head.outputs.getAddress(0, column);
  const gradients = head.outputGradients.getAddress(0, column);
  const rowBytes = head.outputs.rowBytes;
  for (let pair = pairs.start; pair !== pairs.end; pair = pairs.getNext(pair)) {
    const cubedGap = computeCubedGap(pair);
    const overlap = cubedGap * (1 - pair.reducedDistance);
    const first = pair.first * rowBytes;
    const second = pair.second * rowBytes;
    const gradientDifference = computeDifference(
      chargeGradients + pair.first * FLOAT_BYTES,
      chargeGradients + pair.second * FLOAT_BYTES,
      0
    );
    const longRange = computeDifference(values + first, values + second, 0);
    const shortRange = computeDifference(values + first, values + second, 1);
    const overlapSlope: f32 = -4 * cubedGap * pair.inverseCutoff;
    pair.distanceGradient -=
      gradientDifference * (longRange + 8 * shortRange * overlap) * overlapSlope;
    const longRangeGradient = gradientDifference * overlap;
    transferToFirst(gradients + first, gradients + second, 0, longRangeGradient);
    transferToFirst(gradients + first, gradients + second, 1, 4 * longRangeGradient * overlap);
  }
}

function computeCubedGap(pair: Pair): f32 {
  const gap: f32 = 1 - pair.reducedDistance;
  return gap * gap * gap;
}

// The functions below take the addresses of the two atoms' rows.

function computeDifference(first: usize, second: usize, column: i32): f32 {
  return load<f32>(second + column * FLOAT_BYTES) - load<f32>(first + column * FLOAT_BYTES);
}

function transferToFirst(first: usize, second: usize, column: i32, amount: f32): void {
  const offset = column * FLOAT_BYTES;
  store<f32>(first + offset, load<f32>(first + offset) + amount);
  store<f32>(second + offset, load<f32>(second + offset) - amount);
}
