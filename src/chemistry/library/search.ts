import { distance as computeEditDistance } from 'fastest-levenshtein';

import type { LibraryEntry } from './entry';
import { findLibraryEntriesByFormula, findLibraryIsomers, listLibraryEntries } from './lookup';
import { normalizeFormula, normalizeName } from './names';

const MIN_SUBSTRING_LENGTH = 3;
const MIN_TYPO_QUERY_LENGTH = 4;
/** From this length, a query may be two edits away, as it is after swapping two letters. */
const MIN_TWO_EDIT_QUERY_LENGTH = 5;

/** As in `20 water molecules` and `oxygen gas`. A single leading digit may be a locant. */
const SURPLUS_WORDS = /^\d{2,}\s*(?=[a-z])|\s(gas|molecules?)$/gi;

type Matcher = (entry: LibraryEntry) => boolean;

/**
 * Returns the entries that `query` matches as a name, a formula or a SMILES, best first. It scans
 * the entries, because building or loading an index would take longer on Hermes than a search may.
 */
export function searchLibrary(query: string): readonly LibraryEntry[] {
  const entries = listLibraryEntries();
  const queryKey = normalizeName(query);
  if (queryKey === '') {
    return entries;
  }
  const matches = createMatchers(query.trim(), queryKey).flatMap(matcher =>
    entries.filter(matcher)
  );
  if (matches.length > 0) {
    return [...new Set(matches)];
  }
  const correctedQuery = correctQuery(query);
  return correctedQuery === query ? findNearestNames(queryKey) : searchLibrary(correctedQuery);
}

/** Drops surplus words, or else replaces the zero in a formula such as `H20` by the letter O. */
function correctQuery(query: string): string {
  const substance = query.trim().replace(SURPLUS_WORDS, '');
  return substance === query && /^[a-z]/i.test(query) ? query.replace(/0/g, 'O') : substance;
}

/** Returns the kinds of match in descending rank. */
function createMatchers(query: string, queryKey: string): Matcher[] {
  const formulaMatches = findLibraryEntriesByFormula(query);
  const isomers = formulaMatches.length > 0 ? formulaMatches : findLibraryIsomers(query);
  const formulaKey = normalizeFormula(query);
  const wordKeys = query.split(/\s+/).map(normalizeName);
  const hasAllWords = (nameKey: string) =>
    nameKey.includes(wordKeys[0]) && wordKeys.every(wordKey => nameKey.includes(wordKey));
  const isPrefixed = (nameKey: string) => nameKey.startsWith(queryKey);
  return [
    // `CO` is the formula of carbon monoxide, but `C=O` is the SMILES of methanal.
    entry => entry.smiles === query && query.includes('='),
    entry => isomers.includes(entry),
    entry => entry.nameKeys.includes(queryKey),
    entry => entry.formulaKeys.includes(formulaKey) || entry.smiles === query,
    entry => isPrefixed(entry.nameKeys[0]),
    entry => entry.nameKeys.some(isPrefixed),
    entry => entry.formulaKeys[0].startsWith(formulaKey),
    entry => queryKey.length >= MIN_SUBSTRING_LENGTH && entry.nameKeys.some(hasAllWords),
  ];
}

/** Ranks entries by the edits from `queryKey` to a name. Completing a name counts as one edit. */
function findNearestNames(queryKey: string): LibraryEntry[] {
  if (queryKey.length < MIN_TYPO_QUERY_LENGTH) {
    return [];
  }
  const maxDistance = queryKey.length < MIN_TWO_EDIT_QUERY_LENGTH ? 1 : 2;

  function measureName(nameKey: string): number {
    // A typo leaves one of the first two letters, and this test spares most comparisons.
    const start = nameKey.slice(0, 2);
    if (!start.includes(queryKey[0]) && !start.includes(queryKey[1])) {
      return Infinity;
    }
    const excessLength = nameKey.length - queryKey.length;
    return Math.min(
      Math.abs(excessLength) <= maxDistance ? computeEditDistance(queryKey, nameKey) : Infinity,
      excessLength > 0
        ? 1 + computeEditDistance(queryKey, nameKey.slice(0, -excessLength))
        : Infinity
    );
  }

  return listLibraryEntries()
    .map(entry => ({ entry, distance: Math.min(...entry.nameKeys.map(measureName)) }))
    .filter(({ distance }) => distance <= maxDistance)
    .sort((a, b) => a.distance - b.distance)
    .map(({ entry }) => entry);
}
