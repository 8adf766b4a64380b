// The potential and the field of the trial charges, faded at short range. With d = x[j] − x[i]:
//
//   φ[i] = k Σ_j q[j] u(r),  u = r⁵ / (r⁶ + a⁶)
//   F[i] = −k Σ_j q[j] v(r) d,  v = r³ / (r⁶ + b⁶)

import {
  COULOMB_EV_ANGSTROM,
  FIELD_DAMPING_ANGSTROM,
  MAX_ATOM_COUNT,
  POTENTIAL_DAMPING_ANGSTROM,
} from './architecture';
import {
  ATOM_BLOCK_BYTES,
  Column,
  addToBlock,
  exchangeForce,
  firstBlock,
  getBlockSums,
  loadAtomSplat,
  setAtomValue,
  setBlockCharges,
  startAtom,
  startPairLoop,
} from './atomBlocks';
import { addForce, atomCount } from './atoms';
import { Matrix } from './matrix';
import {
  LANE_COUNT,
  computeInnerProducts,
  computeSquaredLengths,
  loadVector,
  multiplyAdd,
  multiplySubtract,
  storeVector,
  sumLanesOfEach,
} from './simd';

export const trialCharges = Matrix.allocate(MAX_ATOM_COUNT, 1);
export const trialChargeGradients = Matrix.allocate(MAX_ATOM_COUNT, 1);
/** One row (Fx, Fy, Fz, φ) per atom. */
export const fields = Matrix.allocate(MAX_ATOM_COUNT, LANE_COUNT);
export const fieldGradients = Matrix.allocate(MAX_ATOM_COUNT, LANE_COUNT);
export const POTENTIAL_COLUMN = 3;

/** Reads `trialCharges` and sets `fields`. */
export function computeFields(): void {
  setBlockCharges(trialCharges);
  startPairLoop();
  for (let atom = atomCount - 1; atom >= 0; atom--) {
    const sums = f32x4.add(getBlockSums(atom), sumPairFields(atom));
    fields.storeRow(atom, f32x4.mul(f32x4.splat(COULOMB_EV_ANGSTROM), sums));
  }
}

/** Reads `fieldGradients`, adds to the forces and sets `trialChargeGradients`. */
export function backpropagateFields(): void {
  setBlockCharges(trialCharges);
  for (let atom = 0; atom < atomCount; atom++) {
    for (let column = 0; column < LANE_COUNT; column++) {
      const gradient = COULOMB_EV_ANGSTROM * fieldGradients.getValue(atom, column);
      setAtomValue(atom, Column.GradientX + column, gradient);
    }
  }
  startPairLoop();
  for (let atom = atomCount - 1; atom >= 0; atom--) {
    const sums = f32x4.add(getBlockSums(atom), sumPairGradients(atom));
    addForce(atom, sums);
    trialChargeGradients.setValue(atom, 0, f32x4.extract_lane(sums, 3));
  }
}

/** Returns damping⁶ in every lane. */
function raiseDamping(damping: f32): v128 {
  const cube = damping * damping * damping;
  return f32x4.splat(cube * cube);
}

/** Returns (F, φ) / k from the preceding atoms, and adds theirs from `atom` to the blocks. */
function sumPairFields(atom: i32): v128 {
  const x = loadAtomSplat(atom, Column.X);
  const y = loadAtomSplat(atom, Column.Y);
  const z = loadAtomSplat(atom, Column.Z);
  const charge = loadAtomSplat(atom, Column.Charge);
  const a6 = raiseDamping(POTENTIAL_DAMPING_ANGSTROM);
  const b6 = raiseDamping(FIELD_DAMPING_ANGSTROM);
  let fieldX = f32x4.splat(0);
  let fieldY = f32x4.splat(0);
  let fieldZ = f32x4.splat(0);
  let potential = f32x4.splat(0);
  const lastBlock = startAtom(atom);
  let block = firstBlock;
  do {
    const dx = f32x4.sub(loadVector(block, Column.X), x);
    const dy = f32x4.sub(loadVector(block, Column.Y), y);
    const dz = f32x4.sub(loadVector(block, Column.Z), z);
    const r2 = computeSquaredLengths(dx, dy, dz);
    const r4 = f32x4.mul(r2, r2);
    const r6 = f32x4.mul(r4, r2);
    const maskedR = f32x4.mul(f32x4.sqrt(r2), loadVector(block, Column.Mask));
    const u = f32x4.mul(maskedR, f32x4.div(r4, f32x4.add(r6, a6)));
    const v = f32x4.mul(maskedR, f32x4.div(r2, f32x4.add(r6, b6)));

    const others = loadVector(block, Column.Charge);
    const incoming = f32x4.mul(others, v);
    potential = multiplyAdd(others, u, potential);
    fieldX = multiplySubtract(incoming, dx, fieldX);
    fieldY = multiplySubtract(incoming, dy, fieldY);
    fieldZ = multiplySubtract(incoming, dz, fieldZ);
    const outgoing = f32x4.mul(charge, v);
    addToBlock(block, Column.SumScalar, charge, u);
    addToBlock(block, Column.SumX, outgoing, dx);
    addToBlock(block, Column.SumY, outgoing, dy);
    addToBlock(block, Column.SumZ, outgoing, dz);
    block += ATOM_BLOCK_BYTES;
  } while (block <= lastBlock);
  return sumLanesOfEach(fieldX, fieldY, fieldZ, potential);
}

/**
 * With g = k ∂E/∂φ and G = k ∂E/∂F, a pair's term is c u + H·d v, where c = g[i] q[j] + g[j] q[i]
 * and H = q[i] G[j] − q[j] G[i]. Returns its derivatives by d and by q[i], summed over the preceding
 * atoms j, and adds their forces and derivatives by q[j] to the blocks.
 */
function sumPairGradients(atom: i32): v128 {
  const x = loadAtomSplat(atom, Column.X);
  const y = loadAtomSplat(atom, Column.Y);
  const z = loadAtomSplat(atom, Column.Z);
  const charge = loadAtomSplat(atom, Column.Charge);
  const ownX = loadAtomSplat(atom, Column.GradientX);
  const ownY = loadAtomSplat(atom, Column.GradientY);
  const ownZ = loadAtomSplat(atom, Column.GradientZ);
  const ownG = loadAtomSplat(atom, Column.GradientScalar);
  const a6 = raiseDamping(POTENTIAL_DAMPING_ANGSTROM);
  const b6 = raiseDamping(FIELD_DAMPING_ANGSTROM);
  const three = f32x4.splat(3);
  const five = f32x4.splat(5);
  let forceX = f32x4.splat(0);
  let forceY = f32x4.splat(0);
  let forceZ = f32x4.splat(0);
  let chargeGradient = f32x4.splat(0);
  const lastBlock = startAtom(atom);
  let block = firstBlock;
  do {
    const dx = f32x4.sub(loadVector(block, Column.X), x);
    const dy = f32x4.sub(loadVector(block, Column.Y), y);
    const dz = f32x4.sub(loadVector(block, Column.Z), z);
    const r2 = computeSquaredLengths(dx, dy, dz);
    const r = f32x4.sqrt(r2);
    const r6 = f32x4.mul(f32x4.mul(r2, r2), r2);
    const mask = loadVector(block, Column.Mask);
    const uInverse = f32x4.div(mask, f32x4.add(r6, a6));
    const vInverse = f32x4.div(mask, f32x4.add(r6, b6));
    const uOverR2 = f32x4.mul(f32x4.mul(r, r2), uInverse);
    const vOverR2 = f32x4.mul(r, vInverse);
    const u = f32x4.mul(uOverR2, r2);
    const v = f32x4.mul(vOverR2, r2);
    // (du/dr) / r and (dv/dr) / r
    const sixR6 = f32x4.mul(three, f32x4.add(r6, r6));
    const uSlope = f32x4.mul(uOverR2, multiplySubtract(sixR6, uInverse, five));
    const vSlope = f32x4.mul(vOverR2, multiplySubtract(sixR6, vInverse, three));

    const g = loadVector(block, Column.GradientScalar);
    const gx = loadVector(block, Column.GradientX);
    const gy = loadVector(block, Column.GradientY);
    const gz = loadVector(block, Column.GradientZ);
    const projection = computeInnerProducts(gx, gy, gz, dx, dy, dz);
    const ownProjection = computeInnerProducts(ownX, ownY, ownZ, dx, dy, dz);
    chargeGradient = multiplyAdd(g, u, multiplyAdd(projection, v, chargeGradient));
    const otherSum = multiplyAdd(ownG, u, loadVector(block, Column.SumScalar));
    storeVector(block, Column.SumScalar, multiplySubtract(ownProjection, v, otherSum));

    const others = loadVector(block, Column.Charge);
    const c = multiplyAdd(ownG, others, f32x4.mul(g, charge));
    const hProjection = multiplySubtract(others, ownProjection, f32x4.mul(charge, projection));
    const radial = multiplyAdd(c, uSlope, f32x4.mul(hProjection, vSlope));
    const outgoing = f32x4.mul(charge, v);
    const incoming = f32x4.mul(others, v);
    const fx = multiplyAdd(radial, dx, multiplySubtract(incoming, ownX, f32x4.mul(outgoing, gx)));
    forceX = exchangeForce(forceX, block, Column.SumX, fx);
    const fy = multiplyAdd(radial, dy, multiplySubtract(incoming, ownY, f32x4.mul(outgoing, gy)));
    forceY = exchangeForce(forceY, block, Column.SumY, fy);
    const fz = multiplyAdd(radial, dz, multiplySubtract(incoming, ownZ, f32x4.mul(outgoing, gz)));
    forceZ = exchangeForce(forceZ, block, Column.SumZ, fz);
    block += ATOM_BLOCK_BYTES;
  } while (block <= lastBlock);
  return sumLanesOfEach(forceX, forceY, forceZ, chargeGradient);
}
