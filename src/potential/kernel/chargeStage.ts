// Decides which atoms are ions:
//
// 1. A head gives each atom's levels: four energies ε, their costs e, and the logits of two sites.
// 2. A trial filling that favours ions, plus charge transfer, gives the trial charges.
// 3. Their potential φ shifts the levels by φ / 2, and a second filling gives the ionic charges δq.
//
//   E = Σ s e n′ − ½ J δq² − α |F|² / 2k

import {
  COULOMB_EV_ANGSTROM,
  OVERFLOW_CAPACITY,
  SELF_COUPLING_EV,
  TRIAL_SHIFT_EV,
} from './architecture';
import { atomCount, elements } from './atoms';
import { chargeGradients, partialCharges } from './buffers';
import {
  addField,
  addResponse,
  backpropagateResponse,
  computeFieldGradient,
} from './chargeFeedback';
import { addChargeTransfer, backpropagateChargeTransfer } from './chargeTransfer';
import {
  POTENTIAL_COLUMN,
  backpropagateFields,
  computeFields,
  fieldGradients,
  fields,
  trialChargeGradients,
  trialCharges,
} from './fields';
import { Head } from './head';
import { LevelFilling, allocateLevels, applySigns } from './levelFilling';
import { Matrix } from './matrix';
import { LANE_COUNT, accumulateVector, sumLanes } from './simd';
import { computeCapacities, computeCapacitySlopes } from './siteCapacity';
import { ChargeWeights } from './weights';

const COST_COLUMN = LANE_COUNT;
const LOGIT_COLUMN = 2 * LANE_COUNT;

const head = new Head(3 * LANE_COUNT);
const levels = allocateLevels();
const costs = allocateLevels();
const capacities = allocateLevels();
const trialFilling = new LevelFilling(capacities);
const filling = new LevelFilling(capacities);

/** Updates the features and `tensors`, sets `partialCharges` to δq and returns the energy in eV. */
export function applyChargeStage(weights: ChargeWeights, tensors: Matrix, totalCharge: f32): f64 {
  predictLevels(weights);
  computeTrialCharges(totalCharge);
  computeFields();
  for (let row = 0; row < 2 * atomCount; row++) {
    const shift = f32x4.splat(fields.getValue(row / 2, POTENTIAL_COLUMN) / 2);
    filling.energies.storeRow(row, f32x4.add(levels.loadRow(row), shift));
  }
  filling.fillLevels(totalCharge);

  let energy: f64 = 0;
  for (let row = 0; row < 2 * atomCount; row++) {
    energy += sumLanes(applySigns(f32x4.mul(costs.loadRow(row), filling.occupations.loadRow(row))));
  }
  for (let atom = 0; atom < atomCount; atom++) {
    const charge = filling.getCharge(atom);
    const field = f32x4.replace_lane(fields.loadRow(atom), 3, 0);
    const polarization = getSusceptibility(weights, atom) * sumLanes(f32x4.mul(field, field));
    energy -= (SELF_COUPLING_EV * charge * charge + polarization) / 2;
    partialCharges.setValue(atom, 0, charge);
    addResponse(weights, head, filling.occupations, atom);
    addField(weights, tensors, atom, 1);
  }
  return energy;
}

/** Adds to `featureGradients` and the forces, and restores `tensors` for the layer before. */
export function backpropagateChargeStage(weights: ChargeWeights, tensors: Matrix): void {
  for (let atom = 0; atom < atomCount; atom++) {
    const ionicGradient =
      chargeGradients.getValue(atom) - SELF_COUPLING_EV * filling.getCharge(atom);
    for (let row = 2 * atom; row < 2 * atom + 2; row++) {
      const gradients = f32x4.add(costs.loadRow(row), f32x4.splat(ionicGradient));
      filling.gradients.storeRow(row, applySigns(gradients));
    }
    const responseGradients = backpropagateResponse(weights, head, filling.occupations, atom);
    accumulateVector(filling.gradients.getAddress(2 * atom), responseGradients);
    const costGradients = applySigns(filling.occupations.loadRow(2 * atom));
    v128.store(head.outputGradients.getAddress(atom, COST_COLUMN), costGradients);
  }
  backpropagateToHead(filling);

  for (let atom = 0; atom < atomCount; atom++) {
    setFieldGradients(weights, atom);
    addField(weights, tensors, atom, -1);
  }
  backpropagateFields();
  backpropagateChargeTransfer(head, trialChargeGradients);
  for (let row = 0; row < 2 * atomCount; row++) {
    trialFilling.gradients.storeRow(row, applySigns(trialChargeGradients.loadSplat(row / 2)));
  }
  backpropagateToHead(trialFilling);
  head.backpropagateOutputs(weights.head);
}

function predictLevels(weights: ChargeWeights): void {
  head.computeOutputs(weights.head);
  for (let atom = 0; atom < atomCount; atom++) {
    levels.storeRow(2 * atom, head.outputs.loadRow(atom));
    costs.storeRow(2 * atom, v128.load(head.outputs.getAddress(atom, COST_COLUMN)));
    const overflowLevels = v128.load64_zero(weights.overflowLevels.getAddress(elements[atom]));
    levels.storeRow(2 * atom + 1, overflowLevels);
    costs.storeRow(2 * atom + 1, overflowLevels);
    const sites = computeCapacities(v128.load(head.outputs.getAddress(atom, LOGIT_COLUMN)));
    capacities.storeRow(2 * atom, v128.shuffle<f32>(sites, f32x4.splat(1), 0, 1, 4, 5));
    capacities.storeRow(2 * atom + 1, f32x4(OVERFLOW_CAPACITY, OVERFLOW_CAPACITY, 0, 0));
  }
}

function computeTrialCharges(totalCharge: f32): void {
  const shifts = applySigns(f32x4.splat(TRIAL_SHIFT_EV));
  for (let row = 0; row < 2 * atomCount; row++) {
    trialFilling.energies.storeRow(row, f32x4.sub(levels.loadRow(row), shifts));
  }
  trialFilling.fillLevels(totalCharge);
  for (let atom = 0; atom < atomCount; atom++) {
    trialCharges.setValue(atom, 0, trialFilling.getCharge(atom));
  }
  addChargeTransfer(head, trialCharges);
}

/** Returns α / k. */
function getSusceptibility(weights: ChargeWeights, atom: i32): f32 {
  return weights.polarizabilities.getValue(elements[atom]) / COULOMB_EV_ANGSTROM;
}

/** Adds the gradients of ε and of the logits. */
function backpropagateToHead(levelFilling: LevelFilling): void {
  levelFilling.backpropagateFilling();
  for (let atom = 0; atom < atomCount; atom++) {
    const allSlopes = computeCapacitySlopes(v128.load(head.outputs.getAddress(atom, LOGIT_COLUMN)));
    const slopes = v128.shuffle<f32>(allSlopes, f32x4.splat(0), 0, 1, 4, 5);
    const logitGradients = f32x4.mul(slopes, levelFilling.capacityGradients.loadRow(2 * atom));
    accumulateVector(
      head.outputGradients.getAddress(atom),
      levelFilling.gradients.loadRow(2 * atom)
    );
    accumulateVector(head.outputGradients.getAddress(atom, LOGIT_COLUMN), logitGradients);
  }
}

function setFieldGradients(weights: ChargeWeights, atom: i32): void {
  const sums = f32x4.add(
    filling.gradients.loadRow(2 * atom),
    filling.gradients.loadRow(2 * atom + 1)
  );
  fieldGradients.setValue(atom, POTENTIAL_COLUMN, sumLanes(sums) / 2);
  for (let axis = 0; axis < 3; axis++) {
    const dipole = getSusceptibility(weights, atom) * fields.getValue(atom, axis);
    fieldGradients.setValue(atom, axis, computeFieldGradient(weights, atom, axis) - dipole);
  }
}
