import { findSpecies, labelSpecies } from '@/src/chemistry/species';
import {
  concatenateStructures,
  EMPTY_STRUCTURE,
  translateStructure,
} from '@/src/chemistry/structure';
import { METHANE, WATER } from '@/test/support/simulation';
import { perceiveSmiles } from '@/test/support/topology';

describe('findSpecies', () => {
  it('counts molecules by Hill formula', () => {
    const mixture = [WATER, METHANE, WATER]
      .map((molecule, index) => translateStructure(molecule, [5 * index, 0, 0]))
      .reduce(concatenateStructures);

    expect(findSpecies(mixture)).toEqual({ H2O: 2, CH4: 1 });
  });

  it('finds nothing in an empty structure', () => {
    expect(findSpecies(EMPTY_STRUCTURE)).toEqual({});
  });
});

describe('labelSpecies', () => {
  it('adds a name only to isomers that share a label', () => {
    const molecules = perceiveSmiles('C1CCCCC1.CC1CCCC1.O');
    const names = { [molecules[0].key]: 'Cyclohexane', [molecules[2].key]: 'Water' };

    const labels = labelSpecies(molecules, key => names[key]);

    expect(Object.values(labels)).toEqual(['C₆H₁₂ (Cyclohexane)', 'C₆H₁₂ (isomer 2)', 'H₂O']);
  });
});
