import MiniSearch from 'minisearch';

import { ELEMENT_SYMBOLS, ELEMENTS } from '@/src/chemistry/elements';
import { perceiveTopology } from '@/src/chemistry/topology';
import { parseTrustedXyz } from '@/src/chemistry/xyz';

import type { Example, ExampleGroup } from './example';

/** The weight of a match in each field of the index. */
const FIELD_BOOSTS = { name: 3, elements: 3, formulas: 3, products: 4, details: 1 };

/** `id` is the example's index in its list. */
type SearchDocument = { id: number } & Record<keyof typeof FIELD_BOOSTS, string>;

const SYMBOL_TERMS = new Set(ELEMENT_SYMBOLS.map(symbol => symbol.toLowerCase()));

const indexCache = new WeakMap<readonly Example[], MiniSearch<SearchDocument>>();

/**
 * Returns the examples of `group`, or of every group when it is null, that match every term of
 * `query`, best match first.
 */
export function searchExamples(
  examples: readonly Example[],
  query: string,
  group: ExampleGroup | null
): Example[] {
  const matches = splitIntoTerms(query).length === 0 ? examples : findMatches(examples, query);
  return matches.filter(example => group === null || example.group === group);
}

function findMatches(examples: readonly Example[], query: string): Example[] {
  const index = indexCache.get(examples) ?? createIndex(examples);
  indexCache.set(examples, index);
  return index.search(query).map(({ id }) => examples[id]);
}

function createIndex(examples: readonly Example[]): MiniSearch<SearchDocument> {
  const index = new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: splitIntoTerms,
    searchOptions: {
      boost: FIELD_BOOSTS,
      // With b = 0, a long list of products or elements does not weaken a match in it.
      bm25: { k: 1.2, b: 0, d: 0.5 },
      combineWith: 'AND',
      // "Cl" means chlorine, not the start of "close".
      prefix: term => !SYMBOL_TERMS.has(term),
    },
  });
  index.addAll(examples.map(createSearchDocument));
  return index;
}

/** NFKD turns subscripts into digits, so `h2o` matches `H₂O`. Charges and radical dots are dropped. */
function splitIntoTerms(text: string): string[] {
  return text
    .replace(/[²³⁴⁵]/g, '')
    .normalize('NFKD')
    .split(/[\s+,.:•–−-]+/)
    .filter(term => term !== '');
}

function createSearchDocument(example: Example, id: number): SearchDocument {
  const structure = parseTrustedXyz(example.xyz);
  const { molecules } = perceiveTopology(structure, example.charge);
  return {
    id,
    name: `${example.title} ${example.id}`,
    elements: joinDistinct(structure.elements.flatMap(symbol => [symbol, ELEMENTS[symbol].name])),
    formulas: joinDistinct(molecules.flatMap(({ label, formula }) => [label, formula])),
    products: example.products ?? '',
    details: `${example.description} ${example.keywords} ${example.group}`,
  };
}

function joinDistinct(texts: string[]): string {
  return [...new Set(texts)].join(' ');
}
