import { createFailure } from '../xyz/errors';
import type { NumberedLine } from '../xyz/frames';
import { isCountedFormula, isSmiles, resemblesSmiles, validateSmiles } from './smilesSyntax';
import type { FormatFailure, PendingContent, ReadResult } from './types';

const SMILES_PREFIX = /^(?:(?:canonical|isomeric)\s)?smiles[\s:=]+/i;

const MAX_NAME_LENGTH = 200;

/** A shorter first word, such as `I` or `NO`, more probably starts a sentence. */
const MIN_TITLED_SMILES_LENGTH = 3;

/** Reads a library name, a formula, or a list of SMILES, each of which a title may follow. */
export function parseIdentifier(lines: readonly NumberedLine[]): ReadResult | PendingContent {
  const [{ line, text }] = lines;
  const [firstWord, ...laterFirstWords] = lines.map(({ text }) => getFirstWord(text));
  if (lines.length > 1) {
    return [firstWord, ...laterFirstWords].every(isSmiles)
      ? parseSmiles(firstWord, lines.length)
      : createFailure([{ code: 'unknownFormat', line }]);
  }
  if (SMILES_PREFIX.test(text)) {
    return parseSmiles(getFirstWord(text.replace(SMILES_PREFIX, '')));
  }
  const isShort = text.length <= MAX_NAME_LENGTH;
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
  return text.split(/\s/, 1)[0];
}
