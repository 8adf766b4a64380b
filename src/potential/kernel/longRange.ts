// Damped Coulomb and dispersion energies, with no cutoff:
//
//   E = 1/2 Σ_i J q[i]² + Σ_i<j k q[i] q[j] (r⁴ + a⁴)^(−1/4) − c[i] c[j] / (r⁶ + v[i] v[j])

import { COULOMB_DAMPING_ANGSTROM, COULOMB_EV_ANGSTROM, SELF_COUPLING_EV } from './architecture';
import {
  ATOM_BLOCK_BYTES,
  Column,
  addToBlock,
  exchangeForce,
  firstBlock,
  getAtomValue,
  getBlockSums,
  loadAtomSplat,
  setBlockCharges,
  startAtom,
  startPairLoop,
} from './atomBlocks';
import { addForce, atomCount } from './atoms';
import { chargeGradients, partialCharges } from './buffers';
import {
  computeSquaredLengths,
  loadVector,
  multiplyAdd,
  multiplySubtract,
  sumLanes,
  sumLanesOfEach,
} from './simd';

/** Adds the forces at fixed charges, sets `chargeGradients` and returns the energy in eV. */
export function computeLongRange(): f64 {
  setBlockCharges(partialCharges);
  startPairLoop();
  let energy: f64 = 0;
  for (let atom = atomCount - 1; atom >= 0; atom--) {
    energy += computeAtomInteractions(atom);
  }
  return energy;
}

/** Returns the atom's half of its Coulomb energy, and its dispersion with the preceding atoms. */
function computeAtomInteractions(atom: i32): f32 {
  const squaredDamping = COULOMB_DAMPING_ANGSTROM * COULOMB_DAMPING_ANGSTROM;
  const a4 = f32x4.splat(squaredDamping * squaredDamping);
  const x = loadAtomSplat(atom, Column.X);
  const y = loadAtomSplat(atom, Column.Y);
  const z = loadAtomSplat(atom, Column.Z);
  const volume = loadAtomSplat(atom, Column.DispersionVolume);
  const charge = getAtomValue(atom, Column.Charge);
  const strength = getAtomValue(atom, Column.DispersionStrength);
  const charges = f32x4.splat(charge);
  const coulombFactor = f32x4.splat(COULOMB_EV_ANGSTROM * charge);
  const dispersionFactor = f32x4.splat(6 * strength);

  let coulombSum = f32x4.splat(0);
  let dispersionSum = f32x4.splat(0);
  let forceX = f32x4.splat(0);
  let forceY = f32x4.splat(0);
  let forceZ = f32x4.splat(0);
  const lastBlock = startAtom(atom);
  let block = firstBlock;
  do {
    const dx = f32x4.sub(loadVector(block, Column.X), x);
    const dy = f32x4.sub(loadVector(block, Column.Y), y);
    const dz = f32x4.sub(loadVector(block, Column.Z), z);
    const r2 = computeSquaredLengths(dx, dy, dz);
    const r4 = f32x4.mul(r2, r2);
    const mask = loadVector(block, Column.Mask);

    const coulombInverse = f32x4.div(mask, f32x4.add(r4, a4));
    const coupling = f32x4.sqrt(f32x4.sqrt(coulombInverse));
    const coulomb = f32x4.mul(loadVector(block, Column.Charge), coupling);
    const pairVolume = f32x4.mul(volume, loadVector(block, Column.DispersionVolume));
    const dispersionInverse = f32x4.div(mask, multiplyAdd(r4, r2, pairVolume));
    const dispersion = f32x4.mul(loadVector(block, Column.DispersionStrength), dispersionInverse);
    coulombSum = f32x4.add(coulombSum, coulomb);
    dispersionSum = f32x4.add(dispersionSum, dispersion);
    addToBlock(block, Column.SumScalar, charges, coupling);

    // attraction = (dE/dr) / r
    const coulombSlope = f32x4.mul(coulomb, f32x4.mul(coulombInverse, r2));
    const dispersionSlope = f32x4.mul(dispersion, f32x4.mul(dispersionInverse, r4));
    const attraction = multiplySubtract(
      coulombFactor,
      coulombSlope,
      f32x4.mul(dispersionFactor, dispersionSlope)
    );
    forceX = exchangeForce(forceX, block, Column.SumX, f32x4.mul(attraction, dx));
    forceY = exchangeForce(forceY, block, Column.SumY, f32x4.mul(attraction, dy));
    forceZ = exchangeForce(forceZ, block, Column.SumZ, f32x4.mul(attraction, dz));
    block += ATOM_BLOCK_BYTES;
  } while (block <= lastBlock);

  const sums = f32x4.add(getBlockSums(atom), sumLanesOfEach(forceX, forceY, forceZ, coulombSum));
  const potential = SELF_COUPLING_EV * charge + COULOMB_EV_ANGSTROM * f32x4.extract_lane(sums, 3);
  chargeGradients.setValue(atom, 0, potential);
  addForce(atom, sums);
  return 0.5 * charge * potential - strength * sumLanes(dispersionSum);
}
