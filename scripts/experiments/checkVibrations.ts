import { getLibraryMolecule } from '@/src/chemistry/library';
import type { Potential } from '@/src/potential/potential';
import { analyzeVibrations } from '@/src/simulation/experiments/vibrations/analyzeVibrations';
import { computeReactionEnthalpy } from '@/src/simulation/experiments/vibrations/reactionEnthalpy';
import { computeMean } from '@/src/simulation/statistics';

import type { CheckResult } from '../cli/checkResults';
import { checkRange } from './checkRange';
import { FORMATION_ENTHALPIES_KCAL_PER_MOL, FUNDAMENTALS } from './referenceData';
import { requireResult } from './requireResult';

const KJ_PER_KCAL = 4.184;

export function checkVibrations(potential: Potential): CheckResult[] {
  const analyzeMolecule = (name: string) =>
    requireResult(analyzeVibrations(potential, getLibraryMolecule(name)));

  // Modes are paired by rank, and a degenerate fundamental counts once.
  const percentErrors = Object.entries(FUNDAMENTALS).flatMap(([name, fundamentals]) => {
    const { modes } = analyzeMolecule(name);
    return fundamentals
      .map((expected, index) => 100 * Math.abs(modes[index].wavenumber / expected - 1))
      .filter((_, index) => fundamentals[index] !== fundamentals[index - 1]);
  });
  const enthalpyErrors = Object.entries(FORMATION_ENTHALPIES_KCAL_PER_MOL).map(([name, expected]) =>
    Math.abs(analyzeMolecule(name).formationEnthalpyKjPerMol - KJ_PER_KCAL * expected)
  );
  const haberProcess = requireResult(
    computeReactionEnthalpy(potential, {
      reactants: ['Nitrogen', 'Hydrogen'].map(getLibraryMolecule),
      products: [getLibraryMolecule('Ammonia')],
    })
  );
  const [nitrogenStretch] = analyzeMolecule('Nitrogen').modes;

  return [
    checkRange(
      `Mean error of ${percentErrors.length} fundamentals, %`,
      computeMean(percentErrors),
      0,
      3
    ),
    checkRange(
      `Mean error of ${enthalpyErrors.length} enthalpies of formation, kJ/mol`,
      computeMean(enthalpyErrors),
      0,
      12
    ),
    checkRange('N₂ + 3 H₂ → 2 NH₃, kJ/mol', haberProcess.enthalpyKjPerMol, -104, -80),
    checkRange('Infrared intensity of N₂, km/mol', nitrogenStretch.intensity, 0, 0.01),
  ];
}
