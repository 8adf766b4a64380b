import { createFailure } from '../xyz/errors';
import type { NumberedLine } from '../xyz/frames';
import { parseLibraryName } from './libraryName';
import { isCountedFormula, isSmiles, resemblesSmiles, validateSmiles } from './smilesSyntax';
import type { FormatFailure, PendingContent, ReadResult } from './types';

/** A label before one SMILES, or the heading of a list. */
const SMILES_LABEL = /^(?:(?:canonical|isomeric)\s)?smiles\b[\s:=]*/i;
const QUOTES = /["`“”]/g;
const ELEMENT_SYMBOL = /^[A-Z][a-z]?$/;

const MAX_NAME_LENGTH = 200;

/** A shorter first word, such as `I` or `NO`, more probably starts a sentence. */
const MIN_TITLED_SMILES_LENGTH = 3;

/** Reads a library name, a formula, or a list of SMILES, each of which a title may follow. */
export function parseIdentifier(lines: readonly NumberedLine[]): ReadResult | PendingContent {
  const [{ line }] = lines;
  const texts = lines.map(({ text }) => text.replace(QUOTES, ''));
  if (texts.length === 1) {
    return parseSingleLine(texts[0], line);
  }
  const smilesList = texts.slice(SMILES_LABEL.test(texts[0]) ? 1 : 0).map(getFirstWord);
  return smilesList.every(isSmiles)
    ? parseSmiles(smilesList[0], smilesList.length)
    : createFailure([{ code: 'unknownFormat', line }]);
}

function parseSingleLine(text: string, line: number): ReadResult | PendingContent {
  if (SMILES_LABEL.test(text)) {
    return parseSmiles(getFirstWord(text.replace(SMILES_LABEL, '')));
  }
  const isShort = text.length <= MAX_NAME_LENGTH;
  const libraryResult = isShort ? parseLibraryName(text, line) : null;
  if (libraryResult !== null) {
    return libraryResult;
  }
  if (ELEMENT_SYMBOL.test(text) && !isSmiles(text)) {
    return createFailure([{ code: 'unknownElement', line, symbol: text }]);
  }
  const firstWord = getFirstWord(text);
  const isTitledSmiles =
    isSmiles(firstWord) &&
    (firstWord.length >= MIN_TITLED_SMILES_LENGTH || text.startsWith(`${firstWord}\t`));
  if (isTitledSmiles || (firstWord === text && resemblesSmiles(text))) {
    return parseSmiles(firstWord);
  }
  const isFormula = isShort && isCountedFormula(text);
  return createFailure([{ code: isFormula ? 'unknownFormula' : 'unknownName', line, text }]);
}

function parseSmiles(smiles: string, frameCount = 1): PendingContent | FormatFailure {
  const error = validateSmiles(smiles);
  return error
    ? createFailure([error])
    : { ok: true, format: 'smiles', notation: { smiles }, frameCount };
}

function getFirstWord(text: string): string {
  return text.split(/[\s,;]/, 1)[0];
}
