import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';
import type { Potential } from '@/src/potential/potential';

import { formatTable } from '../bench/table';
import type { DftLabel } from './dftLabels';
import { computeMeanAbsolute, type Score } from './score';

/** Compares force components on the test split of our DFT labels. */
export function scoreForces(potential: Potential, labels: readonly DftLabel[]): Score {
  const testLabels = labels.filter(label => label.isTest);
  const components = testLabels.flatMap(({ elements, positions, charge, forces }) => {
    const predicted = potential.evaluate(elements, positions, charge).forces;
    return forces.map((force, index) => ({
      element: elements[Math.floor(index / 3)],
      error: predicted[index] - force,
    }));
  });

  const rows = ELEMENT_SYMBOLS.map(symbol => {
    const errors = components.filter(({ element }) => element === symbol).map(({ error }) => error);
    const meanError = errors.length > 0 ? computeMeanAbsolute(errors).toFixed(2) : 'none';
    return { Element: symbol, Atoms: errors.length / 3, 'Error, eV/Å': meanError };
  });
  const error = computeMeanAbsolute(components.map(component => component.error));
  const headline = `Force error: ${error.toFixed(2)} eV/Å over ${testLabels.length} structures.`;
  return { error, report: `${headline}\n\n${formatTable(rows)}` };
}
