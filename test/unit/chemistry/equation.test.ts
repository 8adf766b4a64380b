import { formatComposition, formatEquation, formatNetEquation } from '@/src/chemistry/equation';
import { perceiveSmiles } from '@/test/support/topology';

function listMolecules(smiles: string) {
  return smiles.split(' ').flatMap(perceiveSmiles);
}

function formatReaction(reactants: string, products: string) {
  return formatEquation({ reactants: listMolecules(reactants), products: listMolecules(products) });
}

describe('formatComposition', () => {
  it('counts each species of a mixture', () => {
    expect(formatComposition(listMolecules('O CCO O'))).toBe('C₂H₅OH + 2 H₂O');
  });
});

describe('formatEquation', () => {
  it('gives equal molecules a coefficient', () => {
    expect(formatReaction('[CH3] [CH3]', 'CC')).toBe('2 CH₃• → C₂H₆');
  });

  it('writes carbon compounds first', () => {
    expect(formatReaction('O=O O=O C', 'O O O=C=O')).toBe('CH₄ + 2 O₂ → CO₂ + 2 H₂O');
  });

  it('omits the water that relays a proton', () => {
    expect(formatReaction('[OH-] O O [OH3+]', 'O O O O')).toBe('H₃O⁺ + OH⁻ → 2 H₂O');
  });

  it('names each species of an exchange once', () => {
    expect(formatReaction('O O [OH3+]', 'O [OH3+] O')).toBe('H₃O⁺ + H₂O → H₂O + H₃O⁺');
  });

  it('writes an isomerisation', () => {
    expect(formatReaction('C=CO', 'CC=O')).toBe('CH₂=CHOH → CH₃CHO');
  });

  it('numbers isomers that share a label', () => {
    expect(formatReaction('C1CCCCC1', 'CC1CCCC1')).toBe('C₆H₁₂ (isomer 1) → C₆H₁₂ (isomer 2)');
  });

  it('gives an isomer the same number in both directions', () => {
    const [reactant, product] = formatReaction('C1CCCCC1', 'CC1CCCC1').split(' → ');

    expect(formatReaction('CC1CCCC1', 'C1CCCCC1')).toBe(`${product} → ${reactant}`);
  });
});

describe('formatNetEquation', () => {
  it('counts only what was used up and made', () => {
    const equation = formatNetEquation(
      listMolecules('OO OO OO N#N'),
      listMolecules('O O O=O OO N#N')
    );

    expect(equation).toBe('2 H₂O₂ → 2 H₂O + O₂');
  });

  it('is null when the species are unchanged', () => {
    expect(formatNetEquation(listMolecules('O [OH3+]'), listMolecules('[OH3+] O'))).toBeNull();
  });

  it('is null when the total charge was changed', () => {
    expect(formatNetEquation(listMolecules('[OH]'), listMolecules('[OH-]'))).toBeNull();
  });
});
