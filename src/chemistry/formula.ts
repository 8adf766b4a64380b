import {
  ELEMENT_SYMBOLS,
  ELEMENTS,
  isElementSymbol,
  isHalogen,
  isMetal,
  type ElementSymbol,
} from './elements';
import { sumValues } from './sum';

type ElementOrder = readonly ElementSymbol[];

const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

const ALPHABETICAL_ORDER: ElementOrder = [...ELEMENT_SYMBOLS].sort();
const ORGANIC_ORDER = moveToFront(['C', 'H'], ALPHABETICAL_ORDER);

/** The electropositive element comes first: NaCl, SiH₄, NH₃, H₂S, SO₂, POCl₃. */
// prettier-ignore
const INORGANIC_ORDER: ElementOrder =
  ['Na', 'Li', 'B', 'Si', 'C', 'P', 'N', 'H', 'S', 'O', 'I', 'Br', 'Cl', 'F'];
const HALOGEN_OXIDE_ORDER: ElementOrder = ['Na', 'Li', 'H', 'I', 'Br', 'Cl', 'O', 'F'];
const HYDROXIDE_ORDER: ElementOrder = ['Na', 'Li', 'O', 'H'];

/** Returns the Hill formula in ASCII, such as `C2H6O`, `H3N` or `ClNa`. */
export function formatHillFormula(elements: readonly ElementSymbol[]): string {
  return joinElementCounts(elements, elements.includes('C') ? ORGANIC_ORDER : ALPHABETICAL_ORDER);
}

/** The inverse of `formatHillFormula`: returns one element per atom. */
export function listFormulaElements(hillFormula: string): ElementSymbol[] {
  return [...hillFormula.matchAll(/([A-Z][a-z]?)(\d*)/g)]
    .flatMap(([, symbol, count]) => new Array<string>(Number(count || 1)).fill(symbol))
    .filter(isElementSymbol);
}

export function countAtoms(elements: readonly ElementSymbol[], symbol: ElementSymbol): number {
  return elements.filter(element => element === symbol).length;
}

/** Returns the mass in g/mol. */
export function computeMolarMass(elements: readonly ElementSymbol[]): number {
  return sumValues(elements.map(element => ELEMENTS[element].mass));
}

/** Returns the molecular formula in conventional order, such as `C₂H₆O`, `NH₃` or `H₂SO₄`. */
export function formatFormula(elements: readonly ElementSymbol[]): string {
  return convertToSubscripts(joinElementCounts(elements, selectConventionalOrder(elements)));
}

/** Returns the symbols of `order` that `elements` has, each with its count, such as `H2O`. */
export function joinElementCounts(elements: readonly ElementSymbol[], order: ElementOrder): string {
  const counts = new Map<ElementSymbol, number>();
  elements.forEach(symbol => counts.set(symbol, (counts.get(symbol) ?? 0) + 1));
  return order
    .filter(symbol => counts.has(symbol))
    .map(symbol => (counts.get(symbol) === 1 ? symbol : `${symbol}${counts.get(symbol)}`))
    .join('');
}

export function convertToSubscripts(formula: string): string {
  return formula.replace(/\d/g, digit => SUBSCRIPT_DIGITS[Number(digit)]);
}

function selectConventionalOrder(elements: readonly ElementSymbol[]): ElementOrder {
  const hydrogenCount = countAtoms(elements, 'H');
  const oxygenCount = countAtoms(elements, 'O');
  const others = elements.filter(symbol => symbol !== 'H' && symbol !== 'O' && !isMetal(symbol));
  if (hydrogenCount > 0 && others.includes('C')) {
    return ORGANIC_ORDER;
  }
  if (hydrogenCount === 1 && oxygenCount === 1 && others.length === 0) {
    return HYDROXIDE_ORDER;
  }
  const order = others.every(isHalogen) ? HALOGEN_OXIDE_ORDER : INORGANIC_ORDER;
  const isAcid = oxygenCount >= hydrogenCount || others.length > 2 * hydrogenCount;
  return isAcid ? moveToFront(['Na', 'Li', 'H'], order) : order;
}

function moveToFront(leadingSymbols: ElementOrder, order: ElementOrder): ElementOrder {
  return [...leadingSymbols, ...order.filter(symbol => !leadingSymbols.includes(symbol))];
}
