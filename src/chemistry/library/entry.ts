import type { ElementSymbol } from '../elements';
import type { Structure } from '../structure';

/** In the order of the library's filter chips. */
export const LIBRARY_CATEGORIES = [
  'everyday',
  'organic',
  'ions',
  'shapes',
  'acids',
  'salts',
  'inorganic',
  'elements',
  'radicals',
  'biology',
  'medicines',
  'flavours',
  'fuels',
  'explosives',
] as const;

export type LibraryCategory = (typeof LIBRARY_CATEGORIES)[number];

export interface LibraryEntry {
  /** The display name, which identifies the entry. */
  name: string;
  /** Other systematic and common names. */
  synonyms: string[];
  /** As a textbook writes it, such as `CH₃COO⁻`. */
  formula: string;
  hillFormula: string;
  smiles: string;
  charge: number;
  atomCount: number;
  categories: LibraryCategory[];
  /** The `key` that `perceiveTopology` gives it, or `null` if it is several molecules. */
  moleculeKey: string | null;
  /** `name` and `synonyms` after `normalizeName`. An ion also has each with the suffix `ion`. */
  nameKeys: string[];
  /** `formula` and `hillFormula` after `normalizeFormula`. */
  formulaKeys: string[];
  /** Space-separated element symbols and coordinates, which `getLibraryStructure` decodes. */
  geometry: { elements: string; milliangstroms: string };
}

/** Returns the lowest conformer, centred on the origin, longest along x and thinnest along z. */
export function getLibraryStructure({ geometry }: Pick<LibraryEntry, 'geometry'>): Structure {
  return {
    elements: geometry.elements.split(' ') as ElementSymbol[],
    positions: Float64Array.from(geometry.milliangstroms.split(' '), text => Number(text) / 1000),
  };
}
