// q[i] = share[i] + Σ_j (χ[j] − χ[i]) · (1 − t_ij)², with electronegativity χ and reduced distance t.
//
// Charge moves only along pairs, so neutral molecules that are out of each other's reach stay neutral.

import { atomCount } from './atoms';
import {
  chargeGradients,
  electronegativities,
  electronegativityGradients,
  partialCharges,
} from './buffers';
import { Matrix } from './matrix';
import { Pair } from './pair';
import { allPairs } from './pairList';

export function computePartialCharges(chargeShares: Matrix): void {
  partialCharges.clearRows(partialCharges.rowCount);
  memory.copy(partialCharges.address, chargeShares.address, atomCount * chargeShares.rowBytes);
  for (let pairIndex = 0; pairIndex < allPairs.count; pairIndex++) {
    const pair = allPairs.getPair(pairIndex);
    const overlap = computeOverlap(pair);
    transferToFirst(
      partialCharges,
      pair,
      computeDifference(electronegativities, pair) * overlap * overlap
    );
  }
}

/** Reads `chargeGradients`, sets `electronegativityGradients` and adds to each pair's ∂E/∂r. */
export function backpropagatePartialCharges(): void {
  electronegativityGradients.clearRows(atomCount);
  for (let pairIndex = 0; pairIndex < allPairs.count; pairIndex++) {
    const pair = allPairs.getPair(pairIndex);
    const overlap = computeOverlap(pair);
    const overlapSlope: f32 = -pair.reducedDistanceSlope;
    const transferGradient = -computeDifference(chargeGradients, pair);
    transferToFirst(electronegativityGradients, pair, -transferGradient * overlap * overlap);
    pair.distanceGradient +=
      transferGradient * computeDifference(electronegativities, pair) * 2 * overlap * overlapSlope;
  }
}

function computeOverlap(pair: Pair): f32 {
  return 1 - pair.reducedDistance;
}

function computeDifference(values: Matrix, pair: Pair): f32 {
  return values.getValue(pair.second) - values.getValue(pair.first);
}

function transferToFirst(values: Matrix, pair: Pair, amount: f32): void {
  values.setValue(pair.first, values.getValue(pair.first) + amount);
  values.setValue(pair.second, values.getValue(pair.second) - amount);
}
