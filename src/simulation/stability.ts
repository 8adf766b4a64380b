import type { PotentialResult } from '@/src/potential/potential';

import { computeMaxNorm } from './vectorArrays';

/** In Å/ps. */
const MAX_STABLE_SPEED = 500;

export function isResultFinite(result: PotentialResult): boolean {
  return Number.isFinite(result.energy) && Number.isFinite(computeMaxNorm(result.forces));
}

export function isStateStable(result: PotentialResult, velocities: Float64Array): boolean {
  return isResultFinite(result) && computeMaxNorm(velocities) <= MAX_STABLE_SPEED;
}
