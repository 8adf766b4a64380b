import { isElementSymbol } from '@/src/chemistry/elements';
import { formatFormula, formatHillFormula } from '@/src/chemistry/formula';

function splitSymbols(symbols: string) {
  return symbols.split(' ').filter(isElementSymbol);
}

describe('formatHillFormula', () => {
  it('puts carbon and hydrogen first in a carbon compound', () => {
    expect(formatHillFormula(splitSymbols('Br H H H C'))).toBe('CH3Br');
  });

  it('orders a compound without carbon alphabetically', () => {
    expect(formatHillFormula(splitSymbols('N H H H H Cl'))).toBe('ClH4N');
  });
});

describe('formatFormula', () => {
  it.each([
    ['H H O', 'H₂O'],
    ['H H H O', 'H₃O'],
    ['H O', 'OH'],
    ['O O H', 'HO₂'],
    ['H H H N', 'NH₃'],
    ['Cl H', 'HCl'],
    ['S H H', 'H₂S'],
    ['H H H H Si', 'SiH₄'],
    ['Cl Na', 'NaCl'],
    ['H Li', 'LiH'],
    ['H O Na', 'NaOH'],
    ['S O O O O H H', 'H₂SO₄'],
    ['N O O O H', 'HNO₃'],
    ['P O O O O H H H', 'H₃PO₄'],
    ['Cl H H H H N', 'NH₄Cl'],
    ['O O C', 'CO₂'],
    ['Cl Cl Cl O P', 'POCl₃'],
    ['O O Cl', 'ClO₂'],
    ['N N N H', 'HN₃'],
    ['O H H H H H H C C', 'C₂H₆O'],
    ['C C C C H H H H H H H H H H', 'C₄H₁₀'],
  ])('writes %s as %s', (symbols, expected) => {
    expect(formatFormula(splitSymbols(symbols))).toBe(expected);
  });
});
