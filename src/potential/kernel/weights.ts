// Reads assets/model/weights.bin, whose arrays follow the field order of the classes below, and
// expands its factorised arrays into one matrix per element or per pair of elements.

import {
  CHANNEL_COUNT,
  CHARGE_SIGN_COUNT,
  CONTROL_POINT_COUNT,
  ELEMENT_COUNT,
  EXPERT_COUNT,
  FEATURE_COUNT,
  FILTER_COUNT,
  LAYER_COUNT,
  RADIAL_RANK,
  READOUT_HIDDEN_COUNT,
  UPDATE_HIDDEN_COUNT,
  UPDATE_INPUT_COUNT,
} from './architecture';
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

/** spline[pair] = controlPoints · diag(pairFactors[pair]) · filterWeights */
function readFilterSplines(controlPoints: Matrix, pairFactors: Matrix): Matrix {
  const filterWeights = readMatrix(RADIAL_RANK, FILTER_COUNT);
  const pairWeights = Matrix.allocate(RADIAL_RANK, FILTER_COUNT);
  const splines = Matrix.allocate(pairFactors.rowCount * CONTROL_POINT_COUNT, FILTER_COUNT);
  for (let pair = 0; pair < pairFactors.rowCount; pair++) {
    for (let rank = 0; rank < RADIAL_RANK; rank++) {
      const factor = pairFactors.getValue(pair, rank);
      copyScaled(
        pairWeights.getAddress(rank),
        filterWeights.getAddress(rank),
        factor,
        FILTER_COUNT
      );
    }
    const spline = splines.reshapeRow(
      pair * CONTROL_POINT_COUNT,
      CONTROL_POINT_COUNT,
      FILTER_COUNT
    );
    multiplyRows(spline, controlPoints, pairWeights, ZEROS, 0, CONTROL_POINT_COUNT);
  }
  return splines;
}

export class LayerWeights {
  readonly source: Linear;
  /** CONTROL_POINT_COUNT rows for each ordered pair of elements. */
  readonly filterSplines: Matrix;
  readonly dipoleMixing: Linear;
  readonly quadrupoleMixing: Linear;
  readonly hidden: Linear[];
  readonly hiddenBiases: Matrix[];
  readonly output: Linear[];
  readonly chargeAffinity: Matrix;
  readonly chargeEmbedding: Matrix;

  constructor(expertMixing: Matrix, controlPoints: Matrix, pairFactors: Matrix) {
    this.source = new Linear(readMatrix(FEATURE_COUNT, CHANNEL_COUNT));
    this.filterSplines = readFilterSplines(controlPoints, pairFactors);
    this.dipoleMixing = new Linear(readMatrix(CHANNEL_COUNT, CHANNEL_COUNT));
    this.quadrupoleMixing = new Linear(readMatrix(CHANNEL_COUNT, CHANNEL_COUNT));
    this.hidden = readElementLinears(expertMixing, UPDATE_INPUT_COUNT, UPDATE_HIDDEN_COUNT);
    this.hiddenBiases = readElementBiases(UPDATE_HIDDEN_COUNT);
    this.output = readElementLinears(expertMixing, UPDATE_HIDDEN_COUNT, FEATURE_COUNT);
    this.chargeAffinity = readMatrix(CHARGE_SIGN_COUNT, FEATURE_COUNT);
    this.chargeEmbedding = readMatrix(CHARGE_SIGN_COUNT, FEATURE_COUNT);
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
  const expertMixing = readMatrix(ELEMENT_COUNT, EXPERT_COUNT);
  const controlPoints = readMatrix(CONTROL_POINT_COUNT, RADIAL_RANK);
  const pairFactors = readMatrix(ELEMENT_COUNT * ELEMENT_COUNT, RADIAL_RANK);
  for (let layerIndex = 0; layerIndex < LAYER_COUNT; layerIndex++) {
    weights.layers.push(new LayerWeights(expertMixing, controlPoints, pairFactors));
  }
  return readAddress === address + byteCount ? weights : null;
}
