// Per-atom values that pass between the stages of the network. Each matrix has one row per atom.

import {
  SOURCE_COUNT,
  FEATURE_COUNT,
  FILTER_COUNT,
  MAX_ATOM_COUNT,
  MOMENT_COUNT,
  UPDATE_HIDDEN_COUNT,
} from './architecture';
import { Degree, getChannelCount, getComponentCount, getComponentOffset } from './harmonics';
import { Matrix } from './matrix';
import { FLOAT_BYTES } from './simd';

/** The byte offset of the sources in a row of a ComponentMatrix. */
export const SOURCE_OFFSET = MOMENT_COUNT * FLOAT_BYTES;

/** Moments or tensors. An atom's sources share their row, so that one address reaches both. */
export class ComponentMatrix {
  readonly values: Matrix;
  readonly sources: Matrix;
  /** The channels of each component of each degree. */
  readonly components: Matrix[][] = [];

  constructor() {
    const values = Matrix.allocate(MAX_ATOM_COUNT, MOMENT_COUNT + SOURCE_COUNT);
    this.values = values;
    this.sources = values.sliceColumns(MOMENT_COUNT, SOURCE_COUNT);
    for (let degree = Degree.Scalar; degree <= Degree.Octupole; degree++) {
      this.components.push([]);
      for (let component = 0; component < getComponentCount(degree); component++) {
        const column = getComponentOffset(degree, component) / FLOAT_BYTES;
        this.components[degree].push(values.sliceColumns(column, getChannelCount(degree)));
      }
    }
  }
}

/** What the forward pass of one layer keeps for its backward pass. */
export class LayerActivations {
  readonly moments: ComponentMatrix = new ComponentMatrix();
  readonly momentScales: Matrix = Matrix.allocate(MAX_ATOM_COUNT, 1);
  readonly tensors: ComponentMatrix = new ComponentMatrix();
  readonly activationSlopes: Matrix = Matrix.allocate(MAX_ATOM_COUNT, UPDATE_HIDDEN_COUNT);

  /** `previousTensors` is zero for the first layer. */
  constructor(readonly previousTensors: ComponentMatrix) {}
}

export const features = Matrix.allocate(MAX_ATOM_COUNT, FEATURE_COUNT);
export const invariants = Matrix.allocate(MAX_ATOM_COUNT, FILTER_COUNT);
export const partialCharges = Matrix.allocate(MAX_ATOM_COUNT, 1);

// Derivatives of the energy.
export const featureGradients = Matrix.allocate(MAX_ATOM_COUNT, FEATURE_COUNT);
export const invariantGradients = Matrix.allocate(MAX_ATOM_COUNT, FILTER_COUNT);
export const momentGradients = new ComponentMatrix();
export const tensorGradients = new ComponentMatrix();
export const chargeGradients = Matrix.allocate(MAX_ATOM_COUNT, 1);
