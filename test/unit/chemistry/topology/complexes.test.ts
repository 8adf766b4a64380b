import type { ElementSymbol } from '@/src/chemistry/elements';
import { includesComplex } from '@/src/chemistry/topology/complexes';
import { perceiveGraph } from '@/test/support/topology';

function formsComplex(symbols: string, bondsBefore: number[], bondsAfter: number[], charge = 0) {
  const elements = symbols.split(' ') as ElementSymbol[];
  return includesComplex(
    elements,
    perceiveGraph(elements, bondsBefore, charge),
    perceiveGraph(elements, bondsAfter, charge)
  );
}

it('takes I₃ and I from two I₂ for a collision', () => {
  expect(formsComplex('I I I I', [0, 1, 2, 3], [0, 1, 1, 2])).toBe(true);
});

it('accepts I₃⁻ from I₂ and I⁻', () => {
  expect(formsComplex('I I I', [0, 1], [0, 1, 1, 2], -1)).toBe(false);
});

it('accepts H₃O⁺ and Cl⁻ from water and HCl', () => {
  expect(formsComplex('O H H H Cl', [0, 1, 0, 2, 3, 4], [0, 1, 0, 2, 0, 3])).toBe(false);
});
