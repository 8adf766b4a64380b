/** The supported elements, in the order of the element bar. */
export const ELEMENT_SYMBOLS = [
  'H',
  'C',
  'N',
  'O',
  'F',
  'P',
  'S',
  'Cl',
  'Br',
  'I',
  'B',
  'Si',
  'Li',
  'Na',
] as const;

export type ElementSymbol = (typeof ELEMENT_SYMBOLS)[number];

export interface ElementData {
  name: string;
  atomicNumber: number;
  /** Standard atomic weight in u. */
  mass: number;
  /** Single-bond covalent radius in Å. */
  covalentRadius: number;
  /** The usual number of bonded neighbours. */
  valence: number;
}

export const ELEMENTS: Readonly<Record<ElementSymbol, ElementData>> = {
  H: { name: 'Hydrogen', atomicNumber: 1, mass: 1.008, covalentRadius: 0.37, valence: 1 },
  C: { name: 'Carbon', atomicNumber: 6, mass: 12.011, covalentRadius: 0.77, valence: 4 },
  N: { name: 'Nitrogen', atomicNumber: 7, mass: 14.007, covalentRadius: 0.75, valence: 3 },
  O: { name: 'Oxygen', atomicNumber: 8, mass: 15.999, covalentRadius: 0.73, valence: 2 },
  F: { name: 'Fluorine', atomicNumber: 9, mass: 18.998, covalentRadius: 0.71, valence: 1 },
  P: { name: 'Phosphorus', atomicNumber: 15, mass: 30.974, covalentRadius: 1.06, valence: 3 },
  S: { name: 'Sulfur', atomicNumber: 16, mass: 32.06, covalentRadius: 1.02, valence: 2 },
  Cl: { name: 'Chlorine', atomicNumber: 17, mass: 35.45, covalentRadius: 0.99, valence: 1 },
  Br: { name: 'Bromine', atomicNumber: 35, mass: 79.904, covalentRadius: 1.14, valence: 1 },
  I: { name: 'Iodine', atomicNumber: 53, mass: 126.904, covalentRadius: 1.33, valence: 1 },
  B: { name: 'Boron', atomicNumber: 5, mass: 10.81, covalentRadius: 0.82, valence: 3 },
  Si: { name: 'Silicon', atomicNumber: 14, mass: 28.085, covalentRadius: 1.11, valence: 4 },
  Li: { name: 'Lithium', atomicNumber: 3, mass: 6.94, covalentRadius: 1.34, valence: 1 },
  Na: { name: 'Sodium', atomicNumber: 11, mass: 22.99, covalentRadius: 1.54, valence: 1 },
};

/** On the Pauling scale. */
// prettier-ignore
export const ELECTRONEGATIVITIES: Readonly<Record<ElementSymbol, number>> = {
  H: 2.2, C: 2.55, N: 3.04, O: 3.44, F: 3.98, P: 2.19, S: 2.58,
  Cl: 3.16, Br: 2.96, I: 2.66, B: 2.04, Si: 1.9, Li: 0.98, Na: 0.93,
};

// prettier-ignore
export const VALENCE_ELECTRON_COUNTS: Readonly<Record<ElementSymbol, number>> = {
  H: 1, C: 4, N: 5, O: 6, F: 7, P: 5, S: 6, Cl: 7, Br: 7, I: 7, B: 3, Si: 4, Li: 1, Na: 1,
};

/** Matches the exact symbol: `Cl` is an element symbol, `CL` is not. */
export function isElementSymbol(text: string): text is ElementSymbol {
  return (ELEMENT_SYMBOLS as readonly string[]).includes(text);
}

export function isMetal(symbol: ElementSymbol): boolean {
  return symbol === 'Li' || symbol === 'Na';
}

export function isHalogen(symbol: ElementSymbol): boolean {
  return VALENCE_ELECTRON_COUNTS[symbol] === 7;
}
