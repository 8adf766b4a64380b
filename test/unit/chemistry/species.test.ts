import type { ElementSymbol } from '@/src/chemistry/elements';
import { countSpecies, findMolecules, findSpecies } from '@/src/chemistry/species';
import {
  concatenateStructures,
  EMPTY_STRUCTURE,
  translateStructure,
} from '@/src/chemistry/structure';
import { METHANE, WATER } from '@/test/support/simulation';

function countGraphSpecies(elements: ElementSymbol[], bondList: string) {
  return countSpecies(findMolecules(elements, bondList.split(/[- ]/).map(Number)));
}

describe('findMolecules', () => {
  it('groups bonded atoms whatever their order', () => {
    expect(findMolecules(['H', 'Cl', 'O', 'H'], [2, 3, 0, 2])).toEqual([
      { formula: 'H2O', atomIndices: [0, 2, 3] },
      { formula: 'Cl', atomIndices: [1] },
    ]);
  });

  it('keeps water apart from the sodium that it solvates', () => {
    expect(countGraphSpecies(['Na', 'O', 'H', 'H'], '0-1 0-2 1-2 1-3')).toEqual({ Na: 1, H2O: 1 });
  });

  it('keeps a carbonyl solvent apart from lithium', () => {
    const species = countGraphSpecies(['Li', 'O', 'C', 'H', 'H'], '0-1 1-2 2-3 2-4');

    expect(species).toEqual({ Li: 1, CH2O: 1 });
  });

  it('keeps an ion pair together without its solvent', () => {
    const species = countGraphSpecies(['Na', 'Cl', 'O', 'H', 'H'], '0-1 0-2 2-3 2-4');

    expect(species).toEqual({ ClNa: 1, H2O: 1 });
  });

  it('keeps two sodium ions apart when solvent bridges them', () => {
    const species = countGraphSpecies(['Na', 'Na', 'O', 'H', 'H'], '0-1 0-2 1-2 2-3 2-4');

    expect(species).toEqual({ Na: 2, H2O: 1 });
  });

  it.each<[string, ElementSymbol[], string]>([
    ['HNaO', ['Na', 'O', 'H'], '0-1 1-2'],
    ['Li2O', ['Li', 'O', 'Li'], '0-1 1-2'],
    ['NaO2', ['Na', 'O', 'O'], '0-1 1-2'],
    ['CH3Li', ['Li', 'C', 'H', 'H', 'H'], '0-1 1-2 1-3 1-4'],
    ['Na2', ['Na', 'Na'], '0-1'],
  ])('keeps the metal in %s', (formula, elements, bondList) => {
    expect(countGraphSpecies(elements, bondList)).toEqual({ [formula]: 1 });
  });
});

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
