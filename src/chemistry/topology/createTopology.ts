import { isMetal } from '../elements';
import type { Structure } from '../structure';
import { HYDROGEN_BONDING_ELEMENTS, measureProximity, type Proximity } from './proximity';
import type { Bond, Molecule, Topology } from './types';

type AtomElectrons = Pick<Topology, 'formalCharges' | 'lonePairCounts' | 'unpairedElectronCounts'>;

interface MoleculeIndex {
  bondsByPair: Map<number, Bond>;
  electrons: AtomElectrons;
}

/** The molecules of a run last for many frames. */
const indexCache = new WeakMap<Molecule[], MoleculeIndex>();

/**
 * Returns the topology of `structure` whose `molecules` are known. Distances decide which pairs it
 * lists, and the molecules decide their orders. A close pair that no molecule bonds has order 1.
 */
export function createTopology(
  structure: Structure,
  molecules: Molecule[],
  proximity: Proximity = measureProximity(structure)
): Topology {
  const { elements } = structure;
  const { bondsByPair, electrons } = getMoleculeIndex(elements.length, molecules);
  const metalFlags = elements.map(isMetal);
  const isIonic = (a: number, b: number) =>
    (metalFlags[a] || metalFlags[b]) && !bondsByPair.has(getPairKey(a, b));
  const isAcceptor = (atom: number) =>
    electrons.lonePairCounts[atom] > 0 &&
    (HYDROGEN_BONDING_ELEMENTS.includes(elements[atom]) || electrons.formalCharges[atom] < 0);

  // Each pair goes to the first list that accepts it.
  const listedPairs = new Set<number>();
  function selectPairs(pairs: ArrayLike<number>, accepts: (a: number, b: number) => boolean) {
    const selectedPairs: number[] = [];
    for (let index = 0; index < pairs.length; index += 2) {
      const pairKey = getPairKey(pairs[index], pairs[index + 1]);
      if (accepts(pairs[index], pairs[index + 1]) && !listedPairs.has(pairKey)) {
        listedPairs.add(pairKey);
        selectedPairs.push(pairs[index], pairs[index + 1]);
      }
    }
    return new Uint16Array(selectedPairs);
  }
  const bonds = selectPairs(proximity.bonds, (a, b) => !isIonic(a, b));
  const ionicContacts = selectPairs(proximity.bonds, isIonic);
  const hydrogenBonds = selectPairs(proximity.hydrogenContacts, (_, atom) => isAcceptor(atom));
  const stretchedBonds = selectPairs(proximity.stretchedBonds, (a, b) => !isIonic(a, b));

  const bondOrders = new Uint16Array(bonds.length / 2);
  const delocalizedFlags = new Uint16Array(bonds.length / 2);
  for (let bondIndex = 0; bondIndex < bondOrders.length; bondIndex++) {
    const bond = bondsByPair.get(getPairKey(bonds[2 * bondIndex], bonds[2 * bondIndex + 1]));
    bondOrders[bondIndex] = bond?.order ?? 1;
    delocalizedFlags[bondIndex] = bond?.isDelocalized ? 1 : 0;
  }
  return {
    bonds,
    bondOrders,
    delocalizedFlags,
    stretchedBonds,
    hydrogenBonds,
    ionicContacts,
    ...electrons,
    molecules,
  };
}

function getPairKey(a: number, b: number): number {
  return a < b ? (a << 16) | b : (b << 16) | a;
}

function getMoleculeIndex(atomCount: number, molecules: Molecule[]): MoleculeIndex {
  let index = indexCache.get(molecules);
  if (!index) {
    const bondsByPair = new Map<number, Bond>();
    for (const { bonds } of molecules) {
      bonds.forEach(bond => bondsByPair.set(getPairKey(bond.atoms[0], bond.atoms[1]), bond));
    }
    index = { bondsByPair, electrons: collectAtomElectrons(atomCount, molecules) };
    indexCache.set(molecules, index);
  }
  return index;
}

function collectAtomElectrons(atomCount: number, molecules: readonly Molecule[]): AtomElectrons {
  const formalCharges = new Int16Array(atomCount);
  const lonePairCounts = new Uint16Array(atomCount);
  const unpairedElectronCounts = new Uint16Array(atomCount);
  for (const molecule of molecules) {
    molecule.atomIndices.forEach((atomIndex, localIndex) => {
      formalCharges[atomIndex] = molecule.formalCharges[localIndex];
      lonePairCounts[atomIndex] = molecule.lonePairCounts[localIndex];
      unpairedElectronCounts[atomIndex] = molecule.unpairedElectronCounts[localIndex];
    });
  }
  return { formalCharges, lonePairCounts, unpairedElectronCounts };
}
