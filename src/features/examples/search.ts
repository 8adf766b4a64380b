import { ELEMENTS } from '@/src/chemistry/elements';
import { perceiveTopology } from '@/src/chemistry/topology';
import { parseTrustedXyz } from '@/src/chemistry/xyz';

import type { Example, ExampleGroup } from './example';

const searchTermCache = new WeakMap<Example, string[]>();

/**
 * Returns the examples of `group`, or of every group when it is null, in which each word of `query`
 * starts a search term: a word of the card, a keyword, an element's name or a molecule's formula.
 */
export function searchExamples(
  examples: readonly Example[],
  query: string,
  group: ExampleGroup | null
): Example[] {
  const words = splitIntoWords(query);
  return examples.filter(
    example =>
      (group === null || example.group === group) &&
      words.every(word => getSearchTerms(example).some(term => term.startsWith(word)))
  );
}

/** NFKD turns subscripts into digits, so `h2o` matches `H₂O`. */
function splitIntoWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .split(/[\s+,.:–−-]+/)
    .filter(word => word !== '');
}

function getSearchTerms(example: Example): string[] {
  const terms = searchTermCache.get(example) ?? listSearchTerms(example);
  searchTermCache.set(example, terms);
  return terms;
}

function listSearchTerms({ title, description, keywords, group, xyz, charge }: Example): string[] {
  const structure = parseTrustedXyz(xyz);
  const { elements } = structure;
  const elementNames = elements.map(element => ELEMENTS[element].name);
  const formulas = perceiveTopology(structure, charge).molecules.map(molecule => molecule.label);
  const texts = new Set([title, description, keywords, group, ...elementNames, ...formulas]);
  return splitIntoWords([...texts].join(' '));
}
