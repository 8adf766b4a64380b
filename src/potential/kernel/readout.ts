// Each atom's energy is the first output of the last head. Its charge is δq plus charge transfer.

import { atomCount } from './atoms';
import { chargeGradients, featureGradients, partialCharges } from './buffers';
import { addChargeTransfer, backpropagateChargeTransfer } from './chargeTransfer';
import { Head } from './head';
import { LANE_COUNT } from './simd';
import { HeadWeights } from './weights';

const head = new Head(LANE_COUNT);

/** Completes `partialCharges` and returns the network's energy in eV. */
export function computeReadout(weights: HeadWeights): f64 {
  head.computeOutputs(weights);
  addChargeTransfer(head, partialCharges);
  let energy: f64 = 0;
  for (let atom = 0; atom < atomCount; atom++) {
    energy += head.outputs.getValue(atom);
  }
  return energy;
}

/** Sets `featureGradients`. */
export function backpropagateReadout(weights: HeadWeights): void {
  for (let atom = 0; atom < atomCount; atom++) {
    head.outputGradients.setValue(atom, 0, 1);
  }
  backpropagateChargeTransfer(head, chargeGradients);
  featureGradients.clearRows(atomCount);
  head.backpropagateOutputs(weights);
}
