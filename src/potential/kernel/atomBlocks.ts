// The atoms in blocks of four, one per lane, for the loops over all pairs. Such a loop takes the
// atoms from the last to the first, and pairs each with the blocks that precede it. It sums that
// atom's terms in registers, and those of the others in their blocks.

import { MAX_ATOM_COUNT } from './architecture';
import { atomCount, elements, positions } from './atoms';
import { Matrix } from './matrix';
import {
  FLOAT_BYTES,
  LANE_COUNT,
  VECTOR_BYTES,
  accumulateProduct,
  loadVector,
  storeVector,
} from './simd';
import { Weights } from './weights';

export const enum Column {
  X,
  Y,
  Z,
  /** 1 for the atoms that precede the current one, and 0 for the others. */
  Mask,
  CutoffRadius,
  Charge,
  SumX,
  SumY,
  SumZ,
  SumScalar,
  DispersionStrength,
  DispersionVolume,
  GradientX,
  GradientY,
  GradientZ,
  GradientScalar,
}

const COLUMN_COUNT = Column.GradientScalar + 1;
export const ATOM_BLOCK_BYTES = COLUMN_COUNT * VECTOR_BYTES;
export const firstBlock = Matrix.allocate(
  MAX_ATOM_COUNT / LANE_COUNT,
  COLUMN_COUNT * LANE_COUNT
).address;

/** Returns the address of the block that holds `atom`. */
export function getBlock(atom: i32): usize {
  return firstBlock + (usize(atom) / LANE_COUNT) * ATOM_BLOCK_BYTES;
}

function getAtomAddress(atom: i32, column: Column): usize {
  return getBlock(atom) + (usize(atom) % LANE_COUNT) * FLOAT_BYTES + column * VECTOR_BYTES;
}

export function getAtomValue(atom: i32, column: Column): f32 {
  return load<f32>(getAtomAddress(atom, column));
}

export function setAtomValue(atom: i32, column: Column, value: f32): void {
  store<f32>(getAtomAddress(atom, column), value);
}

/** Returns the atom's value in every lane. */
export function loadAtomSplat(atom: i32, column: Column): v128 {
  return v128.load32_splat(getAtomAddress(atom, column));
}

/** Sets the positions and the constants of the elements. */
export function loadAtomBlocks(weights: Weights): void {
  // The lanes past the last atom are masked, but must not hold NaN or make a denominator 0.
  for (let column = 0; column < COLUMN_COUNT; column++) {
    storeVector(getBlock(max(0, atomCount - 1)), column, f32x4.splat(1));
  }
  for (let atom = 0; atom < atomCount; atom++) {
    const element = elements[atom];
    setAtomValue(atom, Column.X, f32(positions[3 * atom]));
    setAtomValue(atom, Column.Y, f32(positions[3 * atom + 1]));
    setAtomValue(atom, Column.Z, f32(positions[3 * atom + 2]));
    setAtomValue(atom, Column.CutoffRadius, weights.cutoffRadii.getValue(element));
    setAtomValue(atom, Column.DispersionStrength, weights.dispersionStrengths.getValue(element));
    setAtomValue(atom, Column.DispersionVolume, weights.dispersionVolumes.getValue(element));
  }
}

export function setBlockCharges(charges: Matrix): void {
  for (let atom = 0; atom < atomCount; atom++) {
    setAtomValue(atom, Column.Charge, charges.getValue(atom));
  }
}

/** Call before a loop over all pairs. Resets the masks and the sums. */
export function startPairLoop(): void {
  const zero = f32x4.splat(0);
  for (let atom = 0; atom < atomCount; atom += LANE_COUNT) {
    const block = getBlock(atom);
    const isAtom = i32x4.lt_s(i32x4(0, 1, 2, 3), i32x4.splat(atomCount - atom));
    storeVector(block, Column.Mask, v128.and(f32x4.splat(1), isAtom));
    storeVector(block, Column.SumX, zero);
    storeVector(block, Column.SumY, zero);
    storeVector(block, Column.SumZ, zero);
    storeVector(block, Column.SumScalar, zero);
  }
}

/** Makes `atom` the current one, and returns the last block to pair it with. */
export function startAtom(atom: i32): usize {
  setAtomValue(atom, Column.Mask, 0);
  return getBlock(atom);
}

/** Adds a·b to one of the block's sums. */
export function addToBlock(block: usize, column: Column, a: v128, b: v128): void {
  accumulateProduct(block + column * VECTOR_BYTES, a, b);
}

/** Subtracts `force` from one of the block's sums, and returns the current atom's `sum` plus it. */
export function exchangeForce(sum: v128, block: usize, column: Column, force: v128): v128 {
  storeVector(block, column, f32x4.sub(loadVector(block, column), force));
  return f32x4.add(sum, force);
}

/** Returns the four sums that the later atoms have left for `atom`. */
export function getBlockSums(atom: i32): v128 {
  return f32x4(
    getAtomValue(atom, Column.SumX),
    getAtomValue(atom, Column.SumY),
    getAtomValue(atom, Column.SumZ),
    getAtomValue(atom, Column.SumScalar)
  );
}
