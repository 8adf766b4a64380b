import fc from 'fast-check';

import { listLibraryEntries } from '@/src/chemistry/library';
import { searchLibrary } from '@/src/chemistry/library/search';
import { SEEDED } from '@/test/support/chemistry';

const searchNames = (query: string) => searchLibrary(query).map(entry => entry.name);

it('lists every entry for an empty query', () => {
  expect(searchLibrary(' ')).toBe(listLibraryEntries());
});

it.each([
  ['ethanol', 'Ethanol'],
  ['20 ethanol', 'Ethanol'],
  ['oxygen gas', 'Oxygen'],
  ['acet', 'Acetic acid'],
  ['acetaminophen', 'Paracetamol'],
  ['acid sulphuric', 'Sulfuric acid'],
  ['hcl', 'Hydrogen chloride'],
  ['C₆₀', 'Buckminsterfullerene'],
  ['so42-', 'Sulfate'],
  ['Na+', 'Sodium ion'],
  ['oh-', 'Hydroxide'],
  ['CH3CH2OH', 'Ethanol'],
  ['CH3CH2CHO', 'Propanal'],
  ['CH3COC6H5', 'Acetophenone'],
  ['sulphate ion', 'Sulfate'],
  ['CO', 'Carbon monoxide'],
  ['CCO', 'Ethanol'],
  ['c1ccccc1', 'Benzene'],
  ['C=C', 'Ethene'],
  ['C=O', 'Methanal'],
])('ranks first for "%s": %s', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

it.each([
  ['asprin', 'Aspirin'],
  ['caffiene', 'Caffeine'],
  ['ehtanol', 'Ethanol'],
  ['ethnol', 'Ethanol'],
  ['H20', 'Water'],
  ['c02', 'Carbon dioxide'],
  ['amonia', 'Ammonia'],
  ['flourine', 'Fluorine'],
  ['klucose', 'Glucose'],
  ['parasetam', 'Paracetamol'],
])('forgives the typo in "%s"', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

it('lists every isomer of a molecular formula first', () => {
  expect(searchNames('C5H12').slice(0, 3)).toEqual([
    'Pentane',
    '2-Methylbutane',
    '2,2-Dimethylpropane',
  ]);
});

it('offers no similar name when the query matches', () => {
  expect(searchNames('ethanal')).not.toContain('Ethanol');
});

it('finds nothing for a name that resembles none', () => {
  expect(searchNames('uranium')).toEqual([]);
});

it('lists no entry twice for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'CHOaeln()[]12+-^=\\ ₂⁺') });

  fc.assert(
    fc.property(text, query => {
      const names = searchNames(query);
      expect(new Set(names).size).toBe(names.length);
    }),
    SEEDED
  );
});
