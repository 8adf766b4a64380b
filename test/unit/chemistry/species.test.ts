import { findSpecies } from '@/src/chemistry/species';
import {
  concatenateStructures,
  EMPTY_STRUCTURE,
  translateStructure,
} from '@/src/chemistry/structure';
import { METHANE, WATER } from '@/test/support/simulation';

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
