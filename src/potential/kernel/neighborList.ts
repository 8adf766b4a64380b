// The unordered pairs with r < cutoffRadius[i] + cutoffRadius[j]. For at most 300 atoms a SIMD scan
// of all pairs is a small part of an evaluation, so the list keeps no state between calls.

import { MAX_ATOM_COUNT, MAX_PAIR_COUNT } from './architecture';
import { atomCount, gatherPerAtom, positionsX, positionsY, positionsZ } from './atoms';
import { Matrix } from './matrix';
import { PAIR_BYTES, Pair } from './pair';
import { computePairGeometry } from './pairGeometry';
import { allPairs, farPairs, nearPairs } from './pairList';
import { LANE_COUNT, computeSquaredLengths } from './simd';
import { Weights } from './weights';

const pairsAddress = heap.alloc(MAX_PAIR_COUNT * PAIR_BYTES);
const cutoffRadii = Matrix.allocate(MAX_ATOM_COUNT, 1);

/** Fills the pair lists, with the geometry of each pair. */
export function findPairs(weights: Weights): void {
  scanDistances(weights);
  nearPairs.count = 0;
  farPairs.count = 0;
  for (let index = 0; index < allPairs.count; index++) {
    const pair = allPairs.getPair(index);
    computePairGeometry(pair, weights);
    nearPairs.appendPair(pair, pair.isNear);
    farPairs.appendPair(pair, !pair.isNear);
  }
}

function scanDistances(weights: Weights): void {
  gatherPerAtom(cutoffRadii, weights.cutoffRadii, 0);
  allPairs.count = 0;
  for (let first = 1; first < atomCount; first++) {
    const x = positionsX.loadSplat(first);
    const y = positionsY.loadSplat(first);
    const z = positionsZ.loadSplat(first);
    const radius = cutoffRadii.loadSplat(first);

    for (let block = 0; block < first; block += LANE_COUNT) {
      const squaredDistances = computeSquaredLengths(
        f32x4.sub(positionsX.loadVector(block), x),
        f32x4.sub(positionsY.loadVector(block), y),
        f32x4.sub(positionsZ.loadVector(block), z)
      );
      const cutoffs = f32x4.add(cutoffRadii.loadVector(block), radius);
      let laneMask = i32x4.bitmask(f32x4.lt(squaredDistances, f32x4.mul(cutoffs, cutoffs)));
      // Visits the set bits from the lowest, up to the lane of `first` itself.
      for (; laneMask !== 0 && block + ctz(laneMask) < first; laneMask &= laneMask - 1) {
        const pair = changetype<Pair>(pairsAddress + allPairs.count * PAIR_BYTES);
        allPairs.appendPair(pair, true);
        pair.first = first;
        pair.second = block + ctz(laneMask);
      }
    }
  }
}
