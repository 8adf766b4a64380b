import { ELECTRONEGATIVITIES, ELEMENTS, type ElementSymbol } from '../elements';
import { Matching } from './Matching';
import { isSmallRingBond } from './rings';
import type { MolecularGraph } from './types';

/** An atom's capacity for one π bond. */
interface Orbital {
  atomIndex: number;
  /** Positive for a free valence. Negative for a lone pair, whose atom becomes a cation. */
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

/** A textbook puts a positive charge beside the negative end of an N-oxide or azide, or in a ring. */
const OXIDE_DONOR_BONUS = 0.5;
const RING_DONOR_BONUS = 0.45;

/** A lone pair of an atom that is already a cation, as on the sulfur of SO₃, is used last. */
const CATION_LONE_PAIR_WEIGHT = -3;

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
  private listPartners({ atomIndex, weight }: Orbital): number[] {
    return this.graph.neighbors[atomIndex]
      .flatMap(neighbor => this.orbitalsByAtom[neighbor])
      .filter(partner => weight > 0 || this.orbitals[partner].weight > 0);
  }
}

function listOrbitals(graph: MolecularGraph, atomIndex: number): Orbital[] {
  const { elements, neighbors } = graph;
  const element = elements[atomIndex];
  const degree = neighbors[atomIndex].length;
  const freeValence = ELEMENTS[element].valence - degree;
  const offsets = freeValence >= 2 ? DOUBLE_VALENCE_OFFSETS : freeValence === 1 ? [0] : [];
  const weights = offsets.map(
    offset => FREE_VALENCE_WEIGHT - ELECTRONEGATIVITIES[element] + offset
  );
  const lonePairWeight = LONE_PAIR_WEIGHTS[element];
  if (lonePairWeight !== undefined && degree < 4) {
    weights.push(
      freeValence < 0 ? CATION_LONE_PAIR_WEIGHT : lonePairWeight + getDonorBonus(graph, atomIndex)
    );
  }
  return weights.slice(0, MAX_PI_BONDS_PER_ATOM).map(weight => ({ atomIndex, weight }));
}

function getDonorBonus({ elements, neighbors }: MolecularGraph, atomIndex: number): number {
  const partners = neighbors[atomIndex].filter(
    atom => neighbors[atom].length < ELEMENTS[elements[atom]].valence
  );
  if (partners.some(atom => neighbors[atom].length === 1)) {
    return OXIDE_DONOR_BONUS;
  }
  return partners.some(atom => isSmallRingBond(neighbors, atomIndex, atom)) ? RING_DONOR_BONUS : 0;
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
