import type { ElementSymbol } from '@/src/chemistry/elements';
import { findMolecules } from '@/src/chemistry/species';
import {
  listSpecies,
  selectVisibleSpecies,
  type Species,
} from '@/src/features/timeline/speciesList';

const ELEMENTS: ElementSymbol[] = ['O', 'H', 'Cl', 'N', 'H', 'H', 'H', 'F', 'F', 'F'];
const MOLECULES = findMolecules(ELEMENTS, [1, 2, 3, 4, 3, 5, 3, 6]);

function listLabels(speciesList: Species[]): string[] {
  return speciesList.map(species => species.label);
}

describe('listSpecies', () => {
  it('labels species as chemists write them, most atoms first', () => {
    const speciesList = listSpecies(ELEMENTS, MOLECULES, null);

    expect(listLabels(speciesList)).toEqual(['1 NH₃', '3 F', '1 HCl', '1 O']);
  });

  it('omits the count of the only molecule', () => {
    const speciesList = listSpecies(['H', 'O'], findMolecules(['H', 'O'], [0, 1]), null);

    expect(listLabels(speciesList)).toEqual(['OH']);
  });

  it('marks the species that the run did not start with', () => {
    const speciesList = listSpecies(ELEMENTS, MOLECULES, { H3N: 1, F: 3, O: 2 });

    expect(listLabels(speciesList.filter(species => species.isProduct))).toEqual(['1 HCl']);
  });
});

describe('selectVisibleSpecies', () => {
  const speciesList = listSpecies(ELEMENTS, MOLECULES, null);

  it('keeps every species when they fit', () => {
    expect(selectVisibleSpecies(speciesList, 300)).toEqual(speciesList);
  });

  it('collapses the smallest species when they do not fit', () => {
    expect(listLabels(selectVisibleSpecies(speciesList, 200))).toEqual(['1 NH₃', '3 F']);
  });

  it('keeps the selected species visible', () => {
    expect(selectVisibleSpecies(speciesList, 200, speciesList[3])).toContain(speciesList[3]);
  });

  it('keeps the leading product visible, however little of it there is', () => {
    const withProduct = listSpecies(ELEMENTS, MOLECULES, { H3N: 1, F: 3, ClH: 1 });

    expect(listLabels(selectVisibleSpecies(withProduct, 200))).toEqual(['1 NH₃', '1 O']);
  });

  it('puts products after the initial species', () => {
    const withProduct = listSpecies(ELEMENTS, MOLECULES, { ClH: 1, F: 3, O: 1 });

    expect(selectVisibleSpecies(withProduct, 300).at(-1)?.label).toBe('1 NH₃');
  });
});
