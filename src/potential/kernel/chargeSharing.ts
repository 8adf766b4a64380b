// Splits the total charge Q over the atoms, with separate weights for anions and cations:
//
//   affinity[i] = sigmoid(features[i] · chargeAffinity) + MINIMUM_AFFINITY
//   share[i] = Q · affinity[i] / Σ affinity
//   features[i] += share[i] · chargeEmbedding

import { FEATURE_COUNT } from './architecture';
import { atomCount } from './atoms';
import { LayerActivations, chargeGradients, featureGradients, features } from './buffers';
import { addScaled, computeDotProduct } from './simd';
import { LayerWeights } from './weights';

const MINIMUM_AFFINITY: f32 = 1e-6;

export function distributeCharge(
  layer: LayerWeights,
  activations: LayerActivations,
  totalCharge: f32
): void {
  const shares = activations.chargeShares;
  const slopes = activations.chargeShareSlopes;
  if (totalCharge === 0) {
    shares.clearRows(atomCount);
    return;
  }
  const affinityWeights = layer.chargeAffinity.getAddress(i32(totalCharge > 0));
  const embedding = layer.chargeEmbedding.getAddress(i32(totalCharge > 0));

  let affinitySum: f32 = 0;
  for (let atom = 0; atom < atomCount; atom++) {
    const logit = computeDotProduct(features.getAddress(atom), affinityWeights, FEATURE_COUNT);
    const sigmoid: f32 = 1 / (1 + Mathf.exp(-logit));
    shares.setValue(atom, sigmoid + MINIMUM_AFFINITY);
    slopes.setValue(atom, sigmoid * (1 - sigmoid));
    affinitySum += sigmoid + MINIMUM_AFFINITY;
  }

  const scale = totalCharge / affinitySum;
  for (let atom = 0; atom < atomCount; atom++) {
    shares.setValue(atom, scale * shares.getValue(atom));
    slopes.setValue(atom, scale * slopes.getValue(atom));
    addScaled(features.getAddress(atom), embedding, shares.getValue(atom), FEATURE_COUNT);
  }
}

/**
 * ∂E/∂logit[i] = slope[i] · (g[i] − Σ_j g[j] share[j] / Q), with g = ∂E/∂share. `chargeGradients`
 * holds the Coulomb part of g and is cleared, since only the last layer's shares are charges.
 */
export function backpropagateCharge(
  layer: LayerWeights,
  activations: LayerActivations,
  totalCharge: f32
): void {
  if (totalCharge === 0) {
    return;
  }
  const affinityWeights = layer.chargeAffinity.getAddress(i32(totalCharge > 0));
  const embedding = layer.chargeEmbedding.getAddress(i32(totalCharge > 0));

  let meanGradient: f32 = 0;
  for (let atom = 0; atom < atomCount; atom++) {
    const gradient =
      chargeGradients.getValue(atom) +
      computeDotProduct(featureGradients.getAddress(atom), embedding, FEATURE_COUNT);
    chargeGradients.setValue(atom, gradient);
    meanGradient += (gradient * activations.chargeShares.getValue(atom)) / totalCharge;
  }
  for (let atom = 0; atom < atomCount; atom++) {
    const slope = activations.chargeShareSlopes.getValue(atom);
    const logitGradient = slope * (chargeGradients.getValue(atom) - meanGradient);
    addScaled(featureGradients.getAddress(atom), affinityWeights, logitGradient, FEATURE_COUNT);
  }
  chargeGradients.clearRows(atomCount);
}
