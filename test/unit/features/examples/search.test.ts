import { EXAMPLES } from '@/src/features/examples/catalog';
import type { ExampleGroup } from '@/src/features/examples/example';
import { searchExamples } from '@/src/features/examples/search';

function searchIds(query: string, group: ExampleGroup | null = null): string[] {
  return searchExamples(EXAMPLES, query, group).map(example => example.id);
}

it('returns every example for a blank query', () => {
  expect(searchIds('  ')).toHaveLength(EXAMPLES.length);
});

it.each([
  ['the start of a title, in any case', 'CAFF', 'caffeine'],
  ['a hyphenated name typed with a space', 'diels alder', 'diels-alder'],
  ['a keyword', 'coffee', 'caffeine'],
  ['an element that only the structure has', 'iodine', 'weak-bonds'],
  ['a formula typed without subscripts', 'p4', 'white-phosphorus'],
  ['all of several words', 'salt drop', 'salt-in-water'],
])('matches %s', (_, query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

it.each([
  [
    'Cl',
    [
      'ammonium-chloride',
      'hydrogen-chloride',
      'melting-salt',
      'salt-crystal',
      'salt-in-water',
      'sn2',
      'sodium-chlorine',
      'strong-and-weak-acids',
    ],
  ],
  ['Li', ['lithium-hydration']],
  ['Na+', ['melting-salt', 'salt-crystal', 'salt-in-water', 'sodium-chlorine', 'sodium-in-water']],
])('reads "%s" as an element, not as the start of a word', (query, expectedIds) => {
  expect(searchIds(query).sort()).toEqual(expectedIds);
});

it.each([
  ['water formation', 'water-formation'],
  ['CO2', 'methane-burning'],
  ['carbon dioxide', 'methane-burning'],
  ['NH₄⁺', 'ammonium'],
  ['C2H6', 'radical-pairing'],
  ['benz', 'benzene'],
])('ranks the best match for "%s" first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

it('searches only the selected group', () => {
  expect(searchIds('salt', 'States of matter')).toEqual(['melting-salt']);
});

it('takes pattern characters literally', () => {
  expect(searchIds('(.*')).toEqual([]);
});
