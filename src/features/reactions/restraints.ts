import { computeDistance } from '@/src/chemistry/geometry';
import type { DistanceRestraint } from '@/src/simulation/restraints';

import { HOLD_DURATION_PS, type ReactionStep, type SteeredDistance } from './guidedReaction';

type Spring = Pick<DistanceRestraint, 'stiffness' | 'maxForce'>;

/**
 * In eV/Å² and eV/Å. The stiffness exceeds the negative curvature of a barrier, so the spring can
 * hold a bond on top. The force cap exceeds the strongest pull of a single bond.
 */
export const BOND_SPRING: Spring = { stiffness: 30, maxForce: 8 };
/** It moves a molecule or turns a single bond, but breaks none. */
const HOLDING_SPRING: Spring = { stiffness: 3, maxForce: 1 };

/** Returns one restraint per spring and ramp of `step`, which starts from `positions`. */
export function createStepRestraints(
  { rampDurationsPs, changes, heldDistances = [] }: ReactionStep,
  positions: Float64Array,
  stepStartPs: number
): DistanceRestraint[] {
  function createRamps({ atomIndices, targetLengths }: SteeredDistance, spring: Spring) {
    const restraints: DistanceRestraint[] = [];
    let startTimePs = stepStartPs;
    let startDistance = computeDistance(positions, ...atomIndices);
    for (const [index, rampPs] of rampDurationsPs.entries()) {
      const endTimePs = startTimePs + rampPs;
      const endDistance = targetLengths[index] ?? startDistance;
      const isLastRamp = index === rampDurationsPs.length - 1;
      restraints.push({
        ...spring,
        atomIndices,
        startDistance,
        endDistance,
        startTimePs,
        endTimePs,
        releaseTimePs: isLastRamp ? undefined : endTimePs + HOLD_DURATION_PS,
      });
      startTimePs = endTimePs + HOLD_DURATION_PS;
      startDistance = endDistance;
    }
    return restraints;
  }

  return [
    ...changes.flatMap(bond => createRamps(bond, BOND_SPRING)),
    ...heldDistances.flatMap(distance => createRamps(distance, HOLDING_SPRING)),
  ];
}
