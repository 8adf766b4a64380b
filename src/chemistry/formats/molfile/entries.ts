import type { NumberedLine } from '../../xyz/frames';
import { parseNumber } from '../../xyz/tokens';

/** An atom in the form that both MOL versions share. */
export interface AtomEntry extends NumberedLine {
  /** The element, x, y and z. */
  tokens: string[];
  formalCharge: number;
  radicalCode: number;
  valence: number | null;
}

export interface BondEntry {
  line: number;
  /** 0-based. */
  atomIndices: [number, number];
  /** The MOL code: 1 to 3 are bond orders, and 4 is aromatic. */
  typeCode: number;
  wedge: 'wedgeUp' | 'wedgeDown' | undefined;
}

/** A connection table before validation. A malformed number is NaN. */
export interface TableEntries {
  atoms: AtomEntry[];
  bonds: BondEntry[];
}

/** An omitted field is 0. */
export function parseCode(token: string | undefined): number {
  return token === undefined ? 0 : (parseNumber(token) ?? NaN);
}
