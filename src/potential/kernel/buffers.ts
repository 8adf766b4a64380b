// Per-atom values that pass between the stages of the network. Each matrix has one row per atom.

import {
  CHANNEL_COUNT,
  COMPONENT_COUNT,
  MAX_ATOM_COUNT,
  MOMENT_COUNT,
  UPDATE_HIDDEN_COUNT,
  UPDATE_INPUT_COUNT,
} from './architecture';
import { Matrix } from './matrix';

/** CHANNEL_COUNT columns for each spherical harmonic component. */
export class ComponentMatrix {
  readonly values: Matrix = Matrix.allocate(MAX_ATOM_COUNT, MOMENT_COUNT);
  readonly components: Matrix[] = [];

  constructor() {
    for (let component = 0; component < COMPONENT_COUNT; component++) {
      this.components.push(this.values.sliceColumns(component * CHANNEL_COUNT, CHANNEL_COUNT));
    }
  }
}

/** What the forward pass of one layer keeps for its backward pass. */
export class LayerActivations {
  readonly sources: Matrix = Matrix.allocate(MAX_ATOM_COUNT, CHANNEL_COUNT);
  readonly moments: ComponentMatrix = new ComponentMatrix();
  readonly momentScales: Matrix = Matrix.allocate(MAX_ATOM_COUNT, 1);
  readonly tensors: ComponentMatrix = new ComponentMatrix();
  readonly activationSlopes: Matrix = Matrix.allocate(MAX_ATOM_COUNT, UPDATE_HIDDEN_COUNT);
  readonly chargeShares: Matrix = Matrix.allocate(MAX_ATOM_COUNT, 1);
  readonly chargeShareSlopes: Matrix = Matrix.allocate(MAX_ATOM_COUNT, 1);

  /** `previousTensors` is zero for the first layer. */
  constructor(readonly previousTensors: ComponentMatrix) {}
}

/** FEATURE_COUNT features, then the current layer's CHANNEL_COUNT invariants of each degree. */
export const features = Matrix.allocate(MAX_ATOM_COUNT, UPDATE_INPUT_COUNT);
export const electronegativities = Matrix.allocate(MAX_ATOM_COUNT, 1);
export const partialCharges = Matrix.allocate(MAX_ATOM_COUNT, 1);

// Derivatives of the energy.
export const featureGradients = Matrix.allocate(MAX_ATOM_COUNT, UPDATE_INPUT_COUNT);
export const momentGradients = new ComponentMatrix();
export const tensorGradients = new ComponentMatrix();
export const electronegativityGradients = Matrix.allocate(MAX_ATOM_COUNT, 1);
export const chargeGradients = Matrix.allocate(MAX_ATOM_COUNT, 1);
