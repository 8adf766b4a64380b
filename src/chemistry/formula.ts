import {
  ELEMENT_SYMBOLS,
  ELEMENTS,
  isElementSymbol,
  isMetal,
  type ElementSymbol,
} from './elements';
import { sumValues } from './sum';

type ElementCounts = ReadonlyMap<ElementSymbol, number>;
type ElementOrder = readonly ElementSymbol[];

const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

const ALPHABETICAL_ORDER: ElementOrder = [...ELEMENT_SYMBOLS].sort();
const ORGANIC_ORDER = moveToFront(['C', 'H'], ALPHABETICAL_ORDER);

/** The electropositive element comes first: NaCl, SiH₄, NH₃, H₂S, HCl, SO₂, OF₂. */
// prettier-ignore
const INORGANIC_ORDER: ElementOrder =
  ['Na', 'Li', 'B', 'Si', 'C', 'P', 'N', 'H', 'S', 'I', 'Br', 'Cl', 'O', 'F'];
const ACID_ORDER = moveToFront(['Na', 'Li', 'H'], INORGANIC_ORDER);
const HYDROXIDE_ORDER: ElementOrder = ['Na', 'Li', 'O', 'H'];

/** Returns the Hill formula in ASCII, such as `C2H6O`, `H3N` or `ClNa`. Suitable as a key. */
export function formatHillFormula(elements: readonly ElementSymbol[]): string {
  const counts = countElements(elements);
  return joinCounts(counts, counts.has('C') ? ORGANIC_ORDER : ALPHABETICAL_ORDER);
}

/** The inverse of `formatHillFormula`: returns one element per atom. */
export function listFormulaElements(hillFormula: string): ElementSymbol[] {
  return [...hillFormula.matchAll(/([A-Z][a-z]?)(\d*)/g)]
    .flatMap(([, symbol, count]) => new Array<string>(Number(count || 1)).fill(symbol))
    .filter(isElementSymbol);
}

/** Returns the mass in g/mol. */
export function computeMolarMass(elements: readonly ElementSymbol[]): number {
  return sumValues(elements.map(element => ELEMENTS[element].mass));
}

/** Returns the formula as chemists write it, such as `C₂H₆O`, `NH₃`, `NaCl` or `H₂SO₄`. */
export function formatFormula(elements: readonly ElementSymbol[]): string {
  const counts = countElements(elements);
  const formula = joinCounts(counts, selectConventionalOrder(counts));
  return formula.replace(/\d/g, digit => SUBSCRIPT_DIGITS[Number(digit)]);
}

function selectConventionalOrder(counts: ElementCounts): ElementOrder {
  const carbonCount = counts.get('C') ?? 0;
  const hydrogenCount = counts.get('H') ?? 0;
  const oxygenCount = counts.get('O') ?? 0;
  if (hydrogenCount === 0) {
    return INORGANIC_ORDER;
  }
  if (carbonCount > 0) {
    const isCyanide = carbonCount === 1 && hydrogenCount === 1 && counts.has('N');
    const isCarbonate = carbonCount === 1 && hydrogenCount <= 2 && oxygenCount === 3;
    return isCyanide || isCarbonate ? ACID_ORDER : ORGANIC_ORDER;
  }
  const otherElements = [...counts.keys()].filter(symbol => symbol !== 'H' && symbol !== 'O');
  if (hydrogenCount === 1 && oxygenCount === 1 && otherElements.every(isMetal)) {
    return HYDROXIDE_ORDER;
  }
  const isOxoacid = oxygenCount >= hydrogenCount;
  return isOxoacid ? ACID_ORDER : INORGANIC_ORDER;
}

function countElements(elements: readonly ElementSymbol[]): ElementCounts {
  const counts = new Map<ElementSymbol, number>();
  elements.forEach(symbol => counts.set(symbol, (counts.get(symbol) ?? 0) + 1));
  return counts;
}

function joinCounts(counts: ElementCounts, order: ElementOrder): string {
  return order
    .filter(symbol => counts.has(symbol))
    .map(symbol => (counts.get(symbol) === 1 ? symbol : `${symbol}${counts.get(symbol)}`))
    .join('');
}

function moveToFront(leadingSymbols: ElementOrder, order: ElementOrder): ElementOrder {
  return [...leadingSymbols, ...order.filter(symbol => !leadingSymbols.includes(symbol))];
}
