import { MAX_SMILES_LENGTH, type FormatError, type SmilesProblem } from './errors';

const ATOM = /\[[^[\]\s]+\]|Cl|Br|[BCNOPSFIbcnops]/;
const RING_LABEL = /%\d\d|\d/;
const TOKEN = new RegExp(`${ATOM.source}|${RING_LABEL.source}|[-=#:/\\\\.()]`, 'g');
const FIRST_ATOM = new RegExp(`^(${ATOM.source})`);

/** A bond, dot or branch that leads to no atom. */
const DANGLING_BOND = /[-=#:/\\.(]($|[.()])|[-=#:/\\.]{2}/;

/** Whether `text` is a well-formed SMILES. Only the engine checks its elements and valences. */
export function isSmiles(text: string): boolean {
  return validateSmiles(text) === null && !isCountedFormula(text);
}

/** Whether `text` was probably meant as a SMILES, even if it is malformed. */
export function resemblesSmiles(text: string): boolean {
  const start = text.slice(0, MAX_SMILES_LENGTH);
  const hasOnlyTokens = start.replace(TOKEN, '') === '';
  return (
    FIRST_ATOM.test(start) && !isCountedFormula(start) && (hasOnlyTokens || /[=#@[]/.test(start))
  );
}

/**
 * Whether `text` is a formula with counts, such as `CO2`, `S2Cl2`, `B(OH)3` or `SO4 2-`. It has
 * neither the count 1 nor one letter twice in a row, unlike the SMILES of a ring.
 */
export function isCountedFormula(text: string): boolean {
  return (
    /^([A-Z][a-z]?|[()\d])+( ?\d?[+-])?$/.test(text) &&
    /\d/.test(text) &&
    !/\D1(\D|$)|([A-Z])\2[^a-zH]/.test(text)
  );
}

/** Checks what needs no chemistry. openchemlib would accept an unmatched bracket. */
export function validateSmiles(smiles: string): FormatError | null {
  if (smiles.length > MAX_SMILES_LENGTH) {
    return { code: 'smilesTooLong', line: 1 };
  }
  const problem = findSyntaxProblem(smiles);
  return problem && { code: 'invalidSmiles', line: 1, problem };
}

function findSyntaxProblem(smiles: string): SmilesProblem | null {
  const tokens: string[] = smiles.match(TOKEN) ?? [];
  if (!FIRST_ATOM.test(smiles) || tokens.join('') !== smiles) {
    return 'unexpectedCharacter';
  }
  const ringLabels = tokens.filter(token => /^[%\d]/.test(token));
  if (!hasBalancedBranches(tokens)) {
    return 'unbalancedBranch';
  }
  if (ringLabels.some(label => ringLabels.filter(other => other === label).length % 2 === 1)) {
    return 'unclosedRing';
  }
  if (ringLabels.length === 0 && tokens.some(token => /^\[?[a-z]/.test(token))) {
    return 'invalidAromaticity';
  }
  return DANGLING_BOND.test(tokens.map(token => token[0]).join('')) ? 'invalidSyntax' : null;
}

function hasBalancedBranches(tokens: readonly string[]): boolean {
  let depth = 0;
  for (const token of tokens) {
    if (token === '(') {
      depth++;
    } else if (token === ')' && --depth < 0) {
      return false;
    }
  }
  return depth === 0;
}
