import { isMetal } from './elements';
import { computeMolarMass, listFormulaElements } from './formula';
import { groupBySpecies, labelSpecies } from './species';
import { sumCharges, type Molecule } from './topology';

/** Both sides hold the same atoms and the same charge. */
export interface ReactionSides {
  reactants: Molecule[];
  products: Molecule[];
}

/** Returns whether atoms change molecule while the species stay the same, as in a proton hop. */
export function isExchange(sides: ReactionSides): boolean {
  return cancelSpectators(sides).reactants.length === 0;
}

/**
 * Returns an equation without spectators, such as `H₃O⁺ + OH⁻ → 2 H₂O`. An exchange names each of
 * its species once, however long the relay: `H₃O⁺ + H₂O → H₂O + H₃O⁺`.
 */
export function formatEquation(sides: ReactionSides): string {
  const { reactants, products } = isExchange(sides)
    ? reduceExchange(sides.reactants)
    : cancelSpectators(sides);
  const labels = labelSpecies([...reactants, ...products]);
  return `${formatTerms(reactants, labels)} → ${formatTerms(products, labels)}`;
}

/** Returns `molecules` as one side of an equation, such as `8 H₂ + 4 O₂`. */
export function formatComposition(molecules: Molecule[]): string {
  return formatTerms(sortTerms(molecules), labelSpecies(molecules));
}

function formatTerms(molecules: Molecule[], labels: Record<string, string>): string {
  return groupBySpecies(molecules)
    .map(group => (group.length === 1 ? '' : `${group.length} `) + labels[group[0].key])
    .join(' + ');
}

/**
 * Returns what a run has done overall, such as `8 H₂ + 4 O₂ → 8 H₂O`. Returns null when the species
 * are unchanged, or when the total charge was changed, so that no equation would balance.
 */
export function formatNetEquation(
  initialMolecules: Molecule[],
  finalMolecules: Molecule[]
): string | null {
  const sides = { reactants: initialMolecules, products: finalMolecules };
  const isBalanced = sumCharges(initialMolecules) === sumCharges(finalMolecules);
  return isBalanced && !isExchange(sides) ? formatEquation(sides) : null;
}

/** Returns both sides in writing order, without the molecules whose species the other side has. */
function cancelSpectators({ reactants, products }: ReactionSides): ReactionSides {
  return {
    reactants: sortTerms(subtractSpecies(reactants, products)),
    products: sortTerms(subtractSpecies(products, reactants)),
  };
}

function subtractSpecies(molecules: Molecule[], excluded: Molecule[]): Molecule[] {
  return groupBySpecies(molecules).flatMap(group =>
    group.slice(excluded.filter(other => other.key === group[0].key).length)
  );
}

function reduceExchange(molecules: Molecule[]): ReactionSides {
  const species = groupBySpecies(molecules).map(([molecule]) => molecule);
  const reactants = species.length > 1 ? sortTerms(species) : molecules.slice(0, 2);
  return { reactants, products: [...reactants].reverse() };
}

/** Metals come first, then carbon compounds, then molecules of more atoms, then lighter ones. */
function sortTerms(molecules: Molecule[]): Molecule[] {
  return molecules
    .map(molecule => {
      const elements = listFormulaElements(molecule.formula);
      const rank = 2 * Number(elements.some(isMetal)) + Number(elements.includes('C'));
      return { molecule, rank, atomCount: elements.length, mass: computeMolarMass(elements) };
    })
    .sort((a, b) => b.rank - a.rank || b.atomCount - a.atomCount || a.mass - b.mass)
    .map(term => term.molecule);
}
