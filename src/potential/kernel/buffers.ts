// Per-atom values that pass between the stages of the network. Each matrix has one row per atom.

import {
  SOURCE_COUNT,
  FEATURE_COUNT,
  FILTER_COUNT,
  MAX_ATOM_COUNT,
  MOMENT_COUNT,
  TENSOR_COUNT,
  UPDATE_HIDDEN_COUNT,
} from './architecture';
import { Matrix } from './matrix';
import { FLOAT_BYTES } from './simd';

/** A row of moments, of tensors or of their gradients ends with padding and the atom's sources. */
export const PADDING_OFFSET = (SOURCE_COUNT + TENSOR_COUNT) * FLOAT_BYTES;
export const SOURCE_OFFSET = MOMENT_COUNT * FLOAT_BYTES;
export const COMPONENT_ROW_BYTES = SOURCE_OFFSET + SOURCE_COUNT * FLOAT_BYTES;

function allocateComponents(): Matrix {
  return Matrix.allocate(MAX_ATOM_COUNT, COMPONENT_ROW_BYTES / FLOAT_BYTES);
}

/** What the forward pass of one layer keeps for its backward pass. */
export class LayerActivations {
  readonly moments: Matrix = allocateComponents();
  readonly sources: Matrix = this.moments.sliceColumns(MOMENT_COUNT, SOURCE_COUNT);
  readonly momentScales: Matrix = Matrix.allocate(MAX_ATOM_COUNT, 1);
  readonly tensors: Matrix = allocateComponents();
  readonly activationSlopes: Matrix = Matrix.allocate(MAX_ATOM_COUNT, UPDATE_HIDDEN_COUNT);

  /** For the first layer, `previousTensors` repeats one row of zeros, so only `getAddress` may index it. */
  constructor(readonly previousTensors: Matrix) {}
}

export const features = Matrix.allocate(MAX_ATOM_COUNT, FEATURE_COUNT);
export const invariants = Matrix.allocate(MAX_ATOM_COUNT, FILTER_COUNT);
export const partialCharges = Matrix.allocate(MAX_ATOM_COUNT, 1);

// Derivatives of the energy.
export const featureGradients = Matrix.allocate(MAX_ATOM_COUNT, FEATURE_COUNT);
export const invariantGradients = Matrix.allocate(MAX_ATOM_COUNT, FILTER_COUNT);
export const momentGradients = allocateComponents();
export const sourceGradients = momentGradients.sliceColumns(MOMENT_COUNT, SOURCE_COUNT);
export const tensorGradients = allocateComponents();
export const chargeGradients = Matrix.allocate(MAX_ATOM_COUNT, 1);
