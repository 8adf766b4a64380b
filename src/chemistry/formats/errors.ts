import { ELEMENTS, type ElementSymbol } from '../elements';
import { formatCharge } from '../labels';
import { CHARGE_RANGE } from '../limits';
import { describeXyzError, quoteText, type ErrorDescription, type XyzError } from '../xyz/errors';

export const MAX_SMILES_LENGTH = 500;

const SMILES_PROBLEMS = {
  unexpectedCharacter: 'has a character that does not belong there',
  unbalancedBranch: 'has an unmatched bracket',
  unclosedRing: 'opens a ring and never closes it',
  invalidSyntax: 'cannot be read',
  invalidAromaticity: 'has lower-case atoms that do not form an aromatic ring',
} as const;

export type SmilesProblem = keyof typeof SMILES_PROBLEMS;

const SUPPORTED_FORMATS_HINT = 'Use XYZ, MOL, SDF, PDB, a SMILES or a molecule’s name.';

/** One meaning of an ambiguous text, and a `text` that has only that meaning. */
export interface Interpretation {
  label: string;
  text: string;
}

export type FormatError =
  | XyzError
  | ({ line: number } & (
      | { code: 'unknownFormat' }
      | { code: 'unsupportedFormat'; formatName: string }
      | { code: 'programOutput' }
      | { code: 'severalBlocks' }
      | { code: 'truncatedMolfile' }
      | { code: 'invalidBond' }
      | { code: 'invalidAromaticRing' }
      | { code: 'ambiguousAromaticRing' }
      | { code: 'invalidProperty' }
      | { code: 'unknownName'; text: string }
      | { code: 'unknownFormula'; text: string }
      | { code: 'ambiguousName'; text: string; interpretations: Interpretation[] }
      | { code: 'unknownIsomer'; text: string; interpretations: Interpretation[] }
      | { code: 'smilesTooLong' }
      | { code: 'invalidSmiles'; problem: SmilesProblem }
      | { code: 'valenceExceeded'; element: ElementSymbol }
      | { code: 'totalChargeOutOfRange'; charge: number }
      | { code: 'noGeometry' }
    ));

/** The message starts with `Line N: ` when one line has the cause. */
export function describeFormatError(error: FormatError): ErrorDescription {
  switch (error.code) {
    case 'unknownFormat':
      return { message: 'There are no atoms in this text', hint: SUPPORTED_FORMATS_HINT };
    case 'unsupportedFormat':
      return { message: `Bondfire cannot read ${error.formatName}`, hint: SUPPORTED_FORMATS_HINT };
    case 'programOutput':
      return {
        message: 'This text is too long to be one structure',
        hint: 'Copy only the table of coordinates that you need.',
      };
    case 'severalBlocks':
      return {
        message: `Line ${error.line}: a second block of coordinates starts`,
        hint: 'Keep one block, or remove the text between them if they are one structure.',
      };
    case 'truncatedMolfile':
      return {
        message: `Line ${error.line}: the counts do not match the atoms and bonds below`,
        hint: 'Copy the whole MOL file, down to “M  END”.',
      };
    case 'invalidBond':
      return {
        message: `Line ${error.line}: unsupported bond`,
        hint: 'A bond joins two listed atoms, and is single, double, triple or aromatic.',
      };
    case 'invalidAromaticRing':
      return {
        message: `Line ${error.line}: this atom’s aromatic bonds cannot alternate`,
        hint: 'Draw the ring with single and double bonds.',
      };
    case 'ambiguousAromaticRing':
      return {
        message: `Line ${error.line}: aromatic bonds do not show if this nitrogen has a hydrogen`,
        hint: 'Export the file with single and double bonds, or paste a SMILES.',
      };
    case 'invalidProperty':
      return {
        message: `Line ${error.line}: unreadable charge, radical or valence`,
        hint: 'Export the MOL file again.',
      };
    case 'unknownName':
      return {
        message: `${quoteText(error.text)} is not a name in the library, or a SMILES`,
        hint: 'Check the spelling, or paste the molecule’s SMILES or MOL file.',
      };
    case 'unknownFormula':
      return {
        message: `The library has no molecule with the formula ${quoteText(error.text)}`,
        hint: 'A formula does not say how the atoms are bonded. Paste a SMILES or a MOL file.',
      };
    case 'ambiguousName':
      return {
        message: `${quoteText(error.text)} is ambiguous: it could be ${listLabels(error.interpretations)}`,
        hint: 'Choose one.',
      };
    case 'unknownIsomer':
      return {
        message: `The library has no molecule written as ${quoteText(error.text)}`,
        hint: 'Choose one with the same atoms, or paste a SMILES.',
      };
    case 'smilesTooLong':
      return {
        message: `This SMILES is longer than ${MAX_SMILES_LENGTH} characters`,
        hint: 'Use a smaller molecule, or a file with its coordinates.',
      };
    case 'invalidSmiles':
      return {
        message: `This SMILES ${SMILES_PROBLEMS[error.problem]}`,
        hint: 'Check that it was copied whole, in its own letter case.',
      };
    case 'valenceExceeded':
      return {
        message: `Line ${error.line}: ${ELEMENTS[error.element].name.toLowerCase()} has too many bonds`,
        hint: 'Check its bonds and its charge.',
      };
    case 'totalChargeOutOfRange':
      return {
        message: `The charges add up to ${formatCharge(error.charge)}`,
        hint: `The total must be within ±${CHARGE_RANGE.max}. Add counter-ions.`,
      };
    case 'noGeometry':
      return {
        message: 'No 3D shape was found for this molecule',
        hint: 'Check that its rings and stereochemistry are possible, or use a file with 3D coordinates.',
      };
    default:
      return describeXyzError(error);
  }
}

function listLabels(interpretations: readonly Interpretation[]): string {
  const [first, second, ...others] = interpretations.map(({ label }) => label);
  return others.length === 0
    ? `${first} or ${second}`
    : `${first}, ${second} or ${others.length} more`;
}
