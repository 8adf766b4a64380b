import type { ElementSymbol } from '@/src/chemistry/elements';
import { formatEquation } from '@/src/chemistry/equation';
import { findMolecules } from '@/src/chemistry/species';

function formatBondChange(elements: ElementSymbol[], bondsBefore: number[], bondsAfter: number[]) {
  const reactants = findMolecules(elements, bondsBefore);
  const products = findMolecules(elements, bondsAfter);
  return formatEquation({ reactants, products }, elements);
}

describe('formatEquation', () => {
  it('writes conventional formulas with the heavier species first', () => {
    const equation = formatBondChange(['H', 'H', 'O', 'H'], [0, 1, 2, 3], [1, 2, 2, 3]);

    expect(equation).toBe('OH + H₂ → H₂O + H');
  });

  it('gives equal molecules a coefficient', () => {
    expect(formatBondChange(['H', 'H'], [], [0, 1])).toBe('2 H → H₂');
  });

  it('names the transferred atom when both sides have the same species', () => {
    const elements: ElementSymbol[] = ['H', 'O', 'O', 'O', 'O'];

    const equation = formatBondChange(elements, [0, 1, 1, 2, 3, 4], [0, 3, 1, 2, 3, 4]);

    expect(equation).toBe('HO₂ + O₂ → O₂ + HO₂ (H exchange)');
  });

  it('names the smaller fragment as the exchanged one', () => {
    const elements: ElementSymbol[] = ['C', 'H', 'H', 'H', 'Cl', 'Cl'];
    const methylBonds = [0, 1, 0, 2, 0, 3];

    const equation = formatBondChange(elements, [...methylBonds, 0, 4], [...methylBonds, 0, 5]);

    expect(equation).toBe('CH₃Cl + Cl → Cl + CH₃Cl (Cl exchange)');
  });
});
