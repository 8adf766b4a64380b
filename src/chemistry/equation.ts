import { ELEMENT_SYMBOLS, type ElementSymbol } from './elements';
import type { Reaction } from './reactionEvents';
import { formatMolecule, groupBySpecies, type Molecule } from './species';

type Elements = readonly ElementSymbol[];
type ReactionSides = Omit<Reaction, 'step'>;

/**
 * Returns an equation such as `OH + H₂ → H₂O + H` or `2 H → H₂`. When atoms change molecule but the
 * species stay the same, it names their elements: `HO₂ + O₂ → O₂ + HO₂ (H exchange)`.
 */
export function formatEquation(sides: ReactionSides, elements: Elements): string {
  const reactantTerms = formatTerms(sides.reactants, elements);
  const leftSide = reactantTerms.join(' + ');
  if (joinFormulas(sides.reactants) !== joinFormulas(sides.products)) {
    return `${leftSide} → ${formatTerms(sides.products, elements).join(' + ')}`;
  }
  const rightSide = reactantTerms.reverse().join(' + ');
  return `${leftSide} → ${rightSide} (${listMovedElements(sides, elements).join(', ')} exchange)`;
}

/** Returns one term per species, the largest first. */
function formatTerms(molecules: Molecule[], elements: Elements): string[] {
  const sortedMolecules = [...molecules].sort((a, b) =>
    compareSizes(b.atomIndices, a.atomIndices, elements)
  );
  return groupBySpecies(sortedMolecules).map(group => {
    const formula = formatMolecule(group[0], elements);
    return group.length === 1 ? formula : `${group.length} ${formula}`;
  });
}

function joinFormulas(molecules: Molecule[]): string {
  return molecules
    .map(molecule => molecule.formula)
    .sort()
    .join();
}

/** A product is made of fragments of the reactants. All but the largest one count as moved. */
function listMovedElements({ reactants, products }: ReactionSides, elements: Elements) {
  const movedIndices = products.flatMap(product =>
    reactants
      .map(reactant => reactant.atomIndices.filter(index => product.atomIndices.includes(index)))
      .sort((a, b) => compareSizes(b, a, elements))
      .slice(1)
      .flat()
  );
  return ELEMENT_SYMBOLS.filter(symbol => movedIndices.some(index => elements[index] === symbol));
}

/** Orders two lists of atom indices by their count of heavy atoms, and then of all atoms. */
function compareSizes(first: number[], second: number[], elements: Elements): number {
  const countHeavyAtoms = (atomIndices: number[]) =>
    atomIndices.filter(atomIndex => elements[atomIndex] !== 'H').length;
  return countHeavyAtoms(first) - countHeavyAtoms(second) || first.length - second.length;
}
