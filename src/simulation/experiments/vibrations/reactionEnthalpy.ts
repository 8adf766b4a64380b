import { balanceEquation } from '@/src/chemistry/balanceEquation';
import { ELEMENTS, type ElementSymbol } from '@/src/chemistry/elements';
import type { ChargedStructure } from '@/src/chemistry/structure';
import type { Potential } from '@/src/potential/potential';

import { scaleProgress, type Task } from '../../task';
import { createFailure, type ExperimentResult } from '../limits';
import { analyzeSpecies } from './enthalpy';

/** Each side lists each of its species once. */
export interface ReactionEnthalpyInput {
  reactants: readonly ChargedStructure[];
  products: readonly ChargedStructure[];
}

export interface EquationTerm {
  coefficient: number;
  formationEnthalpyKjPerMol: number;
}

/** The terms follow the order of the input. All species are gases at 298.15 K. */
export interface ReactionEnthalpy {
  reactants: EquationTerm[];
  products: EquationTerm[];
  /** Per mole of the equation as balanced. */
  enthalpyKjPerMol: number;
}

export function* computeReactionEnthalpy(
  potential: Potential,
  input: ReactionEnthalpyInput
): Task<ExperimentResult<ReactionEnthalpy>> {
  const listCompositions = (side: readonly ChargedStructure[]) =>
    side.map(({ structure, charge }) => ({ elements: structure.elements, charge }));
  const balance = balanceEquation(
    listCompositions(input.reactants),
    listCompositions(input.products)
  );
  if (!balance.ok) {
    return createFailure(describeImbalance(balance.unmatchedElements));
  }

  const species = [...input.reactants, ...input.products];
  const coefficients = [...balance.reactantCoefficients, ...balance.productCoefficients];
  const terms: EquationTerm[] = [];
  for (const [index, coefficient] of coefficients.entries()) {
    const analysis = yield* scaleProgress(
      analyzeSpecies(potential, species[index]),
      index / species.length,
      (index + 1) / species.length
    );
    if (!analysis.ok) {
      return analysis;
    }
    terms.push({ coefficient, formationEnthalpyKjPerMol: analysis.formationEnthalpyKjPerMol });
  }
  const reactants = terms.slice(0, input.reactants.length);
  const products = terms.slice(input.reactants.length);
  return {
    ok: true,
    reactants,
    products,
    enthalpyKjPerMol: sumTerms(products) - sumTerms(reactants),
  };
}

function sumTerms(terms: EquationTerm[]): number {
  return terms.reduce((sum, term) => sum + term.coefficient * term.formationEnthalpyKjPerMol, 0);
}

function describeImbalance([symbol]: ElementSymbol[]): string {
  return symbol
    ? `${ELEMENTS[symbol].name} is on one side only, so the equation cannot balance.`
    : 'No amounts of these substances balance the atoms and the charge.';
}
