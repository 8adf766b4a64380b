import { ELEMENT_SYMBOLS, type ElementSymbol } from '@/src/chemistry/elements';
import type { Potential } from '@/src/potential/potential';

import { formatTable } from '../bench/table';
import { checkSuccessRate } from '../cli/checkResults';
import type { DftLabel } from './dftLabels';
import { checkErrorLimit, computeMeanAbsolute, formatError, type Score } from './score';

// In eV/Å.
const MAX_ERROR = 0.14;
const MAX_ELEMENT_ERROR = 0.25;

/** The sampler of held-out molecules at 2000 K. The other samplers include cold frames. */
const HOT_MOLECULE_CONFIG_TYPE = 'test-molecules';
const OTHER_TEST_SETS = [
  { name: 'frames of 2000 K dynamics', configTypes: ['test-dynamics'], maxError: 0.13 },
  {
    name: 'hydrated ions and acids',
    configTypes: ['hydrated-salts', 'hydrated-acids'],
    maxError: 0.08,
  },
];

interface ComponentError {
  element: ElementSymbol;
  error: number;
}

/** Compares force components on the test split's hot molecules, and on the whole test split. */
export function scoreForces(potential: Potential, labels: readonly DftLabel[]): Score {
  const testLabels = labels.filter(label => label.isTest);
  // `isTest` would omit the formulas that were labelled after the last export.
  const hotLabels = labels.filter(label => label.configType === HOT_MOLECULE_CONFIG_TYPE);
  const hotErrors = listComponentErrors(potential, hotLabels);
  const table = formatElementTable({
    [`${hotLabels.length} hot molecules`]: hotErrors,
    [`All ${testLabels.length} test structures`]: listComponentErrors(potential, testLabels),
  });

  const { error } = summarizeErrors(hotErrors, ELEMENT_SYMBOLS);
  const accurateSymbols = ELEMENT_SYMBOLS.filter(
    symbol => summarizeErrors(hotErrors, [symbol]).error <= MAX_ELEMENT_ERROR
  );
  return {
    results: [
      checkErrorLimit('Force error on hot molecules, eV/Å', error, MAX_ERROR),
      checkSuccessRate(
        `Elements for which it is at most ${MAX_ELEMENT_ERROR} eV/Å`,
        accurateSymbols.length,
        ELEMENT_SYMBOLS.length
      ),
      ...OTHER_TEST_SETS.map(({ name, configTypes, maxError }) => {
        const members = testLabels.filter(label => configTypes.includes(label.configType));
        const summary = summarizeErrors(listComponentErrors(potential, members), ELEMENT_SYMBOLS);
        return checkErrorLimit(
          `Force error on ${members.length} ${name}, eV/Å`,
          summary.error,
          maxError
        );
      }),
    ],
    details: [table],
    summary: { forceErrorEvPerAngstrom: Number(error.toFixed(2)), dftLabelCount: labels.length },
  };
}

function listComponentErrors(potential: Potential, labels: DftLabel[]): ComponentError[] {
  return labels.flatMap(({ elements, positions, charge, forces }) => {
    const predicted = potential.evaluate(elements, positions, charge).forces;
    return forces.map((force, index) => ({
      element: elements[Math.floor(index / 3)],
      error: predicted[index] - force,
    }));
  });
}

function summarizeErrors(components: ComponentError[], symbols: readonly ElementSymbol[]) {
  const errors = components
    .filter(({ element }) => symbols.includes(element))
    .map(({ error }) => error);
  return { error: computeMeanAbsolute(errors), atomCount: errors.length / 3 };
}

function formatElementTable(errorsByColumn: Record<string, ComponentError[]>): string {
  const createRow = (name: string, symbols: readonly ElementSymbol[]) => {
    const cells = Object.entries(errorsByColumn).map(([column, errors]) => {
      const { error, atomCount } = summarizeErrors(errors, symbols);
      return [column, `${formatError(error, 3)} (${atomCount})`];
    });
    return { 'Force error, eV/Å (atoms)': name, ...Object.fromEntries(cells) };
  };
  return formatTable([
    createRow('**All elements**', ELEMENT_SYMBOLS),
    ...ELEMENT_SYMBOLS.map(symbol => createRow(symbol, [symbol])),
  ]);
}
