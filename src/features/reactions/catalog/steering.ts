import type { AtomPair } from '@/src/features/viewer/types';

import type { SteeredBond, SteeredDistance } from '../guidedReaction';

export function formBond(atomIndices: AtomPair, ...targetLengths: number[]): SteeredBond {
  return { kind: 'forming', atomIndices, targetLengths };
}

export function breakBond(atomIndices: AtomPair, ...targetLengths: number[]): SteeredBond {
  return { kind: 'breaking', atomIndices, targetLengths };
}

export function holdDistance(atomIndices: AtomPair, ...targetLengths: number[]): SteeredDistance {
  return { atomIndices, targetLengths };
}
