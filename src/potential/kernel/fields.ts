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
import { addForce, atomCount, padLastVector, positionsX, positionsY, positionsZ } from './atoms';
import { Matrix } from './matrix';
import {
  LANE_COUNT,
  computeSquaredLengths,
  multiplyAdd,
  multiplySubtract,
  sumLanesOfEach,
} from './simd';

export const trialCharges = Matrix.allocate(MAX_ATOM_COUNT, 1);
export const trialChargeGradients = Matrix.allocate(MAX_ATOM_COUNT, 1);
/** One row (Fx, Fy, Fz, φ) per atom. */
export const fields = Matrix.allocate(MAX_ATOM_COUNT, LANE_COUNT);
export const POTENTIAL_COLUMN = 3;
/** One single-column matrix for each column of `fields`. */
export const fieldGradients: Matrix[] = [];
for (let column = 0; column < LANE_COUNT; column++) {
  fieldGradients.push(Matrix.allocate(MAX_ATOM_COUNT, 1));
}

/** Returns 1 / (r⁶ + damping⁶). */
function invertDamped(r6: v128, damping: f32): v128 {
  const cube = damping * damping * damping;
  return f32x4.div(f32x4.splat(1), f32x4.add(r6, f32x4.splat(cube * cube)));
}

/** Reads `trialCharges` and sets `fields`. */
export function computeFields(): void {
  padLastVector(trialCharges, 0);
  for (let atom = 0; atom < atomCount; atom++) {
    const x = positionsX.loadSplat(atom);
    const y = positionsY.loadSplat(atom);
    const z = positionsZ.loadSplat(atom);
    let fieldX = f32x4.splat(0);
    let fieldY = f32x4.splat(0);
    let fieldZ = f32x4.splat(0);
    let potential = f32x4.splat(0);
    for (let block = 0; block < atomCount; block += LANE_COUNT) {
      const dx = f32x4.sub(positionsX.loadVector(block), x);
      const dy = f32x4.sub(positionsY.loadVector(block), y);
      const dz = f32x4.sub(positionsZ.loadVector(block), z);
      const r2 = computeSquaredLengths(dx, dy, dz);
      const r3 = f32x4.mul(r2, f32x4.sqrt(r2));
      const r6 = f32x4.mul(r3, r3);
      const weight = f32x4.mul(trialCharges.loadVector(block), r3);
      const coupling = f32x4.mul(r2, invertDamped(r6, POTENTIAL_DAMPING_ANGSTROM));
      const strength = f32x4.mul(weight, invertDamped(r6, FIELD_DAMPING_ANGSTROM));
      potential = multiplyAdd(weight, coupling, potential);
      fieldX = multiplySubtract(strength, dx, fieldX);
      fieldY = multiplySubtract(strength, dy, fieldY);
      fieldZ = multiplySubtract(strength, dz, fieldZ);
    }
    const sums = sumLanesOfEach(fieldX, fieldY, fieldZ, potential);
    fields.storeRow(atom, f32x4.mul(f32x4.splat(COULOMB_EV_ANGSTROM), sums));
  }
}

/** Reads `fieldGradients`, adds to the forces and sets `trialChargeGradients`. */
export function backpropagateFields(): void {
  for (let column = 0; column < LANE_COUNT; column++) {
    padLastVector(fieldGradients[column], 0);
  }
  for (let atom = 0; atom < atomCount; atom++) {
    const sums = f32x4.mul(f32x4.splat(COULOMB_EV_ANGSTROM), sumPairGradients(atom));
    addForce(atom, sums);
    trialChargeGradients.setValue(atom, f32x4.extract_lane(sums, 3));
  }
}

/**
 * With g = ∂E/∂φ and G = ∂E/∂F, a pair's term is k (c u + H·d v), where c = g[i] q[j] + g[j] q[i]
 * and H = q[i] G[j] − q[j] G[i]. Returns its derivatives by d and by q[i], summed over j, without k.
 */
function sumPairGradients(atom: i32): v128 {
  const gradientsX = fieldGradients[0];
  const gradientsY = fieldGradients[1];
  const gradientsZ = fieldGradients[2];
  const potentialGradients = fieldGradients[POTENTIAL_COLUMN];
  const charge = trialCharges.loadSplat(atom);
  let forceX = f32x4.splat(0);
  let forceY = f32x4.splat(0);
  let forceZ = f32x4.splat(0);
  let chargeGradient = f32x4.splat(0);
  for (let block = 0; block < atomCount; block += LANE_COUNT) {
    const dx = f32x4.sub(positionsX.loadVector(block), positionsX.loadSplat(atom));
    const dy = f32x4.sub(positionsY.loadVector(block), positionsY.loadSplat(atom));
    const dz = f32x4.sub(positionsZ.loadVector(block), positionsZ.loadSplat(atom));
    const r2 = computeSquaredLengths(dx, dy, dz);
    const r = f32x4.sqrt(r2);
    const r3 = f32x4.mul(r2, r);
    const r6 = f32x4.mul(r3, r3);
    const sixR6 = f32x4.mul(f32x4.splat(6), r6);
    const uInverse = invertDamped(r6, POTENTIAL_DAMPING_ANGSTROM);
    const vInverse = invertDamped(r6, FIELD_DAMPING_ANGSTROM);
    const uOverR2 = f32x4.mul(r3, uInverse);
    const vOverR2 = f32x4.mul(r, vInverse);
    // (du/dr) / r and (dv/dr) / r
    const uSlope = f32x4.mul(uOverR2, multiplySubtract(sixR6, uInverse, f32x4.splat(5)));
    const vSlope = f32x4.mul(vOverR2, multiplySubtract(sixR6, vInverse, f32x4.splat(3)));

    const g = potentialGradients.loadVector(block);
    const gx = gradientsX.loadVector(block);
    const gy = gradientsY.loadVector(block);
    const gz = gradientsZ.loadVector(block);
    const projection = multiplyAdd(gx, dx, multiplyAdd(gy, dy, f32x4.mul(gz, dz)));
    const term = multiplyAdd(g, uOverR2, f32x4.mul(projection, vOverR2));
    chargeGradient = multiplyAdd(term, r2, chargeGradient);

    const others = trialCharges.loadVector(block);
    const c = multiplyAdd(potentialGradients.loadSplat(atom), others, f32x4.mul(g, charge));
    const hx = multiplySubtract(gradientsX.loadSplat(atom), others, f32x4.mul(gx, charge));
    const hy = multiplySubtract(gradientsY.loadSplat(atom), others, f32x4.mul(gy, charge));
    const hz = multiplySubtract(gradientsZ.loadSplat(atom), others, f32x4.mul(gz, charge));
    const hProjection = multiplyAdd(hx, dx, multiplyAdd(hy, dy, f32x4.mul(hz, dz)));
    const radial = multiplyAdd(c, uSlope, f32x4.mul(hProjection, vSlope));
    const v = f32x4.mul(vOverR2, r2);
    forceX = multiplyAdd(radial, dx, multiplyAdd(hx, v, forceX));
    forceY = multiplyAdd(radial, dy, multiplyAdd(hy, v, forceY));
    forceZ = multiplyAdd(radial, dz, multiplyAdd(hz, v, forceZ));
  }
  return sumLanesOfEach(forceX, forceY, forceZ, chargeGradient);
}
