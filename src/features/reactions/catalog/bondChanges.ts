import type { AtomPair } from '@/src/features/viewer/types';

import type { SteeredBond } from '../guidedReaction';

type BondOptions = Omit<SteeredBond, 'kind' | 'atomIndices'>;

export function formBond(atomIndices: AtomPair, options: BondOptions): SteeredBond {
  return { kind: 'forming', atomIndices, ...options };
}

export function breakBond(atomIndices: AtomPair, options: BondOptions): SteeredBond {
  return { kind: 'breaking', atomIndices, ...options };
}
