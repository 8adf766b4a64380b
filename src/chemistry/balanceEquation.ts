import { ELEMENT_SYMBOLS, type ElementSymbol } from './elements';
import { sumValues } from './sum';

/** Bounds the search when several equations balance. */
const MAX_CANDIDATE_COUNT = 2000;

export interface Composition {
  elements: readonly ElementSymbol[];
  charge: number;
}

export type EquationBalance =
  | { ok: true; reactantCoefficients: number[]; productCoefficients: number[] }
  /** `unmatchedElements` occur on one side only. It is empty when the cause is another. */
  | { ok: false; unmatchedElements: ElementSymbol[] };

/** Returns the smallest positive integer coefficients that conserve the atoms and the charge. */
export function balanceEquation(
  reactants: readonly Composition[],
  products: readonly Composition[]
): EquationBalance {
  const createRow = (count: (species: Composition) => number) => [
    ...reactants.map(count),
    ...products.map(species => -count(species)),
  ];
  const rows = [
    ...ELEMENT_SYMBOLS.map(symbol =>
      createRow(({ elements }) => elements.filter(element => element === symbol).length)
    ),
    createRow(({ charge }) => charge),
  ];
  const coefficients = findSmallestSolution(reduceRows(rows), rows[0].length);
  if (!coefficients) {
    const unmatchedElements = ELEMENT_SYMBOLS.filter(
      symbol => hasElement(reactants, symbol) !== hasElement(products, symbol)
    );
    return { ok: false, unmatchedElements };
  }
  return {
    ok: true,
    reactantCoefficients: coefficients.slice(0, reactants.length),
    productCoefficients: coefficients.slice(reactants.length),
  };
}

function hasElement(side: readonly Composition[], symbol: ElementSymbol): boolean {
  return side.some(({ elements }) => elements.includes(symbol));
}

/** Gauss–Jordan elimination in integers. Returns the nonzero rows by their pivot column. */
function reduceRows(rows: number[][]): Map<number, number[]> {
  const pivotRows = new Map<number, number[]>();
  let remainingRows = rows;
  for (const column of rows[0].keys()) {
    const pivotRow = remainingRows.find(row => row[column] !== 0);
    if (pivotRow) {
      const eliminateColumn = (row: number[]) =>
        divideByGcd(
          row.map((value, index) => value * pivotRow[column] - pivotRow[index] * row[column])
        );
      remainingRows = remainingRows.filter(row => row !== pivotRow).map(eliminateColumn);
      pivotRows.forEach((row, pivotColumn) => pivotRows.set(pivotColumn, eliminateColumn(row)));
      pivotRows.set(column, pivotRow);
    }
  }
  return pivotRows;
}

/** Tries small values in the columns without a pivot, which determine all the others. */
function findSmallestSolution(
  pivotRows: ReadonlyMap<number, number[]>,
  columnCount: number
): number[] | undefined {
  const freeColumnCount = columnCount - pivotRows.size;
  if (freeColumnCount === 0) {
    return undefined;
  }
  const maxValue =
    freeColumnCount === 1 ? 1 : Math.floor(MAX_CANDIDATE_COUNT ** (1 / freeColumnCount));
  const freeValues = Array.from({ length: maxValue }, (_, index) => index + 1);
  let candidates: number[][] = [[]];
  for (let column = 0; column < columnCount; column++) {
    const values = pivotRows.has(column) ? [0] : freeValues;
    candidates = candidates.flatMap(candidate => values.map(value => [...candidate, value]));
  }
  return candidates
    .map(candidate => solvePivotColumns(pivotRows, candidate))
    .filter(solution => solution.every(coefficient => coefficient > 0))
    .sort((a, b) => sumValues(a) - sumValues(b))[0];
}

function solvePivotColumns(
  pivotRows: ReadonlyMap<number, number[]>,
  freeValues: number[]
): number[] {
  let solution = freeValues;
  pivotRows.forEach((row, pivotColumn) => {
    const pivot = row[pivotColumn];
    const remainder = sumValues(row.map((value, column) => value * solution[column]));
    // Scaling by the pivot keeps every coefficient an integer.
    solution = solution.map(value => value * Math.abs(pivot));
    solution[pivotColumn] = -Math.sign(pivot) * remainder;
    solution = divideByGcd(solution);
  });
  return solution;
}

function divideByGcd(values: number[]): number[] {
  const divisor = values.reduce(computeGcd, 0) || 1;
  return values.map(value => value / divisor);
}

function computeGcd(a: number, b: number): number {
  return b === 0 ? Math.abs(a) : computeGcd(b, a % b);
}
