import { formatPressure, insertNoBreakSpaces } from '@/src/chemistry/labels';

describe('formatPressure', () => {
  it.each([
    [4.24, '4.2 bar'],
    [35.4, '35 bar'],
    [351.4, '351 bar'],
    [103_886, '104,000 bar'],
  ])('rounds %d to %s', (pressureBar, expected) => {
    expect(formatPressure(pressureBar)).toBe(expected);
  });
});

describe('insertNoBreakSpaces', () => {
  const countUnbreakableParts = (equation: string) =>
    insertNoBreakSpaces(equation).split(' ').length;

  it('lets an equation with short sides wrap only at its arrow', () => {
    expect(countUnbreakableParts('H₂O₂ + OH• → H₂O + HO₂•')).toBe(3);
  });

  it('lets a long side wrap between terms, but not after a coefficient', () => {
    expect(insertNoBreakSpaces('2 H₂ + 2 O + 2 OH• → 2 H₂O + H₂O₂')).toBe(
      '2\u00A0H₂ + 2\u00A0O + 2\u00A0OH• → 2\u00A0H₂O\u00A0+\u00A0H₂O₂'
    );
  });
});
