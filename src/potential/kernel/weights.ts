// Expands the factorised arrays of the weights file into one matrix per element or pair of elements.

import {
  ELEMENT_COUNT,
  ELEMENT_PAIR_COUNT,
  EXPERT_COUNT,
  FAR_LAYER_INDEX,
  FEATURE_COUNT,
  FILTER_COUNT,
  LAYER_COUNT,
  SOURCE_COUNT,
  SPLINE_INTERVAL_COUNT,
  SPLINE_ORDER,
} from './architecture';
import { getTermOffset } from './filters';
import { Degree } from './harmonics';
import { Matrix } from './matrix';
import { ZEROS, multiplyRows } from './matrixProduct';
import { FLOAT_BYTES, LANE_COUNT, accumulateVector } from './simd';
import { ArrayGroup } from './weightsFile';

/** The weights of a linear map, and their transpose for the backward pass. */
export class Linear {
  readonly forward: Matrix;
  readonly backward: Matrix;

  constructor(weights: Matrix) {
    const transpose = weights.createTranspose();
    this.backward = transpose;
    // A copy, since the file's arrays are not aligned to cache lines.
    this.forward = transpose.createTranspose();
  }
}

function readElementBiases(table: Matrix): Matrix[] {
  const biases: Matrix[] = [];
  for (let element = 0; element < ELEMENT_COUNT; element++) {
    biases.push(table.repeatRow(element));
  }
  return biases;
}

/** `stack` holds the rows of each element's weights in turn. */
function readElementLinears(stack: Matrix): Linear[] {
  const inputCount = stack.rowCount / ELEMENT_COUNT;
  const linears: Linear[] = [];
  for (let element = 0; element < ELEMENT_COUNT; element++) {
    linears.push(new Linear(stack.reshapeRow(element * inputCount, inputCount, stack.columnCount)));
  }
  return linears;
}

/** W[element] = Σ_k expertMixing[element, k] · expert[k] */
function readExperts(layer: ArrayGroup, name: string): Linear[] {
  const stack = layer.getMatrix(name);
  const inputCount = stack.rowCount / EXPERT_COUNT;
  const experts = stack.reshapeRow(0, EXPERT_COUNT, inputCount * stack.columnCount);
  const mixed = Matrix.allocate(ELEMENT_COUNT, experts.columnCount);
  multiplyRows(mixed, layer.getMatrix('expert_mixing'), experts, ZEROS, 0, ELEMENT_COUNT);
  return readElementLinears(mixed.reshapeRow(0, ELEMENT_COUNT * inputCount, stack.columnCount));
}

/** Adds polynomials · diag(pairScales[pair]) · channels to `splines`, from filter `firstFilter` on. */
function readSplines(filter: ArrayGroup, splines: Matrix, firstFilter: i32): void {
  const polynomials = filter.getMatrix('polynomials');
  const pairScales = filter.getMatrix('pair_scales');
  const channels = filter.getMatrix('channels');
  const pairChannels = Matrix.allocate(channels.rowCount, channels.columnCount);
  const coefficients = Matrix.allocate(polynomials.rowCount, channels.columnCount);
  for (let pair = 0; pair < ELEMENT_PAIR_COUNT; pair++) {
    for (let rank = 0; rank < channels.rowCount; rank++) {
      const scale = f32x4.splat(pairScales.getValue(pair, rank));
      for (let column = 0; column < channels.columnCount; column += LANE_COUNT) {
        const values = v128.load(channels.getAddress(rank, column));
        v128.store(pairChannels.getAddress(rank, column), f32x4.mul(scale, values));
      }
    }
    multiplyRows(coefficients, polynomials, pairChannels, ZEROS, 0, polynomials.rowCount);
    for (let row = 0; row < coefficients.rowCount; row++) {
      const interval = splines.getAddress(pair * SPLINE_INTERVAL_COUNT + row / SPLINE_ORDER);
      for (let column = 0; column < channels.columnCount; column += LANE_COUNT) {
        const offset = getTermOffset((firstFilter + column) * FLOAT_BYTES, row % SPLINE_ORDER);
        accumulateVector(interval + offset, v128.load(coefficients.getAddress(row, column)));
      }
    }
  }
}

export class LayerWeights {
  readonly source: Linear;
  /** Of degree 1, 2 and 3. */
  readonly mixings: Linear[] = [];
  readonly featureInput: Linear[];
  readonly invariantInput: Linear[];
  readonly hiddenBiases: Matrix[];
  readonly output: Linear[];
  readonly filterSplines: Matrix;
  readonly tensorSplines: Matrix;

  /**
   * The first layer receives no tensors. Its features are constants, so they need no gradient, and
   * `hiddenBiases` includes their term.
   */
  constructor(
    layer: ArrayGroup,
    readonly isFirst: bool,
    readonly isFar: bool
  ) {
    const intervalCount = ELEMENT_PAIR_COUNT * SPLINE_INTERVAL_COUNT;
    this.source = new Linear(layer.getMatrix('source'));
    this.featureInput = isFirst ? [] : readExperts(layer, 'feature_input');
    this.invariantInput = readExperts(layer, 'invariant_input');
    this.hiddenBiases = readElementBiases(layer.getMatrix('hidden_bias'));
    this.output = readExperts(layer, 'output');
    this.filterSplines = Matrix.allocate(intervalCount, SPLINE_ORDER * FILTER_COUNT);
    this.tensorSplines = Matrix.allocate(isFirst ? 0 : intervalCount, SPLINE_ORDER * FILTER_COUNT);
    for (let degree: i32 = Degree.Dipole; degree <= Degree.Octupole; degree++) {
      this.mixings.push(new Linear(layer.getMatrix(`mixing${degree}`)));
    }
    readSplines(layer.getGroup('near_filter'), this.filterSplines, 0);
    if (isFar) {
      readSplines(layer.getGroup('far_filter'), this.filterSplines, 0);
    }
    if (!isFirst) {
      readSplines(layer.getGroup('tensor_filter'), this.tensorSplines, SOURCE_COUNT);
    }
  }

  getMixing(degree: Degree): Linear {
    return this.mixings[degree - 1];
  }
}

export class HeadWeights {
  readonly hidden: Linear;
  readonly hiddenBiases: Matrix[];
  readonly output: Linear[];
  readonly outputBiases: Matrix[];

  constructor(head: ArrayGroup) {
    this.hidden = new Linear(head.getMatrix('hidden'));
    this.hiddenBiases = readElementBiases(head.getMatrix('hidden_bias'));
    this.output = readElementLinears(head.getMatrix('output'));
    this.outputBiases = readElementBiases(head.getMatrix('output_bias'));
  }
}

export class ChargeWeights {
  readonly head: HeadWeights;
  readonly overflowLevels: Matrix;
  readonly polarizabilities: Matrix;
  /** Of the donors, then of the acceptors. */
  readonly responses: Linear[] = [];
  readonly responseBiases: Matrix[] = [];
  readonly fieldResponse: Matrix;

  constructor(stage: ArrayGroup) {
    this.head = new HeadWeights(stage);
    this.overflowLevels = stage.getMatrix('overflow_levels');
    this.polarizabilities = stage.getMatrix('polarisabilities');
    this.fieldResponse = stage.getMatrix('field_response');
    const response = stage.getMatrix('response');
    const bias = stage.getMatrix('response_bias').repeatRow(0);
    for (let column = 0; column < response.columnCount; column += FEATURE_COUNT) {
      this.responses.push(new Linear(response.sliceColumns(column, FEATURE_COUNT)));
      this.responseBiases.push(bias.sliceColumns(column, FEATURE_COUNT));
    }
  }
}

export class Weights {
  readonly atomicNumbers: Matrix;
  readonly screeningRates: Matrix;
  readonly covalentRadii: Matrix;
  readonly cutoffRadii: Matrix;
  readonly dispersionStrengths: Matrix;
  readonly dispersionVolumes: Matrix;
  readonly embedding: Matrix;
  readonly charge: ChargeWeights;
  readonly readout: HeadWeights;
  readonly layers: LayerWeights[] = [];

  constructor(file: ArrayGroup) {
    this.atomicNumbers = file.getMatrix('atomic_numbers');
    this.screeningRates = file.getMatrix('screening_rates');
    this.covalentRadii = file.getMatrix('covalent_radii');
    this.cutoffRadii = file.getMatrix('cutoff_radii');
    this.dispersionStrengths = file.getMatrix('dispersion_strengths');
    this.dispersionVolumes = file.getMatrix('dispersion_volumes');
    this.embedding = file.getMatrix('embedding');
    this.charge = new ChargeWeights(file.getGroup('charge'));
    this.readout = new HeadWeights(file.getGroup('readout'));
    for (let index = 0; index < LAYER_COUNT; index++) {
      const layer = file.getGroup(`layer${index}`);
      this.layers.push(new LayerWeights(layer, index === 0, index === FAR_LAYER_INDEX));
    }
  }
}
