import type { ElementSymbol } from '@/src/chemistry/elements';
import type { Topology } from '@/src/chemistry/topology';
import { includesPair, listBondedPairs } from '@/src/simulation/experiments/bondGraph';
import { MAX_BOND_CHANGE_COUNT } from '@/src/simulation/experiments/limits';
import type { GuidedBond } from '@/src/simulation/experiments/path/ReactionPlan';

export interface BondSelection {
  bonds: readonly GuidedBond[];
  /** The first atom of the next pair. */
  pendingAtom: number | null;
}

export const EMPTY_BOND_SELECTION: BondSelection = { bonds: [], pendingAtom: null };

/** Every second atom completes a pair: a bond to break or to make, or a chosen one to remove. */
export function selectBondAtom(
  { bonds, pendingAtom }: BondSelection,
  atomIndex: number,
  topology: Topology
): BondSelection {
  if (pendingAtom === null) {
    return { bonds, pendingAtom: atomIndex };
  }
  if (pendingAtom === atomIndex) {
    return { bonds, pendingAtom: null };
  }
  const atoms = [pendingAtom, atomIndex] as const;
  const otherBonds = bonds.filter(bond => !includesPair([bond.atoms], atoms));
  if (otherBonds.length < bonds.length || bonds.length === MAX_BOND_CHANGE_COUNT) {
    return { bonds: otherBonds, pendingAtom: null };
  }
  const kind = includesPair(listBondedPairs(topology), atoms) ? 'break' : 'form';
  return { bonds: [...bonds, { kind, atoms }], pendingAtom: null };
}

/** Returns `bonds` for a structure that holds only the atoms at `sourceIndices`. */
export function renumberBonds(
  bonds: readonly GuidedBond[],
  sourceIndices: readonly number[]
): GuidedBond[] {
  return bonds.map(({ kind, atoms: [a, b] }) => ({
    kind,
    atoms: [sourceIndices.indexOf(a), sourceIndices.indexOf(b)],
  }));
}

/** Returns a text such as `Make H···C` or `Break H–Cl`. */
export function describeGuidedBond(
  { kind, atoms }: GuidedBond,
  elements: readonly ElementSymbol[]
): string {
  const symbols = atoms.map(index => elements[index]);
  return kind === 'form' ? `Make ${symbols.join('···')}` : `Break ${symbols.join('–')}`;
}

/** Orders atoms that form one unbranched chain from its first-listed end. Others keep their order. */
export function sortAlongChain(
  atomIndices: readonly number[],
  topology: Topology
): readonly number[] {
  const pairs = listBondedPairs(topology);
  const listSelectedNeighbors = (atomIndex: number) =>
    atomIndices.filter(other => other !== atomIndex && includesPair(pairs, [atomIndex, other]));

  const chain: number[] = [];
  let nextAtom = atomIndices.find(atomIndex => listSelectedNeighbors(atomIndex).length === 1);
  while (nextAtom !== undefined) {
    chain.push(nextAtom);
    nextAtom = listSelectedNeighbors(nextAtom).find(neighbor => !chain.includes(neighbor));
  }
  return chain.length === atomIndices.length ? chain : atomIndices;
}
