// Screened nuclear repulsion, faded to zero at the sum b of the covalent radii:
//
//   E = k Z[i] Z[j] / r · Σ_n weight[n] exp(−rate[n] (s[i] + s[j]) r) · (1 − r² / b²)³

import { COULOMB_EV_ANGSTROM } from './architecture';
import { elements } from './atoms';
import { computeExponential } from './exponential';
import { Pair } from './pair';
import { nearPairs } from './pairList';
import { sumLanes } from './simd';
import { Weights } from './weights';

// The universal screening function of Ziegler, Biersack and Littmark.
const ZBL_WEIGHTS = f32x4(0.18175, 0.50986, 0.28022, 0.02817);
const ZBL_RATES = f32x4(3.1998, 0.94229, 0.4029, 0.20162);
/** A smaller term would be a subnormal number. */
const MIN_EXPONENT: f32 = -60;

/** Adds to each pair's ∂E/∂r and returns the energy in eV. */
export function computeRepulsion(weights: Weights): f64 {
  let energy: f64 = 0;
  for (let pair = nearPairs.start; pair !== nearPairs.end; pair = nearPairs.getNext(pair)) {
    energy += computePairRepulsion(pair, weights);
  }
  return energy;
}

function computePairRepulsion(pair: Pair, weights: Weights): f32 {
  const distance = pair.distance;
  const first = elements[pair.first];
  const second = elements[pair.second];
  const bondLength = weights.covalentRadii.getValue(first) + weights.covalentRadii.getValue(second);
  if (distance >= bondLength) {
    return 0;
  }

  const pairRate = weights.screeningRates.getValue(first) + weights.screeningRates.getValue(second);
  const rates = f32x4.mul(ZBL_RATES, f32x4.splat(-pairRate));
  const exponents = f32x4.pmax(f32x4.mul(rates, f32x4.splat(distance)), f32x4.splat(MIN_EXPONENT));
  const terms = f32x4.mul(ZBL_WEIGHTS, computeExponential(exponents));
  const screening = sumLanes(terms);
  const screeningSlope = sumLanes(f32x4.mul(rates, terms));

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
