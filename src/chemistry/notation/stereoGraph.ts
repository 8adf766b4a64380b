import type { ElementSymbol } from '../elements';
import type { AdjacencyList, Bond } from '../topology/types';

export type AtomQuad = readonly [number, number, number, number];

/** The side of a double bond b=c on which a and d lie, for `atoms` a, b, c and d. */
export interface CisTransConfiguration {
  atoms: AtomQuad;
  isCis: boolean;
}

/** One or more molecules with every hydrogen and their stereochemistry, but no positions. */
export interface StereoGraph {
  elements: ElementSymbol[];
  formalCharges: number[];
  /** An aromatic bond is delocalised. */
  bonds: Bond[];
  neighbors: AdjacencyList;
  /** The rings of up to seven atoms, each in ring order. */
  rings: number[][];
  /** For each, (b − a) · ((c − a) × (d − a)) is positive. */
  chiralQuads: AtomQuad[];
  cisTransConfigurations: CisTransConfiguration[];
}
