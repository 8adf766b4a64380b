import type { ElementSymbol } from '@/src/chemistry/elements';
import {
  listSpecies,
  selectVisibleSpecies,
  type Species,
} from '@/src/features/timeline/speciesList';
import { perceiveGraph } from '@/test/support/topology';

const ELEMENTS: ElementSymbol[] = ['O', 'H', 'Cl', 'N', 'H', 'H', 'H', 'F', 'F', 'F'];
const MOLECULES = perceiveGraph(ELEMENTS, [1, 2, 3, 4, 3, 5, 3, 6]);

function omitFormula(formula: string) {
  return MOLECULES.filter(molecule => molecule.formula !== formula);
}

function listLabels(speciesList: Species[]): string[] {
  return speciesList.map(species => species.label);
}

describe('listSpecies', () => {
  it('labels species as chemists write them, most atoms first', () => {
    const speciesList = listSpecies(MOLECULES, null);

    expect(listLabels(speciesList)).toEqual(['NH₃', '3 F•', 'HCl', 'O']);
  });

  it('marks the species that the run did not start with', () => {
    const speciesList = listSpecies(MOLECULES, omitFormula('ClH'));

    expect(listLabels(speciesList.filter(species => species.isProduct))).toEqual(['HCl']);
  });
});

describe('selectVisibleSpecies', () => {
  const speciesList = listSpecies(MOLECULES, null);

  it('keeps every species when they fit', () => {
    expect(selectVisibleSpecies(speciesList, 300)).toEqual(speciesList);
  });

  it('collapses the smallest species when they do not fit', () => {
    expect(listLabels(selectVisibleSpecies(speciesList, 200))).toEqual(['NH₃', '3 F•']);
  });

  it('keeps the selected species visible', () => {
    expect(selectVisibleSpecies(speciesList, 200, speciesList[3])).toContain(speciesList[3]);
  });

  it('keeps the leading product visible, however little of it there is', () => {
    const withProduct = listSpecies(MOLECULES, omitFormula('O'));

    expect(listLabels(selectVisibleSpecies(withProduct, 200))).toEqual(['NH₃', 'O']);
  });

  it('puts products after the initial species', () => {
    const withProduct = listSpecies(MOLECULES, omitFormula('H3N'));

    expect(selectVisibleSpecies(withProduct, 300).at(-1)?.label).toBe('NH₃');
  });
});
