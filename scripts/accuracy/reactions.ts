import type { Potential } from '@/src/potential/potential';

import { formatTable } from '../bench/table';
import type { Benchmark } from './benchmarkFiles';
import { computeMeanAbsolute, type Score } from './score';

const KCAL_PER_MOL_PER_EV = 23.060548;

/** The reaction error is the mean of the errors of these GMTKN55 subsets. */
const REACTION_SUBSETS = [
  'W4-11',
  'BH76',
  'BH76RC',
  'BHPERI',
  'BHDIV10',
  'DARC',
  'G2RC',
  'ISO34',
  'FH51',
  'RSE43',
];

export function scoreReactions(potential: Potential, { species, reactions }: Benchmark): Score {
  const errorsBySubset: Record<string, number[]> = Object.fromEntries(
    REACTION_SUBSETS.map(subset => [subset, []])
  );
  for (const { subset, terms, referenceKcalPerMol } of reactions) {
    let energyEv = 0;
    for (const term of terms) {
      const { elements, positions, charge } = species[term.species];
      energyEv += term.coefficient * potential.evaluate(elements, positions, charge).energy;
    }
    (errorsBySubset[subset] ??= []).push(energyEv * KCAL_PER_MOL_PER_EV - referenceKcalPerMol);
  }

  const missingSubset = REACTION_SUBSETS.find(subset => errorsBySubset[subset].length === 0);
  if (missingSubset) {
    throw new Error(`reactions must include the subset ${missingSubset}`);
  }
  const error = computeMeanAbsolute(
    REACTION_SUBSETS.map(subset => computeMeanAbsolute(errorsBySubset[subset]))
  );
  const table = formatTable(
    Object.entries(errorsBySubset).map(([subset, errors]) => ({
      Subset: subset,
      Reactions: errors.length,
      'Error, kcal/mol': computeMeanAbsolute(errors).toFixed(1),
    }))
  );
  return { error, report: `Reaction error: ${error.toFixed(1)} kcal/mol.\n\n${table}` };
}
