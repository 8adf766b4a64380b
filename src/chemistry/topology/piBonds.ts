import { ELECTRONEGATIVITIES, ELEMENTS, type ElementSymbol } from '../elements';
import { Matching } from './Matching';
import { isSmallRingBond } from './rings';
import type { MolecularGraph } from './types';

/** An atom's capacity for one π bond. */
interface Orbital {
  atomIndex: number;
  /** A free valence otherwise. An atom that shares a lone pair becomes a cation. */
  isLonePair: boolean;
  /** The heaviest orbitals are bonded first. */
  weight: number;
}

const MAX_PI_BONDS_PER_ATOM = 2;

/** Exceeds every electronegativity, so a free valence is left to the most electronegative atom. */
const FREE_VALENCE_WEIGHT = 5;

/** Two free valences are not left to one atom: azide is ⁻N=N⁺=N⁻ rather than N≡N⁺–N²⁻. */
const DOUBLE_VALENCE_OFFSETS = [0.3, -0.05];

const LONE_PAIR_WEIGHTS: Partial<Record<ElementSymbol, number>> = {
  N: -1,
  P: -1.2,
  S: -1.3,
  O: -1.4,
};

/** A ring atom takes a positive charge before a substituent does, as in aminopyridinium. */
const RING_LONE_PAIR_BONUS = 0.1;

/** For the oxygen of an N-oxide, and the lone pair of a cation such as the sulfur of SO₃. */
const LAST_RESORT_WEIGHT = -3;

/**
 * The best placement of each possible number of π bonds: a maximum-weight matching of orbitals.
 * Augmenting between the heaviest unmatched orbitals first keeps the matching optimal at each size.
 */
export class PiBondPlacements {
  private readonly orbitals: Orbital[];
  private readonly orbitalsByAtom: number[][];
  /** The orbitals' mates, indexed by the number of π bonds. */
  private readonly matchings: Int32Array[];

  constructor(private readonly graph: MolecularGraph) {
    this.orbitals = graph.elements.flatMap((_, atomIndex) => listOrbitals(graph, atomIndex));
    this.orbitalsByAtom = graph.elements.map(() => []);
    this.orbitals.forEach(({ atomIndex }, index) => this.orbitalsByAtom[atomIndex].push(index));
    this.matchings = this.findMatchings();
  }

  get maxPiBondCount(): number {
    return this.matchings.length - 1;
  }

  /** Returns the order of each of the graph's edges. */
  getBondOrders(piBondCount: number): number[] {
    const { orbitalsByAtom } = this;
    const mates = this.matchings[piBondCount];
    return this.graph.edges.map(
      ([a, b]) => 1 + orbitalsByAtom[a].filter(own => orbitalsByAtom[b].includes(mates[own])).length
    );
  }

  private findMatchings(): Int32Array[] {
    const { orbitals } = this;
    const partners = orbitals.map(orbital => this.listPartners(orbital));
    const usableIndices = [...orbitals.keys()].filter(index => partners[index].length > 0);
    const matching = new Matching(partners);
    const matchings = [matching.copyMates()];
    const weightPairs = listWeightPairs(usableIndices.map(index => orbitals[index].weight));
    for (const [rootWeight, targetWeight] of weightPairs) {
      for (const root of usableIndices) {
        const isRoot = orbitals[root].weight === rootWeight && !matching.isMatched(root);
        if (isRoot && matching.augmentFrom(root, end => orbitals[end].weight === targetWeight)) {
          matchings.push(matching.copyMates());
        }
      }
    }
    return matchings;
  }

  /** Two lone pairs form no bond with each other. */
  private listPartners({ atomIndex, isLonePair }: Orbital): number[] {
    return this.graph.neighbors[atomIndex]
      .flatMap(neighbor => this.orbitalsByAtom[neighbor])
      .filter(partner => !isLonePair || !this.orbitals[partner].isLonePair);
  }
}

function listOrbitals(graph: MolecularGraph, atomIndex: number): Orbital[] {
  return [
    ...weighFreeValences(graph, atomIndex).map(weight => ({
      atomIndex,
      weight,
      isLonePair: false,
    })),
    ...weighLonePairs(graph, atomIndex).map(weight => ({ atomIndex, weight, isLonePair: true })),
  ].slice(0, MAX_PI_BONDS_PER_ATOM);
}

function weighFreeValences(graph: MolecularGraph, atomIndex: number): number[] {
  if (isNitrogenOxideOxygen(graph, atomIndex)) {
    return [LAST_RESORT_WEIGHT];
  }
  const element = graph.elements[atomIndex];
  const freeValence = ELEMENTS[element].valence - graph.neighbors[atomIndex].length;
  const weight = FREE_VALENCE_WEIGHT - ELECTRONEGATIVITIES[element];
  if (freeValence >= 2) {
    return DOUBLE_VALENCE_OFFSETS.map(offset => weight + offset);
  }
  return freeValence === 1 ? [weight] : [];
}

function weighLonePairs({ elements, neighbors }: MolecularGraph, atomIndex: number): number[] {
  const weight = LONE_PAIR_WEIGHTS[elements[atomIndex]];
  const degree = neighbors[atomIndex].length;
  if (weight === undefined || degree >= 4) {
    return [];
  }
  if (degree > ELEMENTS[elements[atomIndex]].valence) {
    return [LAST_RESORT_WEIGHT];
  }
  const isInRing = neighbors[atomIndex].some(atom => isSmallRingBond(neighbors, atomIndex, atom));
  return [isInRing ? weight + RING_LONE_PAIR_BONUS : weight];
}

/** Returns whether the atom is the only terminal oxygen of a nitrogen with three neighbours. */
function isNitrogenOxideOxygen(
  { elements, neighbors }: MolecularGraph,
  atomIndex: number
): boolean {
  const isTerminalOxygen = (atom: number) => elements[atom] === 'O' && neighbors[atom].length === 1;
  const [center] = neighbors[atomIndex];
  return (
    isTerminalOxygen(atomIndex) &&
    elements[center] === 'N' &&
    neighbors[center].length === 3 &&
    neighbors[center].filter(isTerminalOxygen).length === 1
  );
}

/** Returns the unordered pairs of the distinct `weights`, the largest sum first. */
function listWeightPairs(weights: readonly number[]): [number, number][] {
  const distinctWeights = [...new Set(weights)].sort((a, b) => b - a);
  return distinctWeights
    .flatMap((first, index) =>
      distinctWeights.slice(index).map((second): [number, number] => [first, second])
    )
    .sort((a, b) => b[0] + b[1] - (a[0] + a[1]));
}
