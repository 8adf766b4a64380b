// The small network of the charge stage and of the readout:
//
//   hidden = a(features · hidden + hiddenBias[element])
//   outputs = hidden · output[element] + outputBias[element]

import { applyActivation, backpropagateActivation } from './activation';
import { HEAD_HIDDEN_COUNT, MAX_ATOM_COUNT } from './architecture';
import { atomCount, elementStarts, elements } from './atoms';
import { featureGradients, features } from './buffers';
import { Matrix } from './matrix';
import { multiplyRows } from './matrixProduct';
import { HeadWeights } from './weights';

export class Head {
  readonly hidden: Matrix = Matrix.allocate(MAX_ATOM_COUNT, HEAD_HIDDEN_COUNT);
  readonly hiddenGradients: Matrix = Matrix.allocate(MAX_ATOM_COUNT, HEAD_HIDDEN_COUNT);
  private readonly slopes: Matrix = Matrix.allocate(MAX_ATOM_COUNT, HEAD_HIDDEN_COUNT);
  /** The last two columns are the electronegativities of chargeTransfer.ts. */
  readonly outputs: Matrix;
  readonly outputGradients: Matrix;

  constructor(outputCount: i32) {
    this.outputs = Matrix.allocate(MAX_ATOM_COUNT, outputCount);
    this.outputGradients = Matrix.allocate(MAX_ATOM_COUNT, outputCount);
  }

  /** Sets `hidden` and `outputs`, and clears the gradients of both. */
  computeOutputs(weights: HeadWeights): void {
    for (let start = 0, end = 0; start < atomCount; start = end) {
      const element = elements[start];
      end = elementStarts[element + 1];
      const hiddenBias = weights.hiddenBiases[element];
      multiplyRows(this.hidden, features, weights.hidden.forward, hiddenBias, start, end);
      applyActivation(this.hidden, this.slopes, start, end);
      const output = weights.output[element].forward;
      multiplyRows(this.outputs, this.hidden, output, weights.outputBiases[element], start, end);
    }
    this.hiddenGradients.clearRows(atomCount);
    this.outputGradients.clearRows(atomCount);
  }

  /** Adds to `featureGradients`. */
  backpropagateOutputs(weights: HeadWeights): void {
    const gradients = this.hiddenGradients;
    for (let start = 0, end = 0; start < atomCount; start = end) {
      end = elementStarts[elements[start] + 1];
      const output = weights.output[elements[start]].backward;
      multiplyRows(gradients, this.outputGradients, output, gradients, start, end);
    }
    backpropagateActivation(gradients, this.slopes, 0, atomCount);
    const hidden = weights.hidden.backward;
    multiplyRows(featureGradients, gradients, hidden, featureGradients, 0, atomCount);
  }
}
