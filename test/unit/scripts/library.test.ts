import { createEntry } from '@/scripts/library/readEntries';
import { findChange, findInstability } from '@/scripts/library/stability';
import { getLibraryEntry, getLibraryStructure } from '@/src/chemistry/library';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import { createPotentialResult } from '@/src/potential/potential';

const getStructure = (name: string) => getLibraryStructure(getLibraryEntry(name));

describe('createEntry', () => {
  const row = { names: 'Hydroxide', smiles: '[OH-]', categories: 'ions' };
  const geometry = {
    smiles: '[OH-]',
    charge: '-1',
    elements: 'O H',
    milliangstroms: '0 0 0 970 0 0',
  };

  it('writes the formula in Unicode', () => {
    expect(createEntry({ ...row, formula: 'OH^-' }, geometry).formula).toBe('OH⁻');
  });

  it.each(['H2O^-', 'OH'])('rejects the formula %s for the SMILES [OH-]', formula => {
    expect(() => createEntry({ ...row, formula }, geometry)).toThrow(`got ${formula}`);
  });
});

describe('findChange', () => {
  it.each([
    ['Alanine', 'D-Alanine'],
    ['cis-But-2-ene', 'trans-But-2-ene'],
  ])('tells %s from %s', (first, second) => {
    expect(findChange(getStructure(first), getStructure(second), 0)).toBe(
      'changed its stereochemistry'
    );
  });
});

describe('findInstability', () => {
  const water = getLibraryEntry('Water');

  it('passes water with the model', () => {
    expect(findInstability(createNeuralPotential(), water)).toBeNull();
  });

  it('fails water with a potential that has no forces', () => {
    const potential = createNeuralPotential();
    jest.spyOn(potential, 'evaluate').mockReturnValue(createPotentialResult(water.atomCount));

    expect(findInstability(potential, water)).toBe('changed its bonds in dynamics');
  });
});
