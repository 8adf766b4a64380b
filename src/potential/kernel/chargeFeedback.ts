// Tells the last layer about ions and distant charges. With the occupations p and m of an atom's
// first donor and acceptor levels, and the field F:
//
//   features += p · response⁺ + m · response⁻,  with response = hidden · G + e
//   tensor[1, axis, c] += v[c] F[axis]

import { FEATURE_COUNT, MAX_ATOM_COUNT } from './architecture';
import { ComponentMatrix, featureGradients, features, tensorGradients } from './buffers';
import { fields } from './fields';
import { Degree, getChannelCount } from './harmonics';
import { Head } from './head';
import { Matrix } from './matrix';
import { multiplyRows } from './matrixProduct';
import { addScaled, computeDotProduct, copyScaled, sumLanes } from './simd';
import { ChargeWeights } from './weights';

/** Below this, an atom's feedback is lost in the rounding of its features, and is skipped. */
const MIN_OCCUPATION: f32 = 1e-7;
const KIND_COUNT = 2;

/** The backward pass replaces each row with its gradient. */
const responses = Matrix.allocate(MAX_ATOM_COUNT, KIND_COUNT * FEATURE_COUNT);

/** Returns p for `kind` 0 and m for 1. */
function getOccupation(occupations: Matrix, atom: i32, kind: i32): f32 {
  return occupations.getValue(2 * atom, kind) + occupations.getValue(2 * atom, kind + KIND_COUNT);
}

function isNeutral(occupations: Matrix, atom: i32): bool {
  return sumLanes(f32x4.abs(occupations.loadRow(2 * atom))) < MIN_OCCUPATION;
}

export function addResponse(
  weights: ChargeWeights,
  head: Head,
  occupations: Matrix,
  atom: i32
): void {
  if (isNeutral(occupations, atom)) {
    return;
  }
  multiplyRows(
    responses,
    head.hidden,
    weights.response.forward,
    weights.responseBias,
    atom,
    atom + 1
  );
  for (let kind = 0; kind < KIND_COUNT; kind++) {
    const response = responses.getAddress(atom, kind * FEATURE_COUNT);
    const occupation = getOccupation(occupations, atom, kind);
    addScaled(features.getAddress(atom), response, occupation, FEATURE_COUNT);
  }
}

/** Adds to the gradient of `head.hidden`, and returns that of the atom's first four occupations. */
export function backpropagateResponse(
  weights: ChargeWeights,
  head: Head,
  occupations: Matrix,
  atom: i32
): v128 {
  if (isNeutral(occupations, atom)) {
    return f32x4.splat(0);
  }
  const donorGradient = backpropagateKind(occupations, atom, 0);
  const acceptorGradient = backpropagateKind(occupations, atom, 1);
  const gradients = head.hiddenGradients;
  multiplyRows(gradients, responses, weights.response.backward, gradients, atom, atom + 1);
  return f32x4(donorGradient, acceptorGradient, donorGradient, acceptorGradient);
}

function backpropagateKind(occupations: Matrix, atom: i32, kind: i32): f32 {
  const response = responses.getAddress(atom, kind * FEATURE_COUNT);
  const gradients = featureGradients.getAddress(atom);
  const occupationGradient = computeDotProduct(gradients, response, FEATURE_COUNT);
  copyScaled(response, gradients, getOccupation(occupations, atom, kind), FEATURE_COUNT);
  return occupationGradient;
}

/** Adds the field's term to the atom's `tensors` for `sign` 1, and removes it for −1. */
export function addField(
  weights: ChargeWeights,
  tensors: ComponentMatrix,
  atom: i32,
  sign: f32
): void {
  for (let axis = 0; axis < 3; axis++) {
    const dipoles = tensors.components[Degree.Dipole][axis].getAddress(atom);
    const field = sign * fields.getValue(atom, axis);
    addScaled(dipoles, weights.fieldResponse.address, field, getChannelCount(Degree.Dipole));
  }
}

/** Returns the part of ∂E/∂F[axis] that comes through the atom's tensors. */
export function computeFieldGradient(weights: ChargeWeights, atom: i32, axis: i32): f32 {
  const gradients = tensorGradients.components[Degree.Dipole][axis].getAddress(atom);
  return computeDotProduct(
    gradients,
    weights.fieldResponse.address,
    getChannelCount(Degree.Dipole)
  );
}
