import type { Potential } from '@/src/potential/potential';

import { formatTable } from '../bench/table';
import { addOmittedProtons, type Benchmark } from './benchmarkFiles';
import { checkErrorLimit, computeMeanAbsolute, formatError, type Score } from './score';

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

// In kcal/mol.
const MAX_REACTION_ERROR = 2.8;
const MAX_WTMAD = 9;
/** The mean over all subsets of GMTKN55 of their mean absolute reference energy. */
const WTMAD_SCALE = 56.84;
const MAX_REACTION_SUBSET_ERROR = 7;
const MAX_OTHER_SUBSET_ERRORS = { ALKBDE10: 8, PA26: 8, S66: 1.2 };

export interface MethodEnergies {
  label: string;
  /** By species name. A species that the method cannot evaluate is absent. */
  energiesEv: Partial<Record<string, number>>;
}

type Reactions = Benchmark['reactions'];

/** Scores `potential` on each subset, beside `peers`. */
export function scoreReactions(
  potential: Potential,
  benchmark: Benchmark,
  peers: readonly MethodEnergies[]
): Score {
  const reactions = addOmittedProtons(benchmark);
  const missingSubset = REACTION_SUBSETS.find(subset => countReactions(reactions, [subset]) === 0);
  if (missingSubset) {
    throw new Error(`reactions must include the subset ${missingSubset}`);
  }

  const model = evaluateSpecies(potential, benchmark.species);
  const computeModelError = (subset: string) => computeError(model, reactions, [subset]);
  const reactionError = computeError(model, reactions, REACTION_SUBSETS);
  const [worstSubset] = [...REACTION_SUBSETS].sort(
    (a, b) => computeModelError(b) - computeModelError(a)
  );
  return {
    results: [
      checkErrorLimit('WTMAD-2, kcal/mol', computeWtmad(model, reactions), MAX_WTMAD),
      checkErrorLimit('Reaction error, kcal/mol', reactionError, MAX_REACTION_ERROR),
      checkErrorLimit(
        `Worst of its ten subsets (${worstSubset}), kcal/mol`,
        computeModelError(worstSubset),
        MAX_REACTION_SUBSET_ERROR
      ),
      ...Object.entries(MAX_OTHER_SUBSET_ERRORS).map(([subset, limit]) =>
        checkErrorLimit(`${subset}, kcal/mol`, computeModelError(subset), limit)
      ),
    ],
    details: [formatSubsetTable([model, ...peers], reactions)],
    summary: { reactionErrorKcalPerMol: Number(reactionError.toFixed(1)) },
  };
}

function evaluateSpecies(potential: Potential, species: Benchmark['species']): MethodEnergies {
  const entries = Object.entries(species).map(([name, { elements, positions, charge }]) => [
    name,
    potential.evaluate(elements, positions, charge).energy,
  ]);
  return { label: 'Bondfire', energiesEv: Object.fromEntries(entries) };
}

/** Returns the mean of the errors of `subsets` in kcal/mol. */
function computeError(method: MethodEnergies, reactions: Reactions, subsets: string[]): number {
  const subsetErrors = subsets.map(subset => {
    const errors = reactions
      .filter(reaction => reaction.subset === subset)
      .map(reaction => computeReactionEnergy(method, reaction) - reaction.referenceKcalPerMol);
    return computeMeanAbsolute(errors);
  });
  return computeMeanAbsolute(subsetErrors);
}

/** Returns WTMAD-2: the mean error, with each subset scaled by its mean absolute reference. */
function computeWtmad(method: MethodEnergies, reactions: Reactions): number {
  const relativeErrors = reactions.map(reaction => {
    const references = reactions
      .filter(({ subset }) => subset === reaction.subset)
      .map(({ referenceKcalPerMol }) => referenceKcalPerMol);
    const error = computeReactionEnergy(method, reaction) - reaction.referenceKcalPerMol;
    return error / computeMeanAbsolute(references);
  });
  return WTMAD_SCALE * computeMeanAbsolute(relativeErrors);
}

/** In kcal/mol. */
function computeReactionEnergy(
  { energiesEv }: MethodEnergies,
  { terms }: Reactions[number]
): number {
  let energyEv = 0;
  for (const { species, coefficient } of terms) {
    energyEv += coefficient * (energiesEv[species] ?? NaN);
  }
  return energyEv * KCAL_PER_MOL_PER_EV;
}

function countReactions(reactions: Reactions, subsets: string[]): number {
  return reactions.filter(({ subset }) => subsets.includes(subset)).length;
}

/** Scores the reactions that `method` can evaluate, and gives their count if that is not all. */
function formatCell(method: MethodEnergies, reactions: Reactions, subsets: string[]): string {
  const evaluatedReactions = reactions.filter(({ terms }) =>
    terms.every(({ species }) => species in method.energiesEv)
  );
  const evaluatedCount = countReactions(evaluatedReactions, subsets);
  const isPartial = evaluatedCount > 0 && evaluatedCount < countReactions(reactions, subsets);
  const errorText = formatError(computeError(method, evaluatedReactions, subsets), 1);
  return isPartial ? `${errorText} (on ${evaluatedCount})` : errorText;
}

function formatSubsetTable(methods: MethodEnergies[], reactions: Reactions): string {
  const createRow = (name: string, subsets = [name]) => ({
    'Error, kcal/mol': name,
    Reactions: countReactions(reactions, subsets),
    ...Object.fromEntries(
      methods.map(method => [method.label, formatCell(method, reactions, subsets)])
    ),
  });
  const otherSubsets = [...new Set(reactions.map(({ subset }) => subset))].filter(
    subset => !REACTION_SUBSETS.includes(subset)
  );
  return formatTable([
    ...REACTION_SUBSETS.map(subset => createRow(subset)),
    createRow('**Reaction error**', REACTION_SUBSETS),
    ...otherSubsets.map(subset => createRow(subset)),
  ]);
}
