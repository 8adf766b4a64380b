import type { ElementSymbol } from '@/src/chemistry/elements';
import { formatEquation } from '@/src/chemistry/equation';
import { perceiveGraph } from '@/test/support/topology';

function formatBondChange(elements: ElementSymbol[], bondsBefore: number[], bondsAfter: number[]) {
  const reactants = perceiveGraph(elements, bondsBefore);
  const products = perceiveGraph(elements, bondsAfter);
  return formatEquation({ reactants, products });
}

describe('formatEquation', () => {
  it('writes conventional formulas with the larger species first', () => {
    const equation = formatBondChange(['H', 'H', 'O', 'H'], [0, 1, 2, 3], [1, 2, 2, 3]);

    expect(equation).toBe('H₂ + OH• → H₂O + H•');
  });

  it('gives equal molecules a coefficient', () => {
    expect(formatBondChange(['H', 'H'], [], [0, 1])).toBe('2 H• → H₂');
  });

  it('mirrors the sides of an exchange', () => {
    const elements: ElementSymbol[] = ['H', 'O', 'O', 'O', 'O'];

    const equation = formatBondChange(elements, [0, 1, 1, 2, 3, 4], [0, 3, 1, 2, 3, 4]);

    expect(equation).toBe('HO₂• + O₂ → O₂ + HO₂•');
  });
});
