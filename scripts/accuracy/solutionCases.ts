import type { Molecule } from '@/src/chemistry/topology';

export interface SolutionCase {
  figure: string;
  /** A library name or a SMILES. */
  solute: string;
  soluteCount?: number;
  temperatureK?: number;
  /** Keeps a hot drop from boiling away. */
  boxLength?: number;
  /** `reached` must hold for a picosecond on end, and `kept` for most of the run. */
  expectation: 'reached' | 'kept';
  isInState(molecules: readonly Molecule[]): boolean;
}

function findSpecies(molecules: readonly Molecule[], formula: string): Molecule | undefined {
  return molecules.find(molecule => molecule.formula === formula);
}

function hasAnySpecies(molecules: readonly Molecule[], ...formulas: string[]): boolean {
  return formulas.some(formula => findSpecies(molecules, formula));
}

export const SOLUTION_CASES: readonly SolutionCase[] = [
  {
    figure: 'HCl ionises',
    solute: 'hydrogen chloride',
    expectation: 'reached',
    isInState: molecules => hasAnySpecies(molecules, 'Cl'),
  },
  {
    figure: 'H₂SO₄ ionises',
    solute: 'sulfuric acid',
    expectation: 'reached',
    isInState: molecules => hasAnySpecies(molecules, 'HO4S', 'O4S'),
  },
  {
    figure: 'HF stays a molecule',
    solute: 'hydrogen fluoride',
    expectation: 'kept',
    isInState: molecules => hasAnySpecies(molecules, 'FH'),
  },
  {
    figure: 'acetic acid stays a molecule',
    solute: 'acetic acid',
    expectation: 'kept',
    isInState: molecules => hasAnySpecies(molecules, 'C2H4O2'),
  },
  {
    figure: 'glycine stays a zwitterion',
    solute: '[NH3+]CC(=O)[O-]',
    expectation: 'kept',
    isInState: molecules => findSpecies(molecules, 'C2H5NO2')?.formalCharges.includes(1) ?? false,
  },
  {
    figure: '4 Na give H₂ and hydroxide at 2500 K',
    solute: '[Na]',
    soluteCount: 4,
    temperatureK: 2500,
    boxLength: 13,
    expectation: 'reached',
    isInState: molecules =>
      hasAnySpecies(molecules, 'H2') && hasAnySpecies(molecules, 'HO', 'HNaO'),
  },
];
