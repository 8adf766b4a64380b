import type { AtomPair } from '@/src/features/viewer/types';

import type { BondChange } from '../guidedReaction';

type BondOptions = Omit<BondChange, 'kind' | 'atomIndices'>;

export function formBond(atomIndices: AtomPair, options: BondOptions): BondChange {
  return { kind: 'forming', atomIndices, ...options };
}

export function breakBond(atomIndices: AtomPair, options: BondOptions): BondChange {
  return { kind: 'breaking', atomIndices, ...options };
}
