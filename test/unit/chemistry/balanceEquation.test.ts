import { balanceEquation } from '@/src/chemistry/balanceEquation';
import type { ElementSymbol } from '@/src/chemistry/elements';

/** Reads species such as `H3O+ OH-`. */
function parseSide(side: string) {
  return side.split(' ').map(formula => ({
    elements: [...formula.matchAll(/([A-Z][a-z]?)(\d*)/g)].flatMap(([, symbol, count]) =>
      Array(Number(count || 1)).fill(symbol as ElementSymbol)
    ),
    charge: Number(formula.endsWith('+')) - Number(formula.endsWith('-')),
  }));
}

it.each([
  ['N2 H2', 'NH3', [1, 3], [2]],
  ['C8H18 O2', 'CO2 H2O', [2, 25], [16, 18]],
  ['C3H5N3O9', 'CO2 H2O N2 O2', [4], [12, 10, 6, 1]],
  ['C2H6O', 'C2H6O', [1], [1]],
  ['Cl2 I-', 'I2 Cl-', [1, 2], [1, 2]],
  ['C10H22', 'C5H12 C3H6 C2H4', [1], [1, 1, 1]],
])('balances %s → %s', (reactants, products, reactantCoefficients, productCoefficients) => {
  expect(balanceEquation(parseSide(reactants), parseSide(products))).toEqual({
    ok: true,
    reactantCoefficients,
    productCoefficients,
  });
});

it('names an element that is on one side only', () => {
  expect(balanceEquation(parseSide('CH4 O2'), parseSide('CO2'))).toEqual({
    ok: false,
    unmatchedElements: ['H'],
  });
});

it.each([
  ['other proportions', 'H2O', 'H2O2'],
  ['another charge', 'Na', 'Na+'],
  ['a species on the wrong side', 'H2O O2', 'H2'],
])('finds no balance with %s', (_, reactants, products) => {
  expect(balanceEquation(parseSide(reactants), parseSide(products)).ok).toBe(false);
});
