// q[i] += Σ_j (χ[j] − χ[i]) w + 4 (χ′[j] − χ′[i]) w², with w = (1 − t)⁴ and the reduced distance t.
//
// Charge moves only along pairs, so the charge of a separate molecule stays whole.

import { Head } from './head';
import { Matrix } from './matrix';
import { Pair } from './pair';
import { allPairs } from './pairList';

export function addChargeTransfer(head: Head, charges: Matrix): void {
  const column = head.outputs.columnCount - 2;
  for (let pairIndex = 0; pairIndex < allPairs.count; pairIndex++) {
    const pair = allPairs.getPair(pairIndex);
    const overlap = computeCubedGap(pair) * (1 - pair.reducedDistance);
    const longRange = computeDifference(head.outputs, pair, column);
    const shortRange = computeDifference(head.outputs, pair, column + 1);
    transferToFirst(charges, pair, 0, (longRange + 4 * shortRange * overlap) * overlap);
  }
}

/** Adds to the gradients of the electronegativities and to each pair's ∂E/∂r. */
export function backpropagateChargeTransfer(head: Head, chargeGradients: Matrix): void {
  const column = head.outputs.columnCount - 2;
  for (let pairIndex = 0; pairIndex < allPairs.count; pairIndex++) {
    const pair = allPairs.getPair(pairIndex);
    const cubedGap = computeCubedGap(pair);
    const overlap = cubedGap * (1 - pair.reducedDistance);
    const gradientDifference = computeDifference(chargeGradients, pair, 0);
    const longRangeGradient = gradientDifference * overlap;
    transferToFirst(head.outputGradients, pair, column, longRangeGradient);
    transferToFirst(head.outputGradients, pair, column + 1, 4 * longRangeGradient * overlap);
    const longRange = computeDifference(head.outputs, pair, column);
    const shortRange = computeDifference(head.outputs, pair, column + 1);
    const overlapSlope: f32 = -4 * cubedGap * pair.inverseCutoff;
    pair.distanceGradient -=
      gradientDifference * (longRange + 8 * shortRange * overlap) * overlapSlope;
  }
}

function computeCubedGap(pair: Pair): f32 {
  const gap: f32 = 1 - pair.reducedDistance;
  return gap * gap * gap;
}

function computeDifference(values: Matrix, pair: Pair, column: i32): f32 {
  return values.getValue(pair.second, column) - values.getValue(pair.first, column);
}

function transferToFirst(values: Matrix, pair: Pair, column: i32, amount: f32): void {
  values.addValue(pair.first, column, amount);
  values.addValue(pair.second, column, -amount);
}
