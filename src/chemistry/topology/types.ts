import type { ElementSymbol } from '../elements';

export type AtomPair = readonly [number, number];

export type AdjacencyList = readonly (readonly number[])[];

/** Connected atoms, indexed from 0. */
export interface MolecularGraph {
  elements: readonly ElementSymbol[];
  edges: readonly AtomPair[];
  neighbors: AdjacencyList;
}

export interface Bond {
  /** Atom indices, the lower one first. */
  atoms: AtomPair;
  /** 1 to 3, in one Kekulé form. */
  order: number;
  /** Whether an equivalent resonance form gives the bond another order. */
  isDelocalized: boolean;
}

/** The bonds of some atoms, and one entry per atom in each of the other arrays. */
export interface LewisStructure {
  bonds: Bond[];
  formalCharges: number[];
  lonePairCounts: number[];
  unpairedElectronCounts: number[];
}

/**
 * A molecule, an ion, a lone atom or one formula unit of a salt. Its bonds include stretched ones,
 * and are sorted by their atom indices in the whole structure. Per-atom arrays follow `atomIndices`.
 */
export interface Molecule extends LewisStructure {
  /** Identifies the species. Resonance forms and mirror images share it; other isomers do not. */
  key: string;
  /** The Hill formula in ASCII, without the charge. */
  formula: string;
  /** As a textbook writes it, such as `CH₃OH`, `SO₄²⁻` or `OH•`. Isomers may share it. */
  label: string;
  /** The sum of `formalCharges`. */
  charge: number;
  /** Ascending. */
  atomIndices: number[];
  /** Without one, every bond has order 1 and no atom has nonbonding electrons. */
  hasLewisStructure: boolean;
}

/** The chemistry of one geometry. Each list of pairs is flat: `[a0, b0, a1, b1, …]`. */
export interface Topology {
  /** The covalent pairs within BOND_FACTOR times the sum of their radii, with `a < b`. */
  bonds: Uint16Array;
  /** One per pair of `bonds`: 1 to 3, in one Kekulé form. */
  bondOrders: Uint16Array;
  /** One per pair of `bonds`: 1 when the bond is delocalised, otherwise 0. */
  delocalizedFlags: Uint16Array;
  /** The covalent pairs that are forming or breaking. */
  stretchedBonds: Uint16Array;
  /** Pairs of a hydrogen and its acceptor, in that order. */
  hydrogenBonds: Uint16Array;
  /** The pairs within BOND_FACTOR that include Li or Na and are not covalent. */
  ionicContacts: Uint16Array;
  /** One per atom. */
  formalCharges: Int16Array;
  lonePairCounts: Uint16Array;
  unpairedElectronCounts: Uint16Array;
  /** Each atom is in exactly one. They are ordered by their first atom. */
  molecules: Molecule[];
}
