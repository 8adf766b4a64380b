// Damped Coulomb and dispersion energies, with no cutoff:
//
//   E = 1/2 Σ_i η q[i]² + 1/2 Σ_i Σ_j k q[i] q[j] (r⁴ + a⁴)^(−1/4) − c[i] c[j] / (r⁶ + v[i] v[j])
//
// The Coulomb sum includes i = j. In the lanes past the last atom, q and c are 0.

import {
  COULOMB_DAMPING_ANGSTROM,
  COULOMB_EV_ANGSTROM,
  HARDNESS_EV,
  MAX_ATOM_COUNT,
} from './architecture';
import { addForce, atomCount, gatherPerAtom, positionsX, positionsY, positionsZ } from './atoms';
import { chargeGradients, partialCharges } from './buffers';
import { Matrix } from './matrix';
import {
  LANE_COUNT,
  computeSquaredLengths,
  multiplyAdd,
  multiplySubtract,
  sumLanes,
  sumLanesOfEach,
} from './simd';
import { Weights } from './weights';

const strengths = Matrix.allocate(MAX_ATOM_COUNT, 1);
const volumes = Matrix.allocate(MAX_ATOM_COUNT, 1);

/** Adds the forces at fixed charges, sets `chargeGradients` and returns the energy in eV. */
export function computeLongRange(weights: Weights): f64 {
  gatherPerAtom(strengths, weights.dispersionStrengths, 0);
  gatherPerAtom(volumes, weights.dispersionVolumes, 1);
  let energy: f64 = 0;
  for (let atom = 0; atom < atomCount; atom++) {
    energy += computeAtomInteractions(atom);
  }
  return energy;
}

function computeAtomInteractions(atom: i32): f32 {
  const one = f32x4.splat(1);
  const damping = f32x4.splat(COULOMB_DAMPING_ANGSTROM ** 4);
  const x = positionsX.loadSplat(atom);
  const y = positionsY.loadSplat(atom);
  const z = positionsZ.loadSplat(atom);
  const volume = volumes.loadSplat(atom);
  const charge = partialCharges.getValue(atom);
  const strength = strengths.getValue(atom);
  const coulombFactor = f32x4.splat(COULOMB_EV_ANGSTROM * charge);
  const dispersionFactor = f32x4.splat(6 * strength);

  let coulombSum = f32x4.splat(0);
  let dispersionSum = f32x4.splat(0);
  let forceX = f32x4.splat(0);
  let forceY = f32x4.splat(0);
  let forceZ = f32x4.splat(0);
  for (let block = 0; block < atomCount; block += LANE_COUNT) {
    const dx = f32x4.sub(positionsX.loadVector(block), x);
    const dy = f32x4.sub(positionsY.loadVector(block), y);
    const dz = f32x4.sub(positionsZ.loadVector(block), z);
    const r2 = computeSquaredLengths(dx, dy, dz);
    const r4 = f32x4.mul(r2, r2);

    const coulombInverse = f32x4.div(one, f32x4.add(r4, damping));
    const coulomb = f32x4.mul(
      partialCharges.loadVector(block),
      f32x4.sqrt(f32x4.sqrt(coulombInverse))
    );
    const pairVolume = f32x4.mul(volume, volumes.loadVector(block));
    const dispersionInverse = f32x4.div(one, multiplyAdd(r4, r2, pairVolume));
    const dispersion = f32x4.mul(strengths.loadVector(block), dispersionInverse);
    coulombSum = f32x4.add(coulombSum, coulomb);
    dispersionSum = f32x4.add(dispersionSum, dispersion);

    // attraction = (dE/dr) / r
    const coulombSlope = f32x4.mul(coulomb, f32x4.mul(coulombInverse, r2));
    const dispersionSlope = f32x4.mul(dispersion, f32x4.mul(dispersionInverse, r4));
    const attraction = multiplySubtract(
      coulombFactor,
      coulombSlope,
      f32x4.mul(dispersionFactor, dispersionSlope)
    );
    forceX = multiplyAdd(attraction, dx, forceX);
    forceY = multiplyAdd(attraction, dy, forceY);
    forceZ = multiplyAdd(attraction, dz, forceZ);
  }

  const electricPotential = HARDNESS_EV * charge + COULOMB_EV_ANGSTROM * sumLanes(coulombSum);
  chargeGradients.setValue(atom, electricPotential);
  addForce(atom, sumLanesOfEach(forceX, forceY, forceZ, f32x4.splat(0)));
  const selfDispersion = strength / (volumes.getValue(atom) * volumes.getValue(atom));
  return 0.5 * (charge * electricPotential - strength * (sumLanes(dispersionSum) - selfDispersion));
}
