// The unordered pairs with r < cutoffRadius[i] + cutoffRadius[j]. For at most 300 atoms a SIMD scan
// of all pairs is a small part of an evaluation, so the list keeps no state between calls.

import { MAX_ATOM_COUNT } from './architecture';
import {
  ATOM_BLOCK_BYTES,
  Column,
  firstBlock,
  loadAtomSplat,
  startAtom,
  startPairLoop,
} from './atomBlocks';
import { atomCount } from './atoms';
import { addPair, completeNearPairs } from './pairGeometry';
import { farPairs, nearPairs } from './pairList';
import { FLOAT_BYTES, LANE_COUNT, computeSquaredLengths, loadVector } from './simd';
import { Weights } from './weights';

const neighbors = new StaticArray<i32>(MAX_ATOM_COUNT);
/** For each 4-bit mask, a vector that starts with the indices of its set bits. */
const setBitIndices = new StaticArray<i32>(LANE_COUNT << LANE_COUNT);
for (let mask = 0; mask < 1 << LANE_COUNT; mask++) {
  for (let bits = mask, index = mask * LANE_COUNT; bits !== 0; bits &= bits - 1) {
    setBitIndices[index++] = ctz(bits);
  }
}

/** Fills the pair lists, with the geometry of each pair. */
export function findPairs(weights: Weights): void {
  nearPairs.clear();
  farPairs.clear();
  startPairLoop();
  for (let atom = atomCount - 1; atom > 0; atom--) {
    const neighborCount = findNeighbors(atom);
    for (let index = 0; index < neighborCount; index++) {
      addPair(atom, neighbors[index], weights);
    }
  }
  completeNearPairs();
}

/** Lists the preceding atoms within the cutoff in `neighbors`, without a branch. Returns their count. */
function findNeighbors(atom: i32): i32 {
  const x = loadAtomSplat(atom, Column.X);
  const y = loadAtomSplat(atom, Column.Y);
  const z = loadAtomSplat(atom, Column.Z);
  const radius = loadAtomSplat(atom, Column.CutoffRadius);
  const lastBlock = startAtom(atom);
  const laneIndices = changetype<usize>(setBitIndices);
  const output = changetype<usize>(neighbors);
  const blockLength = i32x4.splat(LANE_COUNT);
  let blockStart = i32x4.splat(0);
  let count = 0;
  let block = firstBlock;
  do {
    const squaredDistances = computeSquaredLengths(
      f32x4.sub(loadVector(block, Column.X), x),
      f32x4.sub(loadVector(block, Column.Y), y),
      f32x4.sub(loadVector(block, Column.Z), z)
    );
    const radiusSums = f32x4.add(loadVector(block, Column.CutoffRadius), radius);
    const cutoffs = f32x4.mul(radiusSums, loadVector(block, Column.Mask));
    const mask = i32x4.bitmask(f32x4.lt(squaredDistances, f32x4.mul(cutoffs, cutoffs)));
    v128.store(output + count * FLOAT_BYTES, i32x4.add(loadVector(laneIndices, mask), blockStart));
    count += popcnt(mask);
    blockStart = i32x4.add(blockStart, blockLength);
    block += ATOM_BLOCK_BYTES;
  } while (block <= lastBlock);
  return count;
}
