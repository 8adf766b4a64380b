// Screened nuclear repulsion, faded to zero at the sum b of the covalent radii:
//
//   E = k Z[i] Z[j] / r · Σ_n weight[n] exp(−rate[n] (s[i] + s[j]) r) · (1 − r² / b²)³

import { COULOMB_EV_ANGSTROM } from './architecture';
import { elements } from './atoms';
import { Pair } from './pair';
import { Weights } from './weights';

// The universal screening function of Ziegler, Biersack and Littmark.
const ZBL_WEIGHTS: StaticArray<f32> = [0.18175, 0.50986, 0.28022, 0.02817];
const ZBL_RATES: StaticArray<f32> = [3.1998, 0.94229, 0.4029, 0.20162];

/** Adds to ∂E/∂r of `pair` and returns its energy in eV. */
export function computeRepulsion(pair: Pair, weights: Weights): f32 {
  const distance = pair.distance;
  const first = elements[pair.first];
  const second = elements[pair.second];
  const bondLength = weights.covalentRadii.getValue(first) + weights.covalentRadii.getValue(second);
  if (distance >= bondLength) {
    return 0;
  }

  const pairRate = weights.screeningRates.getValue(first) + weights.screeningRates.getValue(second);
  let screening: f32 = 0;
  let screeningSlope: f32 = 0;
  for (let termIndex = 0; termIndex < ZBL_RATES.length; termIndex++) {
    const rate = ZBL_RATES[termIndex] * pairRate;
    const term = ZBL_WEIGHTS[termIndex] * Mathf.exp(-rate * distance);
    screening += term;
    screeningSlope -= rate * term;
  }

  const squaredBondLength = bondLength * bondLength;
  const envelope: f32 = 1 - (distance * distance) / squaredBondLength;
  const envelopeSlope: f32 = (-2 * distance) / squaredBondLength;
  const chargeProduct =
    weights.atomicNumbers.getValue(first) * weights.atomicNumbers.getValue(second);
  const factor = ((COULOMB_EV_ANGSTROM * chargeProduct) / distance) * envelope * envelope;
  pair.distanceGradient +=
    factor * (envelope * (screeningSlope - screening / distance) + 3 * screening * envelopeSlope);
  return factor * envelope * screening;
}
