// Tells the last layer about ions and distant charges. With the occupations p and m of an atom's
// first donor and acceptor levels, and the field F:
//
//   features += p · response⁺ + m · response⁻,  with response = hidden · G + e
//   tensor[1, axis, c] += v[c] F[axis]

import { FEATURE_COUNT, MAX_ATOM_COUNT } from './architecture';
import { featureGradients, features, tensorGradients } from './buffers';
import { fields } from './fields';
import { Degree, getChannelCount, getComponentOffset } from './harmonics';
import { Head } from './head';
import { Matrix } from './matrix';
import { multiplyRows } from './matrixProduct';
import { addScaled, computeDotProduct, copyScaled } from './simd';
import { ChargeWeights } from './weights';

/** Below this, an atom's feedback is lost in the rounding of its features, and is skipped. */
const MIN_OCCUPATION: f32 = 1e-7;
const KIND_COUNT = 2;

/** For each kind. The backward pass replaces each row with its gradient. */
const responses = [
  Matrix.allocate(MAX_ATOM_COUNT, FEATURE_COUNT),
  Matrix.allocate(MAX_ATOM_COUNT, FEATURE_COUNT),
];

/** Returns p for `kind` 0 and m for 1. */
function getOccupation(occupations: Matrix, atom: i32, kind: i32): f32 {
  return occupations.getValue(2 * atom, kind) + occupations.getValue(2 * atom, kind + KIND_COUNT);
}

export function addResponse(
  weights: ChargeWeights,
  head: Head,
  occupations: Matrix,
  atom: i32
): void {
  for (let kind = 0; kind < KIND_COUNT; kind++) {
    const occupation = getOccupation(occupations, atom, kind);
    if (abs(occupation) >= MIN_OCCUPATION) {
      const response = responses[kind];
      const bias = weights.responseBiases[kind];
      multiplyRows(response, head.hidden, weights.responses[kind].forward, bias, atom, atom + 1);
      addScaled(features.getAddress(atom), response.getAddress(atom), occupation, FEATURE_COUNT);
    }
  }
}

/** Adds to the gradient of `head.hidden`, and returns that of the atom's first four occupations. */
export function backpropagateResponse(
  weights: ChargeWeights,
  head: Head,
  occupations: Matrix,
  atom: i32
): v128 {
  const donorGradient = backpropagateKind(weights, head, occupations, atom, 0);
  const acceptorGradient = backpropagateKind(weights, head, occupations, atom, 1);
  return f32x4(donorGradient, acceptorGradient, donorGradient, acceptorGradient);
}

function backpropagateKind(
  weights: ChargeWeights,
  head: Head,
  occupations: Matrix,
  atom: i32,
  kind: i32
): f32 {
  const occupation = getOccupation(occupations, atom, kind);
  if (abs(occupation) < MIN_OCCUPATION) {
    return 0;
  }
  const response = responses[kind].getAddress(atom);
  const gradients = featureGradients.getAddress(atom);
  const occupationGradient = computeDotProduct(gradients, response, FEATURE_COUNT);
  copyScaled(response, gradients, occupation, FEATURE_COUNT);
  const hidden = head.hiddenGradients;
  multiplyRows(hidden, responses[kind], weights.responses[kind].backward, hidden, atom, atom + 1);
  return occupationGradient;
}

/** Adds the field's term to the atom's `tensors` for `sign` 1, and removes it for −1. */
export function addField(weights: ChargeWeights, tensors: Matrix, atom: i32, sign: f32): void {
  for (let axis = 0; axis < 3; axis++) {
    const dipoles = tensors.getAddress(atom) + getComponentOffset(Degree.Dipole, axis);
    const field = sign * fields.getValue(atom, axis);
    addScaled(dipoles, weights.fieldResponse.address, field, getChannelCount(Degree.Dipole));
  }
}

/** Returns the part of ∂E/∂F[axis] that comes through the atom's tensors. */
export function computeFieldGradient(weights: ChargeWeights, atom: i32, axis: i32): f32 {
  return computeDotProduct(
    tensorGradients.getAddress(atom) + getComponentOffset(Degree.Dipole, axis),
    weights.fieldResponse.address,
    getChannelCount(Degree.Dipole)
  );
}
