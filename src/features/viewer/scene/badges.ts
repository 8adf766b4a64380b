import type { Topology } from '@/src/chemistry/topology';

import type { DisplayOptions } from '../types';
import type { InstanceList } from './InstanceList';

/** With more charged atoms, as in a crystal, discs would hide the structure. */
const MAX_DISC_COUNT = 8;

/** Returns the formal charges less those that cancel across a bond, as in CO or a nitro group. */
function computeIonicCharges({ bonds, formalCharges }: Topology): Int16Array {
  const charges = formalCharges.slice();
  for (let index = 0, length = bonds.length; index < length; index += 2) {
    const firstAtom = bonds[index];
    const secondAtom = bonds[index + 1];
    while (charges[firstAtom] * charges[secondAtom] < 0) {
      const sign = Math.sign(charges[firstAtom]);
      charges[firstAtom] -= sign;
      charges[secondAtom] += sign;
    }
  }
  return charges;
}

/** Replaces `badges` with one instance per charged atom and one per unpaired electron. */
export function writeBadges(
  badges: InstanceList,
  topology: Topology,
  options: DisplayOptions
): void {
  const { formalCharges, unpairedElectronCounts } = topology;
  // With its lone pairs, a Lewis structure needs every formal charge to add up.
  const charges = options.showLonePairs ? formalCharges : computeIonicCharges(topology);
  const chargedCount = charges.filter(charge => charge !== 0).length;
  const isOnBall = chargedCount > MAX_DISC_COUNT && !options.showLabels;
  badges.clear();
  for (let atom = 0, count = charges.length; atom < count; atom++) {
    if (charges[atom] !== 0) {
      badges.push(atom, charges[atom], 0, isOnBall ? 1 : 0);
    }
    for (let dotIndex = 0; dotIndex < unpairedElectronCounts[atom]; dotIndex++) {
      badges.push(atom, 0, dotIndex, 0);
    }
  }
}
