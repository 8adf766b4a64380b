// Reads assets/model/weights.bin, whose arrays follow the field order of the classes below, and
// expands its factorised arrays into one matrix per element or per pair of elements.

import {
  CHANNEL_COUNT,
  CHARGE_SIGN_COUNT,
  ELEMENT_COUNT,
  ELEMENT_PAIR_COUNT,
  EXPERT_COUNT,
  FAR_LAYER_INDEX,
  FEATURE_COUNT,
  FILTER_COUNT,
  LAYER_COUNT,
  QUADRUPOLE_CHANNEL_COUNT,
  RADIAL_RANK,
  READOUT_HIDDEN_COUNT,
  SPLINE_ROW_COUNT,
  UPDATE_HIDDEN_COUNT,
} from './architecture';
import { Degree, getChannelCount, getDegreeOffset } from './harmonics';
import { Matrix } from './matrix';
import { ZEROS, multiplyRows } from './matrixProduct';
import { FLOAT_BYTES, copyScaled } from './simd';

let readAddress: usize = 0;

function readMatrix(rowCount: i32, columnCount: i32): Matrix {
  const matrix = new Matrix(readAddress, rowCount, columnCount, columnCount * FLOAT_BYTES);
  readAddress = matrix.getAddress(rowCount);
  return matrix;
}

/** The weights of a linear map, and their transpose for the backward pass. */
export class Linear {
  readonly backward: Matrix;

  constructor(readonly forward: Matrix) {
    this.backward = forward.createTranspose();
  }
}

function readElementBiases(columnCount: i32): Matrix[] {
  const table = readMatrix(ELEMENT_COUNT, columnCount);
  const biases: Matrix[] = [];
  for (let element = 0; element < ELEMENT_COUNT; element++) {
    biases.push(table.repeatRow(element));
  }
  return biases;
}

/** W[element] = Σ_k mixing[element, k] · expert[k] */
function readElementLinears(mixing: Matrix, inputCount: i32, outputCount: i32): Linear[] {
  const experts = readMatrix(EXPERT_COUNT, inputCount * outputCount);
  const mixed = Matrix.allocate(ELEMENT_COUNT, experts.columnCount);
  multiplyRows(mixed, mixing, experts, ZEROS, 0, ELEMENT_COUNT);
  const linears: Linear[] = [];
  for (let element = 0; element < ELEMENT_COUNT; element++) {
    linears.push(new Linear(mixed.reshapeRow(element, inputCount, outputCount)));
  }
  return linears;
}

/** Fills the columns of `degree` with polynomials · diag(pairScales[pair]) · channels. */
function readSplines(splines: Matrix, degree: Degree): void {
  const channelCount = getChannelCount(degree);
  const polynomials = readMatrix(SPLINE_ROW_COUNT, RADIAL_RANK);
  const pairScales = readMatrix(ELEMENT_PAIR_COUNT, RADIAL_RANK);
  const channels = readMatrix(RADIAL_RANK, channelCount);
  const pairChannels = Matrix.allocate(RADIAL_RANK, channelCount);
  for (let pair = 0; pair < ELEMENT_PAIR_COUNT; pair++) {
    for (let rank = 0; rank < RADIAL_RANK; rank++) {
      const scale = pairScales.getValue(pair, rank);
      copyScaled(pairChannels.getAddress(rank), channels.getAddress(rank), scale, channelCount);
    }
    const address = splines.getAddress(pair * SPLINE_ROW_COUNT) + getDegreeOffset(degree);
    const spline = new Matrix(address, SPLINE_ROW_COUNT, channelCount, splines.rowBytes);
    multiplyRows(spline, polynomials, pairChannels, ZEROS, 0, SPLINE_ROW_COUNT);
  }
}

function allocateSplines(): Matrix {
  return Matrix.allocate(ELEMENT_PAIR_COUNT * SPLINE_ROW_COUNT, FILTER_COUNT);
}

export class LayerWeights {
  readonly source: Linear;
  readonly dipoleMixing: Linear;
  readonly quadrupoleMixing: Linear;
  readonly featureInput: Linear[];
  readonly invariantInput: Linear[];
  readonly hiddenBiases: Matrix[];
  readonly output: Linear[];
  readonly chargeAffinity: Matrix;
  readonly chargeEmbedding: Matrix;
  readonly filterSplines: Matrix = allocateSplines();
  readonly tensorSplines: Matrix = allocateSplines();

  /**
   * The first layer receives no tensors. Its features are constants, so they need no gradient, and
   * `hiddenBiases` includes their term.
   */
  constructor(
    readonly isFirst: bool,
    readonly isFar: bool
  ) {
    this.source = new Linear(readMatrix(FEATURE_COUNT, CHANNEL_COUNT));
    this.dipoleMixing = new Linear(readMatrix(CHANNEL_COUNT, CHANNEL_COUNT));
    this.quadrupoleMixing = new Linear(
      readMatrix(QUADRUPOLE_CHANNEL_COUNT, QUADRUPOLE_CHANNEL_COUNT)
    );
    const expertMixing = readMatrix(ELEMENT_COUNT, EXPERT_COUNT);
    this.featureInput = isFirst
      ? []
      : readElementLinears(expertMixing, FEATURE_COUNT, UPDATE_HIDDEN_COUNT);
    this.invariantInput = readElementLinears(expertMixing, FILTER_COUNT, UPDATE_HIDDEN_COUNT);
    this.hiddenBiases = readElementBiases(UPDATE_HIDDEN_COUNT);
    this.output = readElementLinears(expertMixing, UPDATE_HIDDEN_COUNT, FEATURE_COUNT);
    this.chargeAffinity = readMatrix(CHARGE_SIGN_COUNT, FEATURE_COUNT);
    this.chargeEmbedding = readMatrix(CHARGE_SIGN_COUNT, FEATURE_COUNT);
    readSplines(this.filterSplines, Degree.Scalar);
    readSplines(this.filterSplines, Degree.Dipole);
    readSplines(this.filterSplines, Degree.Quadrupole);
    if (!isFirst) {
      readSplines(this.tensorSplines, Degree.Dipole);
      readSplines(this.tensorSplines, Degree.Quadrupole);
    }
  }

  getMixing(degree: Degree): Linear {
    return degree === Degree.Dipole ? this.dipoleMixing : this.quadrupoleMixing;
  }
}

export class Weights {
  readonly atomicNumbers: Matrix = readMatrix(ELEMENT_COUNT, 1);
  readonly screeningRates: Matrix = readMatrix(ELEMENT_COUNT, 1);
  readonly covalentRadii: Matrix = readMatrix(ELEMENT_COUNT, 1);
  readonly cutoffRadii: Matrix = readMatrix(ELEMENT_COUNT, 1);
  readonly dispersionStrengths: Matrix = readMatrix(ELEMENT_COUNT, 1);
  readonly dispersionVolumes: Matrix = readMatrix(ELEMENT_COUNT, 1);
  readonly freeAtomEnergies: Matrix = readMatrix(ELEMENT_COUNT, 1);
  readonly embedding: Matrix = readMatrix(ELEMENT_COUNT, FEATURE_COUNT);
  readonly readoutHidden: Linear = new Linear(readMatrix(FEATURE_COUNT, READOUT_HIDDEN_COUNT));
  readonly readoutBiases: Matrix[] = readElementBiases(READOUT_HIDDEN_COUNT);
  readonly energyHead: Matrix = readMatrix(ELEMENT_COUNT, READOUT_HIDDEN_COUNT);
  readonly electronegativityHead: Matrix = readMatrix(ELEMENT_COUNT, READOUT_HIDDEN_COUNT);
  readonly layers: LayerWeights[] = [];
}

/** Returns null when `byteCount` is not the size that this architecture reads. */
export function readWeights(address: usize, byteCount: i32): Weights | null {
  readAddress = address;
  const weights = new Weights();
  for (let layerIndex = 0; layerIndex < LAYER_COUNT; layerIndex++) {
    weights.layers.push(new LayerWeights(layerIndex === 0, layerIndex === FAR_LAYER_INDEX));
  }
  return readAddress === address + byteCount ? weights : null;
}
